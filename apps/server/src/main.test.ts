import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, vi } from 'vitest';
import { createTestServer } from '../test/createTestServer';
import { respondWithJson, startHttpStub } from '../test/httpStub';

it('exits on SIGTERM to npm start while a request is incomplete', async ({ onTestFinished }) => {
  const { url: stubUrl } = await startHttpStub(respondWithJson({}, 400));
  const env = {
    PATH: process.env.PATH,
    DATABASE_URL: (await createTestServer()).databaseUrl,
    SERVER_SECRET: 's'.repeat(32),
    SMTP_URL: stubUrl.replace('http', 'smtp'),
    MAIL_FROM: 'coach@example.com',
    AI_MODEL_URL: stubUrl,
    AI_MODEL_NAME: 'model',
    TRANSCRIBER_URL: stubUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    SHUTDOWN_TIMEOUT_SECONDS: '1',
  };
  const child = spawn('npm', ['start', '--no-update-notifier'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => child.kill());
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const waitForOutput = (pattern) => vi.waitUntil(() => output.match(pattern), { timeout: 200_000 });
  const [, port] = await waitForOutput(/listening at http:\/\/127\.0\.0\.1:(\d+)/);
  connect(port, '127.0.0.1').write(
    'POST /session/request HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{',
  );
  await waitForOutput(/incoming request/);

  child.kill('SIGTERM');

  expect(await once(child, 'close')).toEqual([0, null]);
  expect(output).toContain('shutdown abandoned');
});
