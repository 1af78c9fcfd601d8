import { describe, expect, it } from 'vitest';
import { checker } from '../../test/correctText';

describe('analyzeText', () => {
  it('reports the offset and the language of each sentence', () => {
    expect(checker.analyzeText('Hola, Sr. Gil. How are you? Eu não sei.').sentences).toEqual([
      { text: 'Hola, Sr. Gil.', offset: 0, isSpanish: true },
      { text: 'How are you?', offset: 15, isSpanish: false },
      { text: 'Eu não sei.', offset: 28, isSpanish: false },
    ]);
  });

  it('marks a sentence of random letters as not Spanish', () => {
    expect(checker.analyzeText('asdf qwer zxcv hjkl').sentences).toMatchObject([{ isSpanish: false }]);
  });

  it('gives each word its lemma and part of speech', () => {
    expect(checker.analyzeText('Marta compró flores rojas.').words).toEqual([
      { text: 'Marta', lemma: 'marta', partOfSpeech: 'name', isSpanish: false },
      { text: 'compró', lemma: 'comprar', partOfSpeech: 'verb', isSpanish: true },
      { text: 'flores', lemma: 'flor', partOfSpeech: 'noun', isSpanish: true },
      { text: 'rojas', lemma: 'rojo', partOfSpeech: 'adjective', isSpanish: true },
    ]);
  });

  it.each([
    ['Mi trabajo', 'trabajo'],
    ['Yo trabajo', 'trabajar'],
    ['Tres cancíones', 'canción'],
    ['Yo fui a Lima', 'ir'],
  ])('reads the second word of "%s" as %s', (text, lemma) => {
    expect(checker.analyzeText(text).words[1]).toMatchObject({ lemma });
  });

  it.each([
    ['Ayer llovió y hoy hace sol.', { preterite: 1, present: 1 }],
    ['Ya he comido.', { presentPerfect: 1 }],
    ['Si lo hubiera sabido, habría venido.', { pluperfectSubjunctive: 1, conditionalPerfect: 1 }],
    ['Espero que vengas.', { present: 1, presentSubjunctive: 1 }],
    ['Dímelo, no mientas.', { imperativeAffirmative: 1, imperativeNegative: 1 }],
    ['I come here to dance.', {}],
  ])('counts the tenses of %s', (text, expected) => {
    expect(checker.analyzeText(text).tenseCounts).toEqual(expected);
  });

  it('lists each connector once, in its longest form', () => {
    const { connectors } = checker.analyzeText('Sin embargo, salí antes de que lloviera, porque sí y porque quise.');
    expect(connectors).toEqual(['sin embargo', 'antes de que', 'porque']);
  });
});
