import { openEmptyDatabase } from '../../dev/simulation/emptyDatabase';
import { buildRecord } from '../support/records';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));

/** Runs nitro-sqlite's real JavaScript over a stand-in for its C++ object. */
async function loadAdapter() {
  const database = await openEmptyDatabase();
  const hybridObject = {
    open: jest.fn(),
    close() {},
    executeAsync: async (_name, sql, params) => ({ results: await database.execute(sql, params) }),
    executeBatchAsync: (_name, commands) =>
      database.executeTransaction(
        commands.flatMap(({ query, params = [[]] }) => {
          // As in sqliteExecuteBatch.cpp, an empty list counts as a list of parameter lists.
          const parameterLists = params.every(Array.isArray) ? params : [params];
          return parameterLists.map(parameters => ({ sql: query, parameters }));
        }),
      ),
  };
  jest.resetModules();
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: () => hybridObject },
  }));
  return { database, hybridObject, ...require('../../src/native/sessionStore') };
}

it('stores a session and reads it back', async () => {
  const { openSessionStore } = await loadAdapter();
  const store = await openSessionStore();
  const record = buildRecord();

  await store.saveBatch(record, []);

  expect(await store.readRecord(record.session.id)).toEqual(record);
});

it('opens the database in a directory that is excluded from backup', async () => {
  const { openSessionStore, hybridObject } = await loadAdapter();

  await openSessionStore();

  expect(hybridObject.open).toHaveBeenCalledWith('sessions.sqlite', 'measurements');
  expect(require('@dr.pogodin/react-native-fs').mkdir).toHaveBeenCalledWith(
    '/documents/measurements',
    { NSURLIsExcludedFromBackupKey: true },
  );
});

it('can be called again after it rejects', async () => {
  const { openSessionStore, database } = await loadAdapter();
  jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(openSessionStore()).rejects.toThrow('disk I/O error');

  const store = await openSessionStore();

  expect(await store.listSessions()).toEqual([]);
});
