import { readIntervalDistribution } from '../analysis/storedSamples';
import type { Locale } from '../i18n/locale';
import { forEachSamplePage } from '../storage/samplePages';
import type { SessionStore } from '../storage/SessionStore';
import type { SensorResult, SessionRecord } from '../types/sessions';
import { ExportTask, type TaskOptions } from './ExportTask';
import { buildReadmeSheet } from './sheets/readmeSheet';
import { buildSensorSheets, type SensorSheet } from './sheets/sensorSheets';
import type { SensorReport } from './sheets/sensorTables';
import { buildSummarySheet } from './sheets/summarySheet';
import { buildPackage, type OpenWorksheet } from './xlsx/buildPackage';
import { formatSampleRows } from './xlsx/worksheetXml';
import { ZipWriter } from './xlsx/ZipWriter';

/** The relative time that one sample takes in each pass, which keeps the progress even. */
const ANALYSIS_COST = 1;
const WRITE_COST = 19;
const FIRST_DATA_ROW_NUMBER = 2;

export interface WorkbookOptions extends TaskOptions {
  record: SessionRecord;
  store: Pick<SessionStore, 'readSamples'>;
  locale: Locale;
  /** Receives the file's bytes in order. Each call settles before the next is made. */
  writeChunk: (bytes: Uint8Array) => Promise<void>;
  /** The rows of a sensor sheet, header included. Defaults to Excel's limit. */
  maxRowCount?: number;
}

async function analyzeSensor(
  result: SensorResult,
  { record, store }: WorkbookOptions,
  task: ExportTask,
): Promise<SensorReport> {
  let storedSampleCount = 0;
  const countingStore: WorkbookOptions['store'] = {
    async readSamples(sessionId, sensorId, range) {
      const samples = await store.readSamples(sessionId, sensorId, range);
      storedSampleCount += samples.length;
      await task.completeStep(samples.length * ANALYSIS_COST);
      return samples;
    },
  };
  const distribution = await readIntervalDistribution(countingStore, result, record.segments);
  return { ...result, storedSampleCount, timing: distribution.computeTiming() };
}

async function writeSensorSheet(
  { sheet, path, openingXml, closingXml }: OpenWorksheet<SensorSheet>,
  zip: ZipWriter,
  { record, store }: WorkbookOptions,
  task: ExportTask,
): Promise<void> {
  const entry = zip.openEntry(path);
  let readCount = 0;
  let writtenCount = 0;
  await entry.writeText(openingXml);
  await forEachSamplePage(store, sheet.result, record.segments, async page => {
    const startIndex = Math.max(0, sheet.firstSampleIndex - readCount);
    const samples = page.slice(startIndex, startIndex + sheet.dataRowCount - writtenCount);
    await entry.writeText(formatSampleRows(samples, FIRST_DATA_ROW_NUMBER + writtenCount));
    readCount += page.length;
    writtenCount += samples.length;
    await task.completeStep(samples.length * WRITE_COST);
  });
  if (writtenCount !== sheet.dataRowCount) {
    throw new Error(
      `Sheet "${sheet.name}" declares ${sheet.dataRowCount} samples, but ${writtenCount} were read`,
    );
  }
  await entry.writeFinalText(closingXml);
}

/**
 * Streams the session as an xlsx file, holding one page of samples at a time. The samples are read
 * twice, because their timing and count precede them in the file. Rejects when `signal` aborts.
 */
export async function writeWorkbook(options: WorkbookOptions): Promise<void> {
  const { record, locale, writeChunk, maxRowCount } = options;
  const sampleCount = record.results.reduce((sum, { samples }) => sum + samples, 0);
  const task = new ExportTask(sampleCount * (ANALYSIS_COST + WRITE_COST), options);

  const reports: SensorReport[] = [];
  for (const result of record.results) {
    reports.push(await analyzeSensor(result, options, task));
  }

  const textSheets = [buildSummarySheet(record, reports, locale), buildReadmeSheet(record, locale)];
  const sensorSheets = reports.flatMap(report => buildSensorSheets(report, locale, maxRowCount));
  await task.completeStep();
  const { completeParts, openWorksheets } = buildPackage(textSheets, sensorSheets);
  await task.completeStep();

  const zip = new ZipWriter(writeChunk, () => task.completeStep());
  for (const { path, xml } of completeParts) {
    await zip.openEntry(path).writeFinalText(xml);
  }
  for (const worksheet of openWorksheets) {
    await writeSensorSheet(worksheet, zip, options, task);
  }
  await zip.closeArchive();
  task.completeTask();
}
