import { parse } from 'csv-parse/sync';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const FLAG_VALUES = new Map([
  ['1', true],
  ['1.0', true],
  ['true', true],
  ['0', false],
  ['0.0', false],
  ['false', false],
]);

/** One data row. An empty cell reads as null, and an invalid one throws with its line and column. */
export class CsvRow {
  constructor(
    private readonly cells: Record<string, string>,
    private readonly lineNumber: number,
  ) {}

  readRequiredNumber(column: string): number {
    const cell = this.cells[column] ?? '';
    const value = Number(cell);
    return DECIMAL_PATTERN.test(cell) && Number.isFinite(value)
      ? value
      : this.rejectCell(column, 'a number');
  }

  readNumber(column: string): number | null {
    return this.cells[column] ? this.readRequiredNumber(column) : null;
  }

  readFlag(column: string): boolean | null {
    const cell = this.cells[column];
    return cell ? (FLAG_VALUES.get(cell.toLowerCase()) ?? this.rejectCell(column, '1 or 0')) : null;
  }

  private rejectCell(column: string, expected: string): never {
    throw new Error(
      `line ${this.lineNumber}, column "${column}": expected ${expected}, received "${this.cells[column]}"`,
    );
  }
}

function validateHeader(header: readonly string[], requiredColumns: readonly string[]): void {
  for (const column of requiredColumns) {
    const count = header.filter(name => name === column).length;
    if (count !== 1) {
      throw new Error(
        `expected one column "${column}", found ${count} in the header row ${JSON.stringify(header)}. Names are case-sensitive and separated by commas`,
      );
    }
  }
}

/** Converts each data row of `text`, and omits those for which `convertRow` returns null. */
export function parseCsvRows<Value>(
  text: string,
  requiredColumns: readonly string[],
  convertRow: (row: CsvRow) => Value | null,
): Value[] {
  const options = {
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  };
  const [header = []] = parse(text, { ...options, to: 1 });
  validateHeader(header, requiredColumns);
  return parse<Value, Record<string, string>>(text, {
    ...options,
    columns: true,
    on_record: (cells, { lines }) => convertRow(new CsvRow(cells, lines)),
  });
}
