import { localTimeSchema } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { emptySchema } from './fields';

export const reminderEndpoints = {
  /** A null time turns the reminder off. */
  setReminder: {
    method: 'POST',
    path: '/reminder',
    input: v.object({
      time: v.nullable(localTimeSchema),
      timeZone: v.pipe(v.string(), v.regex(/^[A-Za-z][\w/+-]{0,63}$/)),
    }),
    output: emptySchema,
  },
} satisfies Endpoints;
