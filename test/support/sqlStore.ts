import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../dev/simulation/SqlJsDatabase';
import { openSqlSessionStore } from '../../src/storage/SqlSessionStore';

export async function openTestDatabase() {
  const { Database } = await initSqlJs();
  return new SqlJsDatabase(new Database());
}

export async function openTestStore() {
  return openSqlSessionStore(await openTestDatabase());
}
