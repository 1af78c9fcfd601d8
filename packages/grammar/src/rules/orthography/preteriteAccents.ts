import type { PersonOrVos } from '@coach/spanish';
import {
  anyOf,
  findNextToken,
  findPreverbalToken,
  findPreviousToken,
  findSubject,
  getFiniteReading,
  getTense,
  hasNextToken,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isClitic,
  isDelimiter,
  isFiniteVerb,
  isFirstToken,
  isIn,
  isNoun,
  isPastTense,
  isPrecededBy,
  noneOf,
  reconjugateVerb,
  type FiniteReading,
  type Token,
} from '../../analysis';
import { ADVERBS, MARKERS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { isFirstPerson } from '../../lexicon/pronouns';
import { hasSameLetters } from '../../text/orthography';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function hasPastContext(token: Token): boolean {
  const isPast = anyOf(isPastTense, ADVERBS.pastDay, 'pasado', 'pasada');
  return hasPreviousToken(token, isPast) || hasNextToken(token, isPast);
}

function hasThirdSingularSubject(verb: Token): boolean {
  const subject = findSubject(verb);
  if (subject?.person !== '3s' || subject.mayBeCoordinated) return false;
  return subject.isHuman || !isNoun(subject.head) || isFirstToken(subject.firstToken);
}

/** After "lo que" or "qué", pasar means "to happen" and has no first person. */
function meansHappened(verb: Token): boolean {
  return (
    verb.word === 'paso' &&
    isIn(findPreverbalToken(verb), PRONOUNS.formsOfQue) &&
    hasPreviousToken(verb, anyOf('lo', 'qué'), 3)
  );
}

/** The first person of the present cannot follow "se", or have a third-person subject: se enojo, el viaje duro. */
function isThirdPersonMeant(verb: Token): boolean {
  const { previous } = verb;
  if (previous.word === 'se' || isPrecededBy(verb, 'se', PRONOUNS.dative))
    return findPreverbalToken(verb).word !== 'yo';
  if (isIn(verb, VERBS.liking)) return isClitic(previous) && hasPastContext(verb);
  return (
    (isAnyOf(previous, 'me', 'nos') || hasPastContext(verb)) && (hasThirdSingularSubject(verb) || meansHappened(verb))
  );
}

/** A time clause whose main verb is a preterite is past too: Cuando llegue, comí. */
function isInPastTimeClause(verb: Token): boolean {
  const opener = findPreverbalToken(verb);
  if (opener.word !== 'cuando' || !isDelimiter(opener.previous)) return false;
  return hasNextToken(verb, (token) => getTense(token) === 'preterite') && !hasNextToken(verb, 'que');
}

function isLicensedSubjunctive(verb: Token): boolean {
  const isLicensor = (token: Token): boolean =>
    isIn(token, MARKERS.subjunctiveLicensor) && token.previous.word !== 'así';
  const followsRequest = isIn(findPreverbalToken(verb), VERBS.request);
  return (
    followsRequest || hasPreviousToken(verb, isLicensor, 8) || isIn(verb.next, MARKERS.afterIndependentSubjunctive)
  );
}

/** Whether verb is coordinated with a preterite in the first person: fui al cine y compre palomitas. */
function continuesOwnStory(verb: Token): boolean {
  const conjunction = findPreverbalToken(verb);
  const earlierVerb = findPreviousToken(conjunction, isFiniteVerb);
  return (
    conjunction.word === 'y' &&
    isPastTense(earlierVerb) &&
    earlierVerb.entry.verbs.some(({ person }) => isFirstPerson(person))
  );
}

/** A present subjunctive with no licensor, and that cannot be a command, is a preterite: ayer me quede, yo llegue. */
function isFirstPersonMeant(verb: Token): boolean {
  if (isInPastTimeClause(verb)) return true;
  if (isLicensedSubjunctive(verb)) return false;
  const isDated =
    hasPreviousToken(verb, ADVERBS.pastDay, 4) ||
    isIn(findNextToken(verb, anyOf(ADVERBS.pastDay, noneOf(isAdverb))), ADVERBS.pastDay);
  if (findPreverbalToken(verb).word === 'yo' || isDated || continuesOwnStory(verb)) return true;
  const mayBeCoordinated = hasPreviousToken(verb, (token) => getTense(token) === 'presentSubjunctive');
  return isPrecededBy(verb, noneOf(ADVERBS.negative), 'me') && !mayBeCoordinated && !findSubject(verb);
}

function findPreteritePerson(verb: Token, { tense, person }: FiniteReading): PersonOrVos | undefined {
  if (tense === 'present' && person === '1s') return isThirdPersonMeant(verb) ? '3s' : undefined;
  return tense === 'presentSubjunctive' && isFirstPersonMeant(verb) ? '1s' : undefined;
}

/** A lasting fact is not told in the preterite, so its first person lacks no accent: mi perro se llamo Max. */
function checkLastingFact(verb: Token): Finding | undefined {
  const reading = verb.previous.word === 'se' && isIn(verb, VERBS.lastingWithSe) ? getFiniteReading(verb) : undefined;
  if (reading?.tense !== 'present' || reading.person !== '1s' || !isThirdPersonMeant(verb)) return undefined;
  const subject = findSubject(verb);
  const form = reconjugateVerb(reading, { person: subject?.person === '3p' ? '3p' : '3s' });
  const edit = subject
    ? replaceToken(verb, form)
    : replaceTokens(verb.previous, verb, `se ${form}`, [`me ${verb.word}`]);
  return createFinding('thirdPersonAfterSe', edit);
}

/** The singular preterite of an -ar verb has a final accent, which distinguishes it from the present. */
function checkPreteriteAccent(verb: Token): Finding | undefined {
  const reading = getFiniteReading(verb);
  const person = reading?.infinitive.endsWith('ar') ? findPreteritePerson(verb, reading) : undefined;
  const preterite = reading && person && reconjugateVerb(reading, { tense: 'preterite', person });
  if (!preterite || !hasSameLetters(preterite, verb.word)) return undefined;
  // With no sign of the past, the ending may be the error instead: se levanto, se levanta.
  const present = person === '3s' && !hasPastContext(verb) ? reconjugateVerb(reading, { person }) : undefined;
  return createFinding('preteriteAccent', replaceToken(verb, preterite, present ? [present] : []));
}

export const preteriteAccentRules: Rule[] = [
  { check: checkLastingFact, tags: ['verb'] },
  { check: checkPreteriteAccent, tags: ['verb'] },
];
