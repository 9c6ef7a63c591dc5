import { findRowValues } from '../support/workbook';
import { exportSheets } from './exportFixture';

const NOTE_ADDRESS = 'B14';

it.each([
  ['a formula', '=1+1'],
  ['a number', '007'],
  ['markup', '<b>&amp; "x" ]]></t>'],
  ['a cell tag', '<c r="A1"></sheetData>'],
  ['an emoji', '👩‍🔧 항구 港'],
  ['line breaks', 'a\nb\r\nc\rd'],
  ['outer whitespace', ' \ta '],
  ['control characters', 'a\u0000\u0008\u000B\u001B\u001Fb'],
  ['an escape sequence of the file format', '_x000A_ _x005F_ _x0041_x0042_'],
  ['an escape sequence that a control character would complete', '_x0041\u0001'],
  ['replacement and interpolation patterns', '$& $1 {{value}} $t(app.name)'],
  ['an inherited property name', '__proto__'],
])('keeps a note with %s as the same text', async (_description, note) => {
  const { summary } = await exportSheets({ session: { note } });

  expect(findRowValues(summary, 'Note')).toEqual([note]);
});

it('keeps a label that looks like a formula as text', async () => {
  const { summary } = await exportSheets({ session: { label: '=SUM(A1:A9)' } });

  expect(findRowValues(summary, 'Label')).toEqual(['=SUM(A1:A9)']);
});

it.each([
  ['a lone high surrogate', 'a\uD83D'],
  ['a lone low surrogate', 'a\uDE00'],
  ['U+FFFE', 'a\uFFFE'],
  ['U+FFFF', 'a\uFFFF'],
])('replaces %s, which XML cannot hold', async (_description, label) => {
  const { summary } = await exportSheets({ session: { label } });

  expect(findRowValues(summary, 'Label')).toEqual(['a\uFFFD']);
});

it('wraps a long note', async () => {
  const { summary } = await exportSheets({ session: { note: 'word '.repeat(100) } });

  expect(summary.getCell(NOTE_ADDRESS).alignment.wrapText).toBe(true);
});

it.each([
  ['one line', 'a', 19],
  ['three lines', 'a\nb\nc', 49],
  ['500 narrow characters', 'a'.repeat(500), 64],
  ['500 wide characters', '港'.repeat(500), 124],
  ['more lines than Excel’s tallest row', 'a\n'.repeat(250), 409],
])('sets the row height for a note of %s', async (_description, note, expectedHeightPt) => {
  const { summary } = await exportSheets({ session: { note } });

  expect(summary.getRow(summary.getCell(NOTE_ADDRESS).row).height).toBe(expectedHeightPt);
});
