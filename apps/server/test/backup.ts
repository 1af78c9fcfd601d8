// A backup and a restore inside the database, which keep its connections open.
import { sql } from 'kysely';
import type { Database } from '../src/database/schema';

export async function backUpDatabase({ database }: { database: Database }): Promise<void> {
  await sql`
    drop schema if exists backup cascade;
    create schema backup;
    do $$
    declare name text;
    begin
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format('create table backup.%I as table public.%I', name, name);
      end loop;
    end $$`.execute(database);
}

export async function restoreDatabase({ database }: { database: Database }): Promise<void> {
  await sql`
    do $$
    declare name text; column_names text;
    begin
      -- A table is created after the tables that it references, so this order satisfies foreign keys.
      for name, column_names in
        select table_name, string_agg(quote_ident(column_name), ',') from information_schema.columns
        where table_schema = 'public' and is_generated = 'NEVER' group by table_name
        order by to_regclass(table_name)::oid
      loop
        execute format('delete from public.%I', name);
        execute format(
          'insert into public.%I (%s) overriding system value select %s from backup.%I',
          name, column_names, column_names, name
        );
      end loop;
    end $$`.execute(database);
}
