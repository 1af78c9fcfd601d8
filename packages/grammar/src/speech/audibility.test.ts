import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../test/correctText';

describe('speech mode', () => {
  it.each([
    'voy ha estudiar',
    'he echo los deberes',
    'yo e echo la cama',
    'mi madre visita ana',
    'mañana va hacer sol',
    'vamos haber una película',
    'no conosco madrid',
    'mis primos tiene nueve años',
  ])('reports no error whose correction sounds the same: %s', async (text) => {
    expect(await findMatches(text, { mode: 'speech' })).toEqual([]);
  });

  it.each([
    'estudio siete asignaturas inglés irlandés matemáticas y español',
    'estudio historia francés y biología',
    'mis asignaturas son inglés irlandés y química',
    'me gustan tres colores rojo azul y verde',
    'somos cuatro padre madre hermana y yo',
  ])('requires no agreement between the items of a list: %s', async (text) => {
    expect(await findMatches(text, { mode: 'speech' })).toEqual([]);
  });

  it.each([
    ['visito mi abuela', 'visito a mi abuela'],
    ['voy estudiar', 'voy a estudiar'],
    ['me gusta la comida francés', 'me gusta la comida francesa'],
    ['tengo el pelo negro y ojos verde', 'tengo el pelo negro y ojos verdes'],
  ])('corrects the audible error in %s', async (text, expected) => {
    expect(await correctText(text, { mode: 'speech' })).toMatchObject({ corrected: expected });
  });
});

describe('writing mode', () => {
  it.each([
    ['Voy ha estudiar.', 'Voy a estudiar.'],
    ['He echo los deberes.', 'He hecho los deberes.'],
    ['Mañana va hacer sol.', 'Mañana va a hacer sol.'],
  ])('corrects the inaudible error in %s', async (text, expected) => {
    expect(await correctText(text)).toMatchObject({ corrected: expected });
  });
});
