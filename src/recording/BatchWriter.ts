import type { SessionStore } from '../storage/SessionStore';
import type { Reading } from '../types/sensors';
import type { SessionRecord } from '../types/sessions';

export interface Batch {
  record: SessionRecord;
  readings: Reading[];
}

/** Writes batches one at a time. The readings of a failed write go out again with the next. */
export class BatchWriter {
  private latestRecord: SessionRecord | null = null;
  private readonly unsavedReadingLists: Reading[][] = [];
  private failureCount = 0;
  private latestWrite: Promise<void> = Promise.resolve();

  constructor(private readonly store: Pick<SessionStore, 'saveBatch'>) {}

  addBatch({ record, readings }: Batch): void {
    this.latestRecord = record;
    this.unsavedReadingLists.push(readings);
  }

  /** Never rejects: `getFailureCount` reports the outcome. */
  flushBatches(): Promise<void> {
    this.latestWrite = this.latestWrite.then(() => this.writeUnsavedBatches());
    return this.latestWrite;
  }

  /** The number of failed writes since the last successful one. */
  getFailureCount(): number {
    return this.failureCount;
  }

  private async writeUnsavedBatches(): Promise<void> {
    const batchCount = this.unsavedReadingLists.length;
    if (!this.latestRecord || batchCount === 0) {
      return;
    }
    try {
      await this.store.saveBatch(this.latestRecord, this.unsavedReadingLists.flat());
      this.unsavedReadingLists.splice(0, batchCount);
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
    }
  }
}
