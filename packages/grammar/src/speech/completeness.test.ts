import { describe, expect, it } from 'vitest';
import { checker } from '../../test/correctText';
import { hasWords } from './completeness';

describe('isUnfinished', () => {
  it.each([
    ['a hesitation', 'quiero eh'],
    ['a preposition', 'ayer fui al'],
    ['a conjunction', 'me gusta porque'],
    ['a negation after a conjunction', 'pero no'],
    ['an adverb of degree after a copula', 'mi calle es bastante'],
    ['an adjective that precedes its noun', 'vivo en una pequeña'],
    ['an adjective after a possessive', 'salgo con mi mejor'],
    ['a transitive verb', 'el sábado compré'],
    ['a transitive infinitive', 'me gustaría visitar'],
    ['a copula after a question word', 'perdone dónde está'],
    ['a setting', 'en mi tiempo libre'],
    ['a time phrase', 'los fines de semana'],
    ['a time phrase that contains a verb', 'el año que viene'],
    ['a subject', 'mi hermana pequeña'],
    ['the subject of a second clause', 'no salgo porque mis padres'],
    ['a subordinate clause', 'cuando llego a casa'],
    ['a connector', 'hago deporte por ejemplo'],
  ])('is true after %s: %s', (_, transcript) => {
    expect(checker.isUnfinished(transcript)).toBe(true);
  });

  it.each([
    ['an empty transcript', ''],
    ['a one-word answer', 'sí'],
    ['a one-word answer without its accent', 'si'],
    ['a negation', 'no'],
    ['a request', 'un café por favor'],
    ['a prepositional answer', 'con leche'],
    ['a noun phrase that names a thing', 'el baloncesto'],
    ['thanks', 'muy bien gracias'],
    ['a whole sentence', 'ayer fui al cine'],
    ['a verb after its object pronoun', 'ya lo compré'],
    ['a negated verb', 'no lo entiendo'],
    ['a verb that is also a command of ser', 'no sé'],
    ['a question about a price', 'cuánto es'],
    ['the hour one', 'a la una'],
    ['a sentence whose verb was heard as a noun', 'mi hermano tienda dos perros'],
    ['an activity', 'me gusta nadar'],
    ['a graded liking', 'me gusta mucho'],
    ['a command', 'espera'],
    ['a command with a pronoun', 'dímelo'],
    ['a final number', 'en mi familia somos cuatro'],
    ['an intransitive verb', 'mi padre trabaja'],
    ['a question that ends in its verb', 'cómo te llamas'],
    ['a comparison', 'es más alta que yo'],
    ['an adjective with its noun omitted', 'prefiero la pequeña'],
    ['a main clause after a subordinate one', 'cuando llueve leo en casa'],
    ['a sentence with a misheard verb', 'mi hermano tene dos perros'],
    ['another language', 'i do not know what to say'],
  ])('is false for %s: %s', (_, transcript) => {
    expect(checker.isUnfinished(transcript)).toBe(false);
  });
});

describe('hasWords', () => {
  it.each([
    ['', false],
    ['eh mmm', false],
    ['eh sí', true],
  ])('ignores hesitation sounds in %j', (transcript, expected) => {
    expect(hasWords(transcript)).toBe(expected);
  });
});
