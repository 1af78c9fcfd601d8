import type { EventOfType, LocalDate } from '@coach/domain';
import type { Database } from '../../database/schema';

type MistakeEvent = EventOfType<'mistakeMade' | 'mistakeRetracted'>;

const MAX_EVENT_COUNT = 2000;

/** The latest events dated endDate or earlier, newest first. */
export async function listMistakeEvents(
  database: Database,
  userId: string,
  endDate: LocalDate,
): Promise<MistakeEvent[]> {
  const rows = await database
    .selectFrom('events')
    .select('payload')
    .where('userId', '=', userId)
    .where('type', 'in', ['mistakeMade', 'mistakeRetracted'])
    .where('localDate', '<=', endDate)
    .orderBy('sequence', 'desc')
    .limit(MAX_EVENT_COUNT)
    .$narrowType<{ payload: MistakeEvent }>()
    .execute();
  return rows.map(({ payload }) => payload);
}
