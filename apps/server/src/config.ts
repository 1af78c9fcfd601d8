import * as v from 'valibot';

const urlSchema = v.pipe(v.string(), v.url('must be a URL'));
const textSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'));

const configSchema = v.object(
  {
    DATABASE_URL: urlSchema,
    SERVER_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    SMTP_URL: urlSchema,
    MAIL_FROM: textSchema,
    AI_MODEL_URL: urlSchema,
    AI_MODEL_NAME: textSchema,
    AI_MODEL_API_KEY: v.optional(textSchema),
    HOST: v.optional(textSchema, '0.0.0.0'),
    PORT: v.optional(v.pipe(v.string(), v.digits('must be a port number'), v.transform(Number)), '3000'),
    TRUSTED_PROXIES: v.optional(textSchema),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error']), 'info'),
  },
  'is required',
);

export type Config = v.InferOutput<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = v.safeParse(configSchema, environment);
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
