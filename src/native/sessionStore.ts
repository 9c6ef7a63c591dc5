import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';
import type { SessionStore } from '../storage/SessionStore';
import type { SqlDatabase } from '../storage/SqlDatabase';
import { openSqlSessionStore } from '../storage/SqlSessionStore';

/** nitro-sqlite resolves it against `DocumentDirectoryPath` on both platforms. */
const DATABASE_DIRECTORY = 'measurements';

function createSqlDatabase(connection: NitroSQLiteConnection): SqlDatabase {
  return {
    async execute(sql, parameters) {
      const { rows } = await connection.executeAsync<never>(sql, parameters);
      return rows._array;
    },
    async executeTransaction(statements) {
      // A command runs once for each list in params, so a bare empty list would skip it.
      await connection.executeBatchAsync(
        statements.map(({ sql, parameters = [] }) => ({ query: sql, params: [parameters] })),
      );
    },
  };
}

export async function openSessionStore(): Promise<SessionStore> {
  // Excluding the directory also covers the write-ahead log. Android's rules are in its manifest.
  await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  const connection = open({ name: 'sessions.sqlite', location: DATABASE_DIRECTORY });
  try {
    return await openSqlSessionStore(createSqlDatabase(connection));
  } catch (error) {
    // nitro-sqlite refuses to open a database twice, so a retry needs this connection closed.
    connection.close();
    throw error;
  }
}
