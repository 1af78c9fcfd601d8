import { PATTERN_TITLES } from '@coach/content';
import type { ClassProgress, Student } from '@coach/contract';
import { addLocalDays, computeScore, computeStreak, getLocalDate, getProfile, listActiveMistakes } from '@coach/domain';
import { EMPTY_PROGRESS, MISTAKE_PATTERNS, type LocalDate, type Progress } from '@coach/domain';
import type { Dependencies } from '../../../dependencies';
import { loadProgressByUserId } from '../../progress/service';
import { listStudents } from '../common/queries';

type StudentProgress = ClassProgress['students'][number];

/** Gives counts only: the example sentences of a mistake can come from a private chat. */
function summarizeProgress(student: Student, progress: Progress, serverDate: LocalDate): StudentProgress {
  // East of UTC, the student's date can be one day ahead of serverDate. A later date is from an incorrect clock.
  const maxDate = addLocalDays(serverDate, 1);
  const activeDates = Object.keys(progress.activityLog).filter((date) => date <= maxDate);
  const lastActiveDate = activeDates.sort().at(-1) ?? null;
  const today = lastActiveDate && lastActiveDate > serverDate ? lastActiveDate : serverDate;
  const mistakes = listActiveMistakes(progress.mistakes);
  return {
    ...student,
    level: getProfile(progress.profile).level,
    score: computeScore(progress.gradeCounts, progress.recentScores, today).total,
    streak: computeStreak(progress.activityLog, today),
    lastActiveDate,
    mistakeCounts: Object.fromEntries(mistakes.map(({ pattern, count }) => [pattern, count])),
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
  const userIds = members.map(({ userId }) => userId);
  const progressByUserId = await loadProgressByUserId(database, userIds);
  const students = members.map((member) =>
    summarizeProgress(member, progressByUserId.get(member.userId) ?? EMPTY_PROGRESS, serverDate),
  );
  return { students, patterns: rankPatterns(students) };
}
