import { expect, it } from 'vitest';
import { findWords, repeatsItem } from './words';

it.each([
  ['en', ['to show off (wear); to shine', 'to wear']],
  ['pt', ['exibir; brilhar']],
])('keeps a dictionary entry beside its item only when it adds a sense in %s', (lang, expected) => {
  const words = findWords('lucir');

  expect(words.filter((word) => !repeatsItem(word, words, lang)).map((word) => word[lang])).toEqual(expected);
});
