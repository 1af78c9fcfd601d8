import { expect, it } from 'vitest';
import { tokenizeText } from './normalize';
import { createPhraseMatcher } from './phraseMatcher';

const WORD_LISTS = { pet: ['dog', 'guinea pig'], animal: ['my {pet}'] };

it.each([
  ['red dog', 'The RED dög!', true],
  ['red dog', 'a bored dog', false],
  ['red dog', 'red, dog', false],
  ['red dog', 'a red, really red dog', true],
  ['red/blue dog', 'a blue dog', true],
  ['feed {animal}', 'feed my guinea pig', true],
  ['feed … dog', 'feed, if you can, the dog', true],
  ['feed … dog', 'feed 1 2 3 4 5 6 7 8 9 dog', false],
  ['feed _ dog', 'feed the big red dog', true],
  ['feed _ dog', 'feed the big old red dog', false],
  ['feed _ dog', 'feed me, dog', false],
  ['feed it.', 'feed it, please', true],
  ['feed it.', 'feed it well.', false],
])('matches the phrase "%s" against "%s": %s', (phrase, text, expected) => {
  expect(createPhraseMatcher({ ...WORD_LISTS, phrases: [phrase] })(tokenizeText(text))).toBe(expected);
});

it.each([
  ['overlaps and extends it', 'dog food', 'red dog food', false],
  ['holds its last word', 'dog', 'red dog food', false],
  ['lies inside it', 'red', 'red dog food', true],
  ['is elsewhere in the text', 'dog food', 'red dog and dog food', true],
  ['crosses a clause end', 'dog … food', 'red dog, some food', true],
])('judges a match when an exception %s', (_, exception, text, expected) => {
  expect(createPhraseMatcher({ phrases: ['red dog'], exceptions: [exception] })(tokenizeText(text))).toBe(expected);
});

it.each([
  ['feed {bird}', 'The word list {bird} is not defined'],
  ['really red', 'holds only fillers'],
])('refuses the phrase "%s"', (phrase, expected) => {
  expect(() => createPhraseMatcher({ phrases: [phrase] })).toThrow(expected);
});
