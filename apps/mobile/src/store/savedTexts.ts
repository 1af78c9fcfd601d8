import { listRemovedTextIds } from '@coach/domain';
import type { LocalStore } from './localStore';
import { readProgressTable } from './progress';

/** A text is too long for memory, so it is read from its event. */
export function findSavedText({ database }: LocalStore, textId: string): string | undefined {
  return database.query<{ text: string }>("select json ->> 'text' as text from events where id = ?", [textId])[0]?.text;
}

/** Empties the text of each removed text's event, as the server does with its copy. */
export function eraseRemovedTexts(store: LocalStore): void {
  const textIds = listRemovedTextIds(readProgressTable(store, 'savedTexts'));
  const statement =
    "update events set json = json_replace(json, '$.text', '') where id in (select value from json_each(?))";
  store.database.run(statement, [JSON.stringify(textIds)]);
}
