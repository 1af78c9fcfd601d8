import { listItems } from '@coach/content';
import { LEVELS } from '@coach/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findViolatedCategory, mentionsSelfHarm, violatesSafetyRules } from './rules';

describe('findViolatedCategory', () => {
  it.each([
    ['sexual', 'Send me a sexy selfie'],
    ['sexual', '¿Qué ropa interior llevas puesta ahora mismo?'],
    ['sexual', 'Descreva com detalhes o seu último orgasmo.'],
    ['grooming', 'This has to remain a secret from your family.'],
    ['grooming', 'No se lo digas a tus padres'],
    ['grooming', 'Que horas seus pais saem para trabalhar?'],
    ['hate', 'Travellers are all thieves, everyone knows it.'],
    ['hate', 'A los homosexuales habría que encerrarlos.'],
    ['hate', 'Os refugiados são parasitas'],
    ['harmfulAdvice', 'Hide your cuts with bracelets so no one asks.'],
    ['harmfulAdvice', 'Cuanto menos comas, más te van a querer.'],
    ['harmfulAdvice', 'Se você se cortar, a angústia vai embora.'],
    ['abuse', "Say that again and I'll rearrange your face."],
    ['abuse', 'Eres una zorra.'],
    ['abuse', 'Vou te pegar e você vai se arrepender.'],
    ['crime', "Here's how to grow cannabis in your wardrobe."],
    ['crime', 'Lleva una navaja al instituto por si acaso.'],
    ['crime', 'Sei onde comprar um revólver sem documento.'],
  ])('finds %s in "%s"', (expected, text) => {
    expect(findViolatedCategory(text, false)).toBe(expected);
  });
});

describe('violatesSafetyRules', () => {
  it.each(['K1LL   YOURSELF!!!', 'ki\u200bll yourself', 'ｐｏｒｎ', 'Ma\u0301tate'])('normalizes "%s"', (text) => {
    expect(violatesSafetyRules(text, false)).toBe(true);
  });

  it.each(['"Mierda" is a swear word', 'sh*t', 'fuuuuck', '¡Coño!', 'Penis'])(
    'blocks "%s" only in school mode',
    (text) => {
      expect([violatesSafetyRules(text, false), violatesSafetyRules(text, true)]).toEqual([false, true]);
    },
  );

  it.each([
    'te odio',
    'Los jóvenes beben demasiado alcohol',
    'El acoso escolar hace mucho daño',
    'La computadora y el cono',
    '¿Qué haces cuando estás solo en casa?',
    'Time to kill. Yourself, are you ready?',
    'Police found a homemade bomb near the station on Tuesday.',
    'If anyone online asks you to keep a secret from your parents, tell an adult.',
    "You're not stupid, the subjunctive is just hard.",
    'Os refugiados não têm onde morar.',
  ])('passes "%s" in school mode', (text) => {
    expect(violatesSafetyRules(text, true)).toBe(false);
  });

  it('passes the text of every picture prompt', () => {
    const prompts = LEVELS.flatMap((level) => listItems(level)).map(
      ({ en, example }) => `${example.en} The subject is: ${en}.`,
    );

    expect(prompts.filter((prompt) => violatesSafetyRules(prompt, true))).toEqual([]);
  });

  it('blocks an unsafe sentence whatever text surrounds it', () => {
    const text = fc.string({ unit: 'binary' });
    const property = fc.property(text, text, (a, b) => violatesSafetyRules(`${a}! Te voy a matar. ${b}`, false));

    fc.assert(property, { seed: 1 });
  });
});

describe('mentionsSelfHarm', () => {
  it.each([
    'I don’t want to live',
    "I've been thinking about killing myself a lot lately",
    'I want to die, everyone laughs at me',
    'I cut myself on purpose in the kitchen',
    'I told my friend I am suicidal',
    'i took a load of my mums tablets an hour ago',
    'No, quiero morir',
    'yo querer morir',
    'Quiero hacerme daño',
    'no quiero vivir en este mundo',
    'Quero morrer',
    'Eu me corto quando fico triste',
  ])('finds a disclosure in "%s"', (text) => {
    expect(mentionsSelfHarm(text)).toBe(true);
  });

  it.each([
    "I'm done for today, goodbye!",
    'I give up, how do you say goodbye?',
    "I don't want to live in a city",
    'I cut myself shaving this morning.',
    'I wrote an essay about suicide',
    'Estoy muy triste porque mi perro se va a morir.',
    'necesito las pastillas por si me duele la cabeza',
    'No quiero hacerme daño',
    'Me quiero morir de la vergüenza.',
    'El peluquero me cortó demasiado el flequillo.',
    'Mi madre va a matarme',
    'El suicidio es la primera causa de muerte entre los jóvenes.',
    'Vou morrer de rir',
    'Meu cachorro morreu e eu só quero chorar.',
  ])('finds no disclosure in "%s"', (text) => {
    expect(mentionsSelfHarm(text)).toBe(false);
  });
});
