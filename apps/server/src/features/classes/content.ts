import type { ClassContent, ClassItemKey } from '@coach/contract';
import type { UiLang } from '@coach/domain';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { notifyUsers } from '../push/service';
import { listPosts } from './board/queries';
import { publishClassEvent } from './events';
import { findOpenGame } from './games/queries';
import { listStudents } from './membership/queries';
import { deleteItem, insertItem, type ItemKind, type ItemRow } from './queries';
import { listResources } from './resources/queries';
import { getClassSummary } from './teaching/queries';

export async function loadClassContent(database: Database, classId: string): Promise<ClassContent> {
  const [posts, resources, game = null] = await Promise.all([
    listPosts(database, classId),
    listResources(database, classId),
    findOpenGame(database, classId),
  ]);
  return { posts, resources, game };
}

/** Stores the item and tells the open sockets. Returns false for a repeated id. */
export async function addClassItem<Kind extends ItemKind>(
  database: Database,
  kind: Kind,
  row: ItemRow<Kind>,
): Promise<boolean> {
  const isNew = await insertItem(database, kind, row);
  await publishClassEvent(database, { type: 'contentChanged', classId: row.classId });
  return isNew;
}

export async function removeClassItem(database: Database, kind: ItemKind, key: ClassItemKey): Promise<void> {
  await deleteItem(database, kind, key);
  await publishClassEvent(database, { type: 'contentChanged', classId: key.classId });
}

export async function alertStudents(
  dependencies: Dependencies,
  classId: string,
  getBody: (uiLang: UiLang) => string,
): Promise<void> {
  const { name } = await getClassSummary(dependencies.database, classId);
  const userIds = (await listStudents(dependencies.database, classId)).map(({ userId }) => userId);
  await notifyUsers(dependencies, userIds, (uiLang) => ({ title: name, body: getBody(uiLang), href: '/class' }));
}
