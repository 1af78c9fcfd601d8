import { randomUUID } from 'node:crypto';
import type { QuotaKind } from '@coach/domain';
import { addDays } from 'date-fns/addDays';
import { makeTeacher } from '../src/features/classes/teaching/service';
import { upsertUser } from '../src/features/session/queries';
import { issueToken } from '../src/features/session/tokens';
import { createClient } from './client';
import type { TestServer } from './startTestServer';

export async function insertCharge({ database, clock }: TestServer, userId: string, kind: QuotaKind, amount: number) {
  await database
    .insertInto('quotaCharges')
    .values({ userId, kind, amount, idempotencyKey: randomUUID(), createdAt: clock.now() })
    .execute();
}

export async function insertSubscription({ database, clock }: TestServer, userId: string) {
  await database
    .insertInto('subscriptions')
    .values({ userId, status: 'active', renewsAt: addDays(clock.now(), 30) })
    .execute();
}

export async function setExtraLiveSeconds({ database }: TestServer, userId: string, extraLiveSeconds: number) {
  await database.updateTable('users').set({ extraLiveSeconds }).where('id', '=', userId).execute();
}

/** A signed-in account, without the emailed code. */
export async function createLearner(server: TestServer, email = `${randomUUID()}@example.com`) {
  const userId = await upsertUser(server.database, email, server.clock.now());
  const token = await issueToken(server, userId);
  return { ...createClient(server, token), token, userId, email };
}

export async function createSchoolClass(server: TestServer, memberLimit?: number) {
  const teacher = await createLearner(server);
  await makeTeacher(server, teacher.email, memberLimit);
  const classId = randomUUID();
  await teacher.createClass({ id: classId, name: 'Fifth year' });
  const { code } = await teacher.getClass({ classId });
  return { teacher, classId, code };
}

let classmateCount = 0;

export async function createStudent(server: TestServer, code: string, displayName = `Classmate ${++classmateCount}`) {
  const student = await createLearner(server);
  await student.joinClass({ code, displayName });
  return student;
}

export async function listStoredEvents({ database }: TestServer, userId: string) {
  const rows = await database
    .selectFrom('events')
    .select('payload')
    .where('userId', '=', userId)
    .orderBy('sequence')
    .execute();
  return rows.map(({ payload }) => payload);
}
