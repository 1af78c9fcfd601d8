import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitSentences } from './sentences';

const listSentences = (deltas) => Readable.from(splitSentences(deltas)).toArray();

it.each([
  [['Son 3.50 euros.', ' ¿Algo más?']],
  [['El Sr. García y la Dra. Ruiz no están.', ' Lo siento.']],
  [['Vive en EE. UU. con J. Pérez.']],
  [['Dijo: «¡Hola!»', ' ¿Y tú?']],
  [['Pues… no lo sé.']],
  [['Tengo 15.', ' ¿Y tú?']],
  [['Dos usos:', '\n1. Ser', '\n2. Estar']],
])('splits a stream of single characters into %j', async (expected) => {
  expect(await listSentences([...expected.join('')])).toEqual(expected);
});

it('yields sentences that join to the input', async () => {
  const deltas = fc.array(fc.constantFrom('Hola', 'sr', ' ', '.', '?', '\n', '3', '»', '¿'), { maxLength: 30 });
  const property = fc.asyncProperty(deltas, async (input) => (await listSentences(input)).join('') === input.join(''));

  await fc.assert(property, { seed: 1 });
});
