import initSqlJs from 'sql.js';
import type { SqlDatabase } from '../../src/storage/SqlDatabase';
import { SqlJsDatabase } from './SqlJsDatabase';

/** For Node, where sql.js finds its WebAssembly file by itself. */
export async function openEmptyDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  return new SqlJsDatabase(new Database());
}
