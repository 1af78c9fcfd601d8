import type { GrammarChecker } from '@coach/grammar';
import type { Logger } from 'pino';
import type { AIModel } from './adapters/aiModel/aiModel';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer/mailer';
import type { Speech } from './adapters/speech/speech';
import type { Database } from './database/schema';

export interface Settings {
  /** The HMAC key of sign-in codes and rate limit keys. */
  secret: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
}

export interface Dependencies {
  database: Database;
  logger: Logger;
  clock: Clock;
  settings: Settings;
  mailer: Mailer;
  aiModel: AIModel;
  grammarChecker: GrammarChecker;
  speech: Speech;
}
