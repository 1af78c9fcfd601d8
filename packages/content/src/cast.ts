import cast from '../data/course/cast.json';
import type { Character } from './courseSchemas';

export function findCharacter(characterId: string): Character | undefined {
  return (cast as Character[]).find(({ id }) => id === characterId);
}
