import type { Correction } from '@coach/contract';
import { getCorrectedSentence, getEventStamp, type EventDraft, type LocalDate } from '@coach/domain';
import type { Database } from '../../database/schema';
import { listMistakeEvents } from './queries';

/** The event that retracts the mistake which buildMistakeDrafts recorded for correction, on localDate or earlier. */
export async function buildRetractionDrafts(
  database: Database,
  userId: string,
  localDate: LocalDate,
  text: string,
  correction: Correction,
): Promise<EventDraft[]> {
  const { pattern } = correction;
  const sentence = getCorrectedSentence(text, [], correction).text;
  const events = (await listMistakeEvents(database, userId, localDate)).filter((event) => event.pattern === pattern);
  const retractedIds = new Set(events.flatMap((event) => (event.type === 'mistakeRetracted' ? event.mistake.id : [])));
  const mistake = events.find(
    (event) => event.type === 'mistakeMade' && event.text === sentence && !retractedIds.has(event.id),
  );
  return mistake ? [{ type: 'mistakeRetracted', pattern, mistake: getEventStamp(mistake) }] : [];
}
