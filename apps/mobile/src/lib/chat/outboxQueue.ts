import type { OutboxEntry, OutboxStorage, OutgoingMessage, SentEntry } from '../../types/outbox';
import { createStore, type ReadableStore } from './store';
import { createTimerGroup } from './timers';

// The query cache is written up to a second after a change. An acknowledged entry stays in
// storage for longer, so an app that is killed in between still has the message at its next start.
const SENT_ENTRY_RETENTION_MS = 10_000;

export type OutboxQueueOptions = {
  storage: OutboxStorage;
  generateId(): string;
  deleteFile(storedName: string): void;
  /** Called on `ack`, and again at the next start if the app ended within SENT_ENTRY_RETENTION_MS. */
  onSent(entry: SentEntry): void;
  /** Nothing is written after it aborts. */
  closeSignal: AbortSignal;
};

/** The outbox's entries, in memory and in storage. */
export type OutboxQueue = {
  /** The unacknowledged entries, oldest first. */
  entries: ReadableStore<OutboxEntry[]>;
  addEntry(message: OutgoingMessage): Promise<OutboxEntry>;
  updateEntry(clientId: string, changes: Partial<OutboxEntry>): void;
  recordFailure(clientId: string): void;
  completeEntry(entry: SentEntry): void;
  deleteEntry(clientId: string): void;
};

export function createOutboxQueue({
  storage,
  generateId,
  deleteFile,
  onSent,
  closeSignal,
}: OutboxQueueOptions): OutboxQueue {
  const entries = createStore<OutboxEntry[]>([]);
  const retentionTimers = createTimerGroup();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let lastPosition = 0;
  let isRestored = false;

  /** Runs storage operations in call order. Only `addEntry` awaits one: any other lost write causes a harmless resend. */
  function scheduleOperation<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    const operation = lastOperation.then(() => {
      if (closeSignal.aborted) throw new Error('The outbox is closed');
      return runOperation();
    });
    // Also marks a rejection as handled.
    lastOperation = Promise.allSettled([operation]);
    return operation;
  }

  function writeEntry(entry: OutboxEntry): Promise<void> {
    return storage.writeValue(entry.clientId, JSON.stringify(entry));
  }

  function removeFromMemory({ clientId }: OutboxEntry): void {
    entries.setState(entries.getState().filter((entry) => entry.clientId !== clientId));
  }

  function removeFromStorage({ clientId, attachment }: OutboxEntry): void {
    void scheduleOperation(async () => {
      await storage.deleteValue(clientId);
      if (attachment) deleteFile(attachment.storedName);
    });
  }

  function reportSentEntry(entry: SentEntry): void {
    retentionTimers.startTimer(entry.clientId, SENT_ENTRY_RETENTION_MS, () => removeFromStorage(entry));
    onSent(entry);
  }

  async function restoreEntries(): Promise<void> {
    const values = await storage.readValues();
    if (closeSignal.aborted) throw new Error('The outbox closed while it was being restored');

    const storedEntries = values
      .map((json) => JSON.parse(json) as OutboxEntry | SentEntry)
      .sort((first, second) => first.position - second.position);
    isRestored = true;
    lastPosition = storedEntries.at(-1)?.position ?? 0;
    storedEntries.filter((entry) => 'ack' in entry).forEach(reportSentEntry);
    entries.setState(storedEntries.filter((entry) => !('ack' in entry)));
  }

  async function appendEntry(message: OutgoingMessage): Promise<OutboxEntry> {
    // A new entry must not overtake stored ones that the first read failed to return.
    if (!isRestored) await restoreEntries();
    lastPosition += 1;
    const entry = {
      ...message,
      clientId: generateId(),
      position: lastPosition,
      queuedAt: new Date().toISOString(),
      failureCount: 0,
    };
    await writeEntry(entry);
    entries.setState([...entries.getState(), entry]);
    return entry;
  }

  function findEntry(clientId: string): OutboxEntry | undefined {
    return entries.getState().find((entry) => entry.clientId === clientId);
  }

  function updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
    const currentEntry = findEntry(clientId);
    if (!currentEntry) return;
    const updatedEntry = { ...currentEntry, ...changes };
    void scheduleOperation(() => writeEntry(updatedEntry));
    entries.setState(entries.getState().map((entry) => (entry === currentEntry ? updatedEntry : entry)));
  }

  closeSignal.addEventListener('abort', retentionTimers.cancelAllTimers);
  void scheduleOperation(restoreEntries);

  return {
    entries,

    addEntry: (message) => scheduleOperation(() => appendEntry(message)),

    updateEntry,

    recordFailure(clientId) {
      const entry = findEntry(clientId);
      if (entry) updateEntry(clientId, { failureCount: entry.failureCount + 1 });
    },

    completeEntry(entry) {
      void scheduleOperation(() => writeEntry(entry));
      reportSentEntry(entry);
      removeFromMemory(entry);
    },

    deleteEntry(clientId) {
      const entry = findEntry(clientId);
      if (!entry) return;
      removeFromStorage(entry);
      removeFromMemory(entry);
    },
  };
}
