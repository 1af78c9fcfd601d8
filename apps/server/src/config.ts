import { emailSchema, LONG_CODE_LENGTH } from '@coach/contract';
import * as v from 'valibot';

const urlSchema = v.pipe(v.string(), v.url('must be a URL'));
const textSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'));
const numberSchema = v.pipe(v.string(), v.digits('must be a number'), v.transform(Number));
const emailSettingSchema = v.message(emailSchema, 'must be an email address');
const listSchema = v.pipe(
  v.string(),
  v.transform((list) => list.split(/\s+/).filter(Boolean)),
);

/** The settings that are optional in production too. The dev entry point reads them as well. */
const optionalEntries = {
  AI_MODEL_API_KEY: v.optional(textSchema),
  AI_MODEL_CONCURRENCY: v.optional(
    v.pipe(v.string(), v.regex(/^[1-9]\d*$/, 'must be a positive integer'), v.transform(Number)),
    '1',
  ),
  SAFETY_MODEL_NAME: v.optional(textSchema),
  IMAGE_GEN_URL: v.optional(urlSchema),
  SPEECH_URL: v.optional(urlSchema),
  SPEECH_MODEL_NAME: v.optional(textSchema, 'tts-1'),
  SPEECH_VOICE: v.optional(textSchema),
  SPEECH_VOICE_LATIN_AMERICA: v.optional(textSchema),
  HELPLINE: v.optional(textSchema),
  NEWS_FEED_URLS: v.optional(v.pipe(listSchema, v.array(urlSchema)), ''),
};

const configSchema = v.object(
  {
    DATABASE_URL: urlSchema,
    SERVER_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    SMTP_URL: urlSchema,
    MAIL_FROM: textSchema,
    AI_MODEL_URL: urlSchema,
    AI_MODEL_NAME: textSchema,
    TRANSCRIBER_URL: urlSchema,
    EXPO_ACCESS_TOKEN: v.optional(textSchema),
    TERMS_URL: v.optional(urlSchema),
    PRIVACY_URL: v.optional(urlSchema),
    REVIEW_EMAIL: v.optional(emailSettingSchema),
    REVIEW_CODE: v.optional(
      v.message(v.pipe(v.string(), v.digits(), v.length(LONG_CODE_LENGTH)), `must have ${LONG_CODE_LENGTH} digits`),
    ),
    SANDBOX_EMAILS: v.optional(v.pipe(listSchema, v.array(emailSettingSchema)), ''),
    MIN_APP_VERSION: v.optional(v.pipe(v.string(), v.regex(/^\d+\.\d+\.\d+$/, 'must be MAJOR.MINOR.PATCH'))),
    SHUTDOWN_TIMEOUT_SECONDS: v.optional(numberSchema, '25'),
    HOST: v.optional(textSchema, '0.0.0.0'),
    PORT: v.optional(numberSchema, '3000'),
    TRUSTED_PROXIES: v.optional(textSchema),
    METRICS_TOKEN: v.optional(textSchema),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error']), 'info'),
    ...optionalEntries,
  },
  'is required',
);

/** Both stores require these links in the app. */
const legalEntries = { TERMS_URL: urlSchema, PRIVACY_URL: urlSchema };

const appStoreSchema = v.object(
  {
    APP_STORE_BUNDLE_ID: textSchema,
    APP_STORE_APP_ID: numberSchema,
    APP_STORE_ISSUER_ID: textSchema,
    APP_STORE_KEY_ID: textSchema,
    APP_STORE_KEY_FILE: textSchema,
    APP_STORE_ROOT_CERTIFICATE_FILE: textSchema,
    ...legalEntries,
  },
  'is required',
);

const googlePlaySchema = v.object(
  {
    GOOGLE_PLAY_PACKAGE_NAME: textSchema,
    GOOGLE_PLAY_KEY_FILE: textSchema,
    GOOGLE_PLAY_PUSH_AUDIENCE: textSchema,
    GOOGLE_PLAY_PUSH_EMAIL: textSchema,
    ...legalEntries,
  },
  'is required',
);

export const optionalConfigSchema = v.object(optionalEntries);

type Config = v.InferOutput<typeof configSchema>;
export type OptionalConfig = v.InferOutput<typeof optionalConfigSchema>;
export type AppStoreConfig = v.InferOutput<typeof appStoreSchema>;
export type GooglePlayConfig = v.InferOutput<typeof googlePlaySchema>;

function parseSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, environment);
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseSettings(configSchema, environment);
  if (Boolean(config.REVIEW_EMAIL) !== Boolean(config.REVIEW_CODE)) {
    throw new Error('Invalid configuration: REVIEW_EMAIL and REVIEW_CODE require each other');
  }
  return config;
}

/** A store is off until one of its settings is given, and then it needs them all. */
export function parseStoreConfigs(environment: NodeJS.ProcessEnv): {
  appStore?: AppStoreConfig;
  googlePlay?: GooglePlayConfig;
} {
  const hasSetting = (prefix: string): boolean => Object.keys(environment).some((name) => name.startsWith(prefix));
  return {
    appStore: hasSetting('APP_STORE_') ? parseSettings(appStoreSchema, environment) : undefined,
    googlePlay: hasSetting('GOOGLE_PLAY_') ? parseSettings(googlePlaySchema, environment) : undefined,
  };
}
