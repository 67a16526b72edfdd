import { ACK_TIMEOUT_MS } from '../../src/lib/chat/outboxSender';
import { hasFailed } from '../../src/lib/chat/outboxStatus';
import { createOfflineError, RequestError } from '../../src/lib/errors';
import { advanceTime, createOutboxFixture } from '../support/outboxFixture';

const ROUND_TRIP_MS = 200;
const MINUTE_MS = 60_000;
// Longer than the four delays between five attempts, and shorter than five delays.
const FIVE_ATTEMPTS_MS = 15_000;

let fixture: ReturnType<typeof createOutboxFixture>;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createOutboxFixture();
});
afterEach(() => jest.useRealTimers());

function listFailureStates() {
  return fixture.outbox.entries.getState().map(hasFailed);
}

async function failFiveTimes(body: string) {
  fixture.server.sendFaults.push(...Array(5).fill('retryableError'));
  const entry = await fixture.sendText(body);
  await advanceTime(FIVE_ATTEMPTS_MS);
  return entry;
}

async function queueForEightHours(body: string) {
  fixture.server.isReachable = false;
  fixture.server.closeSockets();
  await fixture.sendText(body);
  await advanceTime(8 * 60 * MINUTE_MS);
}

describe('sending', () => {
  it('resends with the same clientId after a lost ack', async () => {
    fixture.server.sendFaults.push('lostAck');

    const { clientId } = await fixture.sendText('Stop the pour');
    await advanceTime(ACK_TIMEOUT_MS + 2000);

    expect(fixture.server.receivedEvents).toMatchObject([{ clientId }, { clientId }]);
  });

  it('keeps a message pending through eight hours offline', async () => {
    await queueForEightHours('Stop the pour');

    expect(listFailureStates()).toEqual([false]);
  });

  it('sends without a retry call after eight hours offline', async () => {
    await queueForEightHours('Stop the pour');

    fixture.server.isReachable = true;
    await advanceTime(MINUTE_MS);

    expect(fixture.listDeliveredMessages()).toEqual(['Stop the pour']);
  });

  it('holds only the same conversation behind an unacknowledged send', async () => {
    fixture.server.sendFaults.push('lostSend');

    await Promise.all([fixture.sendText('Lost'), fixture.sendText('Held'), fixture.sendText('Other chat', '2')]);
    await advanceTime(ROUND_TRIP_MS);

    expect(fixture.listDeliveredMessages()).toEqual(['Other chat']);
  });
});

describe('failures', () => {
  it('marks a message as failed after 5 retryable errors', async () => {
    await failFiveTimes('First');

    expect(listFailureStates()).toEqual([true]);
  });

  it('marks a message as failed after 5 ack timeouts', async () => {
    fixture.server.sendFaults.push(...Array(6).fill('lostSend'));

    await fixture.sendText('First');
    await advanceTime(5.5 * ACK_TIMEOUT_MS);

    expect(listFailureStates()).toEqual([true]);
  });

  it('resends a failed message on the next ready, ahead of later ones', async () => {
    await failFiveTimes('First');
    await fixture.sendText('Second');

    fixture.server.closeSockets();
    await advanceTime(2000);

    expect(fixture.listDeliveredMessages()).toEqual(['First', 'Second']);
  });

  it('keeps the clientId on a manual retry', async () => {
    const { clientId } = await failFiveTimes('First');

    fixture.outbox.retryMessage(clientId);
    await advanceTime(ROUND_TRIP_MS);

    expect(fixture.server.messages).toMatchObject([{ clientId }]);
  });

  it('sends later messages after a non-retryable error', async () => {
    fixture.server.sendFaults.push('permanentError');

    await Promise.all([fixture.sendText('Refused'), fixture.sendText('Second')]);
    await advanceTime(MINUTE_MS);

    expect(fixture.listDeliveredMessages()).toEqual(['Second']);
  });
});

describe('storage', () => {
  it('does not show a message that could not be stored', async () => {
    fixture.storage.writeValue.mockRejectedValueOnce(new Error('Disk full'));

    await expect(fixture.sendText('First')).rejects.toThrow('Disk full');

    expect(fixture.outbox.entries.getState()).toEqual([]);
  });

  it('sends an entry in the format of release 1.0', async () => {
    const json =
      '{"conversationId":"1","kind":"text","body":"Stored","clientId":"a","position":1,"queuedAt":"2027-01-07T09:00:00.000Z","failureCount":0}';

    fixture = createOutboxFixture(new Map([['a', json]]));
    await advanceTime(ROUND_TRIP_MS);

    expect(fixture.listDeliveredMessages()).toEqual(['Stored']);
  });

  it('empties the storage after the retention period', async () => {
    await fixture.sendText('First');

    await advanceTime(MINUTE_MS);

    expect(fixture.storedValues.size).toBe(0);
  });

  it('writes nothing after closeSignal aborts', async () => {
    await advanceTime(ROUND_TRIP_MS);
    await fixture.sendText('In flight');
    fixture.storage.writeValue.mockClear();

    fixture.closeController.abort();
    await Promise.allSettled([fixture.sendText('Late'), advanceTime(MINUTE_MS)]);

    expect(fixture.storage.writeValue).not.toHaveBeenCalled();
  });
});

describe('attachments', () => {
  it('does not hold text behind an upload', async () => {
    fixture.uploadAttachment.mockReturnValueOnce(new Promise(() => undefined));

    await Promise.all([fixture.sendPhoto(), fixture.sendText('Text')]);
    await advanceTime(ROUND_TRIP_MS);

    expect(fixture.listDeliveredMessages()).toEqual(['Text']);
  });

  it('retries an interrupted upload', async () => {
    fixture.uploadAttachment.mockRejectedValueOnce(createOfflineError());

    await fixture.sendPhoto();
    await advanceTime(MINUTE_MS);

    expect(fixture.listDeliveredMessages()).toEqual(['photo']);
  });

  it('suspends an upload after 5 failures', async () => {
    fixture.uploadAttachment.mockRejectedValue(createOfflineError());

    await fixture.sendPhoto();
    await advanceTime(10 * MINUTE_MS);

    expect(fixture.uploadAttachment).toHaveBeenCalledTimes(5);
  });

  it('keeps the reason for a refused upload', async () => {
    fixture.uploadAttachment.mockRejectedValueOnce(new RequestError(413, 'too_large', 'Too large.'));

    await fixture.sendPhoto();
    await advanceTime(MINUTE_MS);

    expect(fixture.outbox.entries.getState()).toMatchObject([{ rejectionMessage: 'Too large.' }]);
  });

  it('skips a finished upload after a restart', async () => {
    fixture.server.sendFaults.push('lostSend');
    await fixture.sendPhoto();
    await advanceTime(ROUND_TRIP_MS);

    fixture.restartClient();
    await advanceTime(ROUND_TRIP_MS);

    expect(fixture.listDeliveredMessages()).toEqual(['photo']);
    expect(fixture.uploadAttachment).toHaveBeenCalledTimes(1);
  });

  it('uploads again when the first upload has expired', async () => {
    fixture.server.sendFaults.push('expiredMedia');

    await fixture.sendPhoto();
    await advanceTime(ROUND_TRIP_MS);

    const secondUpload = await fixture.uploadAttachment.mock.results[1]?.value;
    expect(fixture.server.messages).toMatchObject([{ mediaKey: secondUpload.key }]);
  });

  it('deletes the local file of a sent attachment', async () => {
    await fixture.sendPhoto();

    await advanceTime(MINUTE_MS);

    expect(fixture.deleteFile).toHaveBeenCalledWith('photo.jpg');
  });
});
