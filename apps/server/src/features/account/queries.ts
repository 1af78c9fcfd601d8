import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';

/** Session hashes, push tokens and store receipts are credentials, and an export is made to be shared. */
const SECRET_COLUMN_PATTERN = '(^|_)(token|hash|secret)$';

type Row = Record<string, unknown>;

interface UserTable {
  tableName: string;
  columnNames: string[];
}

/** users, and every table that has a user_id or a class_id, so that a new table is exported with no change here. */
async function listUserTables(database: Database): Promise<UserTable[]> {
  const { rows } = await sql<UserTable>`
    select table_name, array_agg(column_name::text order by ordinal_position) as column_names
    from information_schema.columns
    where table_schema = current_schema() and column_name !~ ${SECRET_COLUMN_PATTERN} and data_type <> 'bytea'
    group by table_name having table_name = 'users' or bool_or(column_name in ('user_id', 'class_id'))
    order by table_name`.execute(database);
  return rows;
}

/** A row with a class_id and no user_id is class content, which belongs to the teacher. */
function buildOwnerCondition({ tableName, columnNames }: UserTable, userId: string): RawBuilder<boolean> {
  if (tableName === 'users') return sql`id = ${userId}`;
  if (columnNames.includes('user_id')) return sql`user_id = ${userId}`;
  return sql`class_id in (select id from classes where user_id = ${userId})`;
}

/** Leaves out binary columns, which can exceed memory. The phone downloads each image by its id. */
export async function exportUserRows(database: Database, userId: string): Promise<Record<string, Row[]>> {
  const rowsByTable: Record<string, Row[]> = {};
  for (const { tableName, columnNames } of await listUserTables(database)) {
    const { rows } = await sql<Row>`
      select ${sql.join(columnNames.map((name) => sql.id(name)))} from ${sql.id(tableName)}
      where ${buildOwnerCondition({ tableName, columnNames }, userId)}`.execute(database);
    rowsByTable[tableName] = rows;
  }
  return rowsByTable;
}

/** Every table with a user_id cascades from users. Sign-in codes are stored by address. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await sql`
    with deleted_user as (delete from users where id = ${userId} returning email)
    delete from sign_in_codes where email in (select email from deleted_user)`.execute(database);
}
