import { describe, expect, it } from 'vitest';
import { getFeminine, getPlural, listInflections } from './inflect';

describe('getPlural', () => {
  it.each([
    ['casa', 'casas'],
    ['café', 'cafés'],
    ['joven', 'jóvenes'],
    ['canción', 'canciones'],
    ['país', 'países'],
    ['mes', 'meses'],
    ['luz', 'luces'],
    ['raíz', 'raíces'],
    ['ley', 'leyes'],
    ['lunes', 'lunes'],
    ['robot', 'robots'],
    ['carácter', 'caracteres'],
    ['fin de semana', 'fines de semana'],
    ['tarjeta postal', 'tarjetas postales'],
    ['Navidad', 'Navidades'],
  ])('gives %s the plural %s', (word, expected) => {
    expect(getPlural(word)).toBe(expected);
  });
});

describe('getFeminine', () => {
  it.each([
    ['frío', 'fría'],
    ['inglés', 'inglesa'],
    ['campeón', 'campeona'],
    ['trabajador', 'trabajadora'],
    ['español', 'española'],
    ['actor', 'actriz'],
    ['mejor', 'mejor'],
    ['cortés', 'cortés'],
    ['verde', 'verde'],
  ])('gives %s the feminine %s', (word, expected) => {
    expect(getFeminine(word)).toBe(expected);
  });
});

describe('listInflections', () => {
  it('lists both genders and numbers', () => {
    expect(listInflections('alemán')).toEqual(['alemán', 'alemana', 'alemanes', 'alemanas']);
  });

  it('lists both plurals of a word in a stressed i', () => {
    expect(listInflections('marroquí')).toEqual(['marroquí', 'marroquíes', 'marroquís']);
  });

  it('leaves out the feminine when hasFeminine is false', () => {
    expect(listInflections('libro', { hasFeminine: false })).toEqual(['libro', 'libros']);
  });
});
