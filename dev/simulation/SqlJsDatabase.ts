import type { Database, ParamsObject } from 'sql.js';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../src/storage/SqlDatabase';

function convertParameter(value: SqlValue) {
  return typeof value === 'object' && value !== null ? new Uint8Array(value) : value;
}

function convertRow<Row>(row: ParamsObject): Row {
  const entries = Object.entries(row).map(([column, value]) => [
    column,
    ArrayBuffer.isView(value) ? value.buffer : value,
  ]);
  return Object.fromEntries(entries);
}

/** Runs the app's SQL on SQLite compiled to WebAssembly, in Node or in a browser. */
export class SqlJsDatabase implements SqlDatabase {
  constructor(private readonly database: Database) {}

  async execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runStatement({ sql, parameters });
  }

  async executeTransaction(statements: SqlStatement[]): Promise<void> {
    this.database.run('BEGIN');
    try {
      statements.forEach(statement => this.runStatement(statement));
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
  }

  private runStatement<Row>({ sql, parameters = [] }: SqlStatement): Row[] {
    const statement = this.database.prepare(sql);
    try {
      statement.bind(parameters.map(convertParameter));
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(convertRow(statement.getAsObject()));
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}
