import { findRowValues, readTable } from '../support/workbook';
import { exportSheets } from './exportFixture';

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

it.each([
  [9, '–'],
  [10, 'Yes'],
])('gives %i identical samples the constant flag "%s"', async (samples, expected) => {
  const { summary } = await exportSheets({ results: [{ samples, isConstant: true }] });

  expect(readTable(summary, 'Reasons and flags')[0]['Constant values']).toBe(expected);
});
