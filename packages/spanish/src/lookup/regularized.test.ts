import { describe, expect, it } from 'vitest';
import { findRegularizedForms } from './regularized';

describe('findRegularizedForms', () => {
  it.each([
    ['sabo', { correctForm: 'sé', kind: 'irregularForm', tense: 'present', person: '1s' }],
    ['tení', { correctForm: 'tuve', kind: 'irregularForm' }],
    ['poniste', { correctForm: 'pusiste', kind: 'irregularForm' }],
    ['teneré', { correctForm: 'tendré', kind: 'irregularForm' }],
    ['teniese', { correctForm: 'tuviese', kind: 'irregularForm' }],
    ['escribido', { correctForm: 'escrito', kind: 'irregularForm', tense: 'pastParticiple' }],
    ['penso', { correctForm: 'pienso', kind: 'missingStemChange', from: 'e', to: 'ie' }],
    ['dormió', { correctForm: 'durmió', kind: 'missingStemChange', from: 'o', to: 'u' }],
    ['piensaré', { correctForm: 'pensaré', kind: 'misappliedStemChange' }],
    ['buscé', { correctForm: 'busqué', kind: 'spellingChange', from: 'c', to: 'qu' }],
    ['cojemos', { correctForm: 'cogemos', kind: 'spellingChange', from: 'j', to: 'g' }],
    ['leio', { correctForm: 'leyó', kind: 'spellingChange', from: 'i', to: 'y' }],
  ])('corrects %s', (word, expected) => {
    expect(findRegularizedForms(word)[0]).toMatchObject(expected);
  });

  it.each(['pienso', 'tenia', 'habliste', 'mesa', 'en'])('finds no missed irregularity in %s', (word) => {
    expect(findRegularizedForms(word)).toEqual([]);
  });
});
