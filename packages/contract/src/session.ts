import { UI_LANGS } from '@coach/domain';
import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { countSchema, emptySchema, uuidSchema } from './fields';

// rfcEmail, unlike email, accepts o'brien@example.com. It also accepts a domain with no dot, which is always a typo here.
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.transform((email) => email.replaceAll('’', "'")),
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export const CODE_LENGTH = 6;
/** For an address with many failed guesses, and for the review account. */
export const LONG_CODE_LENGTH = 10;

export const signInCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/[\s-]/g, '')),
  v.digits(),
  v.check((code) => [CODE_LENGTH, LONG_CODE_LENGTH].includes(code.length)),
);

const credentialsSchema = v.object({ email: emailSchema, code: signInCodeSchema });
export type Credentials = v.InferOutput<typeof credentialsSchema>;

export const sessionSchema = v.object({ token: v.string(), userId: uuidSchema, email: v.string() });
export type Session = v.InferOutput<typeof sessionSchema>;

export const sessionEndpoints = {
  requestSignInCode: {
    method: 'POST',
    path: '/session/request',
    input: v.object({ email: emailSchema, uiLang: v.optional(v.picklist(UI_LANGS), 'en') }),
    output: v.object({ codeLength: countSchema }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/session/verify',
    input: credentialsSchema,
    output: sessionSchema,
  },
  revokeSession: { method: 'POST', path: '/session/revoke', input: emptySchema, output: emptySchema },
  /** For the web page, which has no session. */
  deleteAccountWithCode: {
    method: 'POST',
    path: '/account/delete-with-code',
    timeoutMs: LONG_TIMEOUT_MS,
    input: credentialsSchema,
    output: v.object({ hadAccount: v.boolean() }),
  },
  getLegalUrls: {
    method: 'GET',
    path: '/legal',
    input: emptySchema,
    output: v.object({ termsUrl: v.optional(v.string()), privacyUrl: v.optional(v.string()) }),
  },
} satisfies Endpoints;
