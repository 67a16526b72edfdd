import fc from 'fast-check';
import type { SendFault } from '../../../../dev/client/FakeSocketServer';
import { advanceTime, createOutboxFixture } from '../support/outboxFixture';

const SEED = 20270107;
const RUN_COUNT = 100;
const CONVERSATION_IDS = ['1', '2'];
const RECOVERY_TIME_MS = 60_000;

type Step =
  | { type: 'send'; conversationId: string }
  | { type: 'fault'; fault: SendFault }
  | { type: 'wait'; durationMs: number }
  | { type: 'disconnect'; isReachable: boolean }
  | { type: 'restart' };

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('send'), conversationId: fc.constantFrom(...CONVERSATION_IDS) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.constantFrom(10, 25, 50, 1000, 16_000) }),
  },
  fc.record({ type: fc.constant('fault'), fault: fc.constantFrom('lostSend', 'lostAck', 'retryableError') }),
  fc.record({ type: fc.constant('disconnect'), isReachable: fc.boolean() }),
  fc.record({ type: fc.constant('restart') }),
);

async function runStep(fixture: ReturnType<typeof createOutboxFixture>, step: Step, body: string) {
  if (step.type === 'send') await fixture.sendText(body, step.conversationId);
  if (step.type === 'fault') fixture.server.sendFaults.push(step.fault);
  if (step.type === 'wait') await advanceTime(step.durationMs);
  if (step.type === 'restart') fixture.restartClient();
  if (step.type === 'disconnect') {
    fixture.server.isReachable = step.isReachable;
    fixture.server.closeSockets();
  }
}

function groupBodiesByConversation(messages: { conversationId?: string; body?: string | null }[]) {
  return CONVERSATION_IDS.map((conversationId) =>
    messages.filter((message) => message.conversationId === conversationId).map((message) => message.body),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stores every message once, in order, under any interleaving of faults', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    jest.clearAllTimers();
    const fixture = createOutboxFixture();
    const numberedSteps = steps.map((step, index) => ({ ...step, body: `Message ${index}` }));

    for (const step of numberedSteps) await runStep(fixture, step, step.body);
    fixture.server.isReachable = true;
    fixture.server.sendFaults.length = 0;
    await advanceTime(RECOVERY_TIME_MS);

    expect(groupBodiesByConversation(fixture.server.messages)).toEqual(groupBodiesByConversation(numberedSteps));
    expect(fixture.storedValues.size).toBe(0);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
