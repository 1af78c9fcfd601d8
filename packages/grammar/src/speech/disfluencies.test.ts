import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../test/correctText';

describe('a pause that a transcript does not show', () => {
  it.each([
    ['a restart', 'quiero quiero un café'],
    ['a restart', 'voy a voy a ir al cine'],
    ['a restart', 'soy de soy de irlanda'],
    ['a restart', 'la la casa es grande'],
    ['a new sentence', 'echaría de menos la música y los mensajes por otro lado dormiría mejor'],
    ['a filler', 'mi madre bueno es profesora'],
    ['a filler', 'mi casa es bueno pequeña'],
    ['a second sentence', 'me gusta es divertido'],
    ['a second sentence', 'depende en verano voy a la playa'],
    ['a second sentence', 'vivo cerca mi casa no está lejos'],
    ['a second sentence', 'como quieras a mí me da igual'],
    ['a short answer', 'casi nunca no tengo tiempo'],
    ['a short answer', 'me gusta mucho gracias'],
    ['a short answer', 'gracias para mí un café'],
    ['a vocative', 'sí me gusta profesora'],
    ['a vocative', 'y tú te gusta el cine'],
    ['a relative clause between commas', 'vivo con mi madre quien trabaja en un banco'],
  ])('accepts %s: %s', async (_, text) => {
    expect(await findMatches(text, { mode: 'speech' })).toEqual([]);
  });

  it.each([
    ['quiero voy al cine', 'quiero ir al cine'],
    ['la comida es bueno', 'la comida es buena'],
  ])('still corrects %s', async (text, expected) => {
    expect((await correctText(text, { mode: 'speech' })).corrected).toBe(expected);
  });
});
