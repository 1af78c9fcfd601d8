import {
  analyzeSubject,
  findFavorite,
  findHeadNoun,
  findNextClauseVerb,
  findPreverbalPhrase,
  findPreverbalToken,
  getFiniteReading,
  getLemma,
  isAnyOf,
  isDelimiter,
  isDeterminer,
  isIn,
  isPersonNoun,
  isPlural,
  isPreposition,
  isUnambiguousSer,
  reconjugateVerb,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, NOUNS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { createVerbAgreementFinding } from './findings';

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
    case 'faltar':
      return isIn(previous, PRONOUNS.dative);
    default:
      return VERBS.arrival.has(getLemma(verb)) && isPersonNoun(head) && isDelimiter(findPreverbalToken(verb));
  }
}

/** A verb agrees with a subject that follows it: ¿dónde está mis llaves? */
function checkVerbBeforeSubject(verb: Token): Finding | undefined {
  const reading = getFiniteReading(verb);
  const head = reading?.person === '3s' ? findHeadNoun(verb.next) : undefined;
  if (!reading || !head || !precedesOwnSubject(verb, head) || isIn(head, NOUNS.time)) return undefined;
  const subject = analyzeSubject({ firstToken: verb.next, head });
  if (subject?.number !== 'plural' || findPreverbalPhrase(verb) || findNextClauseVerb(head)) return undefined;
  return createVerbAgreementFinding(replaceToken(verb, reconjugateVerb(reading, { person: '3p' })), subject);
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
  return subject && createVerbAgreementFinding(replaceToken(verb, reconjugateVerb(reading, { person: '3p' })), subject);
}

export const postposedSubjectRules: Rule[] = [
  { check: checkVerbBeforeSubject, tags: ['verb'] },
  { check: checkInterrogativeNumber, tags: ['pronoun'] },
  { check: checkSerBeforePlural, tags: ['verb'] },
];
