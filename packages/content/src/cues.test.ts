import { expect, it } from 'vitest';
import { listClauseForms, matchesAnyCue } from './cues';

it.each([
  ['La necesito seis meses.', true],
  ['La necesito 6 meses.', true],
  ['La necesito 16 meses.', false],
])('compares the number in "%s" with the cue', (text, expected) => {
  expect(matchesAnyCue(listClauseForms(text), ['seis mes'])).toBe(expected);
});

it.each([
  ['No quiero café.', 'café', false],
  ['no he visto el anuncio', 'ver anuncio', false],
  ['no quiero una habitación libre', 'libre', false],
  ['No, un café.', 'café', true],
  ['no quiero té quiero café', 'café', true],
  ['no me gusta el té pero sí el café', 'café', true],
  ['No quiero café.', 'no querer', true],
  ['Quiero café.', 'no querer', false],
])('matches "%s" with the cue "%s": %s', (text, cue, expected) => {
  expect(matchesAnyCue(listClauseForms(text), [cue])).toBe(expected);
});
