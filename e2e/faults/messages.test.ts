import assert from 'node:assert/strict';
import { EventEmitter, once, setMaxListeners } from 'node:events';
import { it, type TestContext } from 'node:test';
import fastCheck from 'fast-check';
import { generateBodies, postDirectChat, postGroup } from '../../apps/api/test/support/chats';
import { waitUntil } from '../../apps/api/test/support/waiting';
import { startChatClient } from './support/chatClient';
import { startCluster } from './support/cluster';
import { createDeployment, RECOVERY_TIMEOUT_MS } from './support/deployment';

const SEED = Number(process.env.TEST_SEED ?? 1);
// A team is four users, each in the team's group and in one direct chat: 5 × 4 × 2 × 25 × 10 = 10,000 messages.
const TEAM_COUNT = 5;
const ROUND_COUNT = 25;
const BODIES_PER_ROUND = 10;
const BODIES = generateBodies(ROUND_COUNT * BODIES_PER_ROUND);

function createAckCounter() {
  const emitter = new EventEmitter();
  let ackCount = 0;
  return {
    recordAck() {
      ackCount += 1;
      emitter.emit('ack');
    },
    async waitForCount(expectedCount: number) {
      while (ackCount < expectedCount) await once(emitter, 'ack', { signal: AbortSignal.timeout(RECOVERY_TIMEOUT_MS) });
    },
  };
}

/** `chats` has one entry for each participant of each conversation. */
async function startScenario(test: TestContext) {
  const closeController = new AbortController();
  setMaxListeners(Infinity, closeController.signal);
  test.after(() => closeController.abort());
  const deployment = await createDeployment(test);
  const cluster = await startCluster(test, deployment);
  const ackCounter = createAckCounter();
  const clientOptions = { serverUrl: cluster.url, closeSignal: closeController.signal, onAck: ackCounter.recordAck };

  const chats = [];
  for (let teamIndex = 0; teamIndex < TEAM_COUNT; teamIndex += 1) {
    const users = await Promise.all(Array.from({ length: 4 }, () => deployment.createUser(cluster.instances[0])));
    const { body: group } = await postGroup(users[0], users.slice(1)).expect(201);
    for (const [index, user] of users.entries()) {
      const { body: directChat } = await postDirectChat(user, users[users.length - 1 - index]);
      const client = startChatClient({ ...clientOptions, user });
      chats.push(client.openConversation(group.id), client.openConversation(directChat.id));
    }
  }
  return { deployment, cluster, ackCounter, chats };
}

/** Each round enqueues messages in every chat, and injects one fault while at least half are unacknowledged. */
async function sendDuringFaults({ cluster: { faults }, ackCounter, chats }: Awaited<ReturnType<typeof startScenario>>) {
  const roundSize = chats.length * BODIES_PER_ROUND;
  const roundFaults = Array.from({ length: ROUND_COUNT }, (_, index) => faults[index % faults.length]);
  const [schedule] = fastCheck.sample(fastCheck.shuffledSubarray(roundFaults, { minLength: ROUND_COUNT }), {
    seed: SEED,
    numRuns: 1,
  });
  const ackOffsets = fastCheck.sample(fastCheck.integer({ min: 1, max: roundSize / 2 }), {
    seed: SEED,
    numRuns: ROUND_COUNT,
  });

  for (const [roundIndex, injectFault] of schedule.entries()) {
    const bodies = BODIES.slice(roundIndex * BODIES_PER_ROUND, (roundIndex + 1) * BODIES_PER_ROUND);
    await Promise.all(chats.flatMap((chat) => bodies.map(chat.sendText)));
    await ackCounter.waitForCount(roundIndex * roundSize + ackOffsets[roundIndex]);
    await injectFault();
    await ackCounter.waitForCount((roundIndex + 1) * roundSize);
  }
}

it(`10,000 messages through two instances during ${ROUND_COUNT} faults (TEST_SEED=${SEED})`, async (test) => {
  const scenario = await startScenario(test);
  await sendDuringFaults(scenario);
  const { rows: storedMessages } = await scenario.deployment.databaseClient.query(
    'SELECT id, conversation_id, sender_id, sequence, body FROM messages ORDER BY sequence',
  );

  function listStoredMessages(conversationId: string) {
    return storedMessages.filter((message) => message.conversation_id === conversationId);
  }

  await test.test('stores each message once', () => {
    assert.equal(storedMessages.length, 10_000);
  });

  await test.test('keeps the order of each sender', () => {
    for (const { conversationId, userId } of scenario.chats) {
      const sentMessages = listStoredMessages(conversationId).filter((message) => message.sender_id === userId);
      assert.deepEqual(
        sentMessages.map(({ body }) => body),
        BODIES,
      );
    }
  });

  await test.test('leaves no gap in a sequence', () => {
    for (const { conversationId } of scenario.chats) {
      assert.ok(listStoredMessages(conversationId).every(({ sequence }, index) => sequence === index + 1));
    }
  });

  await test.test('brings every participant to the stored history', async () => {
    for (const chat of scenario.chats) {
      const expectedIds = listStoredMessages(chat.conversationId)
        .map(({ id }) => id)
        .reverse();
      await waitUntil(() => !chat.isFetching() && chat.listMessages()[0]?.id === expectedIds[0]);
      await chat.loadOlderPages();
      assert.deepEqual(
        chat.listMessages().map(({ id }) => id),
        expectedIds,
      );
    }
  });

  await test.test('leaves both instances healthy', async () => {
    for (const { visitor } of scenario.cluster.instances) assert.equal((await visitor.get('/health')).status, 200);
  });
});
