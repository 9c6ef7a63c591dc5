import type { CellStyle } from './styles';

export interface Cell {
  value: string | number;
  style: CellStyle;
  /** The number of columns that the cell is merged across. Defaults to 1. */
  columnSpan?: number;
}

export type Row = readonly Cell[];

export interface Sheet {
  name: string;
  /** In widths of a digit, which is Excel's unit. */
  columnWidths: readonly number[];
  rows: readonly Row[];
}

/** A sheet whose only row is its header. Its data rows are streamed in later. */
export interface DataSheet extends Sheet {
  dataRowCount: number;
}
