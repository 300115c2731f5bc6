/** One SQLite connection. Each call runs one statement, and calls never overlap. */
export type SqliteDriver = {
  /** Resolves after the statement has committed. */
  runStatement: (sql: string, parameters: string[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters: string[]) => Promise<Row[]>;
  close: () => Promise<void>;
};
