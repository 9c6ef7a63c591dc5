import type { CellValue, Workbook, Worksheet } from 'exceljs';
// The self-contained build, because React Native's Jest preset resolves ExcelJS's uuid to ESM.
import ExcelJS from 'exceljs/dist/exceljs.bare.js';

/** Reads an xlsx file with ExcelJS, which shares no code with the app's writer. */
export function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
}

export function listSheetNames(workbook: Workbook): string[] {
  return workbook.worksheets.map(({ name }) => name);
}

/** The values of each row. A merged range counts once, and trailing empty cells are left out. */
export function listRows(worksheet: Worksheet): CellValue[][] {
  return (worksheet.getRows(1, worksheet.rowCount) ?? []).map(row =>
    Array.from({ length: row.cellCount }, (_, index) => row.getCell(index + 1))
      .filter(cell => cell.master === cell)
      .map(cell => cell.value),
  );
}

/** The other values of the first row that starts with `label`. */
export function findRowValues(worksheet: Worksheet, label: string): CellValue[] | undefined {
  return listRows(worksheet)
    .find(([firstValue]) => firstValue === label)
    ?.slice(1);
}

/** The rows of Summary or Readme between the section `heading` and the next empty row. */
export function listSectionRows(worksheet: Worksheet, heading: string): CellValue[][] {
  const rows = [...listRows(worksheet), []];
  const headingIndex = rows.findIndex(row => row.length === 1 && row[0] === heading);
  if (headingIndex === -1) {
    throw new Error(`Sheet "${worksheet.name}" has no section with heading "${heading}"`);
  }
  const endIndex = rows.findIndex((row, index) => index > headingIndex && row.length === 0);
  return rows.slice(headingIndex + 1, endIndex);
}

/** A table of Summary, as one object for each row, keyed by the column headers. */
export function readTable(worksheet: Worksheet, heading: string): Record<string, CellValue>[] {
  const [headers, ...rows] = listSectionRows(worksheet, heading);
  return rows.map(row => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}
