import { describe, expect, it } from 'vitest';
import { searchVerbs } from './search';

describe('searchVerbs', () => {
  it.each([
    ['habl', 'hablar'],
    ['levantars', 'levantar'],
    ['SONREI', 'sonreír'],
    ['to speak', 'hablar'],
    ['swim', 'nadar'],
    ['esquecer', 'olvidar'],
    ['almocar', 'almorzar'],
    ['ojalar', 'ojalar'],
    ['yo soy', 'ser'],
    ['ella no ha dicho', 'decir'],
    ['estoy hablando', 'hablar'],
    ['vamos a comer', 'comer'],
  ])('ranks first for "%s" the verb %s', (query, expected) => {
    expect(searchVerbs(query, 5)[0]?.verb.infinitive).toBe(expected);
  });

  it.each([
    ['me llamo', 'llamarse'],
    ['te llamo', 'llamar'],
    ['me estoy duchando', 'ducharse'],
    ['say goodbye', 'despedirse'],
  ])('gives "%s" the headword %s', (query, expected) => {
    expect(searchVerbs(query, 5)[0]?.headword).toBe(expected);
  });

  it('gives the readings of a form', () => {
    expect(searchVerbs('supiste', 5)).toMatchObject([
      { verb: { infinitive: 'saber' }, readings: [{ tense: 'preterite', person: '2s' }] },
    ]);
  });

  it('returns at most limit verbs', () => {
    expect(searchVerbs('a', 7)).toHaveLength(7);
  });

  it('does not complete a prefix to a vulgar verb', () => {
    expect(searchVerbs('jod', 5)).toEqual([]);
  });

  it('returns nothing for a query without letters', () => {
    expect(searchVerbs(' ¿? ', 5)).toEqual([]);
  });
});
