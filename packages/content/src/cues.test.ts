import { expect, it } from 'vitest';
import { listWordForms, matchesAnyCue } from './cues';

it.each([
  ['La necesito seis meses.', true],
  ['La necesito 6 meses.', true],
  ['La necesito 16 meses.', false],
])('compares the number in "%s" with the cue', (text, expected) => {
  expect(matchesAnyCue(listWordForms(text), ['seis mes'])).toBe(expected);
});
