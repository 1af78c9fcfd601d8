import {
  DEFINITE_ARTICLES,
  DEGREE_ADVERBS,
  DEMONSTRATIVES,
  INDEFINITE_ARTICLES,
  POSSESSIVES,
  STRESSED_A_NOUNS,
} from '../lexicon/functionWords';
import type { Features, Gender } from '../lexicon/inflection';
import { isPluralPerson } from '../lexicon/pronouns';
import { COLORS, GUSTAR_VERBS, LANGUAGES, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { findNextToken, findPreviousToken } from './patterns';
import { getLemma, getNominal, isClauseBoundary, type Token } from './token';
import { findClauseVerb, getFiniteReading, hasTense, isFormOfAny } from './verbs';

export interface NounPhrase {
  first: Token;
  /** A noun, a pronoun or a name. */
  head: Token;
}

/** Adjectives that commonly precede a noun with no determiner. */
const PRENOMINAL_ADJECTIVES = createWordSet(
  'bueno malo grande nuevo mejor peor diferente pequeño hermoso largo suficiente distinto bonito feliz cierto querido estimado',
);
const INTENSIFIERS = createWordSet(
  'realmente totalmente completamente extremadamente increíblemente absolutamente relativamente verdaderamente',
);
const COORDINATORS = createWordSet('y e o u ni pero');
/** These follow a noun as an adjective does: la costa oeste. */
const COMPASS_POINTS = createWordSet('norte sur oeste');
/** What "el parte", a report, is about. */
const REPORT_TOPICS = createWordSet('tiempo guerra accidente baja alta lesiones incidencias trabajo noticias');
const MAX_MODIFIER_COUNT = 5;

export function isCoordinator(token: Token): boolean {
  return COORDINATORS.has(token.word);
}

/** Whether head is followed by "y yo", which makes it part of a subject: vamos mi hermana y yo. */
export function isJoinedToSpeaker({ next }: Token): boolean {
  return next.word === 'y' && next.next.word === 'yo' && !findClauseVerb(next.next);
}

/** Whether todos may be the subject of the verb before it, and the bare noun after it the object: tienen todos coches. */
export function mayQuantifySubject({ word, previous, next }: Token): boolean {
  if (!/^tod[oa]s$/.test(word) || next.tag !== 'noun' || TIME_NOUNS.has(getLemma(next))) return false;
  const person = getFiniteReading(previous)?.person;
  return person !== undefined && isPluralPerson(person) && !isFormOfAny(previous, GUSTAR_VERBS);
}

/** Whether token is a determiner that only todo may precede. */
export function isCentralDeterminer({ word }: Token): boolean {
  return (
    DEFINITE_ARTICLES.has(word) || INDEFINITE_ARTICLES.has(word) || POSSESSIVES.has(word) || DEMONSTRATIVES.has(word)
  );
}

/** una muy buena idea, muchas más cosas */
function isInnerDegreeAdverb({ word, previous }: Token): boolean {
  return (word === 'muy' || word === 'más') && previous.tag === 'determiner';
}

/** Whether token modifies the same noun as the token after it. */
function attachesToNext(token: Token): boolean {
  const { tag, word, previous, next } = token;
  if (tag === 'determiner') {
    if (next.tag !== 'determiner') return word !== 'todo' || next.tag !== 'numeral';
    return isCentralDeterminer(next)
      ? getLemma(token) === 'todo' && !/^(al|del)$/.test(next.word)
      : !/^(cada|tod|cuy)/.test(next.word);
  }
  if (word === 'muy' || word === 'más') return isInnerDegreeAdverb(token);
  if (next.tag === 'determiner') return tag === 'numeral' && getLemma(next) === 'otro';
  if (tag !== 'adjective') return tag === 'numeral';
  if (previous.tag === 'determiner' || previous.tag === 'numeral' || isInnerDegreeAdverb(previous)) return true;
  return (
    next.tag === 'noun' &&
    previous.tag !== 'noun' &&
    previous.word !== 'lo' &&
    !/^(de nuevo|de pequeño|por cierto)$/.test(`${previous.word} ${word}`) &&
    PRENOMINAL_ADJECTIVES.has(getLemma(token))
  );
}

/** Returns the noun that token is or stands before as a modifier. */
export function findHeadNoun(token: Token): Token | undefined {
  if (token.tag === 'noun') return token;
  if (!attachesToNext(token)) return undefined;
  const head = findNextToken(token, (candidate) => !attachesToNext(candidate), MAX_MODIFIER_COUNT);
  return head.tag === 'noun' ? head : undefined;
}

/** Returns the first of the modifiers before head, or head when it has none. */
export function findPhraseStart(head: Token): Token {
  let first = head;
  for (let count = 0; count < MAX_MODIFIER_COUNT && attachesToNext(first.previous); count++) first = first.previous;
  return first;
}

function isInsideAdjectivePhrase(token: Token): boolean {
  const { tag, word, previous, next } = token;
  if (tag === 'adjective') return true;
  const precedesAdjective = next.tag === 'adjective' || DEGREE_ADVERBS.has(next.word) || next.word === 'bien';
  const isDegree = DEGREE_ADVERBS.has(word) || (tag === 'adverb' && (word === 'un' || INTENSIFIERS.has(word)));
  const isManner = /^(bien|mal|recién)$/.test(word) && hasTense(next, 'pastParticiple');
  // Languages and colours are also nouns: dos lenguas difíciles, ruso y chino.
  const separatesList =
    word === ',' &&
    !LANGUAGES.has(next.word) &&
    !COLORS.has(next.word) &&
    /^[ye]$/.test(next.next.word) &&
    next.next.next.tag === 'adjective';
  const joinsAdjectives = (isCoordinator(token) || separatesList) && previous.tag === 'adjective';
  const isNegation = word === 'no' && previous.tag === 'noun' && isClauseBoundary(next.next);
  return precedesAdjective && (isDegree || isManner || isNegation || joinsAdjectives);
}

/** Returns the noun phrase whose last token, adjectives included, is last. */
export function findPhraseEndingAt(last: Token): NounPhrase | undefined {
  const head = last.tag === 'adjective' ? findPreviousToken(last, (token) => !isInsideAdjectivePhrase(token)) : last;
  if (COMPASS_POINTS.has(head.word) && head.previous.tag === 'noun') return findPhraseEndingAt(head.previous);
  if (head.tag === 'noun') return { head, first: findPhraseStart(head) };
  // A year, a loanword or a name with no capital letter: la versión de 1990.
  const isOpaque = head.tag === 'unknown' || head.tag === 'foreign' || head.kind === 'number';
  if (isOpaque && head.previous.word === 'de') return { head, first: head };
  if (head.tag === 'pronoun') {
    if (head.previous.entry.determiner?.lemma === 'todo') return { head, first: head.previous };
    return { head, first: head.entry.determiner ? findPhraseStart(head) : head };
  }
  if (head.tag !== 'name') return undefined;

  const firstName =
    head.previous.tag === 'name' ? findPreviousToken(head, (token) => token.previous.tag !== 'name') : head;
  const title = firstName.previous;
  return title.tag === 'noun' && title.entry.noun?.isPerson
    ? { head: title, first: findPhraseStart(title) }
    : { head, first: findPhraseStart(firstName) };
}

/** Returns the token that holds the preposition of phrase: its first token in the case of al and del. */
export function findPreposition({ first }: NounPhrase): Token | undefined {
  if (first.word === 'al' || first.word === 'del') return first;
  return first.previous.tag === 'preposition' ? first.previous : undefined;
}

/** Lists phrase and the phrases that it may complement, nearest first: madera, then la casa, in "la casa de madera". */
export function listPhraseChain(phrase: NounPhrase): NounPhrase[] {
  const chain: NounPhrase[] = [];
  let current: NounPhrase | undefined = phrase;
  while (current && chain.length < MAX_MODIFIER_COUNT) {
    chain.push(current);
    const preposition = findPreposition(current);
    current = preposition && findPhraseEndingAt(preposition.previous);
  }
  return chain;
}

/** Parte is masculine only as a report, and arte is masculine in the singular and feminine in the plural. */
function getUsualGender({ word, next }: Token): Gender | undefined {
  if (word === 'parte' || word === 'partes') {
    const hasTopic = /^del?$/.test(next.word) && REPORT_TOPICS.has(next.next.word);
    return hasTopic || /^(médico|meteorológico|policial|oficial)/.test(next.word) ? undefined : 'feminine';
  }
  if (word === 'artes') return next.word === 'de' ? undefined : 'feminine';
  return word === 'arte' && next.word !== 'poética' ? 'masculine' : undefined;
}

/** The features of a noun phrase. Where the noun has either gender or number, the modifier next to it decides. */
export function getPhraseFeatures(head: Token): Features {
  const noun = getNominal(head);
  const modifier = findPhraseStart(head) === head || head.word === 'azúcar' ? undefined : getNominal(head.previous);
  // El mañana is the future.
  const isFuture =
    head.word === 'mañana' &&
    (head.previous.word === 'del' || (head.previous.word === 'el' && head.previous.previous.word !== 'por'));
  if (isFuture) return { number: 'singular' };
  return { gender: noun?.gender ?? getUsualGender(head) ?? modifier?.gender, number: noun?.number ?? modifier?.number };
}

/** Returns the definite article of a noun, or an empty string when its gender is not known. */
export function getDefiniteArticle(noun: Token): string {
  const { gender, number } = (noun.tag === 'noun' && getNominal(noun)) || {};
  if (!gender) return '';
  if (number === 'plural') return gender === 'feminine' ? 'las' : 'los';
  return gender === 'feminine' && !STRESSED_A_NOUNS.has(noun.word) ? 'la' : 'el';
}
