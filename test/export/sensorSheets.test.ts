import { buildSensorSheets } from '../../src/export/sheets/sensorSheets';
import { getLocale } from '../../src/i18n/locale';
import { buildReading, buildReadings, buildResult, listTimesMs } from '../support/records';
import { listRows, listSheetNames } from '../support/workbook';
import { exportBytes, exportSheets, readDimension } from './exportFixture';

async function exportReadingRows(overrides) {
  const reading = buildReading(overrides);
  const { sensorSheets } = await exportSheets({
    results: [{ sensorId: reading.sensorId }],
    readings: [reading],
  });
  return listRows(sensorSheets[0]);
}

function listFirstColumn(sheet) {
  return listRows(sheet).map(([firstValue]) => firstValue);
}

it('has one sheet for each sensor, in the order of the results', async () => {
  const { workbook } = await exportSheets({
    results: [{ sensorId: 'pressure' }, { sensorId: 'gyro' }],
  });

  expect(listSheetNames(workbook)).toEqual(['Summary', 'Readme', 'Pressure', 'Gyroscope']);
});

it('writes t, the channels and the accuracy', async () => {
  const rows = await exportReadingRows({
    sensorId: 'latLon',
    t: 950,
    values: [35.1, 129.04],
    accuracy: 4.5,
  });

  expect(rows[1]).toEqual([950, 35.1, 129.04, 4.5]);
});

it.each([0.30000000000000004, -9.806650161743164, 1.2345678901234567e-7, 1e21])(
  'writes %d without rounding',
  async value => {
    const rows = await exportReadingRows({ values: [value, 0, 0] });

    expect(rows[1][1]).toBe(value);
  },
);

it.each([NaN, Infinity])('writes %d as an error cell in its own column', async value => {
  const rows = await exportReadingRows({ values: [1, value, 3] });

  expect(rows[1]).toEqual([0, 1, { error: '#NUM!' }, 3]);
});

it('leaves an absent accuracy empty', async () => {
  const rows = await exportReadingRows({ sensorId: 'altitude', values: [12], accuracy: null });

  expect(rows[1]).toEqual([0, 12]);
});

it('writes speed in m/s', async () => {
  const rows = await exportReadingRows({ sensorId: 'speed', values: [10] });

  expect(rows.map(row => row[1])).toEqual(['Speed (m/s)', 10]);
});

it('has only the header for a sensor without samples', async () => {
  const { sensorSheets } = await exportSheets({
    results: [{ sensorId: 'pressure', status: 'missing', samples: 0, achievedHz: 0 }],
  });

  expect(listRows(sensorSheets[0])).toEqual([['t (ms)', 'Pressure (hPa)', 'Accuracy']]);
});

it('writes every sample once, across pages and segments', async () => {
  const firstTimesMs = listTimesMs(0, 25_000, 20);
  const secondTimesMs = listTimesMs(40_000, 55_000, 20);

  const { sensorSheets } = await exportSheets({
    segments: [{ endMs: 25_000 }, { startMs: 40_000, endMs: 55_000 }],
    readings: [
      ...buildReadings(firstTimesMs),
      ...buildReadings(secondTimesMs, { segmentIndex: 1 }),
    ],
  });

  expect(listFirstColumn(sensorSheets[0])).toEqual(['t (ms)', ...firstTimesMs, ...secondTimesMs]);
});

it('writes every row of a 2-hour session', async () => {
  const timesMs = listTimesMs(999, 7_200_000, 1000);

  const { sensorSheets } = await exportSheets({
    session: { activeMs: 7_200_000 },
    results: [{ samples: 7200, achievedHz: 1 }],
    readings: buildReadings(timesMs),
  });

  expect(listFirstColumn(sensorSheets[0])).toEqual(['t (ms)', ...timesMs]);
});

it('freezes the header row', async () => {
  const { sensorSheets } = await exportSheets();

  expect(sensorSheets[0].views).toMatchObject([{ state: 'frozen', xSplit: 0, ySplit: 1 }]);
});

it('makes a column wider than its header', async () => {
  const { sensorSheets } = await exportSheets({ results: [{ sensorId: 'accuracy' }] });

  expect(sensorSheets[0].getColumn('B').width).toBeGreaterThan('Horizontal accuracy (m)'.length);
});

it.each([
  [0, 'A1:E1'],
  [1200, 'A1:E1201'],
])('declares the dimension of %i stored samples as %s', async (sampleCount, expected) => {
  const bytes = await exportBytes({
    readings: buildReadings(listTimesMs(0, sampleCount * 20, 20)),
  });

  expect(readDimension(bytes, 3)).toBe(expected);
});

describe('beyond the row limit', () => {
  const readings = buildReadings([0, 1, 10_000, 10_001, 10_002, 20_000, 20_001]);

  it.each([
    [1_048_575, [1_048_575]],
    [1_048_576, [1_048_575, 1]],
  ])('splits %i samples into %j by default', (storedSampleCount, expected) => {
    const sheets = buildSensorSheets({ ...buildResult(), storedSampleCount }, getLocale('en'));

    expect(sheets.map(({ dataRowCount }) => dataRowCount)).toEqual(expected);
  });

  it('puts numbered sheets before the next sensor', async () => {
    const results = [{ sensorId: 'accel' }, { sensorId: 'gyro' }];

    const { workbook } = await exportSheets({ results, readings, maxRowCount: 4 });

    expect(listSheetNames(workbook).slice(2)).toEqual([
      'Acceleration',
      'Acceleration (2)',
      'Acceleration (3)',
      'Gyroscope',
    ]);
  });

  it('continues the samples under a repeated header', async () => {
    const { sensorSheets } = await exportSheets({ readings, maxRowCount: 4 });

    expect(sensorSheets.map(listFirstColumn)).toEqual([
      ['t (ms)', 0, 1, 10_000],
      ['t (ms)', 10_001, 10_002, 20_000],
      ['t (ms)', 20_001],
    ]);
  });

  it('declares each sheet’s own dimension', async () => {
    const bytes = await exportBytes({ readings, maxRowCount: 4 });

    expect([3, 4, 5].map(sheetNumber => readDimension(bytes, sheetNumber))).toEqual([
      'A1:E4',
      'A1:E4',
      'A1:E2',
    ]);
  });
});
