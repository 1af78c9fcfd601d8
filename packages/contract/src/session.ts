import { UI_LANGS } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { emptySchema, uuidSchema } from './fields';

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

export const signInCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/[\s-]/g, '')),
  v.regex(/^\d{6}$/),
);

export const sessionSchema = v.object({ token: v.string(), userId: uuidSchema, email: v.string() });
export type Session = v.InferOutput<typeof sessionSchema>;

export const sessionEndpoints = {
  requestSignInCode: {
    method: 'POST',
    path: '/session/request',
    input: v.object({ email: emailSchema, uiLang: v.optional(v.picklist(UI_LANGS), 'en') }),
    output: emptySchema,
  },
  verifySignInCode: {
    method: 'POST',
    path: '/session/verify',
    input: v.object({ email: emailSchema, code: signInCodeSchema }),
    output: sessionSchema,
  },
  revokeSession: { method: 'POST', path: '/session/revoke', input: emptySchema, output: emptySchema },
} satisfies Endpoints;
