import { DatabaseSync } from '@photostructure/sqlite';
import type { SqlDatabase } from '@/device/database';

export function openSqliteDatabase(path: string = ':memory:'): SqlDatabase {
  const database = new DatabaseSync(path);
  return {
    run: (statement, parameters = []) => void database.prepare(statement).run(...parameters),
    query: (statement, parameters = []) => [...database.prepare(statement).all(...parameters)],
  };
}
