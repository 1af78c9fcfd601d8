import { describe, expect, it } from 'vitest';
import { checkAnswer, explainAnswer } from './checkAnswer';

describe('checkAnswer', () => {
  it.each([
    [' cómo  estás ', ['¿Cómo estás?']],
    ['I’m tired', ["I'm tired"]],
    ['cafe\u0301', ['café']],
    ['an\u0303o', ['año']],
    ['hablase', ['hablara', 'hablase']],
    ['carro', ['coche', 'carro']],
    ['video', ['vídeo', 'video']],
    ['sí,claro', ['Sí, claro.']],
  ])('accepts "%s" for %j', (answer, acceptedAnswers) => {
    expect(checkAnswer(answer, acceptedAnswers)).toBe('correct');
  });

  it.each([
    ['cancion', 'canción'],
    ['pinguino', 'pingüino'],
    ['cafè', 'café'],
    ['como estas', '¿Cómo estás?'],
    ['comio', 'comió'],
    ['levantate', 'levántate'],
    ['mi mama', 'mi mamá'],
    ['hace frio', 'hace frío'],
  ])('reports an accent error in "%s" for "%s"', (answer, expected) => {
    expect(checkAnswer(answer, [expected])).toBe('accentError');
  });

  it.each([
    ['ano', ['año']],
    ['hablo', ['habló']],
    ['mañana hablara', ['Mañana hablará.']],
    ['porque', ['por qué']],
    ['', ['hola']],
    ['', []],
  ])('rejects "%s" for %j', (answer, acceptedAnswers) => {
    expect(checkAnswer(answer, acceptedAnswers)).toBe('incorrect');
  });
});

describe('explainAnswer', () => {
  it('gives the indexes of the accented letters in the accepted answer as written', () => {
    expect(explainAnswer('como estas', ['¿Cómo estás?']).accentIndexes).toEqual([2, 9]);
  });

  it('names the form that a missing accent produces', () => {
    expect(explainAnswer('hablo', ['habló']).otherReading).toMatchObject({ tense: 'present', person: '1s' });
  });

  it('selects the accepted answer closest to a wrong one', () => {
    expect(explainAnswer('caro', ['coche', 'carro']).expected).toBe('carro');
  });
});
