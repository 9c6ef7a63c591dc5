import { InMemoryCacheFiles } from '../../dev/simulation/InMemoryCacheFiles';
import { VirtualClock } from '../../dev/simulation/VirtualClock';
import {
  exportSession,
  removeAllExports,
  removeSessionExports,
} from '../../src/export/exportFiles';
import { getLocale } from '../../src/i18n/locale';
import { InMemorySessionStore } from '../fakes/InMemorySessionStore';
import { buildReadings, buildRecord } from '../support/records';
import { listRows, readWorkbook } from '../support/workbook';

const EXPORT_PATH = 'exports/session-1/session_20270109-1200.xlsx';

async function createExporter() {
  const record = buildRecord();
  const store = new InMemorySessionStore();
  await store.saveBatch(record, buildReadings([20]));
  const cacheFiles = new InMemoryCacheFiles();
  const shareSheet = { shareFile: jest.fn().mockResolvedValue(undefined) };
  const services = { cacheFiles, shareSheet, clock: new VirtualClock() };

  function runExport(options) {
    return exportSession({ record, store, locale: getLocale('en'), services, ...options });
  }

  return { store, cacheFiles, shareSheet, runExport };
}

/** Returns a signal that aborts when the first bytes are appended. */
function abortOnAppend(cacheFiles) {
  const controller = new AbortController();
  jest.spyOn(cacheFiles, 'appendBytes').mockImplementationOnce(async () => controller.abort());
  return controller.signal;
}

it('writes a readable workbook under the session’s directory', async () => {
  const { cacheFiles, runExport } = await createExporter();

  await runExport();

  const workbook = await readWorkbook(cacheFiles.readFile(EXPORT_PATH));
  expect(listRows(workbook.getWorksheet('Acceleration'))[1]).toEqual([20, 0, 0, 9.81]);
});

it('shares the file with the xlsx MIME type', async () => {
  const { shareSheet, runExport } = await createExporter();

  await runExport();

  expect(shareSheet.shareFile.mock.calls).toEqual([
    [EXPORT_PATH, 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ]);
});

it('replaces the file with an equal one on a second export', async () => {
  const { cacheFiles, runExport } = await createExporter();
  await runExport();
  const firstBytes = cacheFiles.readFile(EXPORT_PATH);

  await runExport();

  expect(cacheFiles.readFile(EXPORT_PATH)).toEqual(firstBytes);
});

describe('a cancelled export', () => {
  it('removes the partial file', async () => {
    const { cacheFiles, runExport } = await createExporter();

    await runExport({ signal: abortOnAppend(cacheFiles) });

    expect(cacheFiles.listPaths()).toEqual([]);
  });

  it('does not open the share sheet', async () => {
    const { cacheFiles, shareSheet, runExport } = await createExporter();

    await runExport({ signal: abortOnAppend(cacheFiles) });

    expect(shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('resolves even when the partial file cannot be removed', async () => {
    const { cacheFiles, runExport } = await createExporter();
    jest.spyOn(cacheFiles, 'removePath').mockRejectedValue(new Error('removePath failed'));

    await expect(runExport({ signal: abortOnAppend(cacheFiles) })).resolves.toBeUndefined();
  });
});

describe.each([
  ['cacheFiles', 'createFile'],
  ['store', 'readSamples'],
  ['cacheFiles', 'appendBytes'],
  ['shareSheet', 'shareFile'],
])('when %s.%s fails', (serviceName, methodName) => {
  const error = new Error(`${methodName} failed`);
  let exporter;

  beforeEach(async () => {
    exporter = await createExporter();
    jest.spyOn(exporter[serviceName], methodName).mockRejectedValueOnce(error);
  });

  it('rejects with that error', async () => {
    await expect(exporter.runExport()).rejects.toBe(error);
  });

  it('leaves no file', async () => {
    await Promise.allSettled([exporter.runExport()]);

    expect(exporter.cacheFiles.listPaths()).toEqual([]);
  });
});

describe('removing exports', () => {
  async function exportTwoSessions() {
    const { cacheFiles, runExport } = await createExporter();
    await runExport();
    await runExport({ record: buildRecord({ session: { id: 'session-2' } }) });
    return cacheFiles;
  }

  it('of one session keeps those of another', async () => {
    const cacheFiles = await exportTwoSessions();

    await removeSessionExports(cacheFiles, 'session-2');

    expect(cacheFiles.listPaths()).toEqual([EXPORT_PATH]);
  });

  it('of all sessions keeps other cache files', async () => {
    const cacheFiles = await exportTwoSessions();
    await cacheFiles.createFile('tiles/1.png');

    await removeAllExports(cacheFiles);

    expect(cacheFiles.listPaths()).toEqual(['tiles/1.png']);
  });
});
