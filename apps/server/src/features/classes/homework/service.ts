import { findExamTopic, type LocalizedText } from '@coach/content';
import { ApiError, requireFound } from '@coach/contract';
import type { ClassItemKey, endpoints, LearnerClass, ParsedInput, StudentKey } from '@coach/contract';
import type { StudentReports, TeacherClass } from '@coach/contract';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';
import { saveClassItem, alertStudents } from '../common/items';
import { listStudents } from '../common/queries';
import { hasAttemptOnOtherTopic, listHomeworkAttempts, listHomeworkRows } from './queries';

const MOCK_TITLE = { en: 'Full mock', es: 'Simulacro completo', pt: 'Simulado completo' };
const HOMEWORK_LABELS = { en: 'Oral homework', es: 'Deberes orales', pt: 'Tarefa oral' };

function getTitle(topicId: string | null): LocalizedText {
  return findExamTopic(topicId ?? undefined)?.title ?? MOCK_TITLE;
}

export async function createHomework(
  dependencies: Dependencies,
  homework: ParsedInput<typeof endpoints.createHomework>,
): Promise<void> {
  const { classId, topicId } = homework;
  if (topicId) requireFound(findExamTopic(topicId));
  if (await hasAttemptOnOtherTopic(dependencies.database, homework, topicId)) throw new ApiError('item_in_use');
  const isNew = await saveClassItem(dependencies.database, 'homework', homework);
  if (!isNew) return;
  await alertStudents(dependencies, classId, (uiLang) => `${HOMEWORK_LABELS[uiLang]}: ${getTitle(topicId)[uiLang]}`);
}

export async function listLearnerHomework(
  database: Database,
  { classId, userId }: StudentKey,
): Promise<LearnerClass['homework']> {
  return (await listHomeworkRows(database, classId)).map(({ finishedUserIds, ...homework }) => ({
    ...homework,
    title: getTitle(homework.topicId),
    isFinished: finishedUserIds.includes(userId),
  }));
}

export async function listTeacherHomework(database: Database, classId: string): Promise<TeacherClass['homework']> {
  return (await listHomeworkRows(database, classId)).map(({ finishedUserIds, ...homework }) => ({
    ...homework,
    title: getTitle(homework.topicId),
    finishedCount: finishedUserIds.length,
  }));
}

/** Covers current members only. */
export async function listHomeworkReports(database: Database, key: ClassItemKey): Promise<StudentReports[]> {
  const allAttempts = await listHomeworkAttempts(database, key);
  return (await listStudents(database, key.classId)).map((student) => ({
    ...student,
    attempts: allAttempts
      .filter(({ userId }) => userId === student.userId)
      .map(({ id, createdAt, report }) => ({ id, createdAt: createdAt.toISOString(), report })),
  }));
}
