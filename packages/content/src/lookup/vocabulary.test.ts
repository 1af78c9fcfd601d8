import { expect, it } from 'vitest';
import { countForms, identifyForms, summarizeVocabulary } from './vocabulary';

function summarizeText(text, learner = {}) {
  const defaults = { level: 'A1', knownKeys: new Set(), reviewedKeys: new Set() };
  return summarizeVocabulary(text, identifyForms(text, countForms(text)), { ...defaults, ...learner });
}

const listUsefulWords = (text, learner) => summarizeText(text, learner).usefulWords.map(({ word }) => word.es);

it('counts every use of a known word, in any inflection', () => {
  expect(summarizeText('perro perros gato mezquita', { knownKeys: new Set(['perro']) }).knownFraction).toBe(0.5);
});

it('takes the words of lower levels as known', () => {
  expect(summarizeText('el perro, la mezquita', { level: 'B1' }).knownFraction).toBe(0.75);
});

it('does not count names', () => {
  expect(summarizeText('perro Kowalski', { level: 'B1' }).knownFraction).toBe(1);
});

it('gives 0 for a text without words', () => {
  expect(summarizeText('12 + 3').knownFraction).toBe(0);
});

it('ranks a repeated word above a word that is used once', () => {
  expect(listUsefulWords('mezquita, desahucio, desahucios')).toEqual(['desahucio', 'mezquita']);
});

it('offers neither a word in review nor a vulgar word', () => {
  expect(listUsefulWords('mezquita, mierda, desahucio', { reviewedKeys: new Set(['mezquita']) })).toEqual([
    'desahucio',
  ]);
});

it('gives each useful word its sentence', () => {
  expect(summarizeText('Hola. Es un desahucio. Adiós.', { level: 'B2' }).usefulWords).toMatchObject([
    { sentence: 'Es un desahucio.' },
  ]);
});
