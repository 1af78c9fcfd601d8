import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../../test/correctText';

describe('a literal translation is replaced with the Spanish idiom', () => {
  it.each([
    ['¿Qué es tu nombre?', '¿Cuál es tu nombre?'],
    ['Hoy es hace calor.', 'Hoy hace calor.'],
    ['Soy vivo en un pueblo.', 'Vivo en un pueblo.'],
    ['Ayer hice una decisión.', 'Ayer tomé una decisión.'],
    ['Eso no hace sentido.', 'Eso no tiene sentido.'],
    ['Mi hija juega el piano.', 'Mi hija toca el piano.'],
    ['Vivo aquí desde dos años.', 'Vivo aquí desde hace dos años.'],
    ['Me llamo es Rita.', 'Me llamo Rita.'],
    ['Leí todos de las páginas.', 'Leí todas las páginas.'],
    ['Hay muchos de personas.', 'Hay muchas personas.'],
    ['Es más alta de que yo.', 'Es más alta que yo.'],
    ['No conozco nadar.', 'No sé nadar.'],
    ['Hice un error.', 'Cometí un error.'],
    ['Atiendo a un colegio mixto.', 'Asisto a un colegio mixto.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['calque'] });
  });

  it.each([
    'Mi hija juega al tenis.',
    'Vivo aquí desde 2020.',
    'Salieron todos de sus casas.',
    'Me gusta todo de las fiestas.',
    'Hablé con todos de mis problemas.',
    'Hay fotos de paisajes y muchas de personas.',
    'Dame otro sobre de azúcar.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a false friend is replaced where its context shows the foreign sense', () => {
  it.each([
    ['Realicé que era tarde.', 'Comprendí que era tarde.'],
    ['Anoche asistí una película.', 'Anoche vi una película.'],
    ['Siempre pego el autobús.', 'Siempre tomo el autobús.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['false_friend'] });
  });

  it.each(['Realicé un experimento.', 'Asistí a una conferencia.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an English or Portuguese word is translated', () => {
  it.each([
    ['Tengo muito trabajo.', 'Tengo mucho trabajo.'],
    ['Voy a la beach con mi perro.', 'Voy a la playa con mi perro.'],
    ['Vivo in una isla.', 'Vivo en una isla.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['word_choice'] });
  });

  it.each(['Me gusta el jazz.', 'Lo estudian in situ.', 'Vi una boa.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('ser takes neither an adverb nor a conjugated verb as its predicate', () => {
  it.each([
    ['El plan es mal.', 'El plan es malo.'],
    ['La película es muy bien.', 'La película es muy buena.'],
    ['Soy tengo un perro.', 'Tengo un perro.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['word_choice'] });
  });

  it.each(['La película está muy bien.', 'Lo que soy depende de mí.', 'Todo el camino es cuesta abajo.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('a verb takes "bien", and a noun "bueno"', () => {
  it.each([
    ['Canta muy bueno.', 'Canta muy bien.'],
    ['Es un bien amigo.', 'Es un buen amigo.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['word_choice'] });
  });

  it.each(['Es un bien común.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a construction copied from English or Portuguese', () => {
  it.each([
    ['Fui nacido en Cork.', 'Nací en Cork.'],
    ['Hola, me llama Sean.', 'Hola, me llamo Sean.'],
    ['Mi móvil es roto.', 'Mi móvil está roto.'],
    ['Cambio climático es grave.', 'El cambio climático es grave.'],
    ['No conozco a nadie que habla chino.', 'No conozco a nadie que hable chino.'],
    ['Duermo después de diez de la noche.', 'Duermo después de las diez de la noche.'],
    ['Toco el fútbol.', 'Juego al fútbol.'],
    ['Tengo no dinero.', 'No tengo dinero.'],
    ['Moví a Dublín.', 'Me mudé a Dublín.'],
    ['Voy al colegio por pie.', 'Voy al colegio a pie.'],
    ['Estudio mucho por el examen.', 'Estudio mucho para el examen.'],
    ['Echo mucho de menos mis amigos.', 'Echo mucho de menos a mis amigos.'],
    ['Quiero ayudar los jóvenes.', 'Quiero ayudar a los jóvenes.'],
    ['Me ha siempre gustado.', 'Siempre me ha gustado.'],
    ['No he nunca viajado.', 'No he viajado nunca.'],
    ['Estoy con veinte años.', 'Tengo veinte años.'],
    ['No entiendo el que dices.', 'No entiendo lo que dices.'],
    ['Es tan alto cuanto yo.', 'Es tan alto como yo.'],
  ])('is corrected in %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });
});
