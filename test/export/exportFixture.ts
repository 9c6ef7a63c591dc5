import { strFromU8, unzipSync } from 'fflate';
import { VirtualClock } from '../../dev/simulation/VirtualClock';
import { writeWorkbook } from '../../src/export/writeWorkbook';
import { getLocale } from '../../src/i18n/locale';
import { SENSOR_IDS } from '../../src/sensors/catalog';
import { InMemorySessionStore } from '../fakes/InMemorySessionStore';
import { buildRecord } from '../support/records';
import { readWorkbook } from '../support/workbook';

export const EVERY_SENSOR = SENSOR_IDS.map(sensorId => ({ sensorId }));

/** Stores a record with `readings` and returns its file. Other options go to `writeWorkbook`. */
export async function exportBytes({
  session,
  segments,
  results,
  readings = [],
  language = 'en',
  ...options
} = {}) {
  const record = buildRecord({ session, segments, results });
  const store = new InMemorySessionStore();
  await store.saveBatch(record, readings);
  const chunks = [];
  await writeWorkbook({
    record,
    store,
    locale: getLocale(language),
    clock: new VirtualClock(),
    writeChunk: async chunk => {
      chunks.push(chunk);
    },
    ...options,
  });
  return Buffer.concat(chunks);
}

export async function exportSheets(options) {
  const workbook = await readWorkbook(await exportBytes(options));
  const [summary, readme, ...sensorSheets] = workbook.worksheets;
  return { workbook, summary, readme, sensorSheets };
}

export function readDimension(bytes, sheetNumber) {
  const xml = strFromU8(unzipSync(bytes)[`xl/worksheets/sheet${sheetNumber}.xml`]);
  return xml.match(/<dimension ref="(.*?)"/)[1];
}
