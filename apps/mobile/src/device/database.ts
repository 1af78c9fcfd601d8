export type SqlValue = string | number | Uint8Array | null;

/** A synchronous SQLite connection, so that a tap is saved before the screen moves on. */
export interface SqlDatabase {
  run(statement: string, parameters?: SqlValue[]): void;
  query<Row>(statement: string, parameters?: SqlValue[]): Row[];
}
