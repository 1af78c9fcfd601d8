import { describe, expect, it } from 'vitest';
import { findIrregularSpans } from './irregularSpans';

describe('findIrregularSpans', () => {
  it.each<[...Parameters<typeof findIrregularSpans>, string[]]>([
    ['hablar', 'imperfectSubjunctive', '1s', 'hablase', []],
    ['levantarse', 'imperativeAffirmative', '1p', 'levantémonos', []],
    ['tener', 'present', 'vos', 'tenés', []],
    ['conocer', 'present', '1s', 'conozco', ['z']],
    ['almorzar', 'presentSubjunctive', '1s', 'almuerce', ['ue', 'c']],
    ['tener', 'preterite', '3p', 'tuvieron', ['uv']],
    ['poder', 'future', '1s', 'podré', ['d']],
    ['leer', 'gerund', undefined, 'leyendo', ['y']],
  ])('marks %s, %s, %s: %s has %j', (infinitive, tense, person, form, expected) => {
    const spans = findIrregularSpans(infinitive, tense, person, form);

    expect(spans.map(({ start, end }) => form.slice(start, end))).toEqual(expected);
  });

  it('counts indexes from the start of the complete form', () => {
    expect(findIrregularSpans('dormirse', 'imperativeNegative', '2s', 'no te duermas')).toEqual([{ start: 7, end: 9 }]);
  });
});
