export type SqlValue = string | number | ArrayBuffer | null;

/** Exactly one SQL statement, with `?` placeholders. */
export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Calls take effect in the order in which they are made. */
export interface SqlDatabase {
  /** Runs the statement to completion outside a transaction, and returns its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits all of at least one statement, or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}
