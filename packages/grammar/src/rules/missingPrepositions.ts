import { REFLEXIVE_PRONOUNS } from '@coach/spanish';
import { findHeadNoun } from '../analysis/nounPhrases';
import { hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject, hasHumanSubject } from '../analysis/subjects';
import { getLemma, isPersonNoun, skipAdverbsBefore, type Token } from '../analysis/token';
import { findConjugatedVerb, getFiniteReading, isFiniteVerb, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { LINKING_VERBS, PARTITIVE_NOUNS, PLACE_NOUNS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import { explainGovernment } from './prepositions';
import { prependPreposition, type Finding, type Rule } from './rule';

const PREPOSITIONS_BEFORE_INFINITIVE = createWordMap(`
  ir:a empezar:a comenzar:a aprender:a enseñar:a ayudar:a invitar:a atrever:a volver:a obligar:a acostumbrar:a
  tratar:de acabar:de terminar:de parar:de insistir:en tardar:en`);
const PREPOSITIONS_BEFORE_NOUN = createWordMap('salir:de entrar:en llegar:a regresar:a viajar:a convertir:en');
const ROOM_NOUNS = createWordSet('casa cuarto sala habitación clase apartamento cocina edificio país');
const DE_QUE_VERBS = createWordSet('acordar enterar asegurar alegrar');
const RELATIONAL_ADVERBS = createWordSet('cerca lejos dentro debajo encima detrás delante enfrente alrededor');

function insertPreposition(token: Token, preposition: string): Finding {
  const replacement = prependPreposition(preposition, token.next);
  return { pattern: 'preposition', first: token.next, replacement, reason: explainGovernment(token.word, preposition) };
}

function findDefiniteComplement({ next }: Token): Token | undefined {
  const head = /^(el|la|los|las|mis?|sus?|tus?)$/.test(next.word) ? findHeadNoun(next) : undefined;
  return head && !TIME_NOUNS.has(getLemma(head)) && !isFiniteVerb(head.next) ? head : undefined;
}

/** voy comer, trato estudiar */
function checkMissingPreposition(token: Token): Finding | undefined {
  const infinitive =
    token.tag === 'verb' && isInfinitive(token.next)
      ? token.entry.verbs.find((reading) => PREPOSITIONS_BEFORE_INFINITIVE.has(reading.infinitive))?.infinitive
      : undefined;
  const preposition = infinitive && PREPOSITIONS_BEFORE_INFINITIVE.get(infinitive);
  // The infinitive may be the subject or the predicate: mi error fue salir, me ayuda dormir bien.
  const verb = findConjugatedVerb(token) ?? token;
  const mayBeSubject = infinitive === 'ayudar' && getFiniteReading(verb)?.person === '3s' && !findSubject(verb);
  if (!preposition || mayBeSubject || /^(fue|fuera|fuese|fueron|ve)$/.test(token.word)) return undefined;
  return {
    pattern: 'preposition',
    first: token,
    replacement: `${token.word} ${preposition}`,
    reason: explainGovernment(infinitive, preposition),
  };
}

/** vivo cerca la playa */
function checkPlaceAdverb(token: Token): Finding | undefined {
  if (!RELATIONAL_ADVERBS.has(token.word) || !findDefiniteComplement(token)) return undefined;
  const verb = skipAdverbsBefore(token);
  const isIntransitive = isFormOf(verb, 'estar') || isFormOf(verb, 'vivir');
  return isIntransitive && (hasHumanSubject(verb) || findSubject(verb)) ? insertPreposition(token, 'de') : undefined;
}

/** después comer */
function checkTimeAdverb(token: Token): Finding | undefined {
  if (token.word !== 'antes' && token.word !== 'después') return undefined;
  const head = /^(el|la|mis?|sus?|est[ea])$/.test(token.next.word) ? findHeadNoun(token.next) : undefined;
  const isOpeningPhrase =
    token.previous.tag === 'boundary' &&
    head?.next.word === ',' &&
    !isPersonNoun(head) &&
    /^(verb|clitic|pronoun)$/.test(head.next.next.tag);
  if (isOpeningPhrase) return insertPreposition(token, 'de');
  if (!isInfinitive(token.next)) return undefined;
  const mayContinueInfinitive =
    hasPreviousToken(token, isInfinitive) || ['preposition', 'verb'].includes(token.previous.tag);
  return mayContinueInfinitive ? undefined : insertPreposition(token, 'de');
}

/** The noun may instead be the subject (vamos la familia), or a predicate where ir and ser share a form (fui el primero). */
function isDestination(verb: Token, noun: Token): boolean {
  const { word, entry } = noun;
  if (PLACE_NOUNS.has(word)) return true;
  if (getLemma(noun) === 'clase') return !/^(fuimos|vamos)$/.test(verb.word);
  const mayBeSubject = isPersonNoun(noun) || PARTITIVE_NOUNS.has(word) || word === 'familia';
  return entry.isListed && !entry.adjective && !mayBeSubject && !verb.word.startsWith('fu');
}

/** asisto la clase, voy la playa */
function checkDestination(token: Token): Finding | undefined {
  if (!isFormOf(token, 'asistir') && !/^(voy|vas|vamos|fui|fuimos|íbamos|iré|iremos|iríamos|ir)$/.test(token.word))
    return undefined;
  const head = findDefiniteComplement(token);
  return head && isDestination(token, head) ? insertPreposition(token, 'a') : undefined;
}

function takesDeQue(token: Token): boolean {
  const { word, previous } = token;
  if (word === 'miedo') return isFormOf(previous, 'tener');
  if (word === 'cuenta' || word === 'pesar') {
    return word === 'cuenta' ? isFormOf(previous, 'dar') : previous.word === 'a';
  }
  const person = isFormOfAny(token, DE_QUE_VERBS) ? getFiniteReading(token)?.person : undefined;
  // Se acordó que is the impersonal of acordar, "it was agreed that".
  return person !== undefined && previous.word === REFLEXIVE_PRONOUNS[person] && previous.word !== 'se';
}

/** me di cuenta que, un poco miedo */
function checkMissingDe(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const isClause = next.word === 'que' && takesDeQue(token);
  const isQuantity =
    word === 'poco' &&
    previous.word === 'un' &&
    next.tag === 'noun' &&
    !next.entry.adjective &&
    !isFormOfAny(previous.previous, LINKING_VERBS);
  return isClause || (isQuantity && next.entry.isListed) ? insertPreposition(token, 'de') : undefined;
}

/** salgo mi casa, entramos la tienda, quiero convertirme un médico */
function checkVerbComplement(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  const preposition = reading && PREPOSITIONS_BEFORE_NOUN.get(reading.infinitive);
  const head =
    preposition && token.next.tag === 'determiner' && !/^(al|del)$/.test(token.next.word)
      ? findHeadNoun(token.next)
      : undefined;
  if (!reading || !preposition || !head) return undefined;

  const needsPreposition =
    reading.infinitive === 'convertir'
      ? reading.pronouns.includes('me') && isPersonNoun(head)
      : (PLACE_NOUNS.has(head.word) || ROOM_NOUNS.has(head.word)) && hasHumanSubject(token);
  return needsPreposition ? insertPreposition(token, preposition) : undefined;
}

export const missingPrepositionRules: Rule[] = [
  { check: checkMissingPreposition, tags: ['verb'] },
  { check: checkPlaceAdverb, tags: ['adverb'] },
  { check: checkTimeAdverb, tags: ['adverb'] },
  { check: checkDestination, tags: ['verb'] },
  { check: checkMissingDe },
  { check: checkVerbComplement, tags: ['verb'] },
];
