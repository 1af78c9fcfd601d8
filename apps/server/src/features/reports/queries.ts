import type { LearnerEvent } from '@coach/domain';
import type { Database } from '../../database/schema';

/** The oldest first. */
export function listReports(database: Database): Promise<{ userId: string; payload: LearnerEvent }[]> {
  return database
    .selectFrom('events')
    .select(['userId', 'payload'])
    .where('type', 'in', ['contentReported', 'outputReported'])
    .orderBy('localDate')
    .orderBy('sequence')
    .execute();
}
