import { findHeadNoun } from '../analysis/nounPhrases';
import { describePhrase, findPreverbalPhrase } from '../analysis/subjects';
import { getLemma, isDelimiter, isPersonNoun, type Token } from '../analysis/token';
import { findBeforeVerbGroup, findClauseVerb, getFiniteReading, reconjugateVerb } from '../analysis/verbs';
import { DATIVE_CLITICS } from '../lexicon/functionWords';
import { TIME_NOUNS } from '../lexicon/wordClasses';
import { createAgreementFinding, explainVerbAgreement } from './agreement';
import type { Finding, Rule } from './rule';

/** Whether verb takes no object or predicate here, so that the phrase of head can only be its subject. */
function precedesItsSubject(verb: Token, head: Token): boolean {
  const { word } = verb.previous;
  switch (getLemma(verb)) {
    case 'existir':
      return true;
    case 'estar':
      return (
        /^(dónde|cómo|aquí|ahí|allí)$/.test(word) && verb.next.tag === 'determiner' && !verb.next.word.startsWith('un')
      );
    case 'ser':
      return word === 'cómo';
    case 'costar':
      return word === 'cuánto';
    case 'faltar':
      return DATIVE_CLITICS.has(word);
    case 'llegar':
    case 'venir':
      return isPersonNoun(head) && isDelimiter(findBeforeVerbGroup(verb));
    default:
      return false;
  }
}

/** ¿dónde está mis llaves?, existe muchos problemas */
function checkVerbBeforeSubject(token: Token): Finding | undefined {
  const reading = getFiniteReading(token);
  const head = reading?.person === '3s' ? findHeadNoun(token.next) : undefined;
  if (!reading || !head || !precedesItsSubject(token, head) || TIME_NOUNS.has(getLemma(head))) return undefined;
  const subject = describePhrase({ first: token.next, head });
  if (subject?.number !== 'plural' || findPreverbalPhrase(token) || findClauseVerb(head)) return undefined;
  const replacement = reconjugateVerb(reading, { person: '3p' });
  return { pattern: 'agreement.subject_verb', first: token, replacement, reason: explainVerbAgreement(subject) };
}

/** ¿cuál son tus planes?, ¿quién son ellos? */
function checkInterrogativeNumber(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (!/^(cuál|quién)$/.test(word) || !/^(son|eran|serán|serían)$/.test(next.word) || previous.tag === 'preposition') {
    return undefined;
  }
  return createAgreementFinding(token, {}, { head: next, number: 'plural' }, `${word}es`);
}

export const postposedSubjectRules: Rule[] = [
  { check: checkVerbBeforeSubject, tags: ['verb'] },
  { check: checkInterrogativeNumber, tags: ['pronoun'] },
];
