import { findEntries } from '@coach/dictionary';
import { expect, it } from 'vitest';
import { findGlosses } from './glosses';
import { listAllItems } from './items';

it('glosses a form with every word that it can be', () => {
  expect(findGlosses('Vino').map(({ entry }) => entry.es)).toEqual(expect.arrayContaining(['vino', 'venir']));
});

it('does not gloss a noun as the feminine of another noun', () => {
  expect(findGlosses('casas').map(({ entry }) => entry.es)).not.toContain('caso');
});

it.each([
  ['digital', 'digital'],
  ['zoos', 'zoo'],
  ['ministras', 'ministro'],
  ['era', 'ser'],
  ['casa', 'casa'],
  ['ya', 'ya'],
  ['mes', 'mes'],
  ['algas', 'alga'],
  ['cera', 'cera'],
  ['mías', 'mío'],
  ['desahuciadas', 'desahuciar'],
  ['despedirse', 'despedirse'],
])('glosses %s first as %s', (form, expected) => {
  expect(findGlosses(form)[0].entry.es).toBe(expected);
});

it.each([
  ['sabiamente', 'sabio', 'adverb'],
  ['ágilmente', 'ágil', 'adverb'],
  ['cerquita', 'cerca', 'diminutive'],
  ['arbolitos', 'árbol', 'diminutive'],
  ['lucecita', 'luz', 'diminutive'],
  ['cancioncita', 'canción', 'diminutive'],
  ['riquísimas', 'rico', 'superlative'],
  ['amabilísima', 'amable', 'superlative'],
  ['facilísimo', 'fácil', 'superlative'],
  ['exministra', 'ministro', 'former'],
  ['sólo', 'solo', 'variant'],
  ['obscuros', 'oscuro', 'variant'],
])('derives %s from %s', (form, es, derivation) => {
  expect(findGlosses(form)[0]).toMatchObject({ entry: { es }, derivation });
});

it.each(['rapidamente', 'lentomente', 'jovenes', 'faciles', 'chicito', 'ricísimo', 'buenisimo', 'exmesa', 'bonitto'])(
  'has no gloss for the misspelling %s',
  (form) => {
    expect(findGlosses(form)).toEqual([]);
  },
);

it("follows an item with the dictionary's other senses", () => {
  expect(findGlosses('manzana').map(({ entry }) => entry.en)).toEqual(['apple', 'block of houses']);
});

it('gives no item a gender that the dictionary contradicts', () => {
  const isContradicted = ({ es, gender }) => {
    const nouns = findEntries(es).filter((entry) => entry.gender);
    return nouns.length > 0 && !nouns.some((entry) => entry.gender.includes(gender) || gender === 'mf');
  };

  expect(listAllItems().filter((item) => item.gender && isContradicted(item))).toEqual([]);
});
