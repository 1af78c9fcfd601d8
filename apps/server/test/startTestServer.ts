import { checker } from '../../../packages/grammar/test/correctText';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases';
import { TEST_CARD_STORE, testCardProvider } from '../dev/payments.fake';
import { createScriptedTranscriber } from '../dev/transcriber.fake';
import { createModelQueue } from '../src/adapters/aiModel/modelQueue';
import { createClipQueue } from '../src/adapters/speech/clipQueue';
import { buildServer } from '../src/buildServer';
import { connectDatabase } from '../src/database/connect';
import { createLogger } from '../src/logger';
import { acquireDatabase, releaseDatabase } from './databasePool';
import {
  createFakeClock,
  createFakeImageGen,
  createFakeMailer,
  createFakeModel,
  createFakeNotifier,
  createFakeSpeech,
} from './fakes';
import { createDatabaseName, createMigratedDatabase } from './migratedDatabase';

const DEFAULT_SCRIPT = [
  'hola buenas tardes quiero un paella para dos personas por favor',
  'para beber quiero agua porque hoy hace mucho calor',
  'el fin de semana pasado fui al cine con mis amigos y la película fue muy divertido',
  'me trae la cuenta por favor',
];

/** Starts the real server on loopback, with fakes for outside services. */
export async function startServerOnDatabase(databaseUrl: string, overrides = {}) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const dependencies = {
    database: connectDatabase(databaseUrl, logger),
    databaseUrl,
    logger,
    clock: createFakeClock('2027-03-01T10:00:00Z'),
    settings: {
      secret: 'test-secret',
      minAppVersion: '1.0.0',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      helpline: 'the test helpline',
    },
    mailer: createFakeMailer(),
    notifier: createFakeNotifier(),
    aiModel: createFakeModel(),
    modelQueue: createModelQueue(Infinity),
    grammarChecker: checker,
    imageGen: createFakeImageGen(),
    transcriber: createScriptedTranscriber(DEFAULT_SCRIPT),
    speech: createFakeSpeech(),
    clipQueue: createClipQueue(),
    paymentProviders: new Map([[TEST_CARD_STORE, testCardProvider]]),
    newsFeeds: [],
    ...overrides,
  };
  const server = await buildServer(dependencies);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function stop() {
    server.server.closeAllConnections();
    await server.close();
    await dependencies.database.destroy();
  }

  return { ...dependencies, url, logLines, stop, inject: server.inject.bind(server) };
}

export type TestServer = Awaited<ReturnType<typeof startServerOnDatabase>>;

async function startServerOwningDatabase(databaseName: string, overrides: object) {
  const server = await startServerOnDatabase(getDatabaseUrl(databaseName), overrides);
  return { ...server, stop: () => server.stop().then(() => dropDatabase(databaseName)) };
}

/** For a process that starts one server, and so needs no template. stop drops the database. */
export async function startServerOnNewDatabase(overrides = {}) {
  return startServerOwningDatabase(await createMigratedDatabase(), overrides);
}

/** Starts a server on a clone of the template database. stop drops the clone. */
export async function startTestServer(templateName: string, overrides = {}) {
  const databaseName = createDatabaseName();
  await createDatabase(databaseName, templateName);
  return startServerOwningDatabase(databaseName, overrides);
}

/** The database is reused after stop, so a test that changes its schema calls startTestServer instead. */
export async function startServerOnPooledDatabase(templateName: string, overrides = {}) {
  const databaseName = await acquireDatabase(templateName);
  const server = await startServerOnDatabase(getDatabaseUrl(databaseName), overrides);
  return { ...server, stop: () => server.stop().then(() => releaseDatabase(databaseName)) };
}
