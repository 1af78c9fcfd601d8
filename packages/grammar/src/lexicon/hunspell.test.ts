import { describe, expect, it } from 'vitest';
import { parseDictionary } from './hunspell';

const AFFIX_FILE = `
PFX p Y 1
PFX p 0 re .
SFX S Y 2
SFX S 0 s [aeo]
SFX S z ces z
SFX M Y 1
SFX M r miento/S r`;

const encoder = new TextEncoder();
const dictionary = parseDictionary({
  aff: encoder.encode(AFFIX_FILE),
  dic: encoder.encode('3\nluz/S\ncorte/Sp\ntratar/M'),
});

describe('findDerivations', () => {
  it.each([
    ['luz', 'luz'],
    ['luces', 'luz'],
    ['recortes', 'recorte'],
    ['tratamientos', 'tratamiento'],
  ])('derives %s from %s', (word, stem) => {
    expect(dictionary.findDerivations(word)).toMatchObject([{ stem }]);
  });

  it.each(['luzs', 'reluz', 'cortemiento'])('rejects %s', (word) => {
    expect(dictionary.findDerivations(word)).toEqual([]);
  });
});
