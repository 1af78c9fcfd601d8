import { requireFound, type ClassItemKey } from '@coach/contract';
import type { UiLang } from '@coach/domain';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';
import { notifyUsers } from '../../push/service';
import { publishClassEvent } from './events';
import { deleteItem, findClassName, listStudents, upsertItem, type ItemKind, type ItemRow } from './queries';

/** Stores the item and notifies the open sockets. Returns false when it replaces one. */
export async function saveClassItem<Kind extends ItemKind>(
  database: Database,
  kind: Kind,
  row: ItemRow<Kind>,
): Promise<boolean> {
  const isNew = await upsertItem(database, kind, row);
  await publishClassEvent(database, { type: 'contentChanged', classId: row.classId });
  return isNew;
}

export async function removeClassItem(database: Database, kind: ItemKind, key: ClassItemKey): Promise<void> {
  await deleteItem(database, kind, key);
  await publishClassEvent(database, { type: 'contentChanged', classId: key.classId });
}

export async function alertUsers(
  dependencies: Dependencies,
  classId: string,
  userIds: string[],
  getBody: (uiLang: UiLang) => string,
): Promise<void> {
  const name = requireFound(await findClassName(dependencies.database, classId));
  await notifyUsers(dependencies, userIds, (uiLang) => ({ title: name, body: getBody(uiLang), href: '/class' }));
}

export async function alertStudents(
  dependencies: Dependencies,
  classId: string,
  getBody: (uiLang: UiLang) => string,
): Promise<void> {
  const userIds = (await listStudents(dependencies.database, classId)).map(({ userId }) => userId);
  await alertUsers(dependencies, classId, userIds, getBody);
}
