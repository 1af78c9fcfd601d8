import { createGrammarChecker } from '@coach/grammar';
import cors from '@fastify/cors';
import type { AIModel } from '../src/adapters/aiModel/aiModel';
import { createOpenAiCompatibleModel } from '../src/adapters/aiModel/openAiCompatible';
import { systemClock } from '../src/adapters/clock';
import { createEspeakSpeech } from '../src/adapters/speech/espeak';
import { buildServer } from '../src/buildServer';
import { connectDatabase } from '../src/database/connect';
import { migrateDatabase } from '../src/database/migrate';
import type { Dependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import { createStandInModel } from './aiModel.fake';
import { seedDatabase } from './seed';

function createAiModel(): AIModel {
  const { AI_MODEL_URL: url, AI_MODEL_NAME: modelName, AI_MODEL_API_KEY: apiKey } = process.env;
  if (url && modelName) return createOpenAiCompatibleModel({ url, modelName, apiKey });
  if (url) throw new Error('AI_MODEL_NAME is required when AI_MODEL_URL is set');
  console.log("AI_MODEL_URL is not set: a stand-in words the coach's replies. Corrections are real.");
  return createStandInModel();
}

export async function startDevServer(databaseUrl: string, port: number): Promise<void> {
  const logger = createLogger('warn');
  const dependencies: Dependencies = {
    database: connectDatabase(databaseUrl, logger),
    logger,
    clock: systemClock,
    settings: { secret: 'development-only' },
    mailer: { sendMail: async ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`) },
    aiModel: createAiModel(),
    grammarChecker: await createGrammarChecker(),
    speech: createEspeakSpeech(),
  };
  await migrateDatabase(dependencies.database);
  await seedDatabase(dependencies);

  const server = await buildServer(dependencies);
  // The browser preview has another origin.
  await server.register(cors, { origin: true });
  await server.listen({ host: '0.0.0.0', port });
}
