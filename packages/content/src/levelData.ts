import { LEVELS, type Level } from '@coach/domain';

interface LevelData<Entry> {
  listByLevel: (level: Level) => Entry[];
  listAll: () => Entry[];
  /** An id that names its level, such as unit-b1-news, loads only that level's file. */
  findById: (id: string) => Entry | undefined;
}

/**
 * Metro evaluates an import where it is first used, so a level's file loads when its loader is first called.
 * The content check validates the files against their schemas; nothing is validated at run time.
 */
export function createLevelData<Entry extends { id: string }>(loaders: Record<Level, () => unknown>): LevelData<Entry> {
  const entriesByLevel: Partial<Record<Level, Entry[]>> = {};
  const listByLevel = (level: Level): Entry[] => (entriesByLevel[level] ??= loaders[level]() as Entry[]);
  const indexes: Partial<Record<Level, Map<string, Entry>>> = {};
  let allEntries: Entry[] | undefined;

  return {
    listByLevel,
    listAll: () => (allEntries ??= LEVELS.flatMap(listByLevel)),
    findById(id) {
      const namedLevel = LEVELS.find((level) => id.split('-').includes(level.toLowerCase()));
      for (const level of namedLevel ? [namedLevel] : LEVELS) {
        const index = (indexes[level] ??= new Map(listByLevel(level).map((entry) => [entry.id, entry])));
        if (index.has(id)) return index.get(id);
      }
      return undefined;
    },
  };
}
