import { type Range, type RowInfo, utils, type WorkSheet } from 'xlsx';
import { encodeCellText, estimateLineCount } from './cellText';
import type { Cell, Sheet } from './sheet';
import { type CellStyle, getFontSizePt } from './styles';

/** Enough for Korean, Chinese and Japanese fonts, whose lines are taller than Latin ones. */
const LINE_HEIGHT_RATIO = 1.5;
const ROW_PADDING_PT = 4;
const EMPTY_ROW_HEIGHT_PT = 9;
/** Excel's limit. */
const MAX_ROW_HEIGHT_PT = 409;

interface SheetLayout {
  worksheet: WorkSheet;
  stylesByAddress: Map<string, CellStyle>;
}

/** Excel does not fit a row's height to a merged cell, so the file has to state it. */
function estimateCellHeightPt({ value, style }: Cell, spannedWidths: readonly number[]): number {
  const cellWidth = spannedWidths.reduce((sum, width) => sum + width, 0);
  const lineCount = typeof value === 'string' ? estimateLineCount(value, cellWidth) : 1;
  return lineCount * getFontSizePt(style) * LINE_HEIGHT_RATIO + ROW_PADDING_PT;
}

/** Gives each cell its address and each row its height. */
export function layOutSheet({ columnWidths, rows }: Sheet): SheetLayout {
  const merges: Range[] = [];
  const rowInfos: RowInfo[] = [];
  const stylesByAddress = new Map<string, CellStyle>();
  const worksheet: WorkSheet = {
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: columnWidths.length - 1 }),
    '!cols': columnWidths.map(wch => ({ wch })),
    '!rows': rowInfos,
    '!merges': merges,
  };

  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    let heightPt = EMPTY_ROW_HEIGHT_PT;
    for (const cell of row) {
      const { value, style, columnSpan = 1 } = cell;
      const position = { r: rowIndex, c: columnIndex };
      const address = utils.encode_cell(position);
      const nextColumnIndex = columnIndex + columnSpan;
      worksheet[address] =
        typeof value === 'string' ? { t: 's', v: encodeCellText(value) } : { t: 'n', v: value };
      stylesByAddress.set(address, style);
      if (columnSpan > 1) {
        merges.push({ s: position, e: { r: rowIndex, c: nextColumnIndex - 1 } });
      }
      const spannedWidths = columnWidths.slice(columnIndex, nextColumnIndex);
      heightPt = Math.max(heightPt, estimateCellHeightPt(cell, spannedWidths));
      columnIndex = nextColumnIndex;
    }
    rowInfos.push({ hpt: Math.min(heightPt, MAX_ROW_HEIGHT_PT) });
  });
  return { worksheet, stylesByAddress };
}
