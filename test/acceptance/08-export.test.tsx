import { pressButton } from '../support/interactions';
import { WHOLE_SESSION } from '../support/records';
import { readSharedWorkbook } from '../support/sharedWorkbook';
import { openTestStore } from '../support/sqlStore';
import { launchApp, startRun, stopRun } from '../support/testApp';
import { findRowValues, listRows, listSheetNames } from '../support/workbook';

let device;
let workbook;

beforeEach(async () => {
  device = await launchApp({ store: await openTestStore() });
  await startRun(device, 'Work at height');
  await device.advanceTime(2000);
  await stopRun(device);
  await pressButton('Export xlsx');
  workbook = await readSharedWorkbook(device);
});

it('shares a workbook with Summary, Readme and a sheet for each sensor', () => {
  expect(listSheetNames(workbook)).toEqual([
    'Summary',
    'Readme',
    'Acceleration',
    'Gyroscope',
    'Pressure',
    'Relative altitude',
    'Pitch and roll',
  ]);
});

it('lists units and thresholds in Readme', () => {
  const readme = workbook.getWorksheet('Readme');

  expect(findRowValues(readme, 'X (m/s²)')[0]).toBe('m/s²');
  expect(findRowValues(readme, 'Pressure (hPa)')[0]).toBe('hPa');
  expect(findRowValues(readme, 'A (100 points)')[0]).toContain('dropout ≤ 2%');
  expect(findRowValues(readme, 'Capable')[0]).toContain('Score ≥ 85');
});

it('holds the raw value of every stored sample', async () => {
  const [session] = await device.store.listSessions();
  const samples = await device.store.readSamples(session.id, 'accel', WHOLE_SESSION);

  const [, ...rows] = listRows(workbook.getWorksheet('Acceleration'));

  expect(rows.length).toBeGreaterThan(95);
  expect(rows).toEqual(samples.map(({ t, values }) => [t, ...values]));
});
