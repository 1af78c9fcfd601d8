import { describe, expect, it } from 'vitest';
import { suggestVerbs } from './suggest';

describe('suggestVerbs', () => {
  it.each([
    ['ablar', 'hablar'],
    ['travajamos', 'trabajar'],
    ['levantrse', 'levantar'],
    ['dijieron', 'decir'],
  ])('suggests for "%s" the verb %s', (word, expected) => {
    expect(suggestVerbs(word, 1).map((verb) => verb.infinitive)).toEqual([expected]);
  });

  it.each(['xyzzyq', ''])('suggests nothing for "%s"', (word) => {
    expect(suggestVerbs(word, 5)).toEqual([]);
  });
});
