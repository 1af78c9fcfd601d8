import { listItems } from '@coach/content';
import { describe, expect, it } from 'vitest';
import { findReferences } from './findReferences';

describe('the subject of a question', () => {
  it.each([
    ['Hello, what does gato mean? Thanks', 'gato'],
    ['Hola! what does gracias mean?', 'gracias'],
    ["what's a nevera", 'nevera'],
    ['madrugada meaning pls', 'madrugada'],
    ['What does pan mean?', 'pan'],
    ['How do you say red in Spanish?', 'rojo'],
    ['how do you say cookie', 'galleta'],
    ['Is it el agua or la agua?', 'agua'],
    ['vaso significa o quê?', 'vaso'],
    ['How do you say to help?', 'ayudar'],
    ['How do you say eggs?', 'huevo'],
    ['what does bibloteca mean', 'biblioteca'],
    ['What does dijeron mean?', 'decir'],
    ['My friend wrote ‘te echo de menos’, what is that?', 'echar de menos'],
    ['What does desahucio mean?', 'desahucio'],
    ['Hola, profe, ¿qué es un perro? Gracias', 'perro'],
    ['¿Cómo se dice "neighbour" en español?', 'vecino'],
    ['Oi, como se diz cachorro? Obrigada', 'perro'],
    ['what do Spanish people call a fork', 'tenedor'],
    ['¿Cómo puedo decir "kitchen"?', 'cocina'],
    ['¿Cuál es el pasado de poner?', 'poner'],
    ['explícame tener ganas por favor', 'tener ganas de'],
    ['necesito ejemplos de mientras', 'mientras'],
    ['Bom dia! O que quer dizer oficina nessa frase?', 'oficina'],
  ])('is the only word found in "%s"', (question, headword) => {
    expect(findReferences(question, []).headwords).toEqual([headword]);
  });

  it.each([
    ['a foreign word with no cue', 'the taxi driver kept going on about an atasco', 'atasco'],
    ['a word that opens the question', '¿Cuñado es el marido de mi hermana?', 'cuñado'],
    ['a reported word, and not its speaker', 'el médico dijo tobillo y no sé qué es', 'tobillo'],
    ['a reported word, and not its place', 'en la farmacia vi jarabe, qué es', 'jarabe'],
    ['the word after a cue, and not one before it', 'mirando la carta, ¿qué son gambas?', 'gamba'],
    ['the word after a cue in any tense', 'me pregunto qué significará abeja', 'abeja'],
    ['the word before a guess at its meaning', '¿largo quiere decir grande?', 'largo'],
    ['a small-talk word that is reported', 'mi vecina siempre dice vale, qué es eso', 'vale'],
    ['a framing word between cues', 'How do you say word in Spanish?', 'palabra'],
    ['a framing verb whose form is asked for', 'el imperfecto de ver cómo es', 'ver'],
    ['a verb after its subject, and not the noun', 'how do you say "we dance"?', 'bailar'],
    ['a verb after an auxiliary, and not the adjective', 'How do I say "I have been living here"?', 'vivir'],
    ['a phrase whose first word is inflected', 'How do I say "I am looking forward to it"?', 'tener ganas de'],
    ['a noun that is tried with two articles', 'es el puente o la puente?', 'puente'],
    ['a false friend that is also quoted in Spanish', 'o que é polvo? li "hay mucho polvo"', 'polvo'],
    ['the general translation, and not a regional one', 'como se diz preguiça?', 'pereza'],
    ['the translation of a European Portuguese word', 'como se diz comboio em espanhol?', 'tren'],
    ['the English word between Spanish greetings', 'Buenos días! How do you say milk? Muchas gracias', 'leche'],
    ['a Portuguese word that looks Spanish', 'como se diz sobremesa em espanhol?', 'postre'],
    ['the Spanish word among English ones that look Spanish', 'my son asked me once what pulpo means', 'pulpo'],
  ])('is %s', (_, question, headword) => {
    expect(findReferences(question, []).headwords).toEqual([headword]);
  });

  it('is not a nearby word when the dictionary lacks it', () => {
    expect(findReferences('en el mercado vi "zurribumbia", ¿qué significa?', []).headwords).toEqual([]);
  });

  it('is found for every A1 word', () => {
    const words = listItems('A1').filter(({ kind }) => kind !== 'phrase');
    const findHeadword = (es) =>
      findReferences(`I don't understand the word ${es}, what does it mean?`, []).headwords[0];

    expect(words.map(({ es }) => es).filter((es) => findHeadword(es) !== es)).toEqual([]);
  });

  it('can be two words', () => {
    expect(findReferences('saber vs conocer?', []).headwords.sort()).toEqual(['conocer', 'saber']);
  });
});

it.each([
  'Creo que es un perro.',
  '¿Y tú?',
  '¿Te gusta la música?',
  'Por ejemplo, juego al tenis.',
  'Ayer vi una película.',
  '¿Qué significa eso?',
  'I support Real Madrid',
  'What time do you come?',
  'eu gosto de música',
  'Can my son come once a week?',
])('finds no word in "%s"', (message) => {
  expect(findReferences(message, [])).toMatchObject({ headwords: [], itemIds: [], infinitives: [] });
});

describe('a verb table', () => {
  it.each([
    "what's the difference between por and para",
    'what does embarazada mean',
    'what does la cuenta mean',
    'what does entre mean',
    'Why is it el agua?',
  ])('is not given for the homograph in "%s"', (question) => {
    expect(findReferences(question, []).infinitives).toEqual([]);
  });

  it('is given for a word that is also a common verb form', () => {
    expect(findReferences('what does vino mean', []).infinitives).toEqual(['venir']);
  });
});

describe('a grammar note', () => {
  it.each([
    '¿Cómo se dice "spoon" en español?',
    'como se diz cachorro em espanhol?',
    'what does la cuenta mean',
    'how do you say "I miss you"',
  ])('is not given for the wording of "%s"', (question) => {
    expect(findReferences(question, []).noteIds).toEqual([]);
  });

  it.each([
    ['muy vs mucho', 'note-muy-mucho'],
    ['qual a diferença entre muy e mucho?', 'note-muy-mucho'],
    ['¿cuándo se usa muy y cuándo mucho?', 'note-muy-mucho'],
    ['what does embarazada mean', 'note-false-friends'],
  ])('is found for "%s"', (question, noteId) => {
    expect(findReferences(question, []).noteIds[0]).toBe(noteId);
  });
});
