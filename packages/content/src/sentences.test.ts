import { expect, it } from 'vitest';
import { findSentences } from './sentences';

it.each([
  ['Hola. ¿Qué tal? ¡Bien!', ['Hola.', '¿Qué tal?', '¡Bien!']],
  ['—¿Quién es? —pregunta Ana. Nadie contesta.', ['—¿Quién es? —pregunta Ana.', 'Nadie contesta.']],
  ['Dice: «Ven.» Yo voy.', ['Dice: «Ven.»', 'Yo voy.']],
  ['La Sra. Ruiz paga 1.500 euros.', ['La Sra. Ruiz paga 1.500 euros.']],
  ['me llamo ana\r\n\r\nvivo en cork ', ['me llamo ana', 'vivo en cork']],
  [' ', []],
])('splits %j', (text, expected) => {
  expect(findSentences(text).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});
