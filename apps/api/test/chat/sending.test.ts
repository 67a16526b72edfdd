import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS, type Message } from '@tiebeam/contracts';
import { insertMessageBatch } from '../../src/db/messageBatches';
import { runTransaction } from '../../src/db/pool';
import {
  createDirectChat,
  fetchConversation,
  fetchMessages,
  generateBodies,
  sendAcceptedMessage,
  sendPipelinedTexts,
  sendRefusedMessage,
} from '../support/chats';
import { holdTransaction, waitForBlockedStatements } from '../support/databaseFaults';
import { registerPushToken } from '../support/notifications';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { waitUntil } from '../support/waiting';

const server = await startTestServer();

describe('send', () => {
  it('delivers the same message that the history returns', async () => {
    const { id, sender, recipient } = await createDirectChat(server);

    await sendAcceptedMessage(sender, id, { body: ' Ø20 "bars" \\ <b>\n🏗️ ' });

    const { message } = await recipient.socket.waitForEvent('message');
    assert.deepEqual([message], await fetchMessages(recipient, id));
  });

  it('delivers to the sender’s other socket only', async () => {
    const { id, sender } = await createDirectChat(server);
    const otherSocket = await openTestSocket(server, sender);

    await sendAcceptedMessage(sender, id);

    await otherSocket.waitForEvent('message');
    assert.deepEqual(sender.socket.listEvents('message'), []);
  });

  it('sends no ack before the commit', async () => {
    const { id, sender } = await createDirectChat(server);

    await holdTransaction(server, `SELECT lock_conversation(${id})`, async () => {
      sendPipelinedTexts(sender, id, ['Stop the pour']);
      await waitForBlockedStatements(server);
      await sender.socket.waitForPong();

      assert.deepEqual(sender.socket.listEvents('ack'), []);
    });
  });

  it('numbers 500 pipelined messages in order without gaps', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    const bodies = generateBodies(500);

    sendPipelinedTexts(sender, id, bodies);

    await recipient.socket.waitForEvent('message', ({ message }) => message.body === bodies.at(-1));
    assert.deepEqual(
      recipient.socket.listEvents('message').map(({ message }) => [message.sequence, message.body]),
      bodies.map((body, index) => [index + 1, body]),
    );
  });

  it('stores the other sends of a batch that has a refused one', async () => {
    const { id, sender } = await createDirectChat(server);

    sendPipelinedTexts(sender, id, ['First']);
    sendPipelinedTexts(sender, '999999999', ['Refused']);
    const ack = await sendAcceptedMessage(sender, id);

    assert.equal(ack.sequence, 2);
  });

  it('stores a message whose sender closes the socket at once', async () => {
    const { id, sender, recipient } = await createDirectChat(server);

    sendPipelinedTexts(sender, id, ['Stop the pour']);
    sender.socket.webSocket.close();

    assert.equal((await recipient.socket.waitForEvent('message')).message.body, 'Stop the pour');
  });

  it('accepts a body of the maximum length in four-byte characters', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    const body = '🧱'.repeat(LIMITS.messageLength);

    await sendAcceptedMessage(sender, id, { body });

    assert.equal((await recipient.socket.waitForEvent('message')).message.body, body);
  });

  const invalidSends = {
    'a blank body': { body: ' \n ' },
    'a body over the limit': { body: 'a'.repeat(LIMITS.messageLength + 1) },
    'a NUL character': { body: 'a\0b' },
    'an unpaired surrogate': { body: '\ud83d' },
    'an id beyond bigint': { conversationId: '9'.repeat(30) },
    'an unknown kind': { kind: 'sticker' },
    'a photo without mediaKey': { kind: 'photo' },
    'a shared post without refId': { kind: 'sharedPost' },
    'text with a refId': { refId: '1' },
  };
  for (const [description, fields] of Object.entries(invalidSends)) {
    it(`permanently refuses ${description}`, async () => {
      const { id, sender } = await createDirectChat(server);

      const { code, isRetryable } = await sendRefusedMessage(sender, id, fields);

      assert.deepEqual({ code, isRetryable }, { code: 'invalid_input', isRetryable: false });
    });
  }
});

