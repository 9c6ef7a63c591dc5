import { openEmptyDatabase } from '../../dev/simulation/emptyDatabase';
import { openSqlSessionStore } from '../../src/storage/SqlSessionStore';

export async function openTestStore() {
  return openSqlSessionStore(await openEmptyDatabase());
}
