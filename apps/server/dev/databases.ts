import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';
const DEFAULT_DATABASE_NAME = 'spanish_coach';

/** DATABASE_URL, or the local default, with databaseName when one is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName ?? (url.pathname.slice(1) || DEFAULT_DATABASE_NAME);
  return url.href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string, templateName: string = 'template0'): Promise<void> {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runStatement(getDatabaseUrl('postgres'), `create database ${name} template ${template} encoding 'UTF8'`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runStatement(getDatabaseUrl('postgres'), `drop database ${pg.escapeIdentifier(databaseName)} with (force)`);
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === '3D000';
    if (!isMissing) throw error;
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}

export function describeConnectionError(error: unknown): string {
  const fix = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/spanish_coach';
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ERR_INVALID_URL') return `DATABASE_URL is not a URL: ${fix}.`;

  const { host, username } = new URL(getDatabaseUrl());
  if (code === '42501')
    return `"${username}" may not create a database at ${host}. Run ALTER ROLE ${username} CREATEDB.`;
  if (error instanceof pg.DatabaseError || message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the login (${message}). Correct the login: ${fix}.`;
  }
  return `Cannot reach PostgreSQL at ${host}. Start it, or ${fix}.`;
}
