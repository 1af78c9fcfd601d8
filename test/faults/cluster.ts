import { sql } from 'kysely';
import { startReplica } from '../../apps/server/test/startReplica';

/** Two server processes on one database. */
export async function startCluster({ database, databaseUrl }) {
  const replicaUrl = new URL(databaseUrl);
  replicaUrl.searchParams.set('application_name', 'replica');
  const replicas = await Promise.all([startReplica(replicaUrl.href), startReplica(replicaUrl.href)]);

  return {
    replicas,
    hasNetworkFaults: false,
    async restartReplica(index: number) {
      await replicas[index].killProcess();
      replicas[index] = await startReplica(replicaUrl.href);
    },
    dropDatabaseConnections: () =>
      sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'replica'`.execute(database),
    stop: () => Promise.all(replicas.map((replica) => replica.killProcess())),
  };
}
