import { collectDefaultMetrics } from 'prom-client';
import { createCommonAdapters, createModelAdapters, keepModelsLoaded } from './adapters/createAdapters';
import { createSmtpMailer } from './adapters/mailer/smtp';
import { createExpoNotifier } from './adapters/notifier/expo';
import { createPaymentProviders } from './adapters/payments/createPaymentProviders';
import { createVoskTranscriber } from './adapters/transcriber/vosk';
import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { connectDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './dependencies';
import { prepareRetrieval } from './features/chat/retrieval/findReferences';
import { startJobRunner } from './jobRunner';
import { createLogger } from './logger';
import { withTimeout } from './withTimeout';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const dependencies: Dependencies = {
  ...(await createCommonAdapters(config)),
  ...createModelAdapters(config.AI_MODEL_URL, config.AI_MODEL_NAME, config),
  database: connectDatabase(config.DATABASE_URL, logger),
  databaseUrl: config.DATABASE_URL,
  logger,
  settings: {
    secret: config.SERVER_SECRET,
    metricsToken: config.METRICS_TOKEN,
    trustedProxies: config.TRUSTED_PROXIES,
    helpline: config.HELPLINE,
    termsUrl: config.TERMS_URL,
    privacyUrl: config.PRIVACY_URL,
    reviewEmail: config.REVIEW_EMAIL,
    reviewCode: config.REVIEW_CODE,
    sandboxEmails: config.SANDBOX_EMAILS,
    minAppVersion: config.MIN_APP_VERSION,
  },
  transcriber: createVoskTranscriber({ url: config.TRANSCRIBER_URL }),
  paymentProviders: createPaymentProviders(process.env),
  mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }),
  notifier: createExpoNotifier({
    url: 'https://exp.host/--/api/v2/push',
    accessToken: config.EXPO_ACCESS_TOKEN,
    logger,
  }),
};
keepModelsLoaded(dependencies, config);
await migrateDatabase(dependencies);
prepareRetrieval();
collectDefaultMetrics();

const jobRunner = await startJobRunner(dependencies);
const server = await buildServer(dependencies);
await server.listen({ host: config.HOST, port: config.PORT });

// The listeners stay, so that a repeated signal does not end the process: npm forwards one that its group also gets.
await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await withTimeout(Promise.all([server.close(), jobRunner.stop()]), 1000 * config.SHUTDOWN_TIMEOUT_SECONDS).catch(
  (err: unknown) => logger.warn({ err }, 'shutdown abandoned unfinished requests or jobs'),
);
logger.flush(() => process.exit());
