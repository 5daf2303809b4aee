export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/** A SQLite connection with JSON functions. Calls complete in the order that they were made. */
export interface Database {
  selectRows<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Executes the statements in one transaction. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFactory {
  /** Creates the file when it is missing. Rejects when it is corrupt or `encryptionKey` is wrong. */
  openEncrypted(name: string, encryptionKey: string): Promise<Database>;
  openInMemory(): Promise<Database>;
  /** Needs no key, and resolves when the file is missing. */
  deleteDatabase(name: string): Promise<void>;
}
