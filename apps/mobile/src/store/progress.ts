import {
  buildProgress,
  deriveChangedRows,
  PROGRESS_TABLE_IDS,
  type ActivityDay,
  type LearnerEvent,
  type LocalDate,
  type Progress,
  type ProgressTableId,
} from '@coach/domain';
import { deleteRows, writeRows, type LocalStore } from './localStore';

function readRow({ tables }: LocalStore, tableId: ProgressTableId, rowId: string): object | undefined {
  return tables.hasRow(tableId, rowId) ? tables.getRow(tableId, rowId) : undefined;
}

export function readProgressTable<Id extends ProgressTableId>({ tables }: LocalStore, tableId: Id): Progress[Id] {
  return tables.getTable(tableId) as Progress[Id];
}

export function readProgress({ tables }: LocalStore): Progress {
  return buildProgress(tables.getTable);
}

export function readActivityDay(store: LocalStore, date: LocalDate): ActivityDay | undefined {
  return readRow(store, 'activityLog', date);
}

/** Reads and writes only the rows that events change. */
export function updateProgress(store: LocalStore, events: LearnerEvent[]): void {
  for (const tableId of PROGRESS_TABLE_IDS) {
    const changedRows = deriveChangedRows(tableId, events, (rowId) => readRow(store, tableId, rowId));
    writeRows(store, tableId, changedRows);
  }
}

export function resetProgress(store: LocalStore): void {
  for (const tableId of PROGRESS_TABLE_IDS) deleteRows(store, tableId, store.tables.getRowIds(tableId));
}