describe('a repeated clientId', () => {
  it('gets the first ack', async () => {
    const { id, sender } = await createDirectChat(server);
    const firstAck = await sendAcceptedMessage(sender, id);

    assert.deepEqual(await sendAcceptedMessage(sender, id, { clientId: firstAck.clientId }), firstAck);
  });

  it('is stored once when it repeats inside a batch', async () => {
    const { id, sender } = await createDirectChat(server);

    sendPipelinedTexts(sender, id, ['A', 'A', 'B', 'A']);

    await waitUntil(() => sender.socket.listEvents('ack').length === 4);
    const messages = (await fetchMessages(sender, id)).map(({ sequence, body }) => `${sequence}:${body}`);
    assert.deepEqual(messages, ['2:B', '1:A']);
  });

  it('is a new message when another user sends it', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    const { clientId } = await sendAcceptedMessage(sender, id);

    assert.equal((await sendAcceptedMessage(recipient, id, { clientId })).sequence, 2);
  });
});

describe('a direct chat across a block', () => {
  for (const role of ['sender', 'recipient'] as const) {
    it(`refuses a message from the ${role === 'sender' ? 'blocker' : 'blocked user'}`, async () => {
      const chat = await createDirectChat(server);
      await insertTestBlock(server, chat.sender, chat.recipient);

      assert.equal((await sendRefusedMessage(chat[role], chat.id)).code, 'forbidden');
    });
  }

  it('is announced as read-only', async () => {
    const { id, sender, recipient } = await createDirectChat(server);

    await recipient.client.put(`/blocks/${sender.id}`).expect(204);

    await sender.socket.waitForEvent('conversationChanged');
    assert.equal((await fetchConversation(sender, id)).isReadOnly, true);
  });
});

describe('the push job of a batch', () => {
  /** Returns the number of jobs that the batch enqueues, counted before the worker can see them. */
  function countEnqueuedJobs(conversationId: string, senderId: string, clientIds: string[]) {
    const inputs = clientIds.map((clientId) => ({
      conversationId,
      senderId,
      clientId,
      kind: 'text' as const,
      body: 'A',
    }));
    return runTransaction(server.context.pool, async (client) => {
      await insertMessageBatch(client, 'batch', inputs, new Date());
      const { rowCount } = await client.query(
        `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'pushMessages' AND created_at = now()`,
      );
      return rowCount;
    });
  }

  it('is one job for all of its messages', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    await registerPushToken(recipient);

    assert.equal(await countEnqueuedJobs(id, sender.id, ['A', 'B']), 1);
  });

  it('is skipped when only the sender has a push token', async () => {
    const { id, sender } = await createDirectChat(server);
    await registerPushToken(sender);

    assert.equal(await countEnqueuedJobs(id, sender.id, ['A']), 0);
  });

  it('is skipped for a repeated send', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    const { clientId } = await sendAcceptedMessage(sender, id);
    await registerPushToken(recipient);

    assert.equal(await countEnqueuedJobs(id, sender.id, [clientId]), 0);
  });
});

describe('GET /conversations/:id/messages', () => {
  it('continues from a cursor, newest first, despite a new message', async () => {
    const { id, path, sender } = await createDirectChat(server);
    for (const body of ['A', 'B', 'C']) await sendAcceptedMessage(sender, id, { body });
    const { body: firstPage } = await sender.client.get(`${path}/messages?limit=1`);
    await sendAcceptedMessage(sender, id);

    const { body: secondPage } = await sender.client.get(`${path}/messages`).query({ cursor: firstPage.nextCursor });

    assert.deepEqual(
      secondPage.items.map((message: Message) => message.body),
      ['B', 'A'],
    );
  });
});
