import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { createLearner } from '../../test/fixtures';
import { populateAccount } from '../../test/populateAccount';

/** Inserts copyCount copies of each row of the table, with new ids. */
function copyRows({ database }, tableName, copyCount) {
  return sql`
    insert into ${sql.id(tableName)} overriding system value
    select copy.* from (
      select original, gen_random_uuid() as id from ${sql.id(tableName)} original, generate_series(1, ${copyCount})
    ) source, json_populate_record(original, json_build_object('id', source.id)) copy`.execute(database);
}

it.each([
  ['listLiveSessions', 'live_sessions'],
  ['listExamAttempts', 'exam_attempts'],
  ['listSkillAttempts', 'skill_attempts'],
])('%s returns at most 500 entries', async (endpointName, tableName) => {
  const server = await createTestServer();
  const learner = await createLearner(server);
  await populateAccount(server, learner, 'Hola.');

  await copyRows(server, tableName, 500);

  expect(await learner[endpointName]()).toHaveLength(500);
});
