import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { enqueueJob } from '../../src/db/jobs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time';
import { markRead, postDirectChat, postGroup, sendAcceptedMessage } from '../support/chats';
import { uploadTestPhoto } from '../support/media';
import {
  countPushes,
  createActorAndRecipient,
  listPushes,
  putNotificationPrefs,
  registerPushToken,
  waitForViewingState,
} from '../support/notifications';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { createTestUser, type TestUser } from '../support/users';
import { waitForJobs, waitUntil } from '../support/waiting';

const server = await startTestServer();
const { pool } = server.context;

/** Creates a direct chat, or a group when `groupName` is given. */
async function createChat(groupName?: string) {
  const { actor: sender, recipient, pushToken } = await createActorAndRecipient(server);
  const response = groupName
    ? await postGroup(sender, [recipient, await createTestUser(server)], { name: groupName })
    : await postDirectChat(sender, recipient);
  const conversationId: string = response.body.id;

  async function sendMessage(fields: object = {}) {
    return sendAcceptedMessage({ ...sender, socket: await openTestSocket(server, sender) }, conversationId, fields);
  }
  return { sender, recipient, pushToken, conversationId, sendMessage };
}

async function viewConversation(user: TestUser, conversationId: string, instance: { url: string } = server) {
  const socket = await openTestSocket(instance, user);
  socket.sendEvent({ type: 'viewing', conversationId });
  await waitForViewingState(server, user.id, true);
  return socket;
}

/** Stores a message whose push job runs only when `runPushJob` is called, as after a backlog. */
async function createDelayedPush() {
  const chat = await createChat();
  await putNotificationPrefs(chat.recipient, { pushEnabled: false });
  const { id: messageId } = await chat.sendMessage();
  await waitForJobs(server);
  await putNotificationPrefs(chat.recipient, { pushEnabled: true });
  return { ...chat, messageId, runPushJob: () => enqueueJob(pool, 'pushMessages', { messageIds: [messageId] }) };
}

describe('content', () => {
  it('titles a direct message with its sender', async () => {
    const { recipient, pushToken, conversationId, sendMessage } = await createChat();

    await sendMessage();

    const data = { kind: 'message', targetId: conversationId, recipientId: recipient.id };
    assert.deepEqual(await listPushes(server, pushToken), [
      { token: pushToken, platform: 'ios', title: 'Rosa Delgado', body: 'Hello', data },
    ]);
  });

  it('titles a group message with its group', async () => {
    const { pushToken, sendMessage } = await createChat('Alder Creek site');

    await sendMessage();

    const [push] = await listPushes(server, pushToken);
    assert.deepEqual([push?.title, push?.body], ['Alder Creek site', 'Rosa Delgado: Hello']);
  });

  it('describes an attachment', async () => {
    const { sender, pushToken, sendMessage } = await createChat();

    await sendMessage({ kind: 'photo', body: null, mediaKey: await uploadTestPhoto(sender) });

    assert.equal((await listPushes(server, pushToken))[0]?.body, 'Photo');
  });

  it('truncates a long message between characters', async () => {
    const { pushToken, sendMessage } = await createChat();

    await sendMessage({ body: '🧱'.repeat(5000) });

    assert.equal((await listPushes(server, pushToken))[0]?.body, `${'🧱'.repeat(239)}…`);
  });
});

describe('delivery', () => {
  for (const update of [{ pushEnabled: false }, { categories: { messages: false } }]) {
    it(`sends nothing with the preferences ${JSON.stringify(update)}`, async () => {
      const { recipient, pushToken, sendMessage } = await createChat();
      await putNotificationPrefs(recipient, update);

      await sendMessage();

      assert.equal(await countPushes(server, pushToken), 0);
    });
  }

  it('sends nothing to the sender', async () => {
    const { sender, sendMessage } = await createChat();
    const senderToken = await registerPushToken(sender);

    await sendMessage();

    assert.equal(await countPushes(server, senderToken), 0);
  });

  it('sends nothing across a block in a group', async () => {
    const { sender, recipient, pushToken, sendMessage } = await createChat('Alder Creek site');
    await insertTestBlock(server, recipient, sender);

    await sendMessage();

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('sends nothing for a message that was deleted before its job ran', async () => {
    const { sender, pushToken, messageId, runPushJob } = await createDelayedPush();
    await sender.client.delete(`/messages/${messageId}`);

    await runPushJob();

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('sends nothing for a message that was read before its job ran', async () => {
    const { recipient, pushToken, conversationId, messageId, runPushJob } = await createDelayedPush();
    await markRead({ ...recipient, socket: await openTestSocket(server, recipient) }, conversationId, messageId);

    await runPushJob();

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('sends one push for a repeated clientId', async () => {
    const { pushToken, sendMessage } = await createChat();
    const clientId = randomUUID();
    await sendMessage({ clientId });

    await sendMessage({ clientId });

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it('acknowledges a message while the gateway hangs', async (testContext) => {
    const { pushToken, sendMessage } = await createChat();
    server.pushSender.setResult(pushToken, new Promise((resolve) => testContext.after(() => resolve('ok'))));
    await sendMessage();
    await waitUntil(() => server.pushSender.listPushes(pushToken).length === 1);

    const reply = await sendMessage();

    assert.equal(reply.status, 'sent');
  });
});

describe('viewing', () => {
  it('suppresses the push for the conversation on screen', async () => {
    const { recipient, pushToken, conversationId, sendMessage } = await createChat();
    await viewConversation(recipient, conversationId);

    await sendMessage();

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('suppresses the push from a socket on another instance', async (testContext) => {
    const { recipient, pushToken, conversationId, sendMessage } = await createChat();
    const otherInstance = await server.startInstance();
    testContext.after(() => otherInstance.stop());
    await viewConversation(recipient, conversationId, otherInstance);

    await sendMessage();

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('does not suppress the push for another conversation', async () => {
    const { recipient, pushToken, sendMessage } = await createChat();
    const { body: otherConversation } = await postDirectChat(recipient, await createTestUser(server));
    await viewConversation(recipient, otherConversation.id);

    await sendMessage();

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it('ends when the socket drops', async () => {
    const { recipient, pushToken, conversationId, sendMessage } = await createChat();
    (await viewConversation(recipient, conversationId)).webSocket.terminate();
    await waitForViewingState(server, recipient.id, false);

    await sendMessage();

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it('expires after 2 minutes for a dead socket that never closed', async () => {
    const { recipient, pushToken, conversationId, sendMessage } = await createChat();
    await viewConversation(recipient, conversationId);
    server.clock.advanceTime(2 * MINUTE_MS);

    await sendMessage();

    assert.equal(await countPushes(server, pushToken), 1);
  });
});

describe('mute', () => {
  for (const [duration, elapsedMs, expectedCount] of [
    ['hour', HOUR_MS - MINUTE_MS, 0],
    ['hour', HOUR_MS, 1],
    ['day', DAY_MS - MINUTE_MS, 0],
    ['day', DAY_MS, 1],
    ['week', 7 * DAY_MS - MINUTE_MS, 0],
    ['week', 7 * DAY_MS, 1],
    ['indefinite', 60 * DAY_MS, 0],
  ] as const) {
    it(`sends ${expectedCount} pushes ${elapsedMs / MINUTE_MS} minutes after a mute of "${duration}"`, async () => {
      const { recipient, pushToken, conversationId, sendMessage } = await createChat();
      await recipient.client.put(`/conversations/${conversationId}/mute`).send({ duration }).expect(200);
      server.clock.advanceTime(elapsedMs);

      await sendMessage();

      assert.equal(await countPushes(server, pushToken), expectedCount);
    });
  }
});
