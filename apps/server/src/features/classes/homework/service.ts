import { findExamTopic, findUnit, type LocalizedText } from '@coach/content';
import { ApiError, requireFound } from '@coach/contract';
import type { ClassItemKey, endpoints, LearnerClass, ParsedInput, StudentKey } from '@coach/contract';
import type { StudentReports, TeacherClass } from '@coach/contract';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';
import { publishClassEvent } from '../common/events';
import { alertStudents, alertUsers, saveClassItem } from '../common/items';
import { findClassAccess, listStudents } from '../common/queries';
import texts from '../common/texts.json';
import {
  deleteComment,
  findAssignment,
  hasAttempt,
  listAssignments,
  listHomeworkAttempts,
  upsertComment,
  type Assignment,
} from './queries';
import { loadSubmissions } from './submissions';

function getTitle({ topicId, unitId }: Assignment): LocalizedText {
  return (unitId ? findUnit(unitId) : findExamTopic(topicId ?? undefined))?.title ?? texts.mockTitle;
}

async function findClassAssignment(database: Database, { classId, id }: ClassItemKey): Promise<Assignment | undefined> {
  const assignment = await findAssignment(database, id);
  return assignment?.classId === classId ? assignment : undefined;
}

export async function createHomework(
  dependencies: Dependencies,
  homework: ParsedInput<typeof endpoints.createHomework>,
): Promise<void> {
  const { database } = dependencies;
  const { classId, id, topicId, unitId } = homework;
  if (topicId && unitId) throw new ApiError('invalid_request', 'topicId and unitId cannot both be set');
  if (topicId) requireFound(findExamTopic(topicId));
  if (unitId) requireFound(findUnit(unitId));

  const storedAssignment = await findClassAssignment(database, homework);
  const changesContent =
    storedAssignment && (storedAssignment.topicId !== topicId || storedAssignment.unitId !== unitId);
  if (changesContent && (await hasAttempt(database, id))) throw new ApiError('item_in_use');

  const isNew = await saveClassItem(database, 'homework', homework);
  const labels = unitId ? texts.unitHomework : texts.oralHomework;
  if (isNew) await alertStudents(dependencies, classId, (uiLang) => `${labels[uiLang]}: ${getTitle(homework)[uiLang]}`);
}

export async function isHomeworkAssigned(database: Database, homeworkId: string, userId: string): Promise<boolean> {
  const assignment = await findAssignment(database, homeworkId);
  if (!assignment) return false;
  return (await findClassAccess(database, assignment.classId, userId))?.state === 'active';
}

/** Tells the teacher's open pages that a student's work has changed. */
export async function publishSubmission(database: Database, homeworkId: string): Promise<void> {
  const assignment = await findAssignment(database, homeworkId);
  if (assignment) await publishClassEvent(database, { type: 'studentsChanged', classId: assignment.classId });
}

export async function saveHomeworkComment(
  dependencies: Dependencies,
  { userId, comment, ...key }: ParsedInput<typeof endpoints.saveHomeworkComment>,
): Promise<void> {
  const { database } = dependencies;
  const { classId, id: homeworkId } = key;
  const title = getTitle(requireFound(await findClassAssignment(database, key)));
  if ((await findClassAccess(database, classId, userId))?.state !== 'active') throw new ApiError('not_found');

  if (comment === null) await deleteComment(database, { homeworkId, userId });
  const isNew = comment !== null && (await upsertComment(database, { homeworkId, userId, comment }));
  await publishClassEvent(database, { type: 'contentChanged', classId });
  if (isNew)
    await alertUsers(dependencies, classId, [userId], (uiLang) => `${texts.newComment[uiLang]}: ${title[uiLang]}`);
}

export async function listLearnerHomework(
  database: Database,
  { classId, userId }: StudentKey,
): Promise<LearnerClass['homework']> {
  const assignments = await listAssignments(database, classId);
  const getSubmission = await loadSubmissions(database, classId, [userId], assignments);
  return assignments.map((assignment) => {
    const submission = getSubmission(assignment, userId);
    return { ...assignment, ...submission, title: getTitle(assignment), isFinished: submission.finishedAt !== null };
  });
}

export async function listTeacherHomework(database: Database, classId: string): Promise<TeacherClass['homework']> {
  const assignments = await listAssignments(database, classId);
  const userIds = (await listStudents(database, classId)).map(({ userId }) => userId);
  const getSubmission = await loadSubmissions(database, classId, userIds, assignments);
  return assignments.map((assignment) => ({
    ...assignment,
    title: getTitle(assignment),
    finishedCount: userIds.filter((userId) => getSubmission(assignment, userId).finishedAt).length,
  }));
}

/** Covers current members only. */
export async function listHomeworkReports(database: Database, key: ClassItemKey): Promise<StudentReports[]> {
  const assignment = requireFound(await findClassAssignment(database, key));
  const students = await listStudents(database, key.classId);
  const userIds = students.map(({ userId }) => userId);
  const getSubmission = await loadSubmissions(database, key.classId, userIds, [assignment]);
  const allAttempts = await listHomeworkAttempts(database, key);
  return students.map((student) => ({
    ...student,
    ...getSubmission(assignment, student.userId),
    attempts: allAttempts
      .filter(({ userId }) => userId === student.userId)
      .map(({ id, createdAt, report }) => ({ id, createdAt: createdAt.toISOString(), report })),
  }));
}
