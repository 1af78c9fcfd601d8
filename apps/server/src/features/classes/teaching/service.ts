import { randomInt } from 'node:crypto';
import { ApiError, CLASS_CODE_LENGTH, type TeacherClass } from '@coach/contract';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';
import { upsertUser } from '../../session/queries';
import { finishGames, listFinishedGames } from '../games/queries';
import { listTeacherHomework } from '../homework/service';
import { listStudents } from '../common/queries';
import { loadClassContent } from '../membership/content';
import { listCountedFormerMembers } from '../membership/queries';
import { endMembership } from '../membership/service';
import { listTeacherQuizzes } from '../quizzes/queries';
import { getClassSummary, upsertClass, isCodeTaken, isTeacher, updateClass, upsertTeacher } from './queries';

export const DEFAULT_MEMBER_LIMIT = 40;

/** Excludes 0, O, 1 and I, which look alike on a projector. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function generateClassCode(): string {
  return Array.from({ length: CLASS_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

async function generateUnusedCode(database: Database): Promise<string> {
  const code = generateClassCode();
  return (await isCodeTaken(database, code)) ? generateUnusedCode(database) : code;
}

/** Creates the account when the address has none, and returns its id. */
export async function makeTeacher(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  email: string,
  memberLimit: number = DEFAULT_MEMBER_LIMIT,
): Promise<string> {
  const userId = await upsertUser(database, email, clock.now());
  await upsertTeacher(database, { userId, memberLimit });
  return userId;
}

export async function requireTeacher(database: Database, userId: string): Promise<void> {
  if (!(await isTeacher(database, userId))) throw new ApiError('forbidden', 'The account is not a teacher');
}

export async function createClass(
  { database, clock }: Dependencies,
  userId: string,
  input: { id: string; name: string },
): Promise<void> {
  await requireTeacher(database, userId);
  await upsertClass(database, { ...input, userId, code: await generateUnusedCode(database), createdAt: clock.now() });
}

export async function replaceClassCode(database: Database, classId: string): Promise<void> {
  await updateClass(database, classId, { code: await generateUnusedCode(database) });
}

export function closeClass({ database, clock }: Dependencies, classId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await updateClass(transaction, classId, { isActive: false });
    await finishGames(transaction, { classId });
    for (const { userId } of await listStudents(transaction, classId)) {
      await endMembership(transaction, { classId, userId }, clock.now());
    }
  });
}

export async function getTeacherClass({ database, clock }: Dependencies, classId: string): Promise<TeacherClass> {
  const [summary, content, formerStudents, removedStudents, finishedGames, quizzes, homework] = await Promise.all([
    getClassSummary(database, classId),
    loadClassContent(database, classId),
    listCountedFormerMembers(database, classId, clock.now()),
    listStudents(database, classId, 'removed'),
    listFinishedGames(database, classId),
    listTeacherQuizzes(database, classId),
    listTeacherHomework(database, classId),
  ]);
  return { ...summary, ...content, formerStudents, removedStudents, finishedGames, quizzes, homework };
}
