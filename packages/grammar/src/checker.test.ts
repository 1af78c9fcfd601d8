import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../test/correctText';

describe('spans', () => {
  it.each([
    ['an emoji', '😀 la casa es bonito', 14, 6],
    ['a decomposed accent', 'La cancio\u0301n es bonito', 15, 6],
    ['a decomposed accent in the span', 'Ella es simpa\u0301tico', 8, 10],
    ['curly quotes', '“La casa es bonito”', 12, 6],
    ['non-breaking spaces', 'La\u00a0casa\u00a0es\u00a0bonito', 11, 6],
    ['CRLF', 'Hola.\r\nLa casa es bonito', 18, 6],
  ])('counts UTF-16 units with %s', async (_, text, offset, length) => {
    expect(await findMatches(text)).toMatchObject([{ offset, length }]);
  });
});

describe('replacements', () => {
  it.each([
    ['Un mesa', 'Una mesa'],
    ['LA CASA ES BONITO', 'LA CASA ES BONITA'],
    ['Ana le gusta leer.', 'A Ana le gusta leer.'],
  ])('keeps the capitalization of %s', async (text, expected) => {
    expect(await correctText(text)).toMatchObject({ corrected: expected });
  });

  it('combines two errors in one word into one match', async () => {
    expect(await findMatches('Mi tía es muy timido.')).toMatchObject([{ replacements: ['tímida'] }]);
  });

  it('makes later corrections agree with earlier ones', async () => {
    expect(await correctText('La gente son simpáticos.')).toMatchObject({ corrected: 'La gente es simpática.' });
  });

  it('offers to change either word when both may be the wrong one', async () => {
    expect(await findMatches('Tengo una hermano.')).toMatchObject([{ replacements: ['una hermana', 'un hermano'] }]);
  });
});

describe('messages', () => {
  it.each([
    ['en', 'Use “roja” instead of “rojo”: it goes with “falda”, so it must be feminine.'],
    ['es', 'Usa “roja” en lugar de “rojo”: va con “falda”, así que debe ir en femenino.'],
    ['pt', 'Use “roja” em vez de “rojo”: acompanha “falda”, então deve ficar no feminino.'],
  ] as const)('names the words of the learner in %s', async (uiLang, message) => {
    expect(await findMatches('Llevo una falda rojo.', { uiLang })).toMatchObject([{ message }]);
  });

  it.each([
    ['Las ventanas están roto.', 'it must be feminine plural'],
    ['Ana y Marta son simpáticos.', 'it goes with “Ana y Marta”'],
    ['Ella es un abogado.', 'it goes with “ella”'],
    ['A mis tíos le gusta viajar.', 'the pronoun stands for “tíos”'],
    ['Me enamoré con ella.', '“enamorarse” is followed by “de”'],
    ['Soy en la escuela.', '“en la escuela” is about where'],
    ['El banco es al lado del parque.', '“al lado” is about where'],
    ['Mi casa es a diez minutos.', '“a diez minutos” is about where'],
    ['Le di mi madre un regalo.', 'the person who receives something'],
  ])('explains %s with "%s"', async (text, reason) => {
    expect(await findMatches(text)).toMatchObject([{ message: expect.stringContaining(reason) }]);
  });
});

describe('dialects, names and other languages', () => {
  it.each([
    'Vos tenés razón, así que decime qué querés.',
    'Vosotros sois muy amables.',
    'Ugarte, ven aquí.',
    'Siobhan y Thiago viven en Galway.',
    'Mi canción favorita es "Here comes the sun".',
    'Escribe a ana@correo.com o visita www.ejemplo.com.',
    'El Sr. Ruiz llega a las 8 p. m. con su hija.',
    'What does sobremesa mean?',
    'Why is it el agua and not la agua?',
    'Can you give me a hint?',
    'Qual é a diferença entre ser e estar?',
    'O que significa sobremesa?',
    'Como se usa o subjuntivo?',
    '',
  ])('finds nothing in %j', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });

  it.each([
    ['Is "la casa es bonito" correct?', 'Is "la casa es bonita" correct?'],
    ['A frase “yo tiene un perro” não está certa?', 'A frase “yo tengo un perro” não está certa?'],
  ])('checks only the quoted Spanish in %s', async (text, expected) => {
    expect(await correctText(text)).toMatchObject({ corrected: expected });
  });
});

describe('speech mode', () => {
  it.each([
    'donde esta la estacion',
    'me llamo siobhan y vivo en galway',
    'mi professor es de españa',
    'hoy no puedo tengo un examen',
    'muchas gracias es usted muy simpático',
    'tengo una gata mi hermano tiene dos perros son muy grandes',
    'hoy hace sol mi hermano y yo vamos a la playa',
    'lo entendí casi todo la clase fue fácil',
    'soy de são paulo',
    'eso me gusta son cien euros',
  ])('finds nothing in %s', async (text) => {
    expect(await findMatches(text, { mode: 'speech' })).toEqual([]);
  });

  it.each([
    ['me gusta los perros', 'me gustan los perros'],
    ['yo no sabo', 'yo no sé'],
    ['ya lo sé las clases son aburrido', 'ya lo sé las clases son aburridas'],
    ['tengo quince años mi casa es muy bonito', 'tengo quince años mi casa es muy bonita'],
    ['escucho un cancion', 'escucho una cancion'],
  ])('corrects the grammar of %s', async (text, expected) => {
    expect(await correctText(text, { mode: 'speech' })).toMatchObject({ corrected: expected });
  });
});
