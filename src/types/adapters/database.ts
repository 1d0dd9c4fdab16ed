export type SqlValue = string | number | null;

/** One open SQLite connection, without locking. Each entry point supplies its own. */
export type SqlConnection = {
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Returns the number of changed rows. */
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<number>;
  getRows: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
};

/** The database itself, or the handle of a transaction. */
export type SqlExecutor = {
  /** Returns the number of changed rows. */
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  getFirstRow: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row | null>;
};

export type Database = SqlExecutor & {
  /** Opens and migrates the database. Every query also does so; a failed attempt can be repeated. */
  open: () => Promise<void>;
  /** `callback` must use only its `transaction`: a query on the Database would deadlock. */
  runTransaction: <Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
};
