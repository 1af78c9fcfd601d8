import { describe, expect, it } from 'vitest';
import { createFuzzyIndex } from './fuzzyIndex';

const index = createFuzzyIndex(['árbol', 'hablar', 'posible', 'ventana']);

describe('findMatches', () => {
  it.each([
    ['a missing accent', 'arbol', 'árbol', 0],
    ['a doubled letter', 'possible', 'posible', 3],
    ['a silent h', 'ablar', 'hablar', 4],
    ['letters that sound alike', 'bentana', 'ventana', 5],
    ['a transposition', 'vetnana', 'ventana', 7],
    ['any other letter', 'venpana', 'ventana', 10],
  ])('computes the edit cost of %s', (_, misspelling, word, cost) => {
    expect(index.findMatches(misspelling, 10)).toEqual([{ word, cost }]);
  });

  it('excludes words whose cost exceeds maxCost', () => {
    expect(index.findMatches('venpana', 9)).toEqual([]);
  });
});
