import type { LearnerEvent } from './events';
import type { LocalDate } from './localDate';
import type { RowUpdate, Table } from './rowUpdate';

/** A written answer is the review card with this prefix and the question's id. */
export const ANSWER_CARD_PREFIX = 'answer:';
const MAX_SPOKEN_DATE_COUNT = 10;

/** What the learner has done with a question, a role-play, a time frame or the mock. */
export interface ExamRecord {
  isWritten?: true;
  isLearned?: true;
  /** The latest dates on which it was said aloud, to the examiner or self-marked, in order. */
  spokenDates?: LocalDate[];
  /** The best estimated mark. A self-marked answer counts as 0. */
  bestScore?: number;
}

export type ExamRecords = Table<ExamRecord>;

function addSpokenDate(record: ExamRecord | undefined, date: LocalDate, score = 0): ExamRecord {
  return {
    ...record,
    spokenDates: [...new Set(record?.spokenDates).add(date)].sort().slice(-MAX_SPOKEN_DATE_COUNT),
    bestScore: Math.max(record?.bestScore ?? 0, score),
  };
}

export function listExamRecordUpdates(event: LearnerEvent): RowUpdate<ExamRecord>[] {
  if (event.type === 'cardAdded' && event.cardId.startsWith(ANSWER_CARD_PREFIX)) {
    const rowId = event.cardId.slice(ANSWER_CARD_PREFIX.length);
    return [{ rowId, updateRow: (record) => ({ ...record, isWritten: true }) }];
  }
  if (event.type === 'examTextLearned') {
    return [{ rowId: event.contentId, updateRow: (record) => ({ ...record, isLearned: true }) }];
  }
  if (event.type === 'activityFinished' && event.kind === 'exam' && event.contentId) {
    return [{ rowId: event.contentId, updateRow: (record) => addSpokenDate(record, event.localDate, event.score) }];
  }
  return [];
}
