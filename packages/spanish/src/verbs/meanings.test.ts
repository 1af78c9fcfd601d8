import { listEntries } from '@coach/dictionary';
import { expect, it } from 'vitest';
import { getVerb, listVerbs } from './lexicon';
import { getVerbMeaning } from './meanings';

it('has a meaning for every verb of the conjugator', () => {
  expect(listVerbs().filter(({ infinitive }) => !getVerbMeaning(infinitive, 'en'))).toEqual([]);
});

it('conjugates every verb of the dictionary', () => {
  const verbEntries = listEntries().filter(({ partOfSpeech }) => partOfSpeech === 'verb');

  expect(verbEntries.filter(({ es }) => !getVerb(es.split(' ')[0]))).toEqual([]);
});

it.each([
  ['despedir', 'to see off; to fire'],
  ['despedirse', 'to say goodbye'],
  ['quejar', 'to complain'],
  ['arreglárselas', 'to manage; to get by'],
])('gives %s the meaning "%s"', (infinitive, expected) => {
  expect(getVerbMeaning(infinitive, 'en')).toBe(expected);
});

it('omits the vulgar sense of an everyday verb', () => {
  expect(getVerbMeaning('coger', 'en')).toBe('to take; to catch');
});
