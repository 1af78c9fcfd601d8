import { describe, expect, it } from 'vitest';
import { isAccepted } from '../../test/isAccepted';

describe.each(['en', 'pt'])('with a prompt in %s', (lang) => {
  it.each([
    ['I only want two kilos.', 'Solo quiero dos kilos.', 'Solamente quiero dos kilos.'],
    ['I got a job.', 'Conseguí trabajo.', 'Conseguí empleo.'],
    ['How much is the bread?', '¿Cuánto cuesta el pan?', '¿Cuánto vale el pan?'],
    ["I haven't finished.", 'No he terminado.', 'No he acabado.'],
    ['It happened at three.', 'Ocurrió a las tres.', 'Sucedió a las tres.'],
    ['It happened at three.', 'Ocurrió a las tres.', 'Pasó a las tres.'],
  ])('accepts for "%s" (%s) the synonym in "%s"', (en, es, answer) => {
    expect(isAccepted({ en, es }, answer, lang)).toBe(true);
  });

  it.each([
    ['My aunt lives alone.', 'Mi tía vive sola.', 'Mi tía vive solamente.'],
    ['I have a lot of work.', 'Tengo mucho trabajo.', 'Tengo mucho empleo.'],
    ['Put the oil on the table.', 'Pon el aceite en la mesa.', 'Mete el aceite en la mesa.'],
    ["I'm staying at home.", 'Me quedo en casa.', 'Me alojo en casa.'],
    ['What do you think of my plan?', '¿Qué piensas de mi plan?', '¿Qué crees de mi plan?'],
    ["It's worth it.", 'Vale la pena.', 'Cuesta la pena.'],
    ["I've just had a shower.", 'Acabo de ducharme.', 'Termino de ducharme.'],
  ])('rejects for "%s" (%s) the synonym of another sense in "%s"', (en, es, answer) => {
    expect(isAccepted({ en, es }, answer, lang)).toBe(false);
  });
});

it.each([
  ['Carry straight on.', 'Sigue todo recto.', 'Sigue todo todo recto.'],
  ['Happy birthday, Ana!', '¡Feliz cumpleaños, Ana!', '¡Alegre cumpleaños, Ana!'],
  ['I found out the next day.', 'Me enteré al día siguiente.', 'Me enteré al día próximo.'],
  ['It rained and so I left.', 'Llovió y por eso salí.', 'Llovió y así que salí.'],
])('rejects for "%s" (%s) the partly replaced expression in "%s"', (en, es, answer) => {
  expect(isAccepted({ en, es }, answer)).toBe(false);
});

it('accepts a replacement of a whole fixed expression', () => {
  expect(isAccepted({ en: 'Carry straight on.', es: 'Sigue todo recto.' }, 'Sigue derecho.')).toBe(true);
});

it.each([
  ['I tried to call you.', 'Intenté llamarte.', 'Traté de llamarte.', true],
  ['Try it again.', 'Inténtalo otra vez.', 'Trátalo de otra vez.', false],
  ['I ate the fish.', 'Comí el pescado.', 'Me comí el pescado.', true],
  ['I ate fish.', 'Comí pescado.', 'Me comí pescado.', false],
  ["She's going to the beach.", 'Va a la playa.', 'Se va a la playa.', true],
  ["It's going to rain.", 'Va a llover.', 'Se va a llover.', false],
])('judges for "%s" (%s) the complement in "%s" as %s', (en, es, answer, expected) => {
  expect(isAccepted({ en, es }, answer)).toBe(expected);
});

it.each([
  ['I chose the coat.', 'Elegí el abrigo.', 'Escogí el abrigo.', 'Escogé el abrigo.'],
  ['This girl works here.', 'Esta chica trabaja aquí.', 'Esta muchacha trabaja aquí.', 'Este muchacha trabaja aquí.'],
  ['They are in a hurry.', 'Tienen prisa.', 'Están apurados.', 'Están apurado.'],
  ['I buy postcards.', 'Compro postales.', 'Compro tarjetas postales.', 'Compro tarjetas postal.'],
  [
    'My school was far.',
    'Mi escuela estaba lejos.',
    'Mi escuela se encontraba lejos.',
    'Mi escuela me encontraba lejos.',
  ],
  [
    'Add the vegetables last.',
    'Añade las verduras al final.',
    'Añade los vegetales al final.',
    'Añade los vegetales a la final.',
  ],
])('inflects the synonym for "%s" (%s) as "%s", not as "%s"', (en, es, validAnswer, invalidAnswer) => {
  expect(isAccepted({ en, es }, validAnswer)).toBe(true);
  expect(isAccepted({ en, es }, invalidAnswer)).toBe(false);
});

it.each([
  ['The metro is faster.', 'El metro es más rápido.', 'El metro es más rápidamente.'],
  ['I had a happy childhood.', 'Tuve una infancia feliz.', 'Tuve una infancia contenta.'],
  ["Maybe I'm wrong.", 'Quizá me equivoque.', 'A lo mejor me equivoque.'],
  ["It's necessary to sign.", 'Es preciso firmar.', 'Es necesito firmar.'],
  ['I need two eggs.', 'Me hacen falta dos huevos.', 'Me son necesario dos huevos.'],
  ["I can't sleep.", 'No puedo dormir.', 'No puedo quedar dormido.'],
  ['The party was a success.', 'La fiesta fue un éxito.', 'La fiesta marchó un éxito.'],
])('rejects for "%s" (%s) the synonym with another syntax in "%s"', (en, es, answer) => {
  expect(isAccepted({ en, es }, answer)).toBe(false);
});

it.each([
  ['My colleagues are busy.', 'Mis colegas están ocupados.', 'Mis compañeras están ocupados.'],
  ['She has a lot of books.', 'Tiene un montón de libros.', 'Tiene muchas libros.'],
  ['The dark-haired girl sings.', 'La chica de pelo oscuro canta.', 'La chica moreno canta.'],
  ['None of them came.', 'Ninguno de ellos vino.', 'Ninguno de ellas vino.'],
])('rejects for "%s" (%s) the lost agreement in "%s"', (en, es, answer) => {
  expect(isAccepted({ en, es }, answer)).toBe(false);
});
