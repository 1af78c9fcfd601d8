import cors from '@fastify/cors';
import * as v from 'valibot';
import { createModelQueue } from '../src/adapters/aiModel/modelQueue';
import { createCommonAdapters, createModelAdapters, keepModelsLoaded } from '../src/adapters/createAdapters';
import { createPaymentProviders } from '../src/adapters/payments/createPaymentProviders';
import { createVoskTranscriber } from '../src/adapters/transcriber/vosk';
import { buildServer } from '../src/buildServer';
import { optionalConfigSchema, type OptionalConfig } from '../src/config';
import { connectDatabase } from '../src/database/connect';
import { migrateDatabase } from '../src/database/migrate';
import type { Dependencies } from '../src/dependencies';
import { refreshNewsJob } from '../src/features/news/job';
import { enqueueJob } from '../src/jobs/job';
import { startJobRunner } from '../src/jobRunner';
import { createLogger } from '../src/logger';
import { createStandInModel } from './aiModel.fake';
import { sampleNewsFeed } from './newsFeed.fake';
import { TEST_CARD_STORE, testCardProvider } from './payments.fake';
import { seedDatabase } from './seed';
import { prepareStudio } from './studio';
import { createStandInTranscriber } from './transcriber.fake';

function createModels(config: OptionalConfig): Pick<Dependencies, 'aiModel' | 'safetyModel' | 'modelQueue'> {
  const { AI_MODEL_URL: url, AI_MODEL_NAME: modelName } = process.env;
  if (url && modelName) return createModelAdapters(url, modelName, config);
  if (url) throw new Error('AI_MODEL_NAME is required when AI_MODEL_URL is set');
  console.log(
    "AI_MODEL_URL is not set: a stand-in words the coach's replies. Corrections, notes, tables and quizzes are real.",
  );
  return { aiModel: createStandInModel(), modelQueue: createModelQueue(config.AI_MODEL_CONCURRENCY) };
}

function createTranscriber(): Dependencies['transcriber'] {
  if (process.env.TRANSCRIBER_URL) return createVoskTranscriber({ url: process.env.TRANSCRIBER_URL });
  console.log('TRANSCRIBER_URL is not set: transcripts are scripted, whatever is said.');
  return createStandInTranscriber();
}

export async function startDevServer(databaseUrl: string, port: number): Promise<void> {
  const config = v.parse(optionalConfigSchema, process.env);
  const logger = createLogger('warn');
  const dependencies: Dependencies = {
    ...(await createCommonAdapters(config)),
    ...createModels(config),
    database: connectDatabase(databaseUrl, logger),
    databaseUrl,
    logger,
    settings: {
      secret: 'development-only',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      helpline: config.HELPLINE,
    },
    transcriber: createTranscriber(),
    paymentProviders: createPaymentProviders(process.env).set(TEST_CARD_STORE, testCardProvider),
    mailer: { sendMail: async ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`) },
    notifier: {
      async sendMessages(messages) {
        for (const { title, body } of messages) console.log(`Push: ${title}: ${body}`);
        return [];
      },
      listUnregisteredReceiptIds: async () => [],
    },
  };
  if (dependencies.newsFeeds.length === 0) dependencies.newsFeeds = [sampleNewsFeed];
  keepModelsLoaded(dependencies, config);
  await migrateDatabase(dependencies);
  await seedDatabase(dependencies);
  await prepareStudio(dependencies, port);
  await startJobRunner(dependencies);
  await enqueueJob(dependencies.database, refreshNewsJob, {});

  const server = await buildServer(dependencies);
  // The browser preview has another origin.
  await server.register(cors, { origin: true });
  await server.listen({ host: '0.0.0.0', port });
}
