import { attachPronouns } from '@coach/spanish';
import {
  ANY_TOKEN,
  anyOf,
  findConjugatedVerb,
  findSubject,
  getFiniteReading,
  hasAttachedPronoun,
  hasObjectPronoun,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isClauseBoundary,
  isClitic,
  isDeterminer,
  isFiniteVerb,
  isIn,
  isInfinitive,
  isPerfectParticiple,
  isPreposition,
  isVerb,
  matchAfter,
  matchBefore,
  reconjugateVerb,
  skipForward,
  type Token,
} from '../../analysis';
import { PRONOUNS, PUNCTUATION, VERBS } from '../../data/wordClasses';
import { ACCUSATIVES_BY_STRESSED_PRONOUN, isFirstPerson } from '../../lexicon/pronouns';
import { prependWord, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** A stressed object pronoun needs its clitic too: vi a ella. "Ve a" may be a command of ir. */
function checkMissingClitic(verb: Token): Finding | undefined {
  const [, pronoun] = matchAfter(verb, 'a', ANY_TOKEN);
  const clitic = pronoun && ACCUSATIVES_BY_STRESSED_PRONOUN.get(pronoun.word);
  if (!clitic || !isIn(verb, VERBS.personObject) || !getFiniteReading(verb)) return undefined;
  // The pronoun may belong to a later clitic: como quieras, a mí me da igual.
  if (hasObjectPronoun(verb) || verb.word === 've' || isClitic(skipForward(pronoun, isAdverb))) return undefined;
  return createFinding('missingClitic', prependWord(clitic, verb), { pronoun, clitic });
}

/** After a verb in the first person, a third-person pronoun is the object and must be a clitic: vi él. */
function checkSubjectPronounAsObject(verb: Token): Finding | undefined {
  const pronoun = verb.next;
  const clitic = isIn(pronoun, PRONOUNS.thirdPersonSubject) && ACCUSATIVES_BY_STRESSED_PRONOUN.get(pronoun.word);
  if (!clitic || !isIn(verb, VERBS.personObject) || isAnyOf(verb, isPerfectParticiple, hasAttachedPronoun))
    return undefined;
  const conjugatedVerb = findConjugatedVerb(verb);
  if (!conjugatedVerb?.entry.verbs.every(({ person }) => isFirstPerson(person))) return undefined;
  const mayOpenNextClause = isAnyOf(skipForward(pronoun, isAdverb), isVerb, isClitic);
  if (mayOpenNextClause || isClitic(conjugatedVerb.previous)) return undefined;
  const replacement = isInfinitive(verb) ? attachPronouns(verb.word, [clitic]) : `${clitic} ${verb.word}`;
  return createFinding('subjectPronounAsObject', replaceTokens(verb, pronoun, replacement), { pronoun, clitic });
}

/** In a statement, a pronoun precedes the conjugated verb: mi madre ayúdame. */
function checkPronounOnStatement(verb: Token): Finding | undefined {
  const reading = hasAttachedPronoun(verb) ? getFiniteReading(verb) : undefined;
  const subject = reading && findSubject(verb);
  if (!reading || !subject?.isHuman || subject.person !== '3s') return undefined;
  // A vocative before a command has no determiner.
  const mayBeVocative = !isDeterminer(subject.firstToken) && !isIn(subject.head, PRONOUNS.thirdSingularSubject);
  if (mayBeVocative || reading.pronouns.includes('te') || hasPreviousToken(verb, anyOf('¡', 'favor'))) return undefined;
  const form = reconjugateVerb(reading, { tense: 'present', person: '3s' });
  return createFinding('pronounOnStatement', replaceToken(verb, form && [...reading.pronouns, form].join(' ')));
}

/** The speaker as an object is "me" before the verb, and not "mi" after it: ella ayuda mi con todo. */
function checkMiAsObject(verb: Token): Finding | undefined {
  const [pronoun] = matchAfter(verb, anyOf('mi', 'mí'), anyOf(isClauseBoundary, isPreposition, 'mucho', 'siempre'));
  if (!pronoun || !isIn(verb, VERBS.oftenWithPersonObject)) return undefined;
  // A quotation mark or a bracket may separate the possessive from its noun.
  const mayBePossessive = isAnyOf(pronoun.next, PUNCTUATION.dialogue, '(');
  if (mayBePossessive || isAnyOf(verb, hasObjectPronoun, isPerfectParticiple)) return undefined;
  const replacement = isFiniteVerb(verb) ? `me ${verb.word}` : attachPronouns(verb.word, ['me']);
  return createFinding('subjectPronounAsObject', replaceTokens(verb, pronoun, replacement), { pronoun, clitic: 'me' });
}

/** What is liked is the subject, and so no object pronoun stands for it: me lo gusta. */
function checkObjectOfGustar(verb: Token): Finding | undefined {
  const [dative, accusative] = isIn(verb, VERBS.liking) ? matchBefore(verb, PRONOUNS.dative, PRONOUNS.accusative) : [];
  const reading = dative && getFiniteReading(verb);
  if (!accusative || !reading) return undefined;
  const form = reconjugateVerb(reading, { person: accusative.word.endsWith('s') ? '3p' : '3s' });
  return createFinding('gustarConstruction', replaceTokens(accusative, verb, form), { verb: reading.infinitive });
}

export const objectPronounRules: Rule[] = [
  { check: checkMissingClitic, tags: ['verb'] },
  { check: checkSubjectPronounAsObject, tags: ['verb'] },
  { check: checkPronounOnStatement, tags: ['verb'] },
  { check: checkMiAsObject, tags: ['verb'] },
  { check: checkObjectOfGustar, tags: ['verb'] },
];
