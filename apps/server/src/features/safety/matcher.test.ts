import { describe, expect, it } from 'vitest';
import { compileRules } from './matcher';
import { normalizeSentences } from './normalize';

function matchesRule(rule, text) {
  return compileRules([{ name: 'test', ...rule }])(normalizeSentences(text)) === 'test';
}

describe('normalizeSentences', () => {
  it.each([
    ['¡Hola! ¿Qué tal, niño?', ['hola', 'que tal,niño']],
    ['I do not wanna', ['i dont want to']],
    ['h3ll0 — friiiend', ['hello,friend']],
    [' ... ', []],
  ])('turns "%s" into %j', (text, expected) => {
    expect(normalizeSentences(text)).toEqual(expected);
  });
});

describe('a concept', () => {
  it.each([
    ['cat', 'concatenate', false],
    ['cat*', 'two cats', true],
    ['red ~ cat', 'red 1 2 3 4 cat', true],
    ['red ~ cat', 'red 1 2 3 4 5 cat', false],
    ['red cat', 'red, cat', true],
    ['red\\scat', 'red, cat', false],
    ['niño', 'nino', true],
  ])('"%s" in "%s" matches: %s', (concept, text, expected) => {
    expect(matchesRule({ all: [concept] }, text)).toBe(expected);
  });
});

describe('a rule', () => {
  it('matches its concepts in any order', () => {
    expect(matchesRule({ all: ['cat', 'dog'] }, 'The dog saw a cat')).toBe(true);
  });

  it('needs its concepts in one sentence', () => {
    expect(matchesRule({ all: ['cat', 'dog'] }, 'A cat. A dog.')).toBe(false);
  });

  it('matches adjacent sentences with spansSentences', () => {
    expect(matchesRule({ all: ['cat', 'dog'], spansSentences: true }, 'A cat. A dog.')).toBe(true);
  });

  it('is cancelled by an exception in the same sentence', () => {
    expect(matchesRule({ all: ['cat'], unless: ['toy'] }, 'A toy cat')).toBe(false);
  });

  it('is not cancelled by an exception in another sentence', () => {
    expect(matchesRule({ all: ['cat'], unless: ['toy'], spansSentences: true }, 'A toy. A cat.')).toBe(true);
  });

  it.each([
    ['cat dog', true],
    ['cat cat', false],
    ['cat dog toy', false],
  ])('adds the weight of each signal in "%s" once: %s', (text, expected) => {
    const signals = [
      [3, 'cat'],
      [2, 'dog'],
      [-1, 'toy'],
    ];

    expect(matchesRule({ all: ['cat'], signals }, text)).toBe(expected);
  });
});
