import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { countSchema } from './fields';

export const MAX_SYNC_EVENT_COUNT = 1000;

export const syncEndpoints = {
  sync: {
    method: 'POST',
    path: '/sync',
    timeoutMs: LONG_TIMEOUT_MS,
    maxBodyBytes: 512 * 1024,
    // Each side validates events one by one, so that an event it does not understand blocks no other.
    input: v.object({
      cursor: countSchema,
      /** As the server gave it with cursor. Without it, the server checks only that it has an event at cursor. */
      cursorProof: v.optional(v.string()),
      events: v.pipe(v.array(v.unknown()), v.maxLength(MAX_SYNC_EVENT_COUNT)),
    }),
    output: v.object({
      /** Indexes into the request's events. Every other event is stored. */
      rejectedIndexes: v.array(countSchema),
      events: v.array(v.unknown()),
      cursor: countSchema,
      /** A random value stored with the event at cursor. A restored database has it only if it has all events up to cursor. */
      cursorProof: v.string(),
      /** More events remain while cursor is below this. */
      latestSequence: countSchema,
      /** The server lacks the event at the request's cursor, as after a restore from backup. The phone resends its log. */
      hasLostEvents: v.boolean(),
    }),
  },
} satisfies Endpoints;
