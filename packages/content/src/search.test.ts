import fc from 'fast-check';
import { expect, it } from 'vitest';
import { searchNotes } from './notes';
import { searchItems } from './search';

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
])('finds for "%s" the item %s', (query, expected) => {
  expect(searchSpanish(query)).toContain(expected);
});

it('returns at most limit items for any query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => searchItems(query, 3).length <= 3),
    { seed: 1 },
  );
});

it('finds a grammar note by the start of its words', () => {
  expect(searchNotes('SER est')[0].id).toBe('note-ser-estar');
});
