import { getSituation } from '../../src/grading/situations';
import { buildReadings } from '../support/records';
import { findRowValues, listSectionRows, readTable } from '../support/workbook';
import { exportSheets } from './exportFixture';

const HARDWARE = {
  name: 'LSM6DSO',
  vendor: 'STM',
  range: 78.45320129394531,
  resolution: 0.0023928226437419653,
  unit: 'm/s²',
  maxRateHz: 416,
};
const TWO_SEGMENTS = [
  { endMs: 30_000, endedAt: '2027-01-09T12:00:30.000Z' },
  { startMs: 50_000, endMs: 80_000, startedAt: '2027-01-09T12:00:50.000Z', endedAt: null },
];

async function exportSensorRow(heading, result) {
  const { summary } = await exportSheets({ results: [result] });
  return readTable(summary, heading)[0];
}

describe('the session', () => {
  it('starts with the result', async () => {
    const { summary } = await exportSheets();

    expect(listSectionRows(summary, 'Result')).toEqual([
      ['Handset', 'Test Phone'],
      ['Situation', 'Work at height'],
      ['Verdict', 'Capable'],
      ['Verdict caveat', '–'],
      ['Score', 100],
      ['Main findings', 'Every sensor meets its requirement.'],
    ]);
  });

  it('is described with its text, versions and times', async () => {
    const { summary } = await exportSheets({
      session: { label: 'Unit 2', note: 'In a case', utcOffsetMinutes: 540, pauseCount: 1 },
    });

    expect(listSectionRows(summary, 'Session')).toEqual([
      ['Label', 'Unit 2'],
      ['Note', 'In a case'],
      ['System', 'Android 15'],
      ['App version', '1.0.0'],
      ['Start', '2027-01-09 21:00:00 UTC+09:00'],
      ['Measured time', '00:01:00'],
      ['Pauses', 1],
      ['State', 'Completed'],
    ]);
  });

  it('shows a negative UTC offset with its minutes', async () => {
    const { summary } = await exportSheets({ session: { utcOffsetMinutes: -210 } });

    expect(findRowValues(summary, 'Start')).toEqual(['2027-01-09 08:30:00 UTC-03:30']);
  });

  it.each([
    [{ activeMs: 9_999 }, 'Too short to judge'],
    [{ state: 'interrupted' }, 'This run was interrupted'],
  ])('has a verdict caveat for %j', async (session, expected) => {
    const { summary } = await exportSheets({ session });

    expect(findRowValues(summary, 'Verdict caveat')[0]).toContain(expected);
  });

  it('lists the time range of each segment', async () => {
    const { summary } = await exportSheets({ segments: TWO_SEGMENTS });

    expect(listSectionRows(summary, 'Segments').slice(1)).toEqual([
      [1, '2027-01-09 12:00:00 UTC+00:00', '2027-01-09 12:00:30 UTC+00:00', 0, 30_000, 30_000],
      [2, '2027-01-09 12:00:50 UTC+00:00', '–', 50_000, 80_000, 30_000],
    ]);
  });
});

describe('a session whose last write failed, so that it is stored as running', () => {
  it('has the state Interrupted', async () => {
    const { summary } = await exportSheets({ session: { state: 'running', endedAt: null } });

    expect(findRowValues(summary, 'State')).toEqual(['Interrupted']);
  });

  it('has the caveat of an interrupted run', async () => {
    const { summary } = await exportSheets({ session: { state: 'running', endedAt: null } });

    expect(findRowValues(summary, 'Verdict caveat')).toEqual([
      'This run was interrupted. The result covers what was saved until then.',
    ]);
  });
});

