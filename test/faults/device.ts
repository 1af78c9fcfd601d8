import { randomUUID } from 'node:crypto';
import { openSqliteDatabase } from '../../apps/mobile/test/sqlite';

export class AppKilledError extends Error {}

/** A phone's storage, clock and network. Set statementsUntilKill to end the app at a later SQL statement. */
export function createDevice(fetch) {
  const keychainItems = new Map();
  const databases = new Map();
  const device = {
    apiUrl: '',
    fetch,
    databases,
    statementsUntilKill: Infinity,
    createId: randomUUID,
    clock: { now: () => new Date(), getTimeZone: () => 'Europe/Dublin' },
    keychain: {
      getItem: (key) => keychainItems.get(key) ?? null,
      setItem: async (key, value) => void keychainItems.set(key, value),
      deleteItem: async (key) => void keychainItems.delete(key),
    },
    deleteDatabase: (fileName) => void databases.delete(fileName),
    openDatabase(fileName) {
      if (!databases.has(fileName)) databases.set(fileName, openSqliteDatabase());
      const sqlite = databases.get(fileName);
      return {
        query: sqlite.query,
        run(statement, parameters) {
          // The rollback that follows stands for SQLite's recovery at the next start.
          if (device.statementsUntilKill-- === 0) throw new AppKilledError();
          sqlite.run(statement, parameters);
        },
      };
    },
  };
  return device;
}
