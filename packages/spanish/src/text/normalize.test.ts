import { describe, expect, it } from 'vitest';
import { normalizeForSearch, removeAccents } from './normalize';

describe('normalizeForSearch', () => {
  it.each([
    ['CANCIÓN', 'cancion'],
    ['nin\u0303o', 'nino'],
    ['coração', 'coracao'],
    [' ¿Qué   tal? ', 'que tal'],
    ['I’m', 'im'],
    ['guarda-chuva', 'guarda chuva'],
  ])('normalizes "%s" to "%s"', (text, expected) => {
    expect(normalizeForSearch(text)).toBe(expected);
  });
});

describe('removeAccents', () => {
  it('keeps ñ, letter case and punctuation', () => {
    expect(removeAccents('¿Él soñó con la cigüen\u0303a?')).toBe('¿El soño con la cigueña?');
  });
});
