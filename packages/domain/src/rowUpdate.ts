export type Table<Row, RowId extends string = string> = Partial<Record<RowId, Row>>;

/** What one event does to one row of a table. The row's final value must not depend on the order of its updates. */
export interface RowUpdate<Row, RowId extends string = string> {
  rowId: RowId;
  updateRow(row: Row | undefined): Row;
}

/** Returns the updated rows only. readRow gives a row as it was before updates. */
export function applyRowUpdates<Row>(
  updates: RowUpdate<Row>[],
  readRow: (rowId: string) => Row | undefined,
): Record<string, Row> {
  const rows = new Map<string, Row>();
  for (const { rowId, updateRow } of updates) rows.set(rowId, updateRow(rows.get(rowId) ?? readRow(rowId)));
  return Object.fromEntries(rows);
}

export function listRows<Row>(table: Table<Row>): Row[] {
  return Object.values(table).filter((row) => row !== undefined);
}
