import {
  anyOf,
  canBeAdjective,
  findConjugatedVerb,
  findFollowingNoun,
  findNextClauseVerb,
  findSubject,
  getLemma,
  getPerson,
  hasAttachedPronoun,
  hasHumanSubject,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isClitic,
  isCoordinator,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isListed,
  isNoun,
  isPersonNoun,
  isPlainDeterminer,
  isPrecededBy,
  isPreposition,
  isReflexive,
  isVerb,
  listAttachedPronouns,
  noneOf,
  precedesOwnVerb,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { ADJECTIVES, ADVERBS, DETERMINERS, NOUNS, VERBS } from '../../data/wordClasses';
import { PREPOSITIONS_BEFORE_INFINITIVE, PREPOSITIONS_BEFORE_NOUN } from '../../lexicon/functionWords';
import { appendWord, prependWord } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

const DE_QUE_EXPRESSIONS = readMap('tables/de-que-expressions.tsv', 'word', 'precedingWord');

function requirePreposition(governor: Token, preposition: string): Finding | undefined {
  return createFinding('government', prependWord(preposition, governor.next), { governor, preposition });
}

function findDefiniteComplement(governor: Token): Token | undefined {
  const head = findFollowingNoun(governor, DETERMINERS.identifying);
  return head && !isAnyOf(head, NOUNS.time, NOUNS.openingAdverbial, precedesOwnVerb) ? head : undefined;
}

/** The infinitive after verb may be its predicate or its subject: mi error fue salir, me ayuda dormir bien. */
function mayTakeBareInfinitive(verb: Token): boolean {
  const conjugatedVerb = findConjugatedVerb(verb) ?? verb;
  const lacksSubject = getPerson(conjugatedVerb) === '3s' && !findSubject(conjugatedVerb);
  return isIn(verb, VERBS.irHomograph) || (isAnyOf(verb, 'ayudar', 'tardar') && lacksSubject);
}

/** Some verbs take a preposition before an infinitive: voy comer, trato estudiar. */
function checkVerbBeforeInfinitive(verb: Token): Finding | undefined {
  if (!isVerb(verb) || !isInfinitive(verb.next)) return undefined;
  const reading = verb.entry.verbs.find(({ infinitive }) => PREPOSITIONS_BEFORE_INFINITIVE.has(infinitive));
  const preposition = reading && PREPOSITIONS_BEFORE_INFINITIVE.get(reading.infinitive);
  // In America, acostumbrar takes its preposition only when it is pronominal: acostumbro leer.
  const isHabitual = isFormOf(verb, 'acostumbrar') && !hasPreviousToken(verb, isClitic, 3) && !hasAttachedPronoun(verb);
  if (!preposition || isHabitual || mayTakeBareInfinitive(verb)) return undefined;
  return createFinding('government', appendWord(verb, preposition), { governor: reading.infinitive, preposition });
}

/** An adverb of place takes "de" before its complement: vivo cerca la playa. */
function checkPlaceAdverb(adverb: Token): Finding | undefined {
  if (!isIn(adverb, ADVERBS.relativePlace) || !findDefiniteComplement(adverb)) return undefined;
  // The noun can be neither subject nor object when an intransitive verb already has a subject.
  const verb = skipBackward(adverb, isAdverb);
  const hasAllArguments = isAnyOf(verb, 'estar', 'vivir') && (hasHumanSubject(verb) || findSubject(verb) !== undefined);
  return hasAllArguments ? requirePreposition(adverb, 'de') : undefined;
}

/** A phrase between an opening adverb and the comma before a clause is its complement: Después la cena, salimos. */
function opensAdverbialWithNoun(adverb: Token): boolean {
  const head = hasPreviousToken(adverb, isVerb) ? undefined : findFollowingNoun(adverb, isPlainDeterminer);
  if (!head || isAnyOf(head, isPersonNoun, NOUNS.sentient)) return false;
  const comma = skipForward(head, isAdjective, isAdverb);
  return comma.word === ',' && findNextClauseVerb(comma) !== undefined;
}

/** Whether adverb may only order the items of a list: tengo clase y después entrenar. */
function mayContinueList(adverb: Token): boolean {
  const opensLastItem = isCoordinator(adverb.previous) && !hasNextToken(adverb, isFiniteVerb);
  return opensLastItem || hasPreviousToken(adverb, isInfinitive) || isAnyOf(adverb.previous, isPreposition, isVerb);
}

/** "Antes" and "después" take "de" before their complement: después comer, Después la cena, salimos. */
function checkTimeAdverb(adverb: Token): Finding | undefined {
  if (!isIn(adverb, ADVERBS.relativeTime)) return undefined;

  const hasComplement = opensAdverbialWithNoun(adverb) || (isInfinitive(adverb.next) && !mayContinueList(adverb));
  return hasComplement ? requirePreposition(adverb, 'de') : undefined;
}

/** The noun may instead be the subject (vamos la familia), or the predicate of a preterite of ser (fui el primero). */
function isDestination(noun: Token, verb: Token): boolean {
  if (isFormOf(verb, 'ser') && isIn(noun.previous, ADJECTIVES.ranking)) return false;
  if (isIn(noun, NOUNS.place)) return true;
  if (getLemma(noun) === 'clase') return !isAnyOf(verb, 'fuimos', 'vamos');

  // With no person as its subject, verb may precede its own: se va a ir la luz, asistió la prensa.
  const mayBeSubject = !hasHumanSubject(verb) || isAnyOf(noun, isPersonNoun, NOUNS.partitive, NOUNS.humanGroup);
  return isListed(noun) && !canBeAdjective(noun) && !mayBeSubject && !isFormOf(verb, 'ser');
}

/** A destination takes "a": voy la playa, asisto la clase. */
function checkDestination(verb: Token): Finding | undefined {
  if (!isAnyOf(verb, 'asistir', VERBS.irWithoutNounSubject)) return undefined;
  const noun = findDefiniteComplement(verb);
  const precedesNewPlace =
    isFollowedBy(verb, DETERMINERS.indefiniteSingular, anyOf(NOUNS.place, NOUNS.event)) &&
    !isFormOf(verb, 'ser') &&
    hasHumanSubject(verb);
  return precedesNewPlace || (noun && isDestination(noun, verb)) ? requirePreposition(verb, 'a') : undefined;
}

/** Some expressions take "de" before a clause: me di cuenta que. */
function checkDeBeforeQue(token: Token): Finding | undefined {
  if (token.next.word !== 'que') return undefined;
  // "Se acordó que" is the impersonal of acordar, "it was agreed that".
  const isPronominalVerb = isIn(token, VERBS.takingDeQue) && isReflexive(token) && token.previous.word !== 'se';
  const precedingWord = DE_QUE_EXPRESSIONS.get(token.word);
  const endsExpression = precedingWord !== undefined && isPrecededBy(token, precedingWord);
  return isPronominalVerb || endsExpression ? requirePreposition(token, 'de') : undefined;
}

/** "Un poco" takes "de" before a noun: tengo un poco miedo. */
function checkDeAfterUnPoco(token: Token): Finding | undefined {
  const noun = token.next;
  if (token.word !== 'poco' || !isPrecededBy(token, noneOf(VERBS.linking), 'un')) return undefined;
  return isNoun(noun) && isListed(noun) && !canBeAdjective(noun) ? requirePreposition(token, 'de') : undefined;
}

/** Some verbs take a preposition before a place or a role: salgo mi casa, quiero convertirme un médico. */
function checkVerbBeforeNoun(verb: Token): Finding | undefined {
  const preposition = PREPOSITIONS_BEFORE_NOUN.get(getLemma(verb));
  const noun = preposition && findFollowingNoun(verb, isPlainDeterminer);
  if (!preposition || !noun || precedesOwnVerb(noun)) return undefined;
  const isComplement = isFormOf(verb, 'convertir')
    ? listAttachedPronouns(verb).includes('me') && isPersonNoun(noun)
    : NOUNS.enclosure.has(getLemma(noun)) && hasHumanSubject(verb);
  return isComplement ? requirePreposition(verb, preposition) : undefined;
}

export const missingPrepositionRules: Rule[] = [
  { check: checkVerbBeforeInfinitive, tags: ['verb'] },
  { check: checkPlaceAdverb, tags: ['adverb'] },
  { check: checkTimeAdverb, tags: ['adverb'] },
  { check: checkDestination, tags: ['verb'] },
  { check: checkDeBeforeQue, tags: ['noun', 'verb'] },
  { check: checkDeAfterUnPoco, tags: ['adverb'] },
  { check: checkVerbBeforeNoun, tags: ['verb'] },
];
