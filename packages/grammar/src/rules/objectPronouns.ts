import { attachPronouns } from '@coach/spanish';
import { hasPreviousToken } from '../analysis/patterns';
import { findSubject } from '../analysis/subjects';
import type { Token } from '../analysis/token';
import {
  findConjugatedVerb,
  getFiniteReading,
  hasAttachedPronoun,
  isFormOfAny,
  isInfinitive,
  reconjugateVerb,
} from '../analysis/verbs';
import { PERSON_OBJECT_VERBS } from '../lexicon/wordClasses';
import { createWordMap } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const CLITICS_BY_OBJECT = createWordMap('mí:me ti:te él:lo ella:la nosotros:nos nosotras:nos ellos:los ellas:las');

/** vi a ella */
function checkMissingClitic(token: Token): Finding | undefined {
  const pronoun = token.next.next;
  const clitic = token.next.word === 'a' ? CLITICS_BY_OBJECT.get(pronoun.word) : undefined;
  const reading = clitic && isFormOfAny(token, PERSON_OBJECT_VERBS) ? getFiniteReading(token) : undefined;
  if (!reading || reading.pronouns.length > 0 || token.previous.tag === 'clitic' || token.word === 've')
    return undefined;
  return {
    pattern: 'pronoun.choice',
    first: token,
    replacement: `${clitic} ${token.word}`,
    reason: {
      en: `“a ${pronoun.word}” only adds emphasis, and the verb still needs “${clitic}”`,
      es: `“a ${pronoun.word}” solo da énfasis, y el verbo necesita también “${clitic}”`,
      pt: `“a ${pronoun.word}” só dá ênfase, e o verbo precisa também de “${clitic}”`,
    },
  };
}

/** vi él, quiero visitar ella. After a verb in the third person, the pronoun may be the subject. */
function checkSubjectPronounAsObject(token: Token): Finding | undefined {
  const { next } = token;
  const clitic = /^(él|ella|ellos|ellas)$/.test(next.word) ? CLITICS_BY_OBJECT.get(next.word) : undefined;
  const verb = clitic && isFormOfAny(token, PERSON_OBJECT_VERBS) ? findConjugatedVerb(token) : undefined;
  if (!clitic || !verb || !(verb === token || isInfinitive(token)) || hasAttachedPronoun(token)) return undefined;
  const isFirstPerson = verb.entry.verbs.every(({ person }) => person?.startsWith('1'));
  const opensClause = next.next.tag === 'verb' || next.next.tag === 'clitic' || next.next.word === 'no';
  if (!isFirstPerson || opensClause || verb.previous.tag === 'clitic') return undefined;
  return {
    pattern: 'pronoun.choice',
    first: token,
    last: next,
    replacement: verb === token ? `${clitic} ${token.word}` : attachPronouns(token.word, [clitic]),
    reason: {
      en: `“${next.word}” cannot be a direct object, which is “${clitic}”`,
      es: `“${next.word}” no puede ser complemento directo: se usa “${clitic}”`,
      pt: `“${next.word}” não pode ser objeto direto: usa-se “${clitic}”`,
    },
  };
}

/** mi madre ayúdame. A vocative before a command would have a comma and no determiner. */
function checkPronounOnStatement(token: Token): Finding | undefined {
  const reading = getFiniteReading(token);
  const subject = reading?.pronouns.length ? findSubject(token) : undefined;
  if (!reading || !subject?.isHuman || subject.person !== '3s') return undefined;
  const mayBeVocative = subject.first.tag !== 'determiner' && !/^(él|ella)$/.test(subject.head.word);
  if (mayBeVocative || hasPreviousToken(token, ({ word }) => word === '¡' || word === 'favor')) return undefined;
  const verb = reconjugateVerb(reading, { tense: 'present', person: '3s' });
  return {
    pattern: 'pronoun.position',
    first: token,
    replacement: verb && [...reading.pronouns, verb].join(' '),
    reason: {
      en: 'in a statement the pronoun goes before the conjugated verb',
      es: 'en una afirmación el pronombre va delante del verbo conjugado',
      pt: 'em uma afirmação o pronome vem antes do verbo conjugado',
    },
  };
}

export const objectPronounRules: Rule[] = [
  { check: checkMissingClitic, tags: ['verb'] },
  { check: checkSubjectPronounAsObject, tags: ['verb'] },
  { check: checkPronounOnStatement, tags: ['verb'] },
];
