import assert from 'node:assert/strict';
import type { ConversationDetail, Message } from '@tiebeam/contracts';
import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import { openTestSocket } from './sockets';
import { createTestUser, type TestUser } from './users';

export type ChatUser = Awaited<ReturnType<typeof createChatUser>>;

/** Creates a user with an open socket. */
export async function createChatUser(server: ServerInstance, profileFields: object = {}) {
  const user = await createTestUser(server, profileFields);
  return { ...user, socket: await openTestSocket(server, user) };
}

export function postDirectChat(creator: TestUser, peer: { id: string }) {
  return creator.client.post('/conversations').send({ kind: 'direct', userIds: [peer.id] });
}

export function postGroup(creator: TestUser, members: { id: string }[], fields: object = {}) {
  const userIds = members.map((member) => member.id);
  return creator.client.post('/conversations').send({ kind: 'group', name: 'Test group', userIds, ...fields });
}

export function postParticipants(caller: TestUser, conversationId: string, users: { id: string }[]) {
  const userIds = users.map((user) => user.id);
  return caller.client.post(`/conversations/${conversationId}/participants`).send({ userIds });
}

export async function createDirectChat(server: ServerInstance, recipientServer = server) {
  const sender = await createChatUser(server, { displayName: 'Sender' });
  const recipient = await createChatUser(recipientServer, { displayName: 'Recipient' });
  const { body } = await postDirectChat(sender, recipient).expect(201);
  return { id: body.id as string, path: `/conversations/${body.id}`, sender, recipient };
}

/** Creates a group of three, the minimum size. */
export async function createGroupChat(server: ServerInstance) {
  const admin = await createChatUser(server);
  const member = await createChatUser(server);
  const otherMember = await createChatUser(server);
  const { body } = await postGroup(admin, [member, otherMember]).expect(201);
  for (const { socket } of [admin, member, otherMember]) {
    await socket.waitForEvent('conversationChanged');
    socket.events.length = 0;
  }
  return { id: body.id as string, path: `/conversations/${body.id}`, admin, member, otherMember };
}

export async function addNewMember(server: ServerInstance, group: { id: string; admin: TestUser }) {
  const newMember = await createChatUser(server);
  await postParticipants(group.admin, group.id, [newMember]).expect(201);
  return newMember;
}

/** Sends a message that the server must accept, and returns its `ack`. */
export async function sendAcceptedMessage(sender: ChatUser, conversationId: string, fields: object = {}) {
  const reply = await sender.socket.sendMessage(conversationId, fields);
  assert(reply.type === 'ack', `Expected an ack, received ${JSON.stringify(reply)}`);
  return reply;
}

/** Sends a message that the server must refuse, and returns its `error`. */
export async function sendRefusedMessage(sender: ChatUser, conversationId: string, fields: object = {}) {
  const reply = await sender.socket.sendMessage(conversationId, fields);
  assert(reply.type === 'error', `Expected an error, received ${JSON.stringify(reply)}`);
  return reply;
}

/** Sends text messages without waiting for their acks. Each body is also its `clientId`. */
export function sendPipelinedTexts({ socket }: Pick<ChatUser, 'socket'>, conversationId: string, bodies: string[]) {
  for (const body of bodies) socket.sendEvent({ type: 'send', clientId: body, conversationId, kind: 'text', body });
}

export function generateBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

export async function markRead({ socket }: ChatUser, conversationId: string, messageId: string) {
  socket.sendEvent({ type: 'read', conversationId, messageId });
  await socket.waitForPong();
}

export async function fetchConversation(user: TestUser, conversationId: string): Promise<ConversationDetail> {
  return (await user.client.get(`/conversations/${conversationId}`).expect(200)).body;
}

export async function fetchParticipant(viewer: TestUser, conversationId: string, user: { id: string }) {
  const { participants } = await fetchConversation(viewer, conversationId);
  return participants.find((participant) => participant.userId === user.id);
}

export async function fetchMessages(user: TestUser, conversationId: string): Promise<Message[]> {
  return (await user.client.get(`/conversations/${conversationId}/messages?limit=100`).expect(200)).body.items;
}

export function waitForDisconnection({ socket }: ChatUser, user: { id: string }) {
  return socket.waitForEvent('presence', ({ userId, isConnected }) => userId === user.id && !isConnected);
}