describe('a sensor', () => {
  it('has its required figures beside the measured ones', async () => {
    const row = await exportSensorRow('Required and measured', {
      sensorId: 'latLon',
      requirement: { minRateHz: 0.5, maxAccuracyM: 10 },
      requestedHz: 1,
      samples: 55,
      achievedHz: 55 / 60,
      dropoutPct: 100 / 15,
      meanAccuracy: 1414.14,
      grade: 'B',
    });

    expect(row).toEqual({
      Sensor: 'Position',
      Status: 'Available',
      Grade: 'B',
      Mandatory: 'Yes',
      'Requested rate (Hz)': 1,
      'Required rate (Hz)': 0.5,
      'Measured rate (Hz)': 0.92,
      'Dropout (%)': 6.7,
      'Accuracy limit (m)': 10,
      'Mean accuracy (m)': 1414.1,
      Samples: 55,
    });
  });

  it.each([
    ['Measured rate (Hz)', { achievedHz: 24.999 }, 24.9],
    ['Dropout (%)', { dropoutPct: 2.001 }, 2.1],
    ['Mean accuracy (m)', { meanAccuracy: 10.001, requirement: { maxAccuracyM: 10 } }, 10.1],
  ])('does not round a missed %s onto its threshold', async (header, result, expected) => {
    const row = await exportSensorRow('Required and measured', result);

    expect(row[header]).toBe(expected);
  });

  it('shows a dash for an unknown mean accuracy', async () => {
    const row = await exportSensorRow('Required and measured', { meanAccuracy: null });

    expect(row['Mean accuracy (m)']).toBe('–');
  });

  it('has one line for each reason', async () => {
    const row = await exportSensorRow('Reasons and flags', {
      achievedHz: 21,
      dropoutPct: 16,
      grade: 'C',
    });

    expect(row.Reason.split('\n')).toEqual([
      expect.stringContaining('21.0 Hz'),
      expect.stringContaining('16.0%'),
    ]);
  });

  it('gives the next step after a refused permission', async () => {
    const row = await exportSensorRow('Reasons and flags', {
      sensorId: 'latLon',
      status: 'permission_needed',
    });

    expect(row['Next step']).toContain('system settings');
  });

  it.each([
    ['gyro', true, 'Yes'],
    ['gyro', false, 'No'],
    ['light', true, '–'],
  ])('flags %s with isConstant %s as "%s"', async (sensorId, isConstant, expected) => {
    const row = await exportSensorRow('Reasons and flags', { sensorId, isConstant });

    expect(row['Constant values']).toBe(expected);
  });

  it.each([
    [9, '–'],
    [10, 'Yes'],
  ])('flags %i identical samples as "%s"', async (samples, expected) => {
    const row = await exportSensorRow('Reasons and flags', { samples, isConstant: true });

    expect(row['Constant values']).toBe(expected);
  });

  it('has timing from its stored samples, without the pause', async () => {
    const readings = [
      ...buildReadings([7, 17, 47]),
      ...buildReadings([50_000, 50_010, 50_040], { segmentIndex: 1 }),
    ];

    const { summary } = await exportSheets({ segments: TWO_SEGMENTS, readings });

    expect(readTable(summary, 'Timing')[0]).toMatchObject({
      'First sample (ms)': 7,
      'Median interval (ms)': 20,
      'Jitter (ms)': 10,
      'Longest gap (ms)': 30,
    });
  });

  it.each([
    ['accel', 'From the system'],
    ['gravity', 'Derived'],
    ['light', 'From the system · Polled'],
  ])('names the source of %s as "%s"', async (sensorId, expected) => {
    const row = await exportSensorRow('Timing', { sensorId });

    expect(row.Source).toBe(expected);
  });

  it.each([
    ['a continuous chip', HARDWARE, ['LSM6DSO', 'STM', 'm/s²', 78.4532, 0.00239282, 416]],
    [
      'an on-change chip',
      { ...HARDWARE, maxRateHz: null },
      ['LSM6DSO', 'STM', 'm/s²', 78.4532, 0.00239282, 'On change'],
    ],
    ['an unknown chip', null, ['–', '–', '–', '–', '–', '–']],
  ])('lists the hardware details of %s', async (_description, hardware, expected) => {
    const row = await exportSensorRow('Hardware', { hardware });

    expect(Object.values(row)).toEqual(['Acceleration', ...expected]);
  });
});

describe('the layout', () => {
  it.each(['work_at_height', 'cycling', 'boat'])(
    'has its sections at the same addresses for %s',
    async situationId => {
      const results = getSituation(situationId).requirements.map(requirement => ({ requirement }));

      const { summary } = await exportSheets({ session: { situationId }, results });

      expect(
        ['A4', 'A12', 'A22', 'A32', 'A42', 'A52', 'A62'].map(
          address => summary.getCell(address).value,
        ),
      ).toEqual([
        'Result',
        'Session',
        'Required and measured',
        'Reasons and flags',
        'Timing',
        'Hardware',
        'Segments',
      ]);
    },
  );

  it('shows a section heading in bold on a fill', async () => {
    const { summary } = await exportSheets();

    expect(summary.getCell('A4').style).toMatchObject({
      font: { bold: true },
      fill: { pattern: 'solid' },
    });
  });
});
