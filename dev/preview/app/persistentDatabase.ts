import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase } from '../../../src/storage/SqlDatabase';
import { SqlJsDatabase } from '../../simulation/SqlJsDatabase';

const DATABASE_KEY = 'sessions.sqlite';

interface PersistentDatabase {
  database: SqlDatabase;
  /** Copies the whole database file to IndexedDB. */
  saveDatabase(): Promise<void>;
}

/** A run that is still writing must not bring the file back before the page has reloaded. */
let isDeleted = false;

export async function openPersistentDatabase(): Promise<PersistentDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new Database(await get<Uint8Array>(DATABASE_KEY));
  return {
    database: new SqlJsDatabase(connection),
    async saveDatabase() {
      const bytes = connection.export();
      // `export` reopens the connection, which turns foreign keys off.
      connection.run('PRAGMA foreign_keys = ON');
      if (!isDeleted) {
        await set(DATABASE_KEY, bytes);
      }
    },
  };
}

export function deletePersistentDatabase(): Promise<void> {
  isDeleted = true;
  return del(DATABASE_KEY);
}
