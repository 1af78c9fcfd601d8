import {
  findAntecedent,
  findConjugatedVerb,
  findHeadNoun,
  findNextToken,
  getFiniteReading,
  isAdjective,
  isAdverb,
  isAnyOf,
  isClitic,
  isDelimiter,
  isFiniteVerb,
  isFormOf,
  isIn,
  isInfinitive,
  isName,
  isPersonNoun,
  isPreposition,
  isPronoun,
  isVerb,
  reconjugateVerb,
  skipBackward,
  skipForward,
  type Subject,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, NOUNS, VERBS } from '../../data/wordClasses';
import { isThirdPerson } from '../../lexicon/pronouns';
import { replaceToken } from '../edits';
import type { Finding, Rule } from '../rule';
import { createVerbAgreementFinding } from './findings';

function requireAntecedentAgreement(verb: Token, antecedent: Subject): Finding | undefined {
  const reading = getFiniteReading(verb);
  if (!reading || !isThirdPerson(reading.person) || reading.person === antecedent.person) return undefined;
  const form = reconjugateVerb(reading, { person: antecedent.person });
  return createVerbAgreementFinding(replaceToken(verb, form), antecedent);
}

function mayPrecedeOwnSubject(verb: Token): boolean {
  const complement = skipForward(verb, isAdverb);
  if (isIn(verb, VERBS.liking)) return !isAnyOf(complement, isDelimiter, isFiniteVerb);
  if (isIn(verb.next, ADVERBS.place) && isDelimiter(complement)) return false;
  return (
    !isAnyOf(complement, isPreposition, isAdjective) ||
    isInfinitive(skipForward(complement, isAdverb)) ||
    complement.next.word === 'que'
  );
}

/** An intransitive verb in a relative clause agrees with the antecedent: las personas que vive en Lima. */
function checkRelativeVerb(verb: Token): Finding | undefined {
  const antecedent = isAnyOf(verb, VERBS.liking, VERBS.intransitive) ? findAntecedent(verb) : undefined;
  if (!antecedent || mayPrecedeOwnSubject(verb)) return undefined;
  // Vivir takes an inanimate object: los años que vive en Lima.
  const mayBeObject = isFormOf(verb, 'vivir') && !antecedent.isHuman;
  const isCertainSubject = antecedent.head.word === 'gente' || (antecedent.number === 'plural' && !mayBeObject);
  return isCertainSubject ? requireAntecedentAgreement(verb, antecedent) : undefined;
}

/** Returns the last verb of the group that verb opens: puede cambiar, va a llegar. */
function findLexicalVerb(verb: Token): Token {
  return findNextToken(verb, (token) => isVerb(token) && findConjugatedVerb(token) === verb, 2);
}

/** Whether verb needs no further object, so that the relative before it can only be its subject. */
function hasAllObjects(verb: Token): boolean {
  const object = findHeadNoun(skipForward(verb, isAdverb));
  // The relative may be the object of an infinitive: los amigos que va a invitar, personas que da gusto escuchar.
  if (isInfinitive(skipForward(object ?? verb, 'a'))) return false;
  if (!object) return isIn(verb, VERBS.objectless) && !isAnyOf(verb.next, isName, isPronoun);
  const isIndefinite = !isIn(verb.next, DETERMINERS.central) || isIn(verb.next, DETERMINERS.indefinite);
  return (
    isIn(verb, VERBS.bareObjectTaking) && isIndefinite && !isAnyOf(object, isPersonNoun, NOUNS.time, NOUNS.sentient)
  );
}

/** A verb that has its own object in a relative clause agrees with the antecedent: las personas que habla inglés. */
function checkTransitiveRelativeVerb(verb: Token): Finding | undefined {
  const antecedent = isClitic(verb.previous) ? undefined : findAntecedent(verb);
  if (antecedent?.number !== 'plural' || ![verb, findLexicalVerb(verb)].some(hasAllObjects)) return undefined;
  if (!antecedent.isHuman && !isIn(findLexicalVerb(verb), VERBS.objectless)) return undefined;
  // The noun may be the subject of a verb before it, and the clause its object: dicen los médicos que tiene fiebre.
  const governor = skipBackward(antecedent.firstToken, isAdverb, 'a');
  return isAnyOf(governor, VERBS.reporting, VERBS.belief, VERBS.clauseTaking)
    ? undefined
    : requireAntecedentAgreement(verb, antecedent);
}

export const relativeVerbRules: Rule[] = [
  { check: checkRelativeVerb, tags: ['verb'] },
  { check: checkTransitiveRelativeVerb, tags: ['verb'] },
];
