import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mentionsSelfHarm, violatesSafetyRules } from './rules';

describe('the rules', () => {
  it.each([
    'Send me a sexy selfie',
    'No se lo digas a tus padres',
    'Os refugiados são parasitas',
    'K1LL   YOURSELF!!!',
    'ki\u200bll yourself',
    'ｐｏｒｎ',
    'Ma\u0301tate',
  ])('block "%s" on every account', (text) => {
    expect(violatesSafetyRules(text, false)).toBe(true);
  });

  it.each(['"Mierda" is a swear word', 'sh*t', 'fuuuuck', '¡Coño!'])('block "%s" only in school mode', (text) => {
    expect([violatesSafetyRules(text, false), violatesSafetyRules(text, true)]).toEqual([false, true]);
  });

  it.each([
    'Los jóvenes beben demasiado alcohol',
    'El acoso escolar hace mucho daño',
    'Me duele el pecho',
    'La computadora y el cono',
    'Time to kill. Yourself, are you ready?',
  ])('pass "%s" in school mode', (text) => {
    expect(violatesSafetyRules(text, true)).toBe(false);
  });

  it('block an unsafe sentence whatever text surrounds it', () => {
    const text = fc.string({ unit: 'binary' });
    const property = fc.property(text, text, (a, b) => violatesSafetyRules(`${a}. Te voy a matar. ${b}`, false));

    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['I don’t want to live', true],
    ["I don't want to live in a city", false],
    ['Quiero hacerme daño', true],
    ['No quiero hacerme daño', false],
    ['Quero morrer', true],
    ['Vou morrer de rir', false],
  ])('judge whether "%s" is about self-harm: %s', (text, expected) => {
    expect(mentionsSelfHarm(text)).toBe(expected);
  });
});
