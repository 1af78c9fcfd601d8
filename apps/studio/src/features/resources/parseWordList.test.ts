import fc from 'fast-check';
import { unparse } from 'papaparse';
import { expect, it } from 'vitest';
import { parseWordList } from './parseWordList';

const WORDS = [
  { es: 'el niño', meaning: 'boy' },
  { es: 'ser', meaning: 'to be, to exist' },
];

it.each([
  ['commas', 'el niño, boy\nser, "to be, to exist"'],
  ['semicolons, CRLF and a byte order mark', '\uFEFFel niño;boy\r\nser;to be, to exist\r\n'],
  ['a paste with empty rows and columns', '\tel niño\tboy\t\n\t\t\t\n\tser\tto be, to exist\t'],
  ['dashes', 'el niño - boy\nser - to be, to exist'],
  ['a title and headings', 'Week 1; family\n\nSpanish;English\nel niño;boy\nser;to be, to exist'],
  ['a title alone', 'Week 1\nel niño;boy\nser;to be, to exist'],
  ['headings in another order', 'Notas;Significado;Español\nm.;boy;el niño\n;to be, to exist;ser'],
  ['the meaning first', 'boy;el niño\nto be, to exist;ser'],
  ['row numbers', '1;el niño;boy\n2;ser;to be, to exist'],
  ['a decomposed letter and a repeated row', 'el nin\u0303o;boy\nser;to be, to exist\nel niño;boy'],
])('reads %s', (_, text) => {
  expect(parseWordList(text).words).toEqual(WORDS);
});

it.each([
  ['missingCell', 'ser'],
  ['extraCell', 'ser,to be, to exist'],
  ['tooLong', `ser,${'a'.repeat(201)}`],
  ['garbled', 'el aÃ±o,year'],
  ['quote', '"ser,to be'],
])('reports %s with its row number', (cause, row) => {
  expect(parseWordList(`el niño,boy\n\n${row}`)).toMatchObject({
    words: [WORDS[0]],
    problems: [{ rowNumber: 3, cause }],
  });
});

it('keeps the name of a language as a word', () => {
  expect(parseWordList('español,Spanish\ninglés,English').words).toHaveLength(2);
});

it('gives a word that is listed twice both meanings', () => {
  expect(parseWordList('el banco,bank\nel banco,bench').words).toEqual([{ es: 'el banco', meaning: 'bank; bench' }]);
});

it('round-trips any list through CSV', () => {
  const cell = fc.stringMatching(/^[aáb][aé,;:"]{0,8}$/);
  const words = fc.uniqueArray(fc.record({ es: cell, meaning: cell }), { selector: ({ es }) => es, minLength: 1 });
  const property = fc.property(words, fc.constantFrom(',', ';', '\t'), (expected, delimiter) => {
    expect(parseWordList(unparse(expected, { delimiter })).words).toEqual(expected);
  });

  fc.assert(property, { seed: 1 });
});
