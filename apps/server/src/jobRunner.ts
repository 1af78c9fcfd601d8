import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from './dependencies';
import { deleteExpiredDataJob } from './features/cleanup/job';
import { drawPictureJob } from './features/images/pictures';
import { failAbandonedSessionsJob } from './features/live/job';
import { refreshNewsJob } from './features/news/job';
import { renewSubscriptionsJob } from './features/purchases/renewalJob';
import { reconcileVoidedPurchasesJob } from './features/purchases/voidedPurchasesJob';
import { readPushReceiptsJob } from './features/push/receiptJob';
import { sendRemindersJob } from './features/reminders/job';
import type { Job } from './jobs/job';

const JOBS: Job[] = [
  deleteExpiredDataJob,
  drawPictureJob,
  failAbandonedSessionsJob,
  readPushReceiptsJob,
  reconcileVoidedPurchasesJob,
  refreshNewsJob,
  renewSubscriptionsJob,
  sendRemindersJob,
];

function buildRunnerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  return {
    connectionString: dependencies.databaseUrl,
    concurrency: 5,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => dependencies.logger[level === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)])),
  };
}

/** Scheduled jobs have workers of their own, so that a queue of slow pictures delays no reminder. */
export async function startJobRunner(dependencies: Dependencies): Promise<Pick<Runner, 'stop'>> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1 } } : [],
  );
  const scheduledJobs = JOBS.filter(({ schedule }) => schedule);
  const queuedJobs = JOBS.filter(({ schedule }) => !schedule);
  const runners = [
    await run({ ...buildRunnerOptions(dependencies, scheduledJobs), parsedCronItems: parseCronItems(cronItems) }),
    await run({ ...buildRunnerOptions(dependencies, queuedJobs), parsedCronItems: [] }),
  ];
  return { stop: async () => void (await Promise.all(runners.map((runner) => runner.stop()))) };
}

/** Runs the jobs that are queued now, and no scheduled ones. */
export function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(buildRunnerOptions(dependencies, JOBS));
}
