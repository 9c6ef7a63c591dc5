import { utils } from 'xlsx';
import type { Reading } from '../../types/sensors';
import type { DataSheet } from './sheet';
import { type CellStyle, getStyleIndex } from './styles';

const FROZEN_HEADER_VIEW =
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>' +
  '<selection pane="bottomLeft" activeCell="A2" sqref="A2"/>' +
  '</sheetView></sheetViews>';
/** The file format has no NaN or Infinity. */
const NUMBER_ERROR_CELL = '<c t="e"><v>#NUM!</v></c>';

export function applyCellStyles(
  worksheetXml: string,
  stylesByAddress: ReadonlyMap<string, CellStyle>,
): string {
  return worksheetXml.replace(
    /<c r="(\w+)"/g,
    (tag, address: string) =>
      `${tag} s="${getStyleIndex(stylesByAddress.get(address) ?? 'default')}"`,
  );
}

/** Freezes the header, declares the final dimension, and splits the XML where data rows belong. */
export function splitDataSheetXml(
  worksheetXml: string,
  { columnWidths, dataRowCount }: DataSheet,
): { openingXml: string; closingXml: string } {
  const lastAddress = utils.encode_cell({ r: dataRowCount, c: columnWidths.length - 1 });
  const xml = worksheetXml
    .replace(/<dimension [^>]*>/, `<dimension ref="A1:${lastAddress}"/>`)
    .replace(/<sheetViews>.*<\/sheetViews>/, FROZEN_HEADER_VIEW);
  const splitIndex = xml.indexOf('</sheetData>');
  return { openingXml: xml.slice(0, splitIndex), closingXml: xml.slice(splitIndex) };
}

function formatNumberCell(value: number): string {
  return Number.isFinite(value) ? `<c><v>${value}</v></c>` : NUMBER_ERROR_CELL;
}

/**
 * A cell without a reference follows the previous one, and every byte costs compression time. The
 * row and its first cell keep theirs, because readers such as ExcelJS fail without them.
 */
export function formatSampleRows(samples: readonly Reading[], firstRowNumber: number): string {
  return samples
    .map(({ t, values, accuracy }, index) => {
      const rowNumber = firstRowNumber + index;
      const timeCell = `<c r="A${rowNumber}"><v>${t}</v></c>`;
      const valueCells = values.map(formatNumberCell).join('');
      const accuracyCell = accuracy === null ? '' : formatNumberCell(accuracy);
      return `<row r="${rowNumber}">${timeCell}${valueCells}${accuracyCell}</row>`;
    })
    .join('');
}
