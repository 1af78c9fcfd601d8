import fc from 'fast-check';
import { expect, it } from 'vitest';
import { searchNotes } from './notes';
import { isMeaningQuery, searchItems } from './lookup/wordSearch';
import { searchLibrary } from './search';

const searchSpanish = (query) => searchItems(query, 3).map(({ es }) => es);

it.each([
  ['CANCION', 'canción'],
  ['nino', 'niño'],
  ['the dog', 'perro'],
  ['cachorro', 'perro'],
  ['  el Perro ', 'perro'],
  ['cafe\u0301', 'café'],
  ['carro', 'coche'],
  ['fui', 'ser'],
  ['fui', 'ir'],
  ['dímelo', 'decir'],
  ['luces', 'luz'],
  ['canciones', 'canción'],
  ['bonitas', 'bonito'],
  ['me levanto', 'levantarse'],
  ['desahucio', 'desahucio'],
  ['eviction', 'desahucio'],
  ['eggs', 'huevo'],
  ['children', 'niño'],
  ['cities', 'ciudad'],
  ['swimming', 'nadar'],
  ['limões', 'limón'],
  ['cafecito', 'café'],
  ['me di cuenta', 'darse cuenta'],
])('finds for "%s" the item %s', (query, expected) => {
  expect(searchSpanish(query)).toContain(expected);
});

it('returns at most limit items for any query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => searchItems(query, 3).length <= 3),
    { seed: 1 },
  );
});

it('finds no noun for a verb form whose infinitive is also a noun', () => {
  expect(searchItems('fui', 3).map(({ partOfSpeech }) => partOfSpeech)).toEqual(['verb', 'verb', 'verb']);
});

it.each([
  ['i miss you', true],
  ['eu não sei', true],
  ['zarandaja', false],
  ['el pan', false],
  ['musica rapida', false],
])('tells whether "%s" is a meaning: %s', (query, expected) => {
  expect(isMeaningQuery(query)).toBe(expected);
});

it('finds a grammar note by the start of its words', () => {
  expect(searchNotes('SER est')[0].id).toBe('note-ser-estar');
});

const runSearch = (query, schoolMode = false) => searchLibrary(query, { schoolMode });

it('puts the pronominal verb first for a reflexive form', () => {
  expect(runSearch('me llamo').words[0].es).toBe('llamarse');
});

it.each(["I don't understand", 'i don’t understand'])('finds the phrase for %s', (query) => {
  expect(runSearch(query).words[0].es).toMatch(/no entiendo/i);
});

it.each(['I need an ambulance', 'need ambulance', 'necesito una ambulancia'])('finds a line for "%s"', (query) => {
  expect(runSearch(query).lines[0].line.es).toContain('ambulancia');
});

it.each(['ser and estar', 'ser vs estar', 'diferença entre ser e estar'])('finds the note for "%s"', (query) => {
  expect(runSearch(query).notes[0].id).toBe('note-ser-estar');
});

it('names the tense of a verb form', () => {
  expect(runSearch('supiste').verbs).toMatchObject([{ headword: 'saber', readings: [{ tense: 'preterite' }] }]);
});

it.each([
  ['desaucio', 'desahucio'],
  ['viblioteca', 'biblioteca'],
])('offers for %s the spelling %s', (query, expected) => {
  expect(runSearch(query).spellings[0]).toBe(expected);
});

it('does not list the vulgar sense of a word that was found by another sense', () => {
  expect(runSearch('egg').words.filter(({ en }) => en.includes('vulgar'))).toEqual([]);
});

it.each([
  ['mierda', false, true],
  ['mierda', true, false],
  ['shit', true, false],
  ['mierd', false, false],
])('for %s with schoolMode %s, shows the vulgar word: %s', (query, schoolMode, expected) => {
  expect(JSON.stringify(runSearch(query, schoolMode)).includes('mierda')).toBe(expected);
});

it('answers any query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => runSearch(query).words.length <= 30),
    { seed: 1 },
  );
});
