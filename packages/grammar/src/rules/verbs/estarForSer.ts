import {
  ANY_TOKEN,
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
  isFollowedBy,
  isFormOf,
  isIn,
  isJoinedToSpeaker,
  isName,
  isNumeral,
  isPersonNoun,
  matchAfter,
  noneOf,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, MARKERS, NOUNS, VERBS } from '../../data/wordClasses';
import { getPhraseText, replaceVerb } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function isDefiningAdjective(adjective: Token, verb: Token): boolean {
  if (isIn(adjective, ADJECTIVES.quality)) return true;

  // With an adverb of degree, a nationality describes behaviour: estás muy español.
  return (
    adjective.previous === verb && isAnyOf(adjective, canBeNationality, ADJECTIVES.profession) && hasHumanSubject(verb)
  );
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

/** Returns the noun of a phrase that classifies the subject of verb: ella está una amiga, Ana está mi jefa. */
function findCategoryNoun(firstToken: Token, verb: Token): Token | undefined {
  if (!isAnyOf(firstToken, DETERMINERS.indefiniteSingular, DETERMINERS.shortPossessive)) return undefined;
  const head = findHeadNoun(firstToken);
  if (!head || isAnyOf(head, NOUNS.time, NOUNS.distance, isJoinedToSpeaker)) return undefined;
  // With no subject of its own, the infinitive gives no location: estar una persona famosa es duro.
  const isRole =
    isPersonNoun(head) && verb.word === 'estar' && isAnyOf(verb.previous, isBoundary, VERBS.liking, 'para');
  return isRole || hasHumanSubject(verb) || findSubject(verb) ? head : undefined;
}

/** Returns the words after verb that define its subject. */
function findIdentity(verb: Token): string | undefined {
  const complement = findCopulaComplement(verb);
  if (isAdjective(complement)) return isDefiningAdjective(complement, verb) ? complement.word : undefined;
  if (isPersonNoun(complement)) return isRoleNoun(complement) ? complement.word : undefined;
  if (opensMembership(complement, verb) || opensOrigin(complement, verb))
    return getPhraseText(complement, complement.next);
  return findCategoryNoun(complement, verb)?.word;
}

/** A role, a quality or an origin takes ser: estoy estudiante, está importante, estoy de Irlanda. */
function checkEstarWithIdentity(verb: Token): Finding | undefined {
  const identity = isFormOf(verb, 'estar') ? findIdentity(verb) : undefined;
  return identity ? createFinding('identity', replaceVerb(verb, 'ser'), { identity }) : undefined;
}

function precedesVenueOrHour(verb: Token): boolean {
  const [, firstToken] = matchAfter(verb, 'en', ANY_TOKEN);
  if (!firstToken) return isFollowedBy(verb, 'a', 'las', isNumeral);
  return isName(firstToken) || isIn(findHeadNoun(firstToken) ?? BOUNDARY, NOUNS.locatable);
}

/** The place and the time of an event take ser: la fiesta está en mi casa. */
function checkEstarWithEvent(verb: Token): Finding | undefined {
  const event = isFormOf(verb, 'estar') && precedesVenueOrHour(verb) ? findSubject(verb)?.head : undefined;
  return event && isIn(event, NOUNS.event) ? createFinding('event', replaceVerb(verb, 'ser'), { event }) : undefined;
}

export const estarForSerRules: Rule[] = [
  { check: checkEstarWithIdentity, tags: ['verb'] },
  { check: checkEstarWithEvent, tags: ['verb'] },
];
