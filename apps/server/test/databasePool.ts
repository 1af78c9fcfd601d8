// Cloning and dropping a database costs more than most tests, so each worker empties its clones and reuses them.
import { randomBytes } from 'node:crypto';
import { memoize } from '@coach/domain';
import pg from 'pg';
import { createDatabase, dropDatabase, getDatabaseUrl, runStatement } from '../dev/databases';

const DELETE_ALL_ROWS = `
  do $$
  declare table_name text;
  begin
    for table_name in select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely_' loop
      execute format('delete from %I', table_name);
    end loop;
    perform graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
  end $$`;

const idleDatabaseNames: string[] = [];

/** The connection stays open between tests, because a new one reads the catalog of every table again. */
const getCleanupPool = memoize((databaseName: string) => {
  const pool = new pg.Pool({ connectionString: getDatabaseUrl(databaseName), allowExitOnIdle: true });
  // Dropping the database closes the idle connection.
  return pool.on('error', () => undefined);
});

/** Returns the name of an empty clone of templateName that nothing else uses until it is released. */
export async function acquireDatabase(templateName: string) {
  const idleDatabaseName = idleDatabaseNames.pop();
  if (idleDatabaseName) return idleDatabaseName;

  const databaseName = `${templateName}_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  return databaseName;
}

export async function releaseDatabase(databaseName: string) {
  await getCleanupPool(databaseName).query(DELETE_ALL_ROWS);
  idleDatabaseNames.push(databaseName);
}

export async function dropTemplateAndClones(templateName: string) {
  const { rows } = await runStatement(getDatabaseUrl('postgres'), 'select datname from pg_database');
  const databaseNames = rows.map(({ datname }) => datname).filter((name) => name.startsWith(templateName));
  await Promise.all(databaseNames.map(dropDatabase));
}
