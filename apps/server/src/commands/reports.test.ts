import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { createLearner } from '../../test/fixtures';
import { insertImage } from '../features/images/queries';
import { recordEvents } from '../features/progress/service';

function runCommand({ databaseUrl }, ...args) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return promisify(execFile)('npm', ['run', '--silent', 'reports', '--', ...args], { env });
}

it('lists both kinds of report, one a line', async () => {
  const server = await createTestServer();
  const { userId } = await createLearner(server);
  const reports = [
    { type: 'contentReported', contentId: 'perro', comment: 'Wrong article' },
    { type: 'outputReported', source: 'chat', text: 'Line 1\nLine 2\u0000', comment: '' },
  ];
  const drafts = [...reports, { type: 'activityFinished', kind: 'review' }];
  await recordEvents(server.database, userId, drafts, { now: server.clock.now(), localDate: '2027-03-01' });

  const { stdout } = await runCommand(server, 'list');

  expect(stdout.trim().split('\n').map(JSON.parse)).toMatchObject(reports);
});

it('saves a reported picture', async ({ onTestFinished }) => {
  const server = await createTestServer();
  const { userId } = await createLearner(server);
  const imageId = randomUUID();
  await insertImage(server.database, userId, imageId, Buffer.from('jpeg'));
  const filePath = join(tmpdir(), `${imageId}.jpg`);
  onTestFinished(() => rm(filePath));

  await runCommand(server, 'image', userId, imageId, filePath);

  expect(await readFile(filePath, 'utf8')).toBe('jpeg');
});
