import {
  anyOf,
  canBeAdjective,
  canBeThirdPerson,
  continuesList,
  findConjugatedVerb,
  findHeadNoun,
  findListStart,
  findSubject,
  getFeatures,
  getFiniteReading,
  getPerson,
  hasObjectPronoun,
  hasPerson,
  hasPreviousToken,
  isAnyOf,
  isClitic,
  isDeterminer,
  isFormOf,
  isGivenName,
  isIn,
  isInfinitive,
  isJoinedToSpeaker,
  isName,
  isPerfectParticiple,
  isPersonNoun,
  isPrecededBy,
  isPronoun,
  isVerb,
  matchSequence,
  opensPersonPhrase,
  precedesOwnVerb,
  skipBackward,
  skipForward,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, NOUNS, PREPOSITIONS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { getThirdPerson, isPluralPerson, isThirdPerson } from '../../lexicon/pronouns';
import { deleteToken, prependWord } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** An infinitive may precede its subject after "al", or when its object comes first as a pronoun or a question word. */
function mayInvertInfinitive(verb: Token): boolean {
  const followsObjectPronoun = !isAnyOf(verb.previous, VERBS.liking, 'ser') && hasPreviousToken(verb, isClitic, 4);
  const isInQuestion = hasPreviousToken(verb, anyOf(PRONOUNS.interrogative, '¿'), 4);
  return (
    isPrecededBy(verb, 'al') || followsObjectPronoun || isInQuestion || isPrecededBy(verb, 'que', canBeThirdPerson)
  );
}

/** Returns the conjugated verb whose subject may follow verb: ha llamado, acaba de llamar, está llamando. */
function findInvertibleVerb(verb: Token): Token | undefined {
  if (getFiniteReading(verb)) return verb;
  const auxiliary = skipBackward(verb, 'a', 'de', 'que', isPerfectParticiple);
  const mayLackObject = isIn(verb, VERBS.withOptionalObject) && isThirdPerson(getPerson(auxiliary));
  return isPerfectParticiple(verb) || (mayLackObject && !isIn(auxiliary, VERBS.experiencer)) ? auxiliary : undefined;
}

/** Whether head may be the subject of verb (ayer llamó mi madre) or of a later verb. */
function mayBeSubject(head: Token, verb: Token): boolean {
  if (isJoinedToSpeaker(head) || precedesOwnVerb(head)) return true;
  // A group may include the speaker: la música que escuchamos los jóvenes.
  if (getPerson(verb) === '1p' && isPrecededBy(head, PRONOUNS.formsOfQue, isVerb, DETERMINERS.definitePlural))
    return true;

  const conjugatedVerb = findInvertibleVerb(verb);
  if (!conjugatedVerb) return mayInvertInfinitive(verb);
  return hasPerson(conjugatedVerb, getThirdPerson(getFeatures(head).number)) && !findSubject(conjugatedVerb)?.isHuman;
}

/** Skips the adverbs after verb, and the rest of "echar de menos". */
function findObjectStart(verb: Token): Token {
  const token = skipForward(verb, ADVERBS.largeQuantity, ADVERBS.preverbal);
  const idiomEnd = isFormOf(verb, 'echar') ? matchSequence(token, ['de', 'menos'])?.at(-1) : undefined;
  return idiomEnd?.next ?? token;
}

/** Returns the phrase after verb that has no preposition and can only be its object. */
function findDirectObject(verb: Token): NounPhrase | undefined {
  const firstToken = findObjectStart(verb);
  const head = isAnyOf(firstToken, isPronoun, isName) ? firstToken : findHeadNoun(firstToken);
  if (!head || isIn(firstToken, DETERMINERS.contracted) || hasObjectPronoun(verb)) return undefined;
  return mayBeSubject(head, verb) ? undefined : { firstToken, head };
}

function isPersonPronoun({ word }: Token, verb: Token): boolean {
  if (word === 'alguien') return !isIn(verb, VERBS.seeking) && verb.previous.word !== 'no';
  if (word === 'otros') return verb.word === 'ayudar' && isAnyOf(verb.previous, 'para', 'quiero', VERBS.liking);
  if (word !== 'todos') return word === 'nadie';
  // After a plural verb, it may be the subject: podemos ayudar todos.
  const hasPluralSubject = isPluralPerson(getPerson(findConjugatedVerb(verb) ?? verb));
  return isIn(verb, VERBS.personObject) && isInfinitive(verb) && !hasPluralSubject;
}

function isSpecificPerson({ firstToken, head }: NounPhrase, verb: Token): boolean {
  const takesOnlyPeople = isIn(verb, VERBS.onlyWithPersonObject);
  if (isPronoun(head)) return isPersonPronoun(head, verb);
  // After "llamo", the name may be the speaker's own, and the missing word "me".
  if (isName(head)) return takesOnlyPeople || (isGivenName(head) && !isIn(verb, VERBS.selfIntroduction));

  const isSpecific =
    isIn(firstToken, DETERMINERS.specific) ||
    (isIn(firstToken, DETERMINERS.allPlural) && isDeterminer(firstToken.next));
  if (!isSpecific && !isFormOf(verb, 'ayudar')) return false;
  // What is sought may be anyone who fits a description: busco la persona adecuada.
  if (isIn(verb, VERBS.seeking) && isIn(firstToken, DETERMINERS.definiteSingular)) return false;
  // A child may be unborn: espera su segundo hijo.
  if (isFormOf(verb, 'esperar') && isIn(head, NOUNS.offspring)) return false;
  if (isIn(head, NOUNS.pet)) return isIn(firstToken, DETERMINERS.possessive) && isIn(verb, VERBS.affection);
  if (isIn(head, NOUNS.humanGroup)) return takesOnlyPeople || isIn(firstToken, DETERMINERS.possessive);
  return isPersonNoun(head) && (isFormOf(verb, 'ayudar') || !isAnyOf(head, NOUNS.personOrThing, canBeAdjective));
}

/** A direct object that is a specific person takes "a": visito mi abuela. */
function checkMissingA(verb: Token): Finding | undefined {
  const object = isIn(verb, VERBS.oftenWithPersonObject) ? findDirectObject(verb) : undefined;
  if (!object || !isSpecificPerson(object, verb)) return undefined;
  return createFinding('missingPersonalA', prependWord('a', object.firstToken), { verb });
}

/** Each person of a coordinated object takes its own "a" when the first has none: visito mi tía y mis primos. */
function checkCoordinatedObject(firstToken: Token): Finding | undefined {
  const head = continuesList(firstToken) ? findHeadNoun(firstToken) : undefined;
  const verb = findListStart(firstToken).previous;
  if (!head || !checkMissingA(verb) || !isSpecificPerson({ firstToken, head }, verb)) return undefined;
  return createFinding('missingPersonalA', prependWord('a', firstToken), { verb });
}

/** A recipient takes "a": le dije mi madre, di un regalo mi madre. */
function checkBareRecipient(verb: Token): Finding | undefined {
  if (!isIn(verb, VERBS.ditransitive)) return undefined;
  const objectHead = findHeadNoun(verb.next);
  const followsObject = objectHead !== undefined && !isAnyOf(objectHead, isPersonNoun, NOUNS.time);
  const firstToken = followsObject ? objectHead.next : verb.next;
  const head = isIn(firstToken, DETERMINERS.possessive) ? findHeadNoun(firstToken) : undefined;
  if (!head || !isPersonNoun(head) || mayBeSubject(head, verb)) return undefined;
  if (!followsObject && !isIn(verb.previous, PRONOUNS.thirdPersonDative)) return undefined;
  // Before another recipient, the person is the direct object: le enseñé mi bebé a la vecina.
  if (isIn(head.next, PREPOSITIONS.formsOfA) && opensPersonPhrase(skipForward(head, 'a'))) return undefined;
  return createFinding('missingRecipientA', prependWord('a', firstToken), { verb });
}

/** After most verbs, a place with "a" may be a destination: fui a ver a la playa el atardecer. */
function isInanimateObject(noun: Token, verb: Token): boolean {
  return isIn(noun, NOUNS.perceivedThing) || (isFormOf(verb, 'visitar') && isIn(noun, NOUNS.visitedPlace));
}

/** An inanimate direct object takes no "a": escucho a música. */
function checkExtraA(preposition: Token): Finding | undefined {
  const { word, previous: verb, next } = preposition;
  const noun = word === 'a' && isIn(verb, VERBS.perception) ? findHeadNoun(next) : undefined;
  if (!noun || hasObjectPronoun(verb) || !isInanimateObject(noun, verb)) return undefined;
  return createFinding('extraPersonalA', deleteToken(preposition), { noun });
}

export const personalARules: Rule[] = [
  { check: checkMissingA, tags: ['verb'] },
  { check: checkBareRecipient, tags: ['verb'] },
  { check: checkCoordinatedObject, tags: ['determiner'] },
  { check: checkExtraA, tags: ['preposition'] },
];
