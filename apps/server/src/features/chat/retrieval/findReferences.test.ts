import { expect, it } from 'vitest';
import { findReferences } from './findReferences';

it('finds both readings of a false friend', () => {
  expect(findReferences('Como se diz cachorro?', []).itemIds).toEqual(['cachorro', 'perro']);
});

it.each(['¿Qué es un perro?', 'O que é perro?', '¿Qué quiere decir perro?'])('finds the word in "%s"', (question) => {
  expect(findReferences(question, []).itemIds).toContain('perro');
});

it('finds no word in plain conversation', () => {
  expect(findReferences('Creo que es un perro.', []).itemIds).toEqual([]);
});
