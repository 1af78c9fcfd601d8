import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { countSchema } from './fields';

export const MAX_SYNC_EVENT_COUNT = 1000;

export const syncEndpoints = {
  sync: {
    method: 'POST',
    path: '/sync',
    timeoutMs: LONG_TIMEOUT_MS,
    // Each side validates events one by one, so that an event it does not understand blocks no other.
    input: v.object({
      cursor: countSchema,
      events: v.pipe(v.array(v.unknown()), v.maxLength(MAX_SYNC_EVENT_COUNT)),
    }),
    output: v.object({
      /** Indexes into the request's events. Every other event is stored. */
      rejectedIndexes: v.array(countSchema),
      events: v.array(v.unknown()),
      cursor: countSchema,
      /** More events remain while cursor is below this. */
      latestSequence: countSchema,
      /** The request's cursor was ahead of the server, as after a restore from backup. The phone resends its log. */
      hasLostEvents: v.boolean(),
    }),
  },
} satisfies Endpoints;
