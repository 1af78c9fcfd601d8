import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listLessonScripts } from '../lessonScripts';
import { compareSpeech } from './compareSpeech';
import { splitWords } from './words';

const sentenceArbitrary = fc.constantFrom(
  ...listLessonScripts('A1').flatMap(({ sentences }) => sentences.map(({ es }) => es)),
);

function listMissedWords(transcript, expectedText) {
  return compareSpeech(transcript, expectedText).missedSpans.map(({ start, end }) => expectedText.slice(start, end));
}

it.each([
  ['b and v', 'tubo un baso', 'Tuvo un vaso.'],
  ['a silent h', 'ola que ay', 'Hola, ¿qué hay?'],
  ['ll and y', 'se cayó en la caye', 'Se calló en la calle.'],
  ['seseo', 'una caza serca', 'Una casa cerca.'],
  ['word boundaries', 'haber si va ser el hado', 'A ver si va a ser helado.'],
  ['digits', 'tengo veintidós años', 'Tengo 22 años.'],
  ['a false start', 'eh quiero un quiero un café', 'Quiero un café.'],
])('understands every word despite %s', (_, transcript, expectedText) => {
  expect(compareSpeech(transcript, expectedText)).toEqual({ isUnderstood: true, missedSpans: [] });
});

it('marks the word that was not heard', () => {
  expect(listMissedWords('quiero un café con noche por favor', 'Quiero un café con leche, por favor.')).toEqual([
    'leche',
  ]);
});

it.each([
  ['silence', '', 'Quiero un café.'],
  ['another sentence', 'dónde está la estación', 'Quiero un café con leche.'],
  ['the other word of a pair', 'pero', 'perro'],
  ['a word inside other speech', 'no sé si voy a ir mañana', 'Sí.'],
])('does not understand %s', (_, transcript, expectedText) => {
  expect(compareSpeech(transcript, expectedText).isUnderstood).toBe(false);
});

it('understands any sentence that is said whole', () => {
  fc.assert(
    fc.property(sentenceArbitrary, (sentence) => {
      expect(compareSpeech(splitWords(sentence).join(' '), sentence)).toEqual({ isUnderstood: true, missedSpans: [] });
    }),
    { seed: 18 },
  );
});

it('does not understand the first half of any sentence', () => {
  fc.assert(
    fc.property(sentenceArbitrary, (sentence) => {
      const letters = splitWords(sentence).join(' ');
      expect(compareSpeech(letters.slice(0, letters.length / 2), sentence).isUnderstood).toBe(false);
    }),
    { seed: 18 },
  );
});
