import {
  ANY_TOKEN,
  anyOf,
  BOUNDARY,
  canBeAdjective,
  canBeNationality,
  canBeParticiple,
  findCopulaComplement,
  findHeadNoun,
  findSubject,
  getLemma,
  hasHumanSubject,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isBoundary,
  isClauseBoundary,
  isFollowedBy,
  isFormOf,
  isIn,
  isJoinedToSpeaker,
  isName,
  isNumeral,
  isPersonNoun,
  isPlainDeterminer,
  isPrecededBy,
  matchAfter,
  noneOf,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { getPhraseText, replaceVerb } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function isDefiningAdjective(adjective: Token, verb: Token): boolean {
  // With an adverb of time, the adjective describes behaviour: hoy estás trabajador.
  if ([verb.previous, adjective.next].some(anyOf(ADVERBS.presentMoment)) && hasHumanSubject(verb)) return false;
  if (isIn(adjective, ADJECTIVES.quality)) return true;

  // So does a category with an adverb of degree: estás muy español.
  const isCategory = isAnyOf(adjective, canBeNationality, ADJECTIVES.profession, ADJECTIVES.character);
  return isCategory && adjective.previous === verb && hasHumanSubject(verb);
}

function isRoleNoun(noun: Token): boolean {
  const mayBeParticiple = canBeParticiple(noun) && getLemma(noun) !== 'abogado';
  return !mayBeParticiple && !isAnyOf(noun, canBeAdjective, NOUNS.bareAfterEstar);
}

/** Whether firstToken opens "uno de" and the group of the subject of verb. */
function opensMembership(firstToken: Token, verb: Token): boolean {
  return (
    isAnyOf(firstToken, 'uno', 'una') &&
    isFollowedBy(firstToken, 'de', noneOf(DETERMINERS.demonstrative)) &&
    findSubject(verb)?.isHuman === true
  );
}

function opensOrigin({ word, next: name }: Token, verb: Token): boolean {
  return (
    word === 'de' && isName(name) && !isIn(name, NOUNS.idiomAfterEstarDe) && !hasPreviousToken(verb, MARKERS.distance)
  );
}

/** With a subject of its own, verb cannot locate the superlative after it: estoy el mayor. */
function opensSuperlative(article: Token, verb: Token): boolean {
  const isSuperlative =
    isIn(article, DETERMINERS.definite) && isAnyOf(article.next, ADJECTIVES.inherentSuperlative, 'más');
  return (
    isSuperlative &&
    !isFollowedBy(article, ANY_TOKEN, anyOf(NOUNS.time, 'parte')) &&
    (hasHumanSubject(verb) || findSubject(verb) !== undefined)
  );
}

/** An infinitive that shares the subject of another verb, or has none, gives no location: quiero estar un médico. */
function isSubjectlessInfinitive(verb: Token): boolean {
  return verb.word === 'estar' && isAnyOf(verb.previous, isBoundary, VERBS.liking, VERBS.wishing, 'para', 'como');
}

/** Returns the noun of a phrase that classifies the subject of verb: ella está una amiga, Ana está mi jefa. */
function findCategoryNoun(firstToken: Token, verb: Token): Token | undefined {
  const head = isPlainDeterminer(firstToken) || isAdjective(firstToken) ? findHeadNoun(firstToken) : undefined;
  if (!head || isAnyOf(head, NOUNS.time, NOUNS.distance, NOUNS.partitive, isJoinedToSpeaker)) return undefined;
  if (isPersonNoun(head) && (isSubjectlessInfinitive(verb) || isPrecededBy(head, 'estar', 'muy', isAdjective)))
    return head;
  if (!isIn(firstToken, DETERMINERS.predicateOpening) && !(isAdjective(firstToken) && isPersonNoun(head)))
    return undefined;
  // An evaluation describes what is already known, and so introduces nothing: estuvo un buen día.
  const isEvaluation =
    isIn(firstToken, DETERMINERS.indefinite) &&
    isIn(head.previous, ADJECTIVES.appraising) &&
    isClauseBoundary(head.next) &&
    !hasPreviousToken(verb, anyOf(ADVERBS.place, PREPOSITIONS.locative));
  return isEvaluation || hasHumanSubject(verb) || findSubject(verb) ? head : undefined;
}

/** Returns the words after verb that define its subject. */
function findIdentity(verb: Token): string | undefined {
  const complement = findCopulaComplement(verb);
  if (isAdjective(complement) && !findHeadNoun(complement))
    return isDefiningAdjective(complement, verb) ? complement.word : undefined;
  if (isPersonNoun(complement)) return isRoleNoun(complement) ? complement.word : undefined;
  if ([opensMembership, opensOrigin, opensSuperlative].some((opensIdentity) => opensIdentity(complement, verb)))
    return getPhraseText(complement, complement.next);
  return findCategoryNoun(complement, verb)?.word;
}

/** A role, a quality or an origin takes ser: estoy estudiante, está importante, estoy de Irlanda. */
function checkEstarWithIdentity(verb: Token): Finding | undefined {
  const identity = isFormOf(verb, 'estar') ? findIdentity(verb) : undefined;
  return identity ? createFinding('identity', replaceVerb(verb, 'ser'), { identity }) : undefined;
}

function precedesVenue(verb: Token): boolean {
  const [, firstToken] = matchAfter(verb, 'en', noneOf(NOUNS.medium));
  return (
    firstToken !== undefined && (isName(firstToken) || isIn(findHeadNoun(firstToken) ?? BOUNDARY, NOUNS.locatable))
  );
}

/** The place and the time of an event take ser: la fiesta está en mi casa. A class or an exam may also be a thing. */
function checkEstarWithEvent(verb: Token): Finding | undefined {
  const event = isFormOf(verb, 'estar') ? findSubject(verb)?.head : undefined;
  if (!event) return undefined;
  const precedesTime =
    isFollowedBy(verb, 'a', 'las', isNumeral) || isFollowedBy(verb, DETERMINERS.definite, NOUNS.weekday);
  const isEvent = precedesTime ? isIn(event, NOUNS.scheduled) : precedesVenue(verb) && isIn(event, NOUNS.event);
  return isEvent ? createFinding('event', replaceVerb(verb, 'ser'), { event }) : undefined;
}

/** The time of day takes ser: estaba muy tarde. After a person, the learner means "llegar". */
function checkEstarWithTimeOfDay(verb: Token): Finding | undefined {
  const adverb = isFormOf(verb, 'estar') ? skipForward(verb, ADVERBS.degree) : BOUNDARY;
  if (adverb.word !== 'tarde' || !isAnyOf(adverb.next, isClauseBoundary, 'para')) return undefined;
  return hasHumanSubject(verb)
    ? createFinding('calque', replaceVerb(verb, 'llegar'))
    : createFinding('serInSetPhrase', replaceVerb(verb, 'ser'));
}

export const estarForSerRules: Rule[] = [
  { check: checkEstarWithIdentity, tags: ['verb'] },
  { check: checkEstarWithEvent, tags: ['verb'] },
  { check: checkEstarWithTimeOfDay, tags: ['verb'] },
];
