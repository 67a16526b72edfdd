import { setImmediate } from 'node:timers/promises';

// The ids of a full batch fit in one NOTIFY payload, which must be under 8,000 bytes.
const MAX_BATCH_SIZE = 100;

type Entry<Item> = { item: Item; resolve(): void; reject(error: unknown): void };

/** Processes items in order, one batch at a time. Items added while a batch is in flight form the next batch. */
export class BatchQueue<Item> {
  private readonly entries: Entry<Item>[] = [];
  private processing: Promise<void> | undefined;

  constructor(private readonly processBatch: (items: Item[]) => Promise<void>) {}

  /** Settles with the batch that contains `item`. */
  addItem(item: Item): Promise<void> {
    return new Promise((resolve, reject) => {
      this.entries.push({ item, resolve, reject });
      this.processing ??= this.processEntries();
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.processing;
  }

  private async processEntries(): Promise<void> {
    // Lets the other sockets that are readable in this event-loop turn join the first batch.
    await setImmediate();
    while (this.entries.length > 0) {
      const batch = this.entries.splice(0, MAX_BATCH_SIZE);
      try {
        await this.processBatch(batch.map((entry) => entry.item));
        for (const entry of batch) entry.resolve();
      } catch (error) {
        for (const entry of batch) entry.reject(error);
      }
    }
    this.processing = undefined;
  }
}
