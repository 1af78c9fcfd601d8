import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { emptySchema } from './fields';

const EXPORT_TIMEOUT_MS = 30 * 60_000;

export const accountEndpoints = {
  /** The account's rows by table name, streamed. */
  exportAccount: {
    method: 'GET',
    path: '/account/export',
    timeoutMs: EXPORT_TIMEOUT_MS,
    input: emptySchema,
    contentType: 'application/json',
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    timeoutMs: LONG_TIMEOUT_MS,
    input: emptySchema,
    output: emptySchema,
  },
} satisfies Endpoints;
