import { REFLEXIVE_PRONOUNS, type PersonOrVos } from '@coach/spanish';
import {
  analyzeSubject,
  findAntecedent,
  findFollowingNoun,
  findPreverbalToken,
  findSubject,
  getFiniteReading,
  getPerson,
  getTense,
  hasAttachedPronoun,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isClitic,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isListSeparator,
  isName,
  isNoun,
  isNumeral,
  isPersonNoun,
  isPreposition,
  isPronoun,
  isSingular,
  isSubjectPronoun,
  isThirdPersonClitic,
  isVerb,
  reconjugateVerb,
  skipBackward,
  skipForward,
  type FiniteReading,
  type Subject,
  type Token,
} from '../../analysis';
import { CONJUNCTIONS, DETERMINERS, NOUNS, PUNCTUATION, VERBS } from '../../data/wordClasses';
import { isFirstPerson, isPluralPerson, isThirdPerson } from '../../lexicon/pronouns';
import { hasSameLetters } from '../../text/orthography';
import { replaceToken, replaceTokens, type Edit } from '../edits';
import type { Finding, Rule, RuleContext } from '../rule';
import { createVerbAgreementFinding } from './findings';

/** Ser may agree with the noun after it: el problema son los precios, el jefe soy yo. */
function mayAgreeWithPredicate(verb: Token, subject: Subject): boolean {
  const copula = isFormOf(verb.next, 'ser') ? verb.next : verb;
  if (!isFormOf(copula, 'ser') || isSubjectPronoun(subject.head)) return false;
  const predicate = skipForward(copula, isAdverb);
  if (subject.number === 'plural') return !subject.isHuman && (subject.isCoordinated || predicate.word === 'lo');
  if (isAdjective(predicate) && !isNoun(predicate.next)) return false;

  const isSingularPredicate = isDeterminer(predicate) && isSingular(predicate) && !hasNextToken(predicate, 'y');
  const isOrigin = predicate.word === 'de' && isName(predicate.next);
  return getPerson(verb) !== '3p' || !(isSingularPredicate || isOrigin);
}

/** With an agreeing person after verb, the phrase before it is its object: la misma opinión tienen mis padres. */
function precedesHumanSubject(verb: Token): boolean {
  const head = isFormOf(verb, 'ser') ? undefined : findFollowingNoun(verb, DETERMINERS.identifying);
  const phrase = head && analyzeSubject({ firstToken: verb.next, head });
  return phrase?.isHuman === true && phrase.person === getPerson(verb);
}

/** Before a verb in the first or second person, a phrase may be a topic (la gente creo que exagera) or an object. */
function mayBeTopicOrObject(verb: Token, { head, isHuman }: Subject): boolean {
  if (isIn(verb, VERBS.parenthetical) && isIn(verb.next, CONJUNCTIONS.subordinators)) return true;
  if (!isHuman && !isNoun(head)) return true;
  const isAgent = isHuman || (isIn(head, NOUNS.sentient) && head.word !== 'gente' && verb.next.word !== 'que');
  return isAgent ? isThirdPersonClitic(verb.previous) : !isIn(verb, VERBS.intransitive);
}

/** Whether a phrase that is not a personal pronoun may be something other than the subject of verb. */
function mayHaveOtherRole(verb: Token, { person, tense }: FiniteReading, subject: Subject): boolean {
  const { head, firstToken, isHuman, number } = subject;
  if (subject.person === '1p' || isSubjectPronoun(head)) return false;
  // A name before the first or second person may be a vocative with no comma: Ana tienes razón.
  if (isName(head) && !subject.isCoordinated) return !isHuman || person !== '3p';
  // An amount takes a singular verb: diez euros es mucho.
  if (isNumeral(firstToken) && !isHuman) return true;
  if (isNoun(firstToken) || isAdjective(firstToken)) return !(isHuman && number === 'plural' && person === '3s');
  // A plural noun may include the speaker or the listener: los estudiantes somos.
  if (person === '1p' || person === '2p' || tense === 'imperativeAffirmative') return true;
  if (!isThirdPerson(person)) return mayBeTopicOrObject(verb, subject);
  if (isHuman) return false;
  return (
    precedesHumanSubject(verb) || (subject.isCoordinated ? !isName(head) : isPronoun(head) && number === 'singular')
  );
}

/** Whether subject may be the last item of a list, or an apposition, so that the verb agrees with more than it. */
function mayEndList(subject: Subject, { person }: FiniteReading): boolean {
  if (!subject.mayBeCoordinated) return false;
  if (!isSubjectPronoun(subject.head)) return isPluralPerson(person) || subject.firstToken.previous.word === ',';
  return isFirstPerson(subject.person) ? person === '1p' : isPluralPerson(person);
}

function agreesWithSubject(verb: Token, reading: FiniteReading, subject: Subject): boolean {
  const allowsCommand = isPronoun(verb.previous);
  const hasSamePerson = verb.entry.verbs.some(
    ({ person, tense }) => person === subject.person && (allowsCommand || tense !== 'imperativeAffirmative'),
  );
  const mixesTuAndVos = [subject.person, reading.person].every((person) => person === 'vos' || person === '2s');
  const includesListener = subject.isCoordinated && reading.person === '2p';

  return hasSamePerson || mixesTuAndVos || includesListener || mayEndList(subject, reading);
}

