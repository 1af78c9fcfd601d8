import type { ClassItemKey, ClassResource, StoredWord } from '@coach/contract';
import type { NotNull } from 'kysely';
import type { Database } from '../../../database/schema';

export function listResources(database: Database, classId: string): Promise<ClassResource[]> {
  return database
    .selectFrom('classResources')
    .select(['id', 'title', 'summary'])
    .where('classId', '=', classId)
    .orderBy('sequence', 'desc')
    .execute();
}

export function findWordList(
  database: Database,
  key: ClassItemKey,
): Promise<{ title: string; words: StoredWord[] } | undefined> {
  return database
    .selectFrom('classResources')
    .select(['title', 'words'])
    .where((where) => where.and(key))
    .where('words', 'is not', null)
    .$narrowType<{ words: NotNull }>()
    .executeTakeFirst();
}

export async function findResourceFile(database: Database, key: ClassItemKey): Promise<Buffer | undefined> {
  const resource = await database
    .selectFrom('classResources')
    .select('file')
    .where((where) => where.and(key))
    .executeTakeFirst();
  return resource?.file ?? undefined;
}
