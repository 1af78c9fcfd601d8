import { getEventStamp, pickLaterEntry, type EventStamp, type LearnerEvent } from './events';
import type { RolePlayCard } from './rolePlayCard';
import type { RowUpdate, Table } from './rowUpdate';

/** card is null once the role-play is removed. */
type OwnRolePlay = EventStamp & { card: RolePlayCard | null };

/** The cards that the learner typed in, by role-play id. */
export type OwnRolePlays = Table<OwnRolePlay>;

export function listOwnRolePlayUpdates(event: LearnerEvent): RowUpdate<OwnRolePlay>[] {
  if (event.type !== 'rolePlaySaved' && event.type !== 'rolePlayRemoved') return [];
  const entry = { ...getEventStamp(event), card: event.type === 'rolePlaySaved' ? event.card : null };
  return [{ rowId: event.rolePlayId, updateRow: (row) => pickLaterEntry(row, entry) }];
}
