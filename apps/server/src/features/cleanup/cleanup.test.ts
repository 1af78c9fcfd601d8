import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createChatMessage, createClient } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createLearner } from '../../../test/fixtures';
import { insertPicture } from '../images/queries';
import { deleteExpiredDataJob } from './job';

const listRows = ({ database }, tableName) => database.selectFrom(tableName).selectAll().execute();

it.each([
  [0, [1, 2, 1]],
  [181, [0, 0, 0]],
])('after %i days leaves %j sign-in codes, rate limits and sessions', async (dayCount, expected) => {
  const server = await createTestServer();
  await createClient(server).requestSignInCode({ email: (await createLearner(server)).email });
  server.clock.advanceDays(dayCount);

  await deleteExpiredDataJob.run(server);

  const tables = await Promise.all(['signInCodes', 'rateLimits', 'sessions'].map((name) => listRows(server, name)));
  expect(tables.map((rows) => rows.length)).toEqual(expected);
});

it('deletes only the photos that are old and were never sent', async () => {
  const server = await createTestServer();
  const { database, clock } = server;
  const { userId, sendChatMessage } = await createLearner(server);
  async function createImage() {
    const id = randomUUID();
    await database
      .insertInto('images')
      .values({ userId, id, jpeg: Buffer.of(1), createdAt: clock.now() })
      .execute();
    return id;
  }
  const [sentId, pictureId] = await Promise.all([createImage(), createImage(), createImage()]);
  await sendChatMessage({ ...createChatMessage('Hola'), photoId: sentId });
  await insertPicture(database, { userId, id: pictureId, itemId: 'perro', status: 'ready', createdAt: clock.now() });
  clock.advanceDays(8);
  const draftId = await createImage();

  await deleteExpiredDataJob.run(server);

  expect(new Set((await listRows(server, 'images')).map(({ id }) => id))).toEqual(
    new Set([sentId, pictureId, draftId]),
  );
});
