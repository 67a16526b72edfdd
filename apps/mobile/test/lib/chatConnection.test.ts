import { PING_INTERVAL_MS, UNAUTHORIZED_CLOSE_CODE } from '@tiebeam/contracts';
import { computeBackoffDelay } from '../../src/lib/chat/backoff';
import { advanceTime, createOutboxFixture } from '../support/outboxFixture';

let fixture: ReturnType<typeof createOutboxFixture>;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = createOutboxFixture();
  await advanceTime(100);
});
afterEach(() => jest.useRealTimers());

it('sends a ping every 25 seconds', async () => {
  await advanceTime(2 * PING_INTERVAL_MS);

  expect(fixture.server.receivedEvents).toEqual([{ type: 'ping' }, { type: 'ping' }]);
});

it('replaces a socket that does not answer a ping', async () => {
  fixture.server.isSilent = true;

  await advanceTime(2 * PING_INTERVAL_MS);

  expect(fixture.server.connectionCount).toBe(2);
});

it('does not reconnect after stop', async () => {
  fixture.server.closeSockets();

  fixture.connection.stop();
  await advanceTime(2 * PING_INTERVAL_MS);

  expect(fixture.server.connectionCount).toBe(1);
});

it('reports a refused token', () => {
  fixture.server.closeSockets(UNAUTHORIZED_CLOSE_CODE);

  expect(fixture.onUnauthorized).toHaveBeenCalledTimes(1);
});

it('doubles the backoff delay up to 30 seconds', () => {
  const delays = [1, 2, 3, 6, 5000].map((failureCount) => computeBackoffDelay(failureCount, 1));

  expect(delays).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

it('shortens the backoff delay by at most half with jitter', () => {
  expect(computeBackoffDelay(3, 0)).toBe(2000);
});
