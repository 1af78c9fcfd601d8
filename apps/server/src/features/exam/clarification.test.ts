import { listExamQuestions } from '@coach/content';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findClarificationRequest } from './clarification';

it.each([
  ['podría usted repetirlo', 'repeat'],
  ['repita por favor', 'repeat'],
  ['perdón repetir la pregunta', 'repeat'],
  ['un poco más despacio por favor', 'repeat'],
  ['¿Cómo?', 'repeat'],
  ['lo siento no le he oído', 'repeat'],
  ['qué significa asignatura', 'rephrase'],
  ['perdone no sé qué quiere decir echar de menos', 'rephrase'],
  ['no lo entiendo', 'rephrase'],
  ['no entiendo la pregunta puede repetir', 'rephrase'],
])('reads "%s" as a request to %s', (text, expected) => {
  expect(findClarificationRequest(text)).toBe(expected);
});

it.each([
  'no me gusta el irlandés porque no lo entiendo',
  'si suspendo podría repetir el curso',
  'no entiendo las matemáticas',
  'repite curso mi hermano',
  'mi abuela habla más despacio',
  'me gustaría repetir el viaje',
  'no quiero repetir',
  'es un libro que significa mucho para mí',
  'no mucho',
  '',
])('reads "%s" as an answer', (text) => {
  expect(findClarificationRequest(text)).toBeUndefined();
});

it('reads any answer that ends in the words of a request as an answer', () => {
  const property = fc.property(
    fc.constantFrom(...listExamQuestions()),
    fc.constantFrom('no lo entiendo', 'podría repetir', 'otra vez', 'más despacio'),
    ({ sampleAnswer }, ending) => !findClarificationRequest(`${sampleAnswer.split(' ', 6).join(' ')} ${ending}`),
  );

  fc.assert(property, { seed: 1 });
});
