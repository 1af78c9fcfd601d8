import { expect, it } from 'vitest';
import { findGlosses } from './glosses';

it('glosses a form with every word that it can be', () => {
  expect(findGlosses('Vino').map(({ entry }) => entry.es)).toEqual(expect.arrayContaining(['vino', 'venir']));
});

it('does not gloss a noun as the feminine of another noun', () => {
  expect(findGlosses('casas').map(({ entry }) => entry.es)).not.toContain('caso');
});
