import { randomUUID } from 'node:crypto';
import type { Media } from '@tiebeam/contracts';
import { FakeSocketServer } from '../../../../dev/client/FakeSocketServer';
import { computeBackoffDelay } from '../../src/lib/chat/backoff';
import { createChatConnection } from '../../src/lib/chat/connection';
import { createOutbox } from '../../src/lib/chat/outbox';
import type { AttachmentUpload } from '../../src/lib/chat/outboxUploader';

const FIXED_JITTER = 0.5;
const PHOTO_FIELDS = { kind: 'photo', name: null, sizeBytes: 1, width: 1, height: 1, durationSeconds: null } as const;

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function uploadPhoto(..._parameters: Parameters<AttachmentUpload>): Promise<Media> {
  return { ...PHOTO_FIELDS, key: randomUUID(), contentType: 'image/jpeg' };
}

/** A connection and an outbox against the fake socket server. Requires Jest's fake timers. */
export function createOutboxFixture(storedValues = new Map<string, string>()) {
  const server = new FakeSocketServer();
  const storage = {
    // AsyncStorage returns keys in no particular order.
    readValues: async () => [...storedValues.values()].reverse(),
    writeValue: jest.fn(async (clientId: string, json: string) => void storedValues.set(clientId, json)),
    deleteValue: async (clientId: string) => void storedValues.delete(clientId),
  };
  const callbacks = { uploadAttachment: jest.fn(uploadPhoto), deleteFile: jest.fn(), onSent: jest.fn() };
  const onUnauthorized = jest.fn();

  function getRetryDelay(failureCount: number) {
    return computeBackoffDelay(failureCount, FIXED_JITTER);
  }

  function startClient() {
    const closeController = new AbortController();
    const connection = createChatConnection({
      openSocket: (handlers) => server.openSocket(handlers),
      onUnauthorized,
      getRetryDelay,
    });
    const closeSignal = closeController.signal;
    const outbox = createOutbox({
      ...callbacks,
      connection,
      storage,
      generateId: randomUUID,
      closeSignal,
      getRetryDelay,
    });
    connection.start();
    return { connection, outbox, closeController };
  }

  const fixture = {
    ...callbacks,
    ...startClient(),
    server,
    storage,
    storedValues,
    onUnauthorized,

    restartClient() {
      fixture.closeController.abort();
      fixture.connection.stop();
      Object.assign(fixture, startClient());
    },

    sendText: (body: string, conversationId = '1') =>
      fixture.outbox.enqueueMessage({ conversationId, kind: 'text', body }),

    sendPhoto: () =>
      fixture.outbox.enqueueMessage({
        conversationId: '1',
        kind: 'photo',
        attachment: { ...PHOTO_FIELDS, storedName: 'photo.jpg' },
      }),

    /** Returns the body, or else the kind, of each message on the server. */
    listDeliveredMessages: () => server.messages.map(({ body, kind }) => body ?? kind),
  };
  return fixture;
}
