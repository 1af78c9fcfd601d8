import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../apps/server/dev/databases';
import { createClient } from '../../apps/server/test/client';
import { createMigratedDatabase } from '../../apps/server/test/migratedDatabase';
import { startTestServer } from '../../apps/server/test/startTestServer';

const readFixture = (fileName) => readFileSync(join(import.meta.dirname, 'fixtures/1', fileName), 'utf8');

it('removes the mark that format 1 gave an unfinished attempt', async () => {
  const dump = readFixture('database.sql').replaceAll('"isComplete":true', '"isComplete":false');
  const templateName = await createMigratedDatabase(dump);
  onTestFinished(() => dropDatabase(templateName));
  const server = await startTestServer(templateName);
  onTestFinished(server.stop);
  const client = createClient(server, JSON.parse(readFixture('expected.json')).learnerToken);

  const [{ id, result }] = await client.listExamAttempts();

  expect(result.estimatedMark).toBeNull();
  expect(await client.getExamReport({ id, uiLang: 'en' })).toMatchObject({
    estimatedMark: null,
    answers: [{ wordCount: 9 }],
  });
});
