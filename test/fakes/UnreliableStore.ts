import type { SessionStore } from '../../src/storage/SessionStore';

type WriteOutcome = 'succeeds' | 'fails' | 'fails_after_commit';

/** Passes batches to another store, or fails as `writeOutcome` says. */
export class UnreliableStore implements Pick<SessionStore, 'saveBatch'> {
  writeOutcome: WriteOutcome = 'succeeds';

  constructor(private readonly store: SessionStore) {}

  async saveBatch(...batch: Parameters<SessionStore['saveBatch']>) {
    const { writeOutcome } = this;
    if (writeOutcome !== 'fails') {
      await this.store.saveBatch(...batch);
    }
    if (writeOutcome !== 'succeeds') {
      throw new Error(`writeOutcome is "${writeOutcome}"`);
    }
  }
}
