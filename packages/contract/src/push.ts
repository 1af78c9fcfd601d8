import { UI_LANGS } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { emptySchema } from './fields';

export const pushEndpoints = {
  /** The registration belongs to the session, so sign-out removes it. */
  registerPushToken: {
    method: 'POST',
    path: '/push-token',
    input: v.object({
      token: v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/)),
      uiLang: v.picklist(UI_LANGS),
      /** The daily reminder uses the time zone of the latest registration. */
      timeZone: v.pipe(v.string(), v.regex(/^[A-Za-z][\w/+-]{0,63}$/)),
    }),
    output: emptySchema,
  },
} satisfies Endpoints;
