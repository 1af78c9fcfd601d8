import { describe, expect, it } from 'vitest';
import { findLemmaCandidates } from './lemmas';

describe('findLemmaCandidates', () => {
  it.each([
    ['luces', 'luz'],
    ['jóvenes', 'joven'],
    ['CANCIONES', 'canción'],
    ['inglesas', 'inglés'],
    ['bonitas', 'bonito'],
    ['caracteres', 'carácter'],
    ['actrices', 'actor'],
    ['lunes', 'lunes'],
  ])('lists for %s the lemma %s', (form, expected) => {
    expect(findLemmaCandidates(form)).toContain(expected);
  });

  it('excludes a word that does not inflect to the form', () => {
    expect(findLemmaCandidates('sala')).not.toContain('sal');
  });
});
