import { LIMITS, type Conversation, type Message, type Participant } from '@tiebeam/contracts';
import { prepareAttachment } from '../../src/lib/chat/attachments';
import { formatLastMessage } from '../../src/lib/chat/chatFormatting';
import { computeRestingPosition, CHAT_HEAD_SIZE } from '../../src/lib/chat/chatHeadLayout';
import { getPresenceEndTime, hasMatchingName, isReadByAll } from '../../src/lib/chat/conversations';
import { listMessages, mergeHistories } from '../../src/lib/chat/messageCache';
import { splitTextByLinks } from '../../src/lib/textLinks';
import { buildMessageListRows } from '../../src/lib/chat/messageListRows';
import { fakeFileStorage } from '../support/files';

const OWN_USER_ID = '1';
const NOON = '2027-01-07T12:00:00.000Z';

function buildMessage(sequence: number, fields: Partial<Message> = {}) {
  return {
    id: String(sequence),
    clientId: `client-${sequence}`,
    sequence,
    senderId: OWN_USER_ID,
    createdAt: NOON,
    deletedAt: null,
    ...fields,
  } as Message;
}

function buildGroup(participants: Partial<Participant>[] = []) {
  return { id: '1', kind: 'group', name: 'Façade review', participants } as Conversation;
}

function buildHistory(...messages: Message[]) {
  return { pages: [{ items: messages, nextCursor: null }], pageParams: [null] };
}

describe('isReadByAll', () => {
  const reader = { userId: '2', joinedSequence: 0, lastReadSequence: 5 };

  it('is false while one member has not read the message', () => {
    const group = buildGroup([reader, { userId: '3', joinedSequence: 0, lastReadSequence: 4 }]);

    expect(isReadByAll(group, buildMessage(5))).toBe(false);
  });

  it('ignores a member who joined after the message', () => {
    const group = buildGroup([reader, { userId: '3', joinedSequence: 5, lastReadSequence: 0 }]);

    expect(isReadByAll(group, buildMessage(5))).toBe(true);
  });
});

describe('mergeHistories', () => {
  it('keeps a message that arrived during the fetch', () => {
    const history = mergeHistories(buildHistory(buildMessage(3)), buildHistory(buildMessage(2), buildMessage(1)));

    expect(listMessages(history).map(({ sequence }) => sequence)).toEqual([3, 2, 1]);
  });

  it('keeps a deletion that arrived during the fetch', () => {
    const history = mergeHistories(buildHistory(buildMessage(1, { deletedAt: NOON })), buildHistory(buildMessage(1)));

    expect(listMessages(history)).toMatchObject([{ deletedAt: NOON }]);
  });
});

describe('buildMessageListRows', () => {
  it('starts a day at the first message of each date', () => {
    const messages = [buildMessage(3, { createdAt: '2027-01-08T12:00:00.000Z' }), buildMessage(2), buildMessage(1)];

    const rows = buildMessageListRows(buildGroup(), messages, [], OWN_USER_ID);

    expect(rows.map(({ dayLabel }) => dayLabel !== null)).toEqual([true, false, true]);
  });

  it("names the sender on the first of another member's consecutive messages", () => {
    const messages = [buildMessage(3, { senderId: '2' }), buildMessage(2, { senderId: '2' }), buildMessage(1)];

    const rows = buildMessageListRows(buildGroup(), messages, [], OWN_USER_ID);

    expect(rows).toMatchObject([{ showsSenderName: false }, { showsSenderName: true }, { showsSenderName: false }]);
  });
});

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['Https://example.com/Beam_(structure), then', ['https://example.com/Beam_(structure)']],
  ['javascript:alert(1) or A-101.pdf', []],
])('finds the links in "%s"', (text, expectedUrls) => {
  expect(splitTextByLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('counts a disconnected user as active for 2 minutes', () => {
  const participant = { isConnected: false, lastActiveAt: NOON } as Participant;

  expect(getPresenceEndTime(participant)).toBe(Date.parse('2027-01-07T12:02:00.000Z'));
});

it('matches a conversation name regardless of case, accents or word order', () => {
  expect(hasMatchingName(buildGroup(), 'REV facade', OWN_USER_ID)).toBe(true);
});

it("isolates a right-to-left sender's name in the list's preview", () => {
  const lastMessage = buildMessage(1, {
    senderId: '2',
    senderName: 'محمد الهاشمي',
    kind: 'text',
    body: 'Pour is at 7',
  });

  expect(formatLastMessage({ ...buildGroup(), lastMessage }, OWN_USER_ID)).toBe('\u200Eمحمد\u200E: Pour is at 7');
});

it('refuses a video above 100 MB', async () => {
  const fileStorage = { ...fakeFileStorage, getFileSize: async () => LIMITS.videoBytes + 1 };

  const attachment = prepareAttachment(fileStorage, { uri: 'file:///video.mp4', type: 'video', width: 1, height: 1 });

  await expect(attachment).rejects.toThrow('That video is too large. The limit is 100 MB.');
});

it('rests the chat head above the keyboard', () => {
  const keyboardTop = 500;

  const { y } = computeRestingPosition({ x: 0, y: 700 }, { width: 390, top: 47, bottom: keyboardTop });

  expect(y + CHAT_HEAD_SIZE).toBeLessThan(keyboardTop);
});
