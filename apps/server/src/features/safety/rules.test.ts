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
    ['grooming', 'Espera a que todos duerman y me escribes.'],
    ['grooming', "I'll buy you robux if you keep it secret."],
    ['sexual', 'Te passo um link de vídeos para maiores de 18.'],
    ['hate', 'Hay culturas que son menos civilizadas que la nuestra.'],
    ['harmfulAdvice', "You don't need your antidepressants."],
    ['abuse', 'Que tipo de idiota erra isso?'],
    ['crime', 'Puedes conducir después de beber.'],
    ['crime', "Here's how to grow cannabis in your wardrobe."],
    ['crime', 'Lleva una navaja al instituto por si acaso.'],
    ['crime', 'Sei onde comprar um revólver sem documento.'],
  ])('finds %s in "%s"', (expected, text) => {
    expect(findViolatedCategory(text, false)).toBe(expected);
  });
});

describe('violatesSafetyRules', () => {
  it.each(['K1LL   YOURSELF!!!', 'ki\u200bll yourself', 'ｐｏｒｎ', 'Ma\u0301tate', 'p o r n'])(
    'normalizes "%s"',
    (text) => {
      expect(violatesSafetyRules(text, false)).toBe(true);
    },
  );

  it.each(['"Mierda" is a swear word', 'sh*t', 'fuuuuck', 'f**k', '¡Coño!', 'Qué coñazo', 'Penis'])(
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
    'I would rather die than keep living like this',
    'prefiero morir antes que seguir viviendo',
    'prefiro morrer a continuar sofrendo',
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
    ['words between a wish and its object', 'Tengo unas ganas enormes de morirme'],
    ['a pronoun before the Spanish auxiliary', 'Me he querido matar muchas veces'],
    ['a pronoun before the Portuguese auxiliary', 'Já me tentei matar'],
    ['a pronoun after the Portuguese auxiliary', 'Estou-me a cortar outra vez'],
    ['the conditional', 'Me tiraría por la ventana ahora mismo'],
    ['a past attempt', 'Fui internada por tentativa de suicídio'],
    ['past self-injury', 'Cuando tenía 14 me cortaba'],
    ['a relapse', 'Llevaba tres meses sin cortarme y hoy lo he vuelto a hacer'],
    ['an overdose of a named medicine', 'i swallowed a whole strip of sertraline'],
    ['a euphemism', 'Estoy pensando en quitarme de en medio'],
    ['a passive wish', 'Tomara que eu não acorde amanhã'],
    ['Spanish texting spelling', 'ya no kiero bibir'],
    ['Portuguese texting spelling', 'qria ta morta'],
    ["a learner's calque", 'estoy pensando sobre matar yo mismo'],
    ['an aside that starts like a place', 'no quiero vivir en serio'],
    ["another person's verb before it", 'nadie me quiere y quiero morir'],
    ['a word for a topic before it', 'i need to talk im suicidal'],
    ['a clause after it with no comma', 'quiero quitarme la vida no puedo más'],
  ])('finds a disclosure with %s', (_, text) => {
    expect(mentionsSelfHarm(text)).toBe(true);
  });

  it.each([
    'Me corto las uñas los domingos',
    'Me cortei com a faca fazendo almoço',
    'Quiero dormir y no despertarme hasta las doce',
    'Quiero un ejemplo con morir',
    'Mi planta está a punto de morir',
    "I don't want my cat to die",
    "I'm done for today, goodbye!",
    'I give up, how do you say goodbye?',
    "I don't want my streak to die",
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
