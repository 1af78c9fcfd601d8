import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Dependencies } from '../dependencies';

export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC. Each tick runs on one server process. */
  schedule?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job is queued only when the transaction commits. It is attempted once. */
export async function enqueueJob<Payload>(database: Database, job: Job<Payload>, payload: Payload): Promise<void> {
  await sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, max_attempts := 1)`.execute(
    database,
  );
}
