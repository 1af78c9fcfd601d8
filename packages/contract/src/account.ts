import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { emptySchema } from './fields';

export const accountEndpoints = {
  exportAccount: {
    method: 'GET',
    path: '/account/export',
    timeoutMs: LONG_TIMEOUT_MS,
    input: emptySchema,
    /** The account's rows, by table name. getImage gives the bytes of each image. */
    output: v.objectWithRest({ images: v.array(v.looseObject({ id: v.string() })) }, v.array(v.unknown())),
  },
  exportCards: {
    method: 'GET',
    path: '/account/cards',
    timeoutMs: LONG_TIMEOUT_MS,
    input: emptySchema,
    output: v.object({ ankiText: v.string() }),
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    timeoutMs: LONG_TIMEOUT_MS,
    input: emptySchema,
    output: emptySchema,
  },
} satisfies Endpoints;
