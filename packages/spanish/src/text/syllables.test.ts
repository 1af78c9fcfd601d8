import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitSyllables } from './syllables';

it.each([
  'CA-sa',
  'ca-FÉ',
  'ha-BLAR',
  'PE-rro',
  'CA-lle',
  'MU-cho',
  'DÍ-a',
  'pa-ÍS',
  'a-e-ro-PUER-to',
  'ciu-DAD',
  'AI-re',
  'ins-truc-CIÓN',
  'trans-POR-te',
  'HOM-bre',
  'QUIE-ro',
  'gui-TA-rra',
  'a-QUÍ',
  'pin-GÜI-no',
  'a-HO-ra',
  'al-co-HOL',
  'a-YER',
  'es-TOY',
  'u-ru-GUAY',
  'ca-ca-HUE-te',
  'te-LÉ-fo-no',
  'e-XA-men',
  'SOL',
  'Y',
])('splits and stresses %s', (expected) => {
  const { syllables, stressedIndex } = splitSyllables(expected.replaceAll('-', '').toLowerCase());

  expect(syllables.with(stressedIndex, syllables[stressedIndex].toUpperCase()).join('-')).toBe(expected);
});

it('keeps every letter of any word, in syllables that are not empty', () => {
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'abcdeghilmnoqrstuyáéíóúüñ'), minLength: 1 });

  fc.assert(
    fc.property(wordArbitrary, (word) => {
      const { syllables } = splitSyllables(word);
      expect(syllables.join('')).toBe(word);
      expect(syllables).not.toContain('');
    }),
    { seed: 18 },
  );
});
