import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { REALTIME_PATH, type Message, type ServerEvent } from '@tiebeam/contracts';
import { launchSignedIn } from './app';
import { enterText, pressButton } from './interactions';
import { createTestUser, getServerUrl, type TestUser } from './server';
import { NodeWebSocket } from './sockets';

const remoteSockets: { terminate(): void }[] = [];

afterEach(() => remoteSockets.splice(0).forEach((webSocket) => webSocket.terminate()));

/** Joins a conversation as `user` from another phone, which stays online whatever the fake device does. */
export async function connectRemoteUser(user: TestUser, conversationId: string) {
  const headers = { Authorization: `Bearer ${user.token}` };
  const webSocket = new NodeWebSocket((await getServerUrl()) + REALTIME_PATH, { headers });
  remoteSockets.push(webSocket);

  function waitForNextEvent(type: ServerEvent['type']) {
    return new Promise<Record<string, string>>((resolve) => {
      webSocket.on('message', function handleFrame(frame: Buffer) {
        const event = JSON.parse(String(frame));
        if (event.type !== type) return;
        webSocket.off('message', handleFrame);
        resolve(event);
      });
    });
  }

  function sendEvent(event: object) {
    webSocket.send(JSON.stringify({ conversationId, ...event }));
  }

  /** Resolves to the `ack`. */
  function sendMessage(fields: object) {
    sendEvent({ type: 'send', clientId: randomUUID(), kind: 'text', ...fields });
    return waitForNextEvent('ack');
  }

  await waitForNextEvent('ready');
  return { sendEvent, sendMessage, sendText: (body: string) => sendMessage({ body }) };
}

/** Creates a direct conversation in which `peer`, Tomas Lindqvist, has sent "Hello" to `user`. */
export async function createDirectChat() {
  const user = await createTestUser({ displayName: 'Maya Okafor' });
  const peer = await createTestUser({ displayName: 'Tomas Lindqvist' });
  const conversationId: string = (await peer.api.post('/conversations', { kind: 'direct', userIds: [user.id] })).data
    .id;
  const peerClient = await connectRemoteUser(peer, conversationId);
  await peerClient.sendText('Hello');
  return { user, peer, peerClient, conversationId };
}

export async function openDirectChat() {
  const chat = await createDirectChat();
  await launchSignedIn(chat.user, 'Chats');
  await pressButton(/^Tomas Lindqvist/);
  await screen.findByText('Active now');
  await screen.findByLabelText(/^Received,/);
  return chat;
}

/** Creates "Site team", with an admin and three members. */
export async function createGroupChat() {
  const [admin, member, ...otherMembers] = await Promise.all([
    createTestUser({ displayName: 'Ada Admin' }),
    createTestUser({ displayName: 'Rosa Delgado' }),
    createTestUser(),
    createTestUser(),
  ]);
  const userIds = [member, ...otherMembers].map(({ id }) => id);
  const { data: group } = await admin.api.post('/conversations', { kind: 'group', name: 'Site team', userIds });
  return { admin, member, conversationId: group.id as string };
}

export async function openGroupChat(user: TestUser) {
  await launchSignedIn(user, 'Chats');
  await pressButton(/^Site team/);
  await screen.findByText('4 members');
}

export async function selectChatOption(label: string) {
  await pressButton('Chat options');
  await pressButton(label);
}

export async function selectMessageOption(body: string, label: string) {
  fireEvent(await screen.findByText(body), 'longPress');
  await pressButton(label);
}

export async function typeAndSend(body: string) {
  await enterText('Message text', body);
  await pressButton('Send');
  await screen.findByText(body);
}

/** Returns the conversation's messages on the server, oldest first, once there are at least `minCount`. */
export function waitForStoredMessages(user: TestUser, conversationId: string, minCount: number) {
  return waitFor(async () => {
    const { data } = await user.api.get<{ items: Message[] }>(`/conversations/${conversationId}/messages`);
    expect(data.items.length).toBeGreaterThanOrEqual(minCount);
    return data.items.reverse();
  });
}

export async function fetchStoredConversation(user: TestUser, conversationId: string) {
  return (await user.api.get(`/conversations/${conversationId}`)).data;
}
