import type { Job } from '../../jobs/job';
import { IDLE_TIMEOUT_MS } from './pipeline/liveConnection';
import { failSessionsIdleSince } from './queries';

/** A server that was killed leaves its sessions live. */
export const failAbandonedSessionsJob: Job = {
  name: 'failAbandonedSessions',
  schedule: '* * * * *',
  run: ({ database, clock }) => failSessionsIdleSince(database, new Date(clock.now().getTime() - 2 * IDLE_TIMEOUT_MS)),
};
