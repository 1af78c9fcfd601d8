import { describe, expect, it } from 'vitest';
import type { PersonOrVos, Tense } from '../types';
import { diagnoseConjugation, type ConjugationDiagnosis } from './diagnose';

describe('diagnoseConjugation', () => {
  it.each<[string, string, Tense, PersonOrVos, Partial<ConjugationDiagnosis>]>([
    ['hablaba', 'hablar', 'preterite', '1s', { kind: 'otherTense', pattern: 'tense.preterite_imperfect' }],
    ['hablas', 'hablar', 'presentSubjunctive', '2s', { kind: 'otherTense', pattern: 'subjunctive' }],
    ['había ido', 'ir', 'presentPerfect', '1s', { kind: 'otherTense', tense: 'pluperfect' }],
    ['hablas', 'hablar', 'present', '1s', { kind: 'otherPerson', person: '2s' }],
    ['tienes', 'tener', 'present', 'vos', { kind: 'otherPerson', person: '2s' }],
    ['dormo', 'dormir', 'present', '1s', { kind: 'missingStemChange', from: 'o', to: 'ue' }],
    ['penso', 'pensar', 'present', '1s', { kind: 'missingStemChange', from: 'e', to: 'ie' }],
    ['sentate', 'sentarse', 'imperativeAffirmative', '2s', { kind: 'missingStemChange' }],
    ['duermimos', 'dormir', 'present', '1p', { kind: 'misappliedStemChange', from: 'o', to: 'ue' }],
    ['llegé', 'llegar', 'preterite', '1s', { kind: 'spellingChange', from: 'g', to: 'gu' }],
    ['sabo', 'saber', 'present', '1s', { kind: 'irregularForm', pattern: 'verb.irregular' }],
    ['levanto', 'levantarse', 'present', '1s', { kind: 'missingPronoun', expectedPronoun: 'me' }],
    ['se levanto', 'levantarse', 'present', '1s', { kind: 'wrongPronoun', expectedPronoun: 'me' }],
    ['te levanta', 'levantarse', 'imperativeAffirmative', '2s', { kind: 'misplacedPronoun' }],
    ['me hablo', 'hablar', 'present', '1s', { kind: 'unexpectedPronoun' }],
    ['hables', 'hablar', 'imperativeNegative', '2s', { kind: 'missingNegation' }],
    ['tengo ido', 'ir', 'presentPerfect', '1s', { kind: 'wrongAuxiliary', expectedAuxiliary: 'he' }],
    ['he ponido', 'poner', 'presentPerfect', '1s', { kind: 'wrongParticiple', expectedParticiple: 'puesto' }],
    ['hablo', 'hablar', 'preterite', '3s', { kind: 'accent', accentIndexes: [4] }],
    ['habliste', 'hablar', 'preterite', '2s', { kind: 'wrongEnding' }],
    ['tiengo', 'tener', 'present', '1s', { kind: 'wrongStem', expectedStem: 'teng', source: 'firstPerson' }],
    ['tenré', 'tener', 'future', '1s', { kind: 'wrongStem', expectedStem: 'tendr', source: 'future' }],
    ['hiceré', 'hacer', 'future', '1s', { kind: 'wrongStem', expectedStem: 'har', source: 'future' }],
    ['tengemos', 'tener', 'present', '1p', { kind: 'regularForm' }],
    ['hages', 'hacer', 'present', '2s', { kind: 'regularForm' }],
    ['hize', 'hacer', 'preterite', '1s', { kind: 'spelling', rule: 'cBeforeE' }],
    ['conosco', 'conocer', 'present', '1s', { kind: 'spelling', rule: 'zc' }],
    ['iva', 'ir', 'imperfect', '1s', { kind: 'spelling', rule: 'imperfectB' }],
    ['tube', 'tener', 'preterite', '1s', { kind: 'spelling', rule: 'sameSound' }],
    ['', 'hablar', 'present', '1s', { kind: 'unknown' }],
  ])('diagnoses "%s" for %s, %s, %s', (answer, infinitive, tense, person, expected) => {
    expect(diagnoseConjugation(answer, { infinitive, tense, person })).toMatchObject(expected);
  });

  it('returns undefined for a correct answer', () => {
    expect(
      diagnoseConjugation('Fuese', { infinitive: 'ir', tense: 'imperfectSubjunctive', person: '1s' }),
    ).toBeUndefined();
  });

  it('throws for a cell that does not exist', () => {
    expect(() => diagnoseConjugation('soleré', { infinitive: 'soler', tense: 'future', person: '1s' })).toThrow(
      RangeError,
    );
  });
});
