import { describe, expect, it } from 'vitest';
import { createContext } from '../../test/random';
import { judgeAnswer } from './judge';
import { createProduction, createTileExercise, createTranslation } from './sentenceExercises';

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

describe('a source that also translates the prompt', () => {
  const sentence = { es: 'Quisiera un té.', en: "I'd like a tea.", pt: '', source: 'Quiero un té.' };

  it.each(['Quiero un té.', 'Yo quiero un té.'])('is rejected as its own transformation: "%s"', (answer) => {
    expect(judgeAnswer(createProduction(sentence, createContext()), answer).isCorrect).toBe(false);
  });

  it('is accepted as a translation', () => {
    expect(judgeAnswer(createTranslation(sentence, createContext()), 'Quiero un té.').isCorrect).toBe(true);
  });
});
