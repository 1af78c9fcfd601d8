import type { GrammarChecker } from '@coach/grammar';
import type { Logger } from 'pino';
import type { AIModel } from './adapters/aiModel/aiModel';
import type { Clock } from './adapters/clock';
import type { ImageGen } from './adapters/imageGen/imageGen';
import type { Mailer } from './adapters/mailer/mailer';
import type { NewsFeed } from './adapters/newsFeed/newsFeed';
import type { Notifier } from './adapters/notifier/notifier';
import type { PaymentProvider } from './adapters/payments/paymentProvider';
import type { Speech } from './adapters/speech/speech';
import type { Transcriber } from './adapters/transcriber/transcriber';
import type { Database } from './database/schema';
import type { WorkQueue } from './workQueue';

export interface Settings {
  /** The HMAC key of sign-in codes and rate limit keys. */
  secret: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. Default: loopback. */
  trustedProxies?: string;
  /** The bearer token of /metrics. */
  metricsToken?: string;
  /** Replaces the helpline of the phone's region. */
  helpline?: string;
  termsUrl?: string;
  privacyUrl?: string;
  /** For store review: reviewEmail signs in with reviewCode and gets no mail. */
  reviewEmail?: string;
  reviewCode?: string;
  /** The addresses, besides reviewEmail, whose sandbox purchases are credited. */
  sandboxEmails?: string[];
  minAppVersion?: string;
}

export interface Dependencies {
  database: Database;
  /** For the job runner and LISTEN, which hold connections of their own. */
  databaseUrl: string;
  logger: Logger;
  clock: Clock;
  settings: Settings;
  mailer: Mailer;
  notifier: Notifier;
  aiModel: AIModel;
  /** Gives a second verdict on text that has passed the safety rules. */
  safetyModel?: AIModel;
  /** Every request to aiModel and safetyModel goes through it. */
  modelQueue: WorkQueue;
  imageGen?: ImageGen;
  grammarChecker: GrammarChecker;
  speech: Speech;
  clipQueue: WorkQueue;
  transcriber: Transcriber;
  /** By store name. */
  paymentProviders: Map<string, PaymentProvider>;
  newsFeeds: NewsFeed[];
}
