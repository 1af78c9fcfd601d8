import { findHeadNoun } from '../analysis/nounPhrases';
import { findSubject, hasHumanSubject } from '../analysis/subjects';
import { existsBefore, getLemma, isPersonNoun, skipAdverbsBefore, type Token } from '../analysis/token';
import { isFiniteVerb, isFormOf, isInfinitive } from '../analysis/verbs';
import { PARTITIVE_NOUNS, PLACE_NOUNS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import { explainGovernment } from './prepositions';
import { prependPreposition, type Finding, type Rule } from './rule';

const PREPOSITIONS_BEFORE_INFINITIVE = createWordMap(`
  ir:a empezar:a comenzar:a aprender:a enseñar:a ayudar:a invitar:a atrever:a volver:a obligar:a acostumbrar:a
  tratar:de acabar:de terminar:de parar:de insistir:en tardar:en`);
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
  const mayBeSubject =
    infinitive === 'ayudar' && !/^[12]|3p/.test(token.entry.verbs[0]?.person ?? '') && !findSubject(token);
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
    existsBefore(token, isInfinitive) || ['preposition', 'verb'].includes(token.previous.tag);
  return mayContinueInfinitive ? undefined : insertPreposition(token, 'de');
}

/** asisto la clase, voy la playa */
function checkDestination(token: Token): Finding | undefined {
  if (!isFormOf(token, 'asistir') && !/^(voy|vamos|fui|fuimos|ir)$/.test(token.word)) return undefined;
  const head = findDefiniteComplement(token);
  const isDestination =
    head &&
    (PLACE_NOUNS.has(head.word) ||
      (!token.word.startsWith('fu') &&
        head.entry.isListed &&
        !isPersonNoun(head) &&
        !head.entry.adjective &&
        !PARTITIVE_NOUNS.has(head.word) &&
        head.word !== 'familia') ||
      (getLemma(head) === 'clase' && token.word !== 'fuimos'));
  return isDestination ? insertPreposition(token, 'a') : undefined;
}

/** me di cuenta que, un poco miedo */
function checkMissingDe(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const isRealization = word === 'cuenta' && next.word === 'que' && isFormOf(previous, 'dar');
  const isQuantity =
    word === 'poco' &&
    previous.word === 'un' &&
    next.tag === 'noun' &&
    !next.entry.adjective &&
    !['ser', 'estar', 'sentir', 'parecer'].some((verb) => isFormOf(previous.previous, verb));
  return isRealization || (isQuantity && next.entry.isListed) ? insertPreposition(token, 'de') : undefined;
}

export const missingPrepositionRules: Rule[] = [
  { check: checkMissingPreposition, tags: ['verb'] },
  { check: checkPlaceAdverb, tags: ['adverb'] },
  { check: checkTimeAdverb, tags: ['adverb'] },
  { check: checkDestination, tags: ['verb'] },
  { check: checkMissingDe },
];
