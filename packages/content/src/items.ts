import a1 from '../data/items/a1.json';
import a2 from '../data/items/a2.json';
import b1 from '../data/items/b1.json';
import b2 from '../data/items/b2.json';
import { createLevelData } from './levelData';
import type { Item } from './schemas';

export const {
  listByLevel: listItems,
  listAll: listAllItems,
  findById: findItem,
} = createLevelData<Item>({ A1: () => a1, A2: () => a2, B1: () => b1, B2: () => b2 });

/** Skips an id that this release of the course does not have. */
export function findItems(ids: readonly string[]): Item[] {
  return ids.flatMap((id) => findItem(id) ?? []);
}

/** The Spanish as it is taught: a noun has its article. */
export function getHeadword({ es, article }: Pick<Item, 'es' | 'article'>): string {
  return article ? `${article} ${es}` : es;
}

/** The headword as it is spoken: "el/la" is not read aloud. */
export function getSpokenHeadword(word: Pick<Item, 'es' | 'article'>): string {
  return word.article === 'el/la' ? word.es : getHeadword(word);
}
