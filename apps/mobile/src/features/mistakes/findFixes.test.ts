import { findFixes } from './findFixes';

it.each([
  ['Hoy soy en casa.', 'Hoy estoy en casa.', [{ start: 4, end: 7, fix: 'estoy' }]],
  ['Voy a el cine.', 'Voy al cine.', [{ start: 4, end: 8, fix: 'al' }]],
  [
    'un casa bonito',
    'una casa bonita',
    [
      { start: 0, end: 2, fix: 'una' },
      { start: 8, end: 14, fix: 'bonita' },
    ],
  ],
  ['Veo mi madre.', 'Veo a mi madre.', [{ start: 4, end: 4, fix: 'a ' }]],
  ['Soy un médico.', 'Soy médico.', [{ start: 4, end: 6, fix: '' }]],
  ['Hola.', 'Hola.', []],
])('finds the words that differ between "%s" and "%s"', (text, correctedText, expected) => {
  expect(findFixes(text, correctedText)).toEqual(expected);
});
