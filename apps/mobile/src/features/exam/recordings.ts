import type { ExamAttemptSummary, ExamReport } from '@coach/contract';
import type { LocalDate } from '@coach/domain';
import type { LocalStore } from '@/store/localStore';
import { deleteRecording, listRecordingNames } from '@/store/recordings';

const RECORDING_NAME_PATTERN = /^exam-(.+)-(\d+)\.wav$/;

export function getRecordingName(attemptId: string, turnIndex: number): string {
  return `exam-${attemptId}-${turnIndex}.wav`;
}

function deleteExamRecordings(store: LocalStore, isUnused: (attemptId: string, turnIndex: number) => boolean): void {
  for (const fileName of listRecordingNames(store)) {
    const [, attemptId, turnIndex] = RECORDING_NAME_PATTERN.exec(fileName) ?? [];
    if (attemptId && isUnused(attemptId, Number(turnIndex))) deleteRecording(store, fileName);
  }
}

/**
 * Deletes the recordings of the attempt that are of no spoken answer in report, such as a request to repeat a question.
 * An unfinished attempt keeps those after its last reported turn, since report can be older than they are.
 */
export function deleteUnreportedRecordings(store: LocalStore, id: string, { answers, isComplete }: ExamReport): void {
  const turns = answers.flatMap((answer) => answer.turns);
  deleteExamRecordings(
    store,
    (attemptId, turnIndex) =>
      attemptId === id &&
      (isComplete || turns.some((turn) => turn.turnIndex >= turnIndex)) &&
      // A report of format 1 has no isSpoken.
      !turns.some((turn) => turn.turnIndex === turnIndex && turn.isSpoken !== false),
  );
}

/** An attempt that was left before its first answer has no report, and no screen resumes it. attempts must be current. */
export function deleteAbandonedRecordings(store: LocalStore, attempts: ExamAttemptSummary[], today: LocalDate): void {
  const abandonedIds = attempts
    .filter(({ hasAnswers, localDate }) => !hasAnswers && localDate < today)
    .map(({ id }) => id);
  deleteExamRecordings(store, (attemptId) => abandonedIds.includes(attemptId));
}
