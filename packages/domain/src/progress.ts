import { listActivityUpdates, type ActivityLog } from './activity';
import { listBadgeUpdates, type EarnedBadges } from './badges';
import { listCapsuleUpdates, listSnapshotUpdates, type CapsuleEntries, type Snapshots } from './capsule';
import { listCompletionUpdates, type Completions } from './completions';
import type { LearnerEvent } from './events';
import { listExamRecordUpdates, type ExamRecords } from './examRecords';
import { listMistakeUpdates, type Mistakes } from './mistakes';
import { listOwnRolePlayUpdates, type OwnRolePlays } from './ownRolePlays';
import { listProfileUpdates, type ProfileState } from './profile';
import { applyRowUpdates, type RowUpdate, type Table } from './rowUpdate';
import { listSavedTextUpdates, type SavedTexts } from './savedTexts';
import { listScoreUpdates, type RecentScores } from './score';

/** Increase when a reducer changes or an event type is added: stored state is then rebuilt from the events. */
export const DERIVED_STATE_VERSION = 3;

/** The tables derived from a learner's events. Cards are derived separately. */
export interface Progress {
  profile: ProfileState;
  activityLog: ActivityLog;
  completions: Completions;
  recentScores: RecentScores;
  mistakes: Mistakes;
  earnedBadges: EarnedBadges;
  snapshots: Snapshots;
  capsuleEntries: CapsuleEntries;
  savedTexts: SavedTexts;
  examRecords: ExamRecords;
  ownRolePlays: OwnRolePlays;
}

export type ProgressTableId = keyof Progress;

const UPDATE_LISTERS: Record<ProgressTableId, (event: LearnerEvent) => RowUpdate<object>[]> = {
  profile: listProfileUpdates,
  activityLog: listActivityUpdates,
  completions: listCompletionUpdates,
  recentScores: listScoreUpdates,
  mistakes: listMistakeUpdates,
  earnedBadges: listBadgeUpdates,
  snapshots: listSnapshotUpdates,
  capsuleEntries: listCapsuleUpdates,
  savedTexts: listSavedTextUpdates,
  examRecords: listExamRecordUpdates,
  ownRolePlays: listOwnRolePlayUpdates,
};

export const PROGRESS_TABLE_IDS = Object.keys(UPDATE_LISTERS) as ProgressTableId[];

export function buildProgress(buildTable: (tableId: ProgressTableId) => Table<object>): Progress {
  const tables: Partial<Progress> = Object.fromEntries(
    PROGRESS_TABLE_IDS.map((tableId) => [tableId, buildTable(tableId)]),
  );
  return tables as Progress;
}

export const EMPTY_PROGRESS = buildProgress(() => ({}));

/** The rows of one table that events change. The result does not depend on their order. Apply each event once. */
export function deriveChangedRows(
  tableId: ProgressTableId,
  events: LearnerEvent[],
  readRow: (rowId: string) => object | undefined,
): Record<string, object> {
  return applyRowUpdates(events.flatMap(UPDATE_LISTERS[tableId]), readRow);
}

export function applyProgressEvents(progress: Progress, events: LearnerEvent[]): Progress {
  if (events.length === 0) return progress;
  return buildProgress((tableId) => {
    const table: Table<object> = progress[tableId];
    return { ...table, ...deriveChangedRows(tableId, events, (rowId) => table[rowId]) };
  });
}
