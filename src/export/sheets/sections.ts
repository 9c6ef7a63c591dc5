import type { Row } from '../xlsx/sheet';

/** An empty row, a heading across `columnCount` columns, then `rows`. */
export function buildSection(heading: string, columnCount: number, rows: readonly Row[]): Row[] {
  return [[], [{ value: heading, style: 'section', columnSpan: columnCount }], ...rows];
}
