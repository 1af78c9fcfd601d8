import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../test/correctText';

describe('correct Spanish that resembles an error', () => {
  it.each([
    'Los genes cambian.',
    'Llegó el monzón.',
    'Vinieron en cayuco.',
    'El defensa marcó un gol.',
    'Podemos pide la dimisión.',
    'Los azulgrana suman tres puntos.',
    'Hay una excursión pasado mañana.',
    '¿Seguro que es tuya?',
    '¡Qué gusto verte!',
    'He oído este disco miles de veces.',
    'Te mando un besazo.',
    'Cuesta ochenta euros por noche.',
    'Me quiero quitar de fumar.',
  ])('has no match in %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an error with one plausible fix', () => {
  it.each([
    ['Mi perro se llamo Max.', 'llama'],
    ['Me yamo Tom.', 'llamo'],
    ['Quiero aser la tarea.', 'hacer'],
    ['He echo los deberes.', 'hecho'],
    ['Tengo un hermana.', 'una hermana'],
  ])('has only that fix in %s', async (text, expected) => {
    expect(await findMatches(text)).toMatchObject([{ replacements: [expected] }]);
  });
});

describe('an error with two plausible fixes', () => {
  it.each([
    ['Se llamo Ana.', ['Se llama', 'Me llamo']],
    ['Ella se levanto temprano.', ['levantó', 'levanta']],
    ['Tengo una hermano.', ['una hermana', 'un hermano']],
  ])('has both in %s', async (text, replacements) => {
    expect(await findMatches(text)).toMatchObject([{ replacements }]);
  });

  it('names the second in its message', async () => {
    const [match] = await findMatches('Se llamo Ana.');

    expect(match.message).toContain('Or did you mean “Me llamo”?');
  });
});

it('corrects each of several transfers in one sentence', async () => {
  const { corrected } = await correctText('Tuve un buen tiempo y estaba muy excitada… y yo gusté mucho');

  expect(corrected).toBe('Pasé un buen rato y estaba muy emocionada… y me gustó mucho');
});
