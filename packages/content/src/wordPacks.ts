import a1 from '../data/wordPacks/a1.json';
import a2 from '../data/wordPacks/a2.json';
import b1 from '../data/wordPacks/b1.json';
import b2 from '../data/wordPacks/b2.json';
import { createLevelData } from './levelData';
import type { Lesson } from './schemas';

/** A word pack is a lesson with items and no script. It is offered beside a unit, and is not on the path. */
export const { listByLevel: listWordPacks, findById: findWordPack } = createLevelData<Lesson>({
  A1: () => a1,
  A2: () => a2,
  B1: () => b1,
  B2: () => b2,
});
