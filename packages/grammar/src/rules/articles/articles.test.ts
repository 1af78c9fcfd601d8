import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../../test/correctText';

describe('a definite or generic noun phrase has exactly one article', () => {
  it.each([
    ['Dame una otra servilleta.', 'Dame otra servilleta.'],
    ['Me encanta chocolate.', 'Me encanta el chocolate.'],
    ['Voy a biblioteca.', 'Voy a la biblioteca.'],
    ['Nado en los martes.', 'Nado los martes.'],
    ['Salud es importante.', 'La salud es importante.'],
    ['Mi deporte favorito es tenis.', 'Mi deporte favorito es el tenis.'],
    ['Salgo después de desayuno.', 'Salgo después del desayuno.'],
    ['Semana pasada fui al cine.', 'La semana pasada fui al cine.'],
    ['Tenemos misma edad.', 'Tenemos la misma edad.'],
    ['Mayoría de mis amigos estudian.', 'La mayoría de mis amigos estudian.'],
    ['El importante es participar.', 'Lo importante es participar.'],
    ['Señor García es mi vecino.', 'El señor García es mi vecino.'],
    ['Nací en 5 de mayo.', 'Nací el 5 de mayo.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['article'] });
  });

  it.each([
    'Voy a clase.',
    'Hay gente por todas partes.',
    'Libertad es poder elegir.',
    'Salgo después de clase.',
    'Próxima semana: examen.',
    'El importante es el segundo.',
    'Señor García, pase por favor.',
    'Pienso en el 5 de mayo.',
    'Inglés es mi asignatura favorita.',
    'Estudió en colegio público.',
    'Se convirtió en museo.',
    'Es experto en cine.',
    'Tienen todos coches nuevos.',
    'Confío en el sábado.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('the subject of gustar takes an article before its adjective', () => {
  it('adds the article', async () => {
    expect((await correctText('Me gusta buena música.')).corrected).toBe('Me gusta la buena música.');
  });

  it.each(['Me gusta cierta música.', 'Me gusta gran parte del disco.', 'Lo que me gusta cuesta poco.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('each item of a list that is liked takes an article', () => {
  it.each([
    ['Me gustan el cine, música y deportes.', 'Me gustan el cine, la música y los deportes.'],
    ['Nos gusta dormir y chocolate.', 'Nos gusta dormir y el chocolate.'],
    ['Le encantan las frutas, especialmente sandía.', 'Le encantan las frutas, especialmente la sandía.'],
    ['Me interesa política.', 'Me interesa la política.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['article'] });
  });

  it.each([
    'Me gusta el café, gracias.',
    'Me gusta el tenis, deporte que practico desde niño.',
    'Me gusta el helado de fresa y vainilla.',
    'Me gusta el orden y limpieza de esta casa.',
    'Me gusta leer, especialmente novelas.',
    'Me gustan deportes como el remo.',
    'El café me gusta negro.',
    'Me gusta mayo.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a favourite takes an article', () => {
  it.each([
    ['Mi color favorito es verde.', 'Mi color favorito es el verde.'],
    ['Su postre preferido es tarta de queso.', 'Su postre preferido es la tarta de queso.'],
    ['Mis frutas favoritas son peras, uvas y melón.', 'Mis frutas favoritas son las peras, las uvas y el melón.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['article'] });
  });

  it.each([
    'Mi asignatura favorita es historia.',
    'Mi ropa favorita es cómoda y barata.',
    'Mi deporte favorito es parte de mi vida.',
    'Mis favoritos son hermanos.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a subject before its verb takes an article', () => {
  it.each([
    ['Niños juegan en el patio.', 'Los niños juegan en el patio.'],
    ['Creo que música cambia la vida.', 'Creo que la música cambia la vida.'],
    ['Hoy, gente viaja más.', 'Hoy, la gente viaja más.'],
    ['Fútbol es el juego más popular.', 'El fútbol es el juego más popular.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['article'] });
  });

  it.each([
    'Miedo me da pensarlo.',
    'Pero carne no come.',
    'Fuentes cercanas aseguran que sí.',
    'Canela duerme toda la tarde.',
    'Reserva parte del sueldo.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a superlative takes an article', () => {
  it.each([
    ['Es mejor jugadora del equipo.', 'Es la mejor jugadora del equipo.'],
    ['Mi hermana es menor de la familia.', 'Mi hermana es la menor de la familia.'],
    ['Fue primera en llegar.', 'Fue la primera en llegar.'],
    ['Es ciudad más bonita del país.', 'Es la ciudad más bonita del país.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['article'] });
  });

  it.each([
    'El ruido es mayor en la ciudad.',
    'Es menor de edad.',
    'Es más típico de mi país.',
    'Es mejor persona que su hermano.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a place, a time or a part of the body takes an article', () => {
  it.each([
    ['Estoy en cocina.', 'Estoy en la cocina.'],
    ['Vivo cerca de estación.', 'Vivo cerca de la estación.'],
    ['Tengo deberes para escuela.', 'Tengo deberes para la escuela.'],
    ['Me levanto a siete.', 'Me levanto a las siete.'],
    ['Lunes tengo clase.', 'El lunes tengo clase.'],
    ['Me duele cabeza.', 'Me duele la cabeza.'],
    ['Hablé con señora García.', 'Hablé con la señora García.'],
    ['Tengo miedo de serpientes.', 'Tengo miedo de las serpientes.'],
    ['Tengo una hermana y hermano.', 'Tengo una hermana y un hermano.'],
    ['Es la razón por cual vine.', 'Es la razón por la cual vine.'],
    ['Voy al la playa.', 'Voy a la playa.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['article'] });
  });

  it.each([
    'Va de ciudad a ciudad.',
    'Huele a mar.',
    'Vivo cerca de casa.',
    'Cobro al final de mes.',
    'Hay un profesor por escuela.',
    'Empezó a cero.',
    'Tengo una amiga y compañera que se llama Ana.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a thing that is counted takes either article', () => {
  it.each([
    ['Anoche vi película.', ['una película', 'la película']],
    ['Tengo perro muy grande.', ['un perro', 'el perro']],
    ['Llegamos a castillo.', ['a un', 'al']],
  ])('offers both in %s', async (text, replacements) => {
    expect(await findMatches(text)).toMatchObject([{ replacements, pattern: 'article' }]);
  });

  it.each(['Tengo coche.', 'No veo problema.', 'Nunca leí libro tan bueno.', 'Tiene ojos azules.', 'Veo televisión.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('a profession with no modifier takes no article', () => {
  it.each([
    ['Mi tía es una dentista.', 'Mi tía es dentista.'],
    ['Quiero ser un piloto porque me gusta volar.', 'Quiero ser piloto porque me gusta volar.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['article'] });
  });

  it.each([
    'Mi tía es una dentista excelente.',
    'Mi padre es un médico de familia.',
    'Soy un profesor, no un policía.',
    '¿Quién llama? Es un periodista.',
    'Eres un actor.',
    'El ganador fue un médico.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});
