import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { drawPictureJob } from '../features/images/pictures';
import { failAbandonedSessionsJob } from '../features/live/service';
import type { Job } from './job';

const JOBS: Job[] = [drawPictureJob, failAbandonedSessionsJob];

function buildRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    connectionString: dependencies.databaseUrl,
    concurrency: 5,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => dependencies.logger[level === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)])),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1 } } : [],
  );
  return run({ ...buildRunnerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}

/** Runs the jobs that are queued now, and no scheduled ones. */
export function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(buildRunnerOptions(dependencies));
}
