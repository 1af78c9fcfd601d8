import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../test/correctText';

describe('a correct sentence that resembles an error', () => {
  it.each([
    ['a subject after the predicate', '¡Qué alegría que esté sano el niño!'],
    ['a subject after the predicate', 'Es una vergüenza que esté tan sucio el río.'],
    ['a subject after the predicate', 'Avisó la vecina que está roto el ascensor.'],
    ['a noun that evaluates a clause', 'Es una vergüenza que esté tan sucio.'],
    ['a noun that evaluates a clause', 'Me da rabia que esté cerrado.'],
    ['"bajo" before a bare noun', 'La cámara está bajo garantía.'],
    ['"bajo" before a bare noun', 'Las obras siguen bajo control.'],
    ['the subject of the infinitive "ir"', 'Se ha vuelto a ir la luz.'],
    ['the subject of the infinitive "ir"', 'Aquí debe ir la firma.'],
    ['a pronoun that repeats a fronted object', 'Esa parte la invento.'],
    ['a pronoun that repeats a fronted object', 'La ropa vieja la regalo.'],
    ['a verb that is spelled like an adjective', 'Ese hombre oculta algo.'],
    ['a verb that is spelled like an adjective', 'El gobierno oculta información.'],
    ['a demonstrative before a participle', '¿Quién habrá dejado estas pisadas?'],
    ['a demonstrative before a participle', 'Mira bien estas pisadas.'],
    ['a request with no "que"', 'Le ruego me indique el plazo.'],
    ['a request with no "que"', 'Le agradezco me confirme la hora.'],
    ['a conjunction that opens a question', '¿Sin que nadie lo sepa?'],
    ['a conjunction that opens a question', '¿Para que lo sepan todos?'],
    ['a conjunction that opens a question', '¿Desde que llegaste?'],
    ['a predicate after an adverb of place', 'El lago es allí profundo.'],
    ['the word for the people of a known place', 'El equipo vigués ganó.'],
    ['the word for the people of a known place', 'Tengo dos amigas viguesas.'],
  ])('accepts %s: %s', async (_, text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('two errors in one phrase', () => {
  it.each([
    ['Vivo en el cuidad.', 'Vivo en la ciudad.'],
    ['El eran muy alto.', 'Él era muy alto.'],
    ['No tengo ningún hermanas.', 'No tengo ninguna hermana.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it('reports a missing word apart from the error next to it', async () => {
    expect(await findMatches('Visito mi abuelos.')).toMatchObject([
      { replacements: ['Visito a'], pattern: 'personal_a' },
      { replacements: ['mis'], pattern: 'agreement.number' },
    ]);
  });

  it('offers either copula for "es muy bien"', async () => {
    expect(await findMatches('La sopa es muy bien.')).toMatchObject([
      { replacements: ['es muy buena', 'está muy bien'] },
    ]);
  });
});
