import { strFromU8, unzipSync } from 'fflate';
import { utils, write } from 'xlsx';
import { layOutSheet } from './layOutSheet';
import type { DataSheet, Sheet } from './sheet';
import { formatStylesXml } from './styles';
import { applyCellStyles, splitDataSheetXml } from './worksheetXml';

const STYLES_PATH = 'xl/styles.xml';

/** A worksheet part whose data rows are still to be written between its two halves. */
export interface OpenWorksheet<SheetType> {
  sheet: SheetType;
  path: string;
  openingXml: string;
  closingXml: string;
}

interface WorkbookPackage<SheetType> {
  completeParts: { path: string; xml: string }[];
  openWorksheets: OpenWorksheet<SheetType>[];
}

function getWorksheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

function getPartXml(xmlByPath: ReadonlyMap<string, string>, path: string): string {
  const xml = xmlByPath.get(path);
  if (xml === undefined) {
    throw new Error(`The workbook has no part at path "${path}"`);
  }
  return xml;
}

function buildStyledParts(sheets: readonly Sheet[]): Map<string, string> {
  const layouts = sheets.map(sheet => ({ name: sheet.name, ...layOutSheet(sheet) }));
  const workbook = utils.book_new();
  layouts.forEach(({ worksheet, name }) => utils.book_append_sheet(workbook, worksheet, name));
  // Without bookSST, xlsx marks text cells as formula results.
  const archive: ArrayBuffer = write(workbook, { type: 'array', bookSST: true });

  const xmlByPath = new Map<string, string>();
  for (const [path, bytes] of Object.entries(unzipSync(new Uint8Array(archive)))) {
    xmlByPath.set(path, strFromU8(bytes));
  }
  xmlByPath.set(STYLES_PATH, formatStylesXml());
  layouts.forEach(({ stylesByAddress }, sheetIndex) => {
    const path = getWorksheetPath(sheetIndex);
    xmlByPath.set(path, applyCellStyles(getPartXml(xmlByPath, path), stylesByAddress));
  });
  return xmlByPath;
}

/** Builds the parts of an xlsx file that has `textSheets` followed by `dataSheets`. */
export function buildPackage<SheetType extends DataSheet>(
  textSheets: readonly Sheet[],
  dataSheets: readonly SheetType[],
): WorkbookPackage<SheetType> {
  const xmlByPath = buildStyledParts([...textSheets, ...dataSheets]);
  const openWorksheets = dataSheets.map((sheet, index) => {
    const path = getWorksheetPath(textSheets.length + index);
    return { sheet, path, ...splitDataSheetXml(getPartXml(xmlByPath, path), sheet) };
  });
  // Sorted, [Content_Types].xml is first and the worksheets last, as streaming readers expect.
  const completeParts = [...xmlByPath.keys()]
    .filter(path => !openWorksheets.some(worksheet => worksheet.path === path))
    .sort()
    .map(path => ({ path, xml: getPartXml(xmlByPath, path) }));
  return { completeParts, openWorksheets };
}
