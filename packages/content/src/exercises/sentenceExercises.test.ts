import { expect, it } from 'vitest';
import { createContext } from '../../test/random';
import { createTileExercise } from './sentenceExercises';

function listPossibleTiles(es) {
  const createTiles = (seed) => createTileExercise({ es, en: '', pt: '' }, createContext('en', seed)).tiles;
  return Array.from({ length: 20 }, (_, seed) => createTiles(seed)).flat();
}

it("offers another person of the sentence's verb as a decoy", () => {
  expect(listPossibleTiles('Hola, me llamo Lucía.')).toContain('llamas');
});

it.each([
  ['Hola, me llamo Lucía.', 'lucías'],
  ['Se escribe así.', 'asió'],
  ['El baño está arriba.', 'arribo'],
  ['Es la tienda.', 'tiendas'],
])('conjugates only the verbs of "%s"', (sentence, form) => {
  expect(listPossibleTiles(sentence)).not.toContain(form);
});
