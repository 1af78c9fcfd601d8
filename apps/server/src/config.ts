import * as v from 'valibot';

const urlSchema = v.pipe(v.string(), v.url('must be a URL'));
const textSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'));

/** The settings that are optional in production too. The dev entry point reads them as well. */
const optionalEntries = {
  AI_MODEL_API_KEY: v.optional(textSchema),
  SAFETY_MODEL_NAME: v.optional(textSchema),
  IMAGE_GEN_URL: v.optional(urlSchema),
  SPEECH_URL: v.optional(urlSchema),
  SPEECH_MODEL_NAME: v.optional(textSchema, 'tts-1'),
  SPEECH_VOICE: v.optional(textSchema, 'alloy'),
  HELPLINE: v.optional(textSchema, 'Childline: 1800 66 66 66'),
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
    HOST: v.optional(textSchema, '0.0.0.0'),
    PORT: v.optional(v.pipe(v.string(), v.digits('must be a port number'), v.transform(Number)), '3000'),
    TRUSTED_PROXIES: v.optional(textSchema),
    METRICS_TOKEN: v.optional(textSchema),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error']), 'info'),
    ...optionalEntries,
  },
  'is required',
);

export const optionalConfigSchema = v.object(optionalEntries);

export type Config = v.InferOutput<typeof configSchema>;
export type OptionalConfig = v.InferOutput<typeof optionalConfigSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = v.safeParse(configSchema, environment);
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
