import { createGrammarChecker } from '@coach/grammar';
import { createOpenAiCompatibleModel } from './adapters/aiModel/openAiCompatible';
import { systemClock } from './adapters/clock';
import { createSmtpMailer } from './adapters/mailer/smtp';
import { createEspeakSpeech } from './adapters/speech/espeak';
import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { connectDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './logger';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = connectDatabase(config.DATABASE_URL, logger);
await migrateDatabase(database);

const server = await buildServer({
  database,
  logger,
  clock: systemClock,
  settings: { secret: config.SERVER_SECRET, trustedProxies: config.TRUSTED_PROXIES },
  mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }),
  aiModel: createOpenAiCompatibleModel({
    url: config.AI_MODEL_URL,
    modelName: config.AI_MODEL_NAME,
    apiKey: config.AI_MODEL_API_KEY,
  }),
  grammarChecker: await createGrammarChecker(),
  speech: createEspeakSpeech(),
});
await server.listen({ host: config.HOST, port: config.PORT });

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await server.close();
    await database.destroy();
  });
}
