import { createEvent } from '../../../../../packages/domain/test/events';
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { createChatMessage } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createLearner, createSchoolClass, createStudent } from '../../../test/fixtures';
import { startTestServer } from '../../../test/startTestServer';
import { insertImage } from '../images/queries';

/** The columns that refer to users or are named like a user id, and whether deleting the user deletes their rows. */
async function listUserIdColumns({ database }) {
  const { rows } = await sql`
    select relname as table_name, attname as column_name, confdeltype is not distinct from 'c' as cascades
    from pg_class join pg_attribute on attrelid = pg_class.oid
    left join pg_constraint on conrelid = attrelid and attnum = any(conkey) and confrelid = 'users'::regclass
    where relkind = 'r' and relnamespace = 'public'::regnamespace
    and (confrelid is not null or attname ~ '(user|learner|student|teacher|owner|account)_id$')`.execute(database);
  return rows;
}

async function listUncoveredTables(server) {
  const exportedTables = await (await createLearner(server)).exportAccount();
  return (await listUserIdColumns(server))
    .filter(
      ({ tableName, columnName, cascades }) => !cascades || columnName !== 'user_id' || !exportedTables[tableName],
    )
    .map(({ tableName }) => tableName);
}

async function dumpDatabase({ database }) {
  const { rows } =
    await sql`select schema_to_xml('public', false, false, '')::text || table_to_xml('graphile_worker._private_jobs', false, false, '') as dump`.execute(
      database,
    );
  return rows[0].dump;
}

async function createActiveStudent(server, text = 'Hola') {
  const student = await createStudent(server, (await createSchoolClass(server)).code, 'Student 1');
  await student.sendChatMessage(createChatMessage(text));
  await student.registerPushToken({ token: `ExpoPushToken[${randomUUID()}]`, uiLang: 'en', timeZone: 'Europe/Dublin' });
  await student.requestPicture({ itemId: 'perro' });
  await student.requestSignInCode({ email: student.email });
  await insertImage(server.database, student.userId, randomUUID(), Buffer.from('jpeg'));
  return student;
}

describe('a table with a user id', () => {
  it('is covered by export and by deletion', async () => {
    expect(await listUncoveredTables(await createTestServer())).toEqual([]);
  });

  it.each(['user_id uuid', 'author uuid references users on delete cascade'])(
    'is reported when it has "%s"',
    async (column) => {
      const server = await startTestServer(inject('templateName'));
      onTestFinished(server.stop);

      await sql.raw(`create table notes (id serial primary key, ${column})`).execute(server.database);

      expect(await listUncoveredTables(server)).toEqual(['notes']);
    },
  );
});

describe('export', () => {
  it("holds the learner's rows and nobody else's", async () => {
    const server = await createTestServer();
    const student = await createActiveStudent(server, 'Hola');
    await createActiveStudent(server, 'Adiós');

    expect(await student.exportAccount()).toMatchObject({
      users: [{ email: student.email }],
      chat_exchanges: [{ text: 'Hola' }],
      class_members: [{ displayName: 'Student 1' }],
      images: [{ id: expect.any(String) }],
    });
  });

  it("holds a class's posts for its teacher and not for a student", async () => {
    const server = await createTestServer();
    const { teacher, classId, code } = await createSchoolClass(server);
    const student = await createStudent(server, code);
    await teacher.createPost({ classId, id: randomUUID(), body: 'Mañana hay examen.' });

    expect((await teacher.exportAccount()).class_posts).toMatchObject([{ body: 'Mañana hay examen.' }]);
    expect((await student.exportAccount()).class_posts).toEqual([]);
  });

  it('holds every row of a table that takes several pages', async () => {
    const learner = await createLearner(await createTestServer());
    const events = Array.from({ length: 400 }, () => createEvent('2027-03-01', { type: 'cardAdded', cardId: 'a\0' }));
    await learner.sync({ cursor: 0, events });

    expect((await learner.exportAccount()).events.map(({ payload }) => payload)).toEqual(events);
  });

  it('holds no token or hash', async () => {
    const student = await createActiveStudent(await createTestServer());

    const { sessions, push_tokens: pushTokens } = await student.exportAccount();

    expect([...sessions, ...pushTokens].map(Object.keys)).toEqual([
      ['userId', 'expiresAt'],
      ['userId', 'uiLang', 'receiptId', 'sentAt'],
    ]);
  });
});

describe('deletion', () => {
  it("leaves no row with the learner's id or address", async () => {
    const server = await createTestServer();
    const student = await createActiveStudent(server);
    const tracePattern = new RegExp(`${student.userId}|${student.email}`);
    expect(await dumpDatabase(server)).toMatch(tracePattern);

    await student.deleteAccount();

    expect(await dumpDatabase(server)).not.toMatch(tracePattern);
  });

  it("leaves a teacher's students their Class plan", async () => {
    const server = await createTestServer();
    const { teacher, code } = await createSchoolClass(server);
    const student = await createStudent(server, code);

    await teacher.deleteAccount();

    expect(await student.getEntitlements()).toMatchObject({ plan: 'class', schoolMode: false });
  });

  it('tells each phone that the account was deleted', async () => {
    const server = await createTestServer();
    const firstPhone = await createLearner(server);
    const secondPhone = await createLearner(server, firstPhone.email);

    await firstPhone.deleteAccount();

    await expect(secondPhone.getEntitlements()).rejects.toThrow('account_deleted');
  });

  it('is not reported for the expired token of an account that exists', async () => {
    const server = await createTestServer();
    const learner = await createLearner(server);

    server.clock.advanceDays(181);

    await expect(learner.getEntitlements()).rejects.toThrow('unauthenticated');
  });
});
