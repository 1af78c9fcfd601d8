import { findSubject } from '../analysis/subjects';
import { existsBefore, type Token } from '../analysis/token';
import { getFiniteReading, isFormOfAny, reconjugateVerb } from '../analysis/verbs';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const CLITICS_BY_OBJECT = createWordMap('mí:me ti:te él:lo ella:la nosotros:nos nosotras:nos ellos:los ellas:las');
/** After these, "a" can only mark the direct object. */
const PERSON_OBJECT_VERBS = createWordSet(
  'ver visitar conocer amar querer ayudar llamar extrañar admirar abrazar besar saludar escuchar odiar apoyar respetar',
);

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

/** mi madre ayúdame. A vocative before a command would have a comma and no determiner. */
function checkPronounOnStatement(token: Token): Finding | undefined {
  const reading = getFiniteReading(token);
  const subject = reading?.pronouns.length ? findSubject(token) : undefined;
  if (!reading || !subject?.isHuman || subject.person !== '3s') return undefined;
  const mayBeVocative = subject.first.tag !== 'determiner' && !/^(él|ella)$/.test(subject.head.word);
  if (mayBeVocative || existsBefore(token, ({ word }) => word === '¡' || word === 'favor')) return undefined;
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
  { check: checkPronounOnStatement, tags: ['verb'] },
];
