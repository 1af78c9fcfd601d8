import {
  analyzeSubject,
  findCopulaComplement,
  findFavorite,
  findFollowingNoun,
  findHeadNoun,
  findNextClauseVerb,
  findPreverbalPhrase,
  findPreverbalToken,
  getFiniteReading,
  getLemma,
  hasIndicativePerson,
  isAdjective,
  isAnyOf,
  isClitic,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isIn,
  isListSeparator,
  isPersonNoun,
  isPlural,
  isPrecededBy,
  isPreposition,
  isSubjectPronoun,
  isUnambiguousSer,
  reconjugateVerb,
  type FiniteReading,
  type Subject,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, NOUNS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { createVerbAgreementFinding } from './findings';

function requirePluralVerb(verb: Token, reading: FiniteReading, subject: Subject): Finding | undefined {
  return createVerbAgreementFinding(replaceToken(verb, reconjugateVerb(reading, { person: '3p' })), subject);
}

/** Whether verb takes no object or predicate here, so that the phrase of head can only be its subject. */
function precedesOwnSubject(verb: Token, head: Token): boolean {
  const { previous, next } = verb;
  switch (getLemma(verb)) {
    case 'existir':
      return true;
    case 'estar':
      return isIn(previous, ADVERBS.copulaFronted) && isDeterminer(next) && !isIn(next, DETERMINERS.indefinite);
    case 'ser':
      return previous.word === 'cómo';
    case 'costar':
      return previous.word === 'cuánto';
    case 'olvidar':
      return isPrecededBy(verb, 'se', PRONOUNS.dative);
    case 'vivir':
      return isAnyOf(head, isPersonNoun, NOUNS.humanGroup);
    case 'faltar':
    case 'preocupar':
      return isIn(previous, PRONOUNS.dative);
    default:
      return (
        VERBS.arrival.has(getLemma(verb)) &&
        isPersonNoun(head) &&
        isAnyOf(findPreverbalToken(verb), isDelimiter, 'cuando')
      );
  }
}

/** A verb agrees with a subject that follows it: ¿dónde está mis llaves? */
function checkVerbBeforeSubject(verb: Token): Finding | undefined {
  const reading = getFiniteReading(verb);
  const head = reading?.person === '3s' ? findHeadNoun(verb.next) : undefined;
  if (!reading || !head || !precedesOwnSubject(verb, head) || isIn(head, NOUNS.time)) return undefined;
  const subject = analyzeSubject({ firstToken: verb.next, head });
  if (subject?.number !== 'plural' || findPreverbalPhrase(verb) || findNextClauseVerb(head)) return undefined;
  return requirePluralVerb(verb, reading, subject);
}

/** A question word agrees in number with ser: ¿cuál son tus planes? */
function checkInterrogativeNumber(pronoun: Token): Finding | undefined {
  const { word, previous, next: verb } = pronoun;
  if (!isIn(pronoun, PRONOUNS.singularInterrogative) || !isIn(verb, VERBS.serThirdPlural) || isPreposition(previous))
    return undefined;
  return createFinding('agreement.plural', replaceToken(pronoun, `${word}es`), { controller: verb });
}

/** Ser agrees with the plural that identifies a favourite or a demonstrative: mi comida favorita es los tacos. */
function checkSerBeforePlural(verb: Token): Finding | undefined {
  const reading = isUnambiguousSer(verb) ? getFiniteReading(verb) : undefined;
  const firstToken = verb.next;
  const head = reading?.person === '3s' && isPlural(firstToken) ? findHeadNoun(firstToken) : undefined;
  if (!reading || !head || !isPlural(head) || isAnyOf(head, NOUNS.time, 'gracias')) return undefined;
  const isIdentified = isAnyOf(findPreverbalToken(verb), DETERMINERS.demonstrative, PRONOUNS.neuter, NOUNS.humanGroup);
  const subject = isIdentified || findFavorite(firstToken) ? analyzeSubject({ firstToken, head }) : undefined;
  return subject && requirePluralVerb(verb, reading, subject);
}

/** A copula is plural before a plural predicate and its subject: me parece interesantes las clases. */
function checkCopulaBeforePredicate(verb: Token): Finding | undefined {
  const reading = isIn(verb, VERBS.copula) ? getFiniteReading(verb) : undefined;
  const adjective = findCopulaComplement(verb);
  const head =
    isAdjective(adjective) && isPlural(adjective) ? findFollowingNoun(adjective, DETERMINERS.identifying) : undefined;
  const subject = head && analyzeSubject({ firstToken: adjective.next, head });
  if (reading?.person !== '3s' || subject?.number !== 'plural' || findPreverbalPhrase(verb)) return undefined;
  return requirePluralVerb(verb, reading, subject);
}

/** In a question, a verb agrees with the pronoun after it: ¿qué hizo tú? */
function checkInvertedPronoun(verb: Token): Finding | undefined {
  const pronoun = verb.next;
  const reading = isIn(verb.previous, PRONOUNS.interrogative) ? getFiniteReading(verb) : undefined;
  const subject =
    reading && isSubjectPronoun(pronoun) ? analyzeSubject({ firstToken: pronoun, head: pronoun }) : undefined;
  if (!reading || !subject || pronoun.word === 'vos' || hasIndicativePerson(verb, subject.person)) return undefined;
  const mayOpenPhrase = isAnyOf(pronoun.next, isListSeparator, isFiniteVerb, isClitic);
  // The question may be about the word: ¿qué significa nosotros?
  const mayBeMentioned = isAnyOf(verb, 'significar', 'ser');
  if (mayOpenPhrase || mayBeMentioned || isIn(verb, VERBS.experiencer)) return undefined;
  return createVerbAgreementFinding(replaceToken(verb, reconjugateVerb(reading, { person: subject.person })), subject);
}

export const postposedSubjectRules: Rule[] = [
  { check: checkVerbBeforeSubject, tags: ['verb'] },
  { check: checkInterrogativeNumber, tags: ['pronoun'] },
  { check: checkSerBeforePlural, tags: ['verb'] },
  { check: checkCopulaBeforePredicate, tags: ['verb'] },
  { check: checkInvertedPronoun, tags: ['verb'] },
];
