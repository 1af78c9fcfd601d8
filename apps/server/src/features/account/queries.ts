import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';

/** Session hashes, push tokens and store receipts are credentials, and an export is made to be shared. */
const SECRET_COLUMN_PATTERN = '(^|_)(token|hash|secret)$';

export interface UserTable {
  tableName: string;
  /** Without secret and binary columns. */
  columnNames: string[];
  keyColumnNames: string[];
}

export interface ExportPage {
  /** The rows as JSON objects, separated by commas. */
  json: string;
  rowCount: number;
  /** The values of the last row's primary key, as text. */
  lastKey: string[];
}

/** users, and every table that has a user_id or a class_id, so that a new table is exported with no change here. */
export async function listUserTables(database: Database): Promise<UserTable[]> {
  const { rows } = await sql<UserTable>`
    select table_name, array_agg(column_name::text order by ordinal_position) as column_names, array(
      select attname::text from pg_index, unnest(indkey) with ordinality as key (number, position), pg_attribute
      where indrelid = to_regclass(table_name) and indisprimary and (attrelid, attnum) = (indrelid, number)
      order by position
    ) as key_column_names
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

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

/** The user's rows after afterKey, in primary key order. PostgreSQL writes the JSON, so this process parses none. */
export async function listExportPage(
  database: Database,
  table: UserTable,
  userId: string,
  { afterKey, rowCount }: { afterKey: string[] | undefined; rowCount: number },
): Promise<ExportPage | undefined> {
  const keyColumns = table.keyColumnNames.map((name) => sql.id(name));
  const fields = table.columnNames.map((name) => sql`${sql.lit(toCamelCase(name))}, ${sql.id(name)}`);
  // The JSON is built after the limit. In one select, a plan that sorts would build it for all of the user's rows.
  const { rows } = await sql<ExportPage>`
    with page as (
      select * from ${sql.id(table.tableName)}
      where ${buildOwnerCondition(table, userId)}
      and ${afterKey ? sql`(${sql.join(keyColumns)}) > (${sql.join(afterKey)})` : sql`true`}
      order by ${sql.join(keyColumns)} limit ${rowCount}
    )
    select (select string_agg(json_build_object(${sql.join(fields)})::text, ',') from page) as json,
      (select count(*)::integer from page) as row_count, array[${sql.join(keyColumns)}]::text[] as last_key
    from page order by (${sql.join(keyColumns)}) desc limit 1`.execute(database);
  return rows[0];
}

/**
 * Every table with a user_id cascades from users. Sign-in codes are stored by address.
 * Only the hashes of the account's tokens remain, so that each of its phones can be told to erase its copy.
 */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await sql`
    with markers as (
      insert into deleted_account_tokens select token_hash from issued_tokens where user_id = ${userId}
      on conflict do nothing
    ), deleted_user as (delete from users where id = ${userId} returning email)
    delete from sign_in_codes where email in (select email from deleted_user)`.execute(database);
}
