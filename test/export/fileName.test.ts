import { formatExportFileName } from '../../src/export/fileName';

it.each([
  ['2027-01-09T12:05:59.999Z', 0, 'session_20270109-1205.xlsx'],
  ['2026-12-31T15:30:00.000Z', 540, 'session_20270101-0030.xlsx'],
  ['2027-03-01T02:00:00.000Z', -210, 'session_20270228-2230.xlsx'],
])(
  'names a session of %s at offset %i by its local time',
  (startedAt, utcOffsetMinutes, expected) => {
    expect(formatExportFileName({ startedAt, utcOffsetMinutes })).toBe(expected);
  },
);
