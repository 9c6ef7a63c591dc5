import { findRowValues, listRows, listSectionRows } from '../support/workbook';
import { EVERY_SENSOR, exportSheets } from './exportFixture';

let sheets;

beforeAll(async () => {
  sheets = await exportSheets({ results: EVERY_SENSOR });
});

function listExplainedHeaders(heading) {
  const [, ...columnRows] = listSectionRows(sheets.readme, heading).filter(row => row.length === 3);
  return columnRows.map(([header]) => header);
}

it.each([
  ['A (100 points)', '≥ 1 × required rate, dropout ≤ 2%'],
  ['B (75 points)', '≥ 0.8 × required rate and dropout ≤ 10%'],
  ['C (40 points)', '≥ 0.5 × required rate'],
  ['F (0 points)', 'unavailable'],
  ['Capable', 'Score ≥ 85'],
  ['Marginal', 'Score ≥ 60 but below 85'],
  ['Not capable', 'Score below 60'],
  ['Too short to judge', 'at least 10 s'],
  ['Gravity', 'τ is 1 s, or 0.1 s without a gyroscope'],
  ['Relative altitude', '44330 × (1 − (p ÷ p0)^(1 ÷ 5.255))'],
  ['Signs', '+9.81 m/s² on Z'],
  ['Altitude datum', 'WGS 84 ellipsoid'],
  [
    'Derived',
    'Bar level, Linear acceleration, Gravity, Heading, Pitch and roll, Relative altitude',
  ],
  ['Polled', 'Signal strength, Bar level, Light, Proximity'],
  ['Not a safety device', 'does not detect or report accidents'],
])('explains "%s" with "%s"', (term, expected) => {
  expect(findRowValues(sheets.readme, term)[0]).toContain(expected);
});

it('lists the threshold of each bar level', () => {
  expect(listSectionRows(sheets.readme, 'Bar level')).toEqual([
    ['4 of 4 bars', '−85 dBm or stronger'],
    ['3 of 4 bars', '−95 dBm or stronger'],
    ['2 of 4 bars', '−105 dBm or stronger'],
    ['1 of 4 bars', '−115 dBm or stronger'],
    ['0 of 4 bars', 'Weaker than −115 dBm'],
  ]);
});

it('gives a column its unit and meaning', () => {
  expect(findRowValues(sheets.readme, 'Latitude (°)')).toEqual([
    '°',
    'WGS 84 latitude. North is positive.',
  ]);
});

it.each(['Result', 'Session'])('explains every field of the Summary section "%s"', heading => {
  const labels = listSectionRows(sheets.summary, heading).map(([label]) => label);

  expect(listExplainedHeaders(`Summary sheet: ${heading}`)).toEqual(labels);
});

it.each(['Required and measured', 'Reasons and flags', 'Timing', 'Hardware', 'Segments'])(
  'explains every column of the Summary table "%s"',
  heading => {
    const [headers] = listSectionRows(sheets.summary, heading);

    expect(listExplainedHeaders(`Summary sheet: ${heading}`)).toEqual(headers);
  },
);

it('explains every column of every sensor sheet', () => {
  const { sensorSheets } = sheets;

  expect(sensorSheets.map(({ name }) => listExplainedHeaders(`Sensor sheet: ${name}`))).toEqual(
    sensorSheets.map(sheet => listRows(sheet)[0]),
  );
});