function conjugateForPerson(verb: Token, reading: FiniteReading, person: PersonOrVos): Edit {
  const tense = reading.tense === 'imperativeAffirmative' ? 'present' : reading.tense;
  const form = reconjugateVerb(reading, { person, tense });
  if (form && verb.previous.word === 'se' && !isThirdPerson(person))
    return replaceTokens(verb.previous, verb, `${REFLEXIVE_PRONOUNS[person]} ${form}`);

  // The error may instead be the missing accent of a preterite: ella hablo, ella habló.
  const preterite = reconjugateVerb(reading, { tense: 'preterite', person });
  const isHomograph = preterite && preterite !== form && hasSameLetters(preterite, verb.word);
  return replaceToken(verb, form, isHomograph ? [preterite] : []);
}

/** A verb agrees with its subject in person and number: los niños come, tú tiene. */
function checkSubjectVerb(verb: Token, { mode }: RuleContext): Finding | undefined {
  const reading = getFiniteReading(verb);
  if (!reading || verb.word === 'hay' || reading.pronouns.length > 0) return undefined;
  const subject = findSubject(verb);
  if (!subject || agreesWithSubject(verb, reading, subject)) return undefined;

  const mayEndEarlierSentence =
    mode === 'speech' && isSubjectPronoun(subject.head) && findPreverbalToken(verb) !== subject.head;
  const isExperiencer = isIn(verb, VERBS.experiencer) && (subject.isHuman || isName(subject.head));
  if (mayEndEarlierSentence || isExperiencer) return undefined;
  if (mayHaveOtherRole(verb, reading, subject) || mayAgreeWithPredicate(verb, subject)) return undefined;
  // A plural verb shows that "yo" ends a coordination: Ana, Luis y yo fueron.
  const endsCoordination = subject.person === '1s' && subject.mayBeCoordinated && isPluralPerson(reading.person);
  return createVerbAgreementFinding(
    conjugateForPerson(verb, reading, endsCoordination ? '1p' : subject.person),
    subject,
  );
}

/** A second subject may share the auxiliary of an earlier infinitive: yo quiero leer y ella dormir. */
function mayOmitAuxiliary({ firstToken, isCoordinated, mayBeCoordinated }: Subject): boolean {
  const continuesSentence = mayBeCoordinated || (isListSeparator(firstToken.previous) && !isCoordinated);
  return continuesSentence && hasPreviousToken(firstToken, isInfinitive);
}

function isFutureVerb(token: Token): boolean {
  return getTense(token) === 'future' || (isFormOf(token, 'ir') && isFollowedBy(token, 'a', isInfinitive));
}

/** A verb with a subject is conjugated: yo trabajar, mi madre cocinar. */
function checkUnconjugatedVerb(verb: Token): Finding | undefined {
  const [reading] = verb.entry.verbs;
  const subject = isInfinitive(verb) && !hasAttachedPronoun(verb) ? findSubject(verb) : undefined;
  if (!reading || !subject?.isHuman || isNoun(subject.firstToken) || isFiniteVerb(verb.next)) return undefined;
  const opener = subject.firstToken.previous;
  if (isIn(opener, PUNCTUATION.inverted) || mayOmitAuxiliary(subject)) return undefined;

  // The Portuguese future subjunctive is spelled like the infinitive: cuando yo llegar, voy a llamar.
  const tense = opener.word === 'cuando' && hasNextToken(verb, isFutureVerb) ? 'presentSubjunctive' : 'present';
  const form = reconjugateVerb({ ...reading, tense, person: subject.person }, {});
  return createVerbAgreementFinding(replaceToken(verb, form), subject);
}

function requireAntecedentAgreement(verb: Token, antecedent: Subject): Finding | undefined {
  const reading = getFiniteReading(verb);
  if (!reading || !isThirdPerson(reading.person) || reading.person === antecedent.person) return undefined;
  const form = reconjugateVerb(reading, { person: antecedent.person });
  return createVerbAgreementFinding(replaceToken(verb, form), antecedent);
}

function mayPrecedeOwnSubject(verb: Token): boolean {
  const complement = skipForward(verb, isAdverb);
  if (isIn(verb, VERBS.liking)) return !isAnyOf(complement, isDelimiter, isFiniteVerb);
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

/** A verb that has its own object in a relative clause agrees with the antecedent: las personas que habla inglés. */
function checkTransitiveRelativeVerb(verb: Token): Finding | undefined {
  if (!isIn(verb, VERBS.bareObjectTaking) || isClitic(verb.previous)) return undefined;
  const object = skipForward(verb, 'mucho', 'mucha');
  const antecedent = isNoun(object) && !isPersonNoun(object) ? findAntecedent(verb) : undefined;
  if (!antecedent?.isHuman || antecedent.number !== 'plural') return undefined;
  // The noun may be the subject of a verb before it, and the clause its object: dicen los médicos que tiene fiebre.
  const governor = skipBackward(antecedent.firstToken, isAdverb);
  if (isVerb(governor) && !isIn(governor, VERBS.presentative)) return undefined;
  return requireAntecedentAgreement(verb, antecedent);
}

export const subjectVerbRules: Rule[] = [
  { check: checkUnconjugatedVerb, tags: ['verb'] },
  { check: checkSubjectVerb, tags: ['verb'] },
  { check: checkRelativeVerb, tags: ['verb'] },
  { check: checkTransitiveRelativeVerb, tags: ['verb'] },
];
