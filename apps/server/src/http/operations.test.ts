import { expect, it } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases';
import { createTestServer } from '../../test/createTestServer';
import { connectDatabase } from '../database/connect';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';

const settings = { secret: 'test-secret', metricsToken: 'metrics-token' };
const logger = createLogger('silent');

it('is healthy but not ready without its database', async () => {
  const server = await createTestServer({ database: connectDatabase(getDatabaseUrl('spanish_coach_missing'), logger) });

  expect([(await server.inject('/health')).statusCode, (await server.inject('/ready')).statusCode]).toEqual([200, 503]);
});

it('is ready with a writable database', async () => {
  expect((await (await createTestServer()).inject('/ready')).statusCode).toBe(200);
});

it('is not ready with a read-only database', async () => {
  const url = new URL(getDatabaseUrl('postgres'));
  url.searchParams.set('options', '-c default_transaction_read_only=on');
  const server = await createTestServer({ database: connectDatabase(url.href, logger) });

  const response = await server.inject('/ready');

  expect([response.statusCode, response.json()]).toEqual([503, { status: 'database read-only' }]);
});

it('counts requests by route', async () => {
  const server = await createTestServer({ settings });
  await server.inject('/ready');

  const response = await server.inject({ url: '/metrics', headers: { authorization: 'Bearer metrics-token' } });

  expect(response.body).toContain('http_request_duration_seconds_count{method="GET",route="/ready",status="200"} 1');
});

it('refuses metrics without the token', async () => {
  expect((await (await createTestServer({ settings })).inject('/metrics')).statusCode).toBe(401);
});

it('migrates an empty database from four connections at once', async ({ onTestFinished }) => {
  const databaseName = `spanish_coach_test_migration_${process.pid}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabase(databaseName);
  const database = connectDatabase(databaseUrl, logger);
  onTestFinished(() => database.destroy().then(() => dropDatabase(databaseName)));

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => migrateDatabase({ database, databaseUrl })));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
