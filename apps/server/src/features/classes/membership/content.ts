import type { ClassContent } from '@coach/contract';
import type { Database } from '../../../database/schema';
import { listPosts } from '../board/queries';
import { findOpenGame } from '../games/queries';
import { listResources } from '../resources/queries';
import { listClassRolePlays } from '../rolePlays/queries';

export async function loadClassContent(database: Database, classId: string): Promise<ClassContent> {
  const [posts, resources, rolePlays, game = null] = await Promise.all([
    listPosts(database, classId),
    listResources(database, classId),
    listClassRolePlays(database, classId),
    findOpenGame(database, classId),
  ]);
  return { posts, resources, rolePlays, game };
}
