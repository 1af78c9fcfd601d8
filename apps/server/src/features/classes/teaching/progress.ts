import { computeTopicReadiness, listExamTopics, PATTERN_TITLES } from '@coach/content';
import type { ClassProgress, Student } from '@coach/contract';
import {
  computeScore,
  computeStreak,
  EMPTY_PROGRESS,
  getLocalDate,
  getProfile,
  listActiveDates,
  listActiveMistakes,
  MISTAKE_PATTERNS,
  type LocalDate,
  type Progress,
} from '@coach/domain';
import type { Dependencies } from '../../../dependencies';
import { loadProgressByUserId } from '../../progress/service';
import { listStudents } from '../common/queries';

type StudentProgress = ClassProgress['students'][number];

/** Gives counts only: the example sentences of a mistake can come from a private chat. */
function summarizeProgress(student: Student, progress: Progress, serverDate: LocalDate): StudentProgress {
  const lastActiveDate = listActiveDates(progress.activityLog, serverDate).at(-1) ?? null;
  // East of UTC, the student's date can be one day ahead of serverDate.
  const today = lastActiveDate && lastActiveDate > serverDate ? lastActiveDate : serverDate;
  const mistakes = listActiveMistakes(progress.mistakes);
  return {
    ...student,
    level: getProfile(progress.profile).level,
    score: computeScore(progress.activityLog, progress.recentScores, today).total,
    streak: computeStreak(progress.activityLog, today),
    lastActiveDate,
    mistakeCounts: Object.fromEntries(mistakes.map(({ pattern, count }) => [pattern, count])),
    readiness: Object.fromEntries(
      listExamTopics().map(({ id }) => [id, computeTopicReadiness(id, progress.examRecords)]),
    ),
  };
}

function rankPatterns(students: StudentProgress[]): ClassProgress['patterns'] {
  return MISTAKE_PATTERNS.map((pattern) => {
    const counts = students.flatMap(({ mistakeCounts }) => mistakeCounts[pattern] ?? []);
    return { pattern, studentCount: counts.length, totalCount: counts.reduce((sum, count) => sum + count, 0) };
  })
    .filter(({ studentCount }) => studentCount > 0)
    .sort((a, b) => b.studentCount - a.studentCount || b.totalCount - a.totalCount)
    .map(({ pattern, studentCount }) => ({ pattern, studentCount, title: PATTERN_TITLES[pattern] }));
}

export async function getClassProgress({ database, clock }: Dependencies, classId: string): Promise<ClassProgress> {
  const serverDate = getLocalDate(clock.now(), 'UTC');
  const members = await listStudents(database, classId);
  const progressByUserId = await loadProgressByUserId(
    database,
    members.map(({ userId }) => userId),
  );
  const students = members.map((member) =>
    summarizeProgress(member, progressByUserId.get(member.userId) ?? EMPTY_PROGRESS, serverDate),
  );
  return { students, patterns: rankPatterns(students) };
}
