import { randomUUID } from 'node:crypto';
import { insertMessageBatch } from '../../apps/api/src/db/messageBatches';
import { advanceReadMarkers } from '../../apps/api/src/db/readMarkers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../apps/api/src/lib/time';
import { createConversation, muteConversation } from '../../apps/api/src/services/conversations';
import type { ServerContext } from '../../apps/api/src/types/context';
import type { MessageInput } from '../../apps/api/src/types/realtime';
import { FakeClock } from '../api/FakeClock';
import { renderIllustration } from './illustrations';
import { seedMedia } from './media';
import type { DemoUsers } from './people';

const MESSAGE_INTERVAL_MS = 4 * MINUTE_MS;

type DemoUser = { userId: string };

type DemoMessage = Partial<MessageInput> & { sender: DemoUser; isUnread?: boolean };

/** A chat with a `name` is a group. `ageMs` is the time since its creation. */
type DemoChat = { name?: string; peers: DemoUser[]; ageMs: number; messages: DemoMessage[] };

async function seedChat(context: ServerContext, creator: DemoUser, chat: DemoChat): Promise<string> {
  const clock = new FakeClock();
  clock.advanceTime(-chat.ageMs);
  const { conversation } = await createConversation({ ...context, clock }, creator.userId, {
    kind: chat.name ? 'group' : 'direct',
    name: chat.name,
    userIds: chat.peers.map((peer) => peer.userId),
  });
  const conversationId = conversation.id;

  for (const { sender, isUnread, kind = 'text', ...content } of chat.messages) {
    clock.advanceTime(MESSAGE_INTERVAL_MS);
    const input = { conversationId, senderId: sender.userId, clientId: randomUUID(), kind, ...content };
    const [result] = await insertMessageBatch(context.pool, randomUUID(), [input], clock.getDate());
    if (result?.outcome !== 'stored') throw new Error(`Expected outcome "stored", received "${result?.outcome}"`);
    if (isUnread) continue;

    const markers = conversation.participants.map(({ userId }) => ({ conversationId, userId, messageId: result.id }));
    await advanceReadMarkers(context.pool, markers);
  }
  return conversationId;
}

async function seedDirectChats(context: ServerContext, { maya, tomas, priya, mei }: DemoUsers): Promise<void> {
  await seedChat(context, maya, {
    peers: [tomas],
    ageMs: 35 * MINUTE_MS,
    messages: [
      { sender: tomas, body: 'Do you have a built example of that cantilever?' },
      { sender: maya, kind: 'sharedProject', refId: maya.projectIds[0] },
      { sender: maya, body: '3.6 m over the glazing. Beam depth stays at 450.' },
      { sender: tomas, body: 'That works. Deflection is well inside the limit.', isUnread: true },
      { sender: tomas, body: 'Can you send the revised section?', isUnread: true },
    ],
  });
  await seedChat(context, maya, {
    peers: [priya],
    ageMs: DAY_MS,
    messages: [
      { sender: priya, body: 'The fire marshal wants a precedent for exposed timber in a reading room.' },
      { sender: maya, body: 'We had one approved in Astoria, with sprinklers and a char calculation.' },
      { sender: maya, kind: 'sharedProject', refId: maya.projectIds[1] },
    ],
  });
  await seedChat(context, maya, {
    peers: [mei],
    ageMs: 3 * DAY_MS,
    messages: [
      { sender: mei, body: 'Could you sit in on our design review for the school extension?' },
      { sender: maya, body: 'Gladly. I can do Thursday after 2.' },
      { sender: mei, body: 'Thanks, see you Thursday' },
    ],
  });
}

async function seedGroupChats(context: ServerContext, { maya, tomas, rosa, priya, sam }: DemoUsers): Promise<void> {
  const sitePhotoKey = await seedMedia(context, rosa.userId, await renderIllustration('frame'));
  const siteGroupId = await seedChat(context, maya, {
    name: 'Alder Creek site',
    peers: [rosa, tomas],
    ageMs: 2 * HOUR_MS,
    messages: [
      { sender: rosa, body: 'The studio slab pour is booked for 7:00 tomorrow.' },
      { sender: tomas, body: 'I need to see the hold-down bolts on grid C before that.' },
      { sender: maya, body: 'Rosa, can you send a photo once the frame is up?' },
      { sender: rosa, kind: 'photo', mediaKey: sitePhotoKey, isUnread: true },
    ],
  });
  await muteConversation(context, maya.userId, siteGroupId, 'indefinite');

  await seedChat(context, maya, {
    name: 'Cannery bid team',
    peers: [sam, priya, tomas],
    ageMs: 9 * DAY_MS,
    messages: [
      { sender: maya, body: 'The phase two bid is due Friday at noon. What is still open?' },
      { sender: priya, body: 'Fire strategy is done. Only the masonry price is missing.' },
      { sender: sam, body: 'Numbers are in the folder' },
    ],
  });
}

export async function seedChats(context: ServerContext, users: DemoUsers): Promise<void> {
  await seedDirectChats(context, users);
  await seedGroupChats(context, users);
}
