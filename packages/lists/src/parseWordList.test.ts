import fc from 'fast-check';
import { unparse } from 'papaparse';
import { expect, it } from 'vitest';
import { chooseColumn, parseWordList } from './parseWordList';

const WORDS = [
  { es: 'el niño', meaning: 'boy' },
  { es: 'ser', meaning: 'to be, to exist' },
];

it.each([
  ['commas', 'el niño, boy\nser, "to be, to exist"'],
  ['semicolons, CRLF and a byte order mark', '\uFEFFel niño;boy\r\nser;to be, to exist\r\n'],
  ['a paste with empty rows and columns', '\tel niño\tboy\t\n\t\t\t\n\tser\tto be, to exist\t'],
  ['an unquoted comma in a meaning', 'el niño,boy\nser,to be, to exist'],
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
  ['extraCell', 'ser,to be,to exist'],
  ['tooLong', `ser,${'a'.repeat(201)}`],
  ['garbled', 'el aÃ±o,year'],
  ['quote', '"ser,to be'],
])('reports %s with its row number', (cause, row) => {
  expect(parseWordList(`el niño,boy\n\n${row}`)).toMatchObject({
    words: [WORDS[0]],
    problems: [{ rowNumber: 3, cause }],
  });
});

it.each([
  ['an Anki export', '#separator:tab\n#html:true\nel pan\tbread\nla sal\tsalt'],
  ['an Anki export with tags', '#separator:tab\n#tags column:3\nel pan\tbread\tcomida\nla sal\tsalt\t'],
  ['an Anki export with ids', '#guid column:1\n#deck column:2\nx7\tcasa\tel pan\tbread\ny8\tmesa\tla sal\tsalt'],
  ['HTML and sounds', '<b>el&nbsp;pan</b>\tbread<br>\nla sal[sound:s.mp3]\t<div style="a:b;c:d">salt</div>'],
  ['a Markdown table', '# Food\n| Spanish | English |\n| :--- | --- |\n| **el pan** | bread |\n| la sal | salt |'],
  ['a numbered list', '1. el pan - bread\n2)\tla sal – salt'],
  ['a bulleted list', '•\tel pan - bread\n- la sal - salt'],
  ['numbers under a heading', 'No.\tSpanish\tEnglish\n1.\tel pan\tbread\n2.\tla sal\tsalt'],
  ['equals signs', 'el pan = bread\nla sal=salt'],
  ['column names from a database', 'ID,Word_ES,Meaning_EN\n1,el pan,bread\n2,la sal,salt'],
  ['Spanish headings', 'Vocabulario,Inglés\nel pan,bread\nla sal,salt'],
  ['English on the front', 'Front,Back\nbread,el pan\nsalt,la sal'],
  ['more columns and no headings', '1,el pan,noun,bread,Como pan.\n2,la sal,noun,salt,No hay sal.'],
])('reads %s', (_, text) => {
  expect(parseWordList(text).words).toEqual([
    { es: 'el pan', meaning: 'bread' },
    { es: 'la sal', meaning: 'salt' },
  ]);
});

const AMBIGUOUS_LINES = [
  ['el piso,flat; floor', 'el piso', 'flat; floor'],
  ['tomar - to take; to drink', 'tomar', 'to take; to drink'],
  ['el pan ## bread, loaf', 'el pan', 'bread, loaf'],
  ['la sal=salt', 'la sal', 'salt'],
];

it.each([
  ...AMBIGUOUS_LINES,
  ['el piso, flat; floor', 'el piso', 'flat; floor'],
  ['alto, alta; tall', 'alto, alta', 'tall'],
  ['tomar: to take, to drink', 'tomar', 'to take, to drink'],
  ['-mente\t-ly', '-mente', '-ly'],
])('splits "%s" after the Spanish', (line, es, meaning) => {
  expect(parseWordList(line).words).toEqual([{ es, meaning }]);
});

it('reads a list whose lines have different separators', () => {
  expect(parseWordList(AMBIGUOUS_LINES.map(([line]) => line).join('\n')).words).toEqual(
    AMBIGUOUS_LINES.map(([, es, meaning]) => ({ es, meaning })),
  );
});

it('keeps a quotation in a cell, and the rows after it', () => {
  expect(parseWordList('hola\t"hi" (informal)\nel pan\tbread').words).toEqual([
    { es: 'hola', meaning: '"hi" (informal)' },
    { es: 'el pan', meaning: 'bread' },
  ]);
});

it('uses the columns that the user chose', () => {
  expect(parseWordList('el pan,bread,pão', { esIndex: 0, meaningIndex: 2 }).words).toEqual([
    { es: 'el pan', meaning: 'pão' },
  ]);
});

it('ignores the choice of a column that the text no longer has', () => {
  expect(parseWordList('el pan,bread', { esIndex: 0, meaningIndex: 2 }).words).toHaveLength(1);
});

it('swaps the columns when one is chosen for the other', () => {
  expect(chooseColumn({ esIndex: 0, meaningIndex: 1 }, 'esIndex', 1)).toEqual({ esIndex: 1, meaningIndex: 0 });
});

it('gives only words that fit the contract, whatever the text', () => {
  const text = fc.string({ unit: fc.constantFrom('pan', ' ', ',', ';', '\t', '"', '\n', '|', '-', '<b>', '&', '1.') });
  const isFilled = ({ es, meaning }) => es.trim() !== '' && meaning.trim() !== '';

  fc.assert(
    fc.property(text, (list) => parseWordList(list).words.every(isFilled)),
    { seed: 1 },
  );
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
