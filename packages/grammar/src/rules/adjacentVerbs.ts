import { findPhraseEndingAt } from '../analysis/nounPhrases';
import { findPreviousToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { getLemma, isDelimiter, type Token } from '../analysis/token';
import {
  findBeforeVerbGroup,
  getFiniteReading,
  isFiniteVerb,
  isFormOfAny,
  isOnlyFinite,
  isUnambiguousSer,
  substituteVerb,
} from '../analysis/verbs';
import { DATIVE_PRONOUNS } from '../lexicon/pronouns';
import { LIKING_VERBS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Rule, RuleContext } from './rule';

const STATEMENT_VERBS = createWordSet('creer pensar saber entender opinar suponer');
const SUBORDINATORS = createWordSet(
  'que qué si cuando como cómo donde dónde quien quién quienes cual cuales cuanto mientras según aunque apenas',
);

/** A subordinate clause may end in its verb, right before the main one: el libro que creo es mejor. */
function isMainVerb(verb: Token): boolean {
  const opener = findPreviousToken(verb, (token) => isDelimiter(token) || SUBORDINATORS.has(token.word));
  return isFiniteVerb(verb) && !SUBORDINATORS.has(opener.word);
}

/** creo es tarde, pensé ella era mayor. A transcript has no punctuation to show where a sentence ends. */
function checkMissingQue(token: Token, { mode }: RuleContext): Finding | undefined {
  const reading =
    mode === 'writing' && isOnlyFinite(token) && token.entry.frequency !== 'rare' ? getFiniteReading(token) : undefined;
  if (
    !reading ||
    /^hac(e|ía)$/.test(token.word) ||
    !hasPreviousToken(token, (other) => isFormOfAny(other, STATEMENT_VERBS), 6)
  )
    return undefined;

  const before = findBeforeVerbGroup(token);
  const verb = findPhraseEndingAt(before)?.first.previous ?? before;
  const hasObject =
    verb.previous.tag === 'clitic' || /^(qu|cu[aá]|c[oó]mo|d[oó]nde|adónde|al$|del$)/.test(verb.next.word);
  if (!isFormOfAny(verb, STATEMENT_VERBS) || !isMainVerb(verb) || hasObject || !isMainVerb(token)) return undefined;
  return {
    pattern: 'conjunction',
    first: verb,
    replacement: `${verb.word} que`,
    reason: {
      en: `“que” cannot be left out between “${verb.word}” and the clause after it`,
      es: `no se puede omitir “que” entre “${verb.word}” y la oración que le sigue`,
      pt: `não se pode omitir “que” entre “${verb.word}” e a oração seguinte`,
    },
  };
}

/** soy tengo doce años, soy es alta */
function checkRedundantSer(token: Token, { mode }: RuleContext): Finding | undefined {
  const { next } = token;
  const precedesVerb =
    isFiniteVerb(next) &&
    isOnlyFinite(next) &&
    next.entry.hasCoreVerb &&
    (!next.entry.noun || isFormOf(next, 'ser')) &&
    !/^hac(e|ía)$/.test(next.word);
  if (mode === 'speech' || !precedesVerb || !isUnambiguousSer(token) || !isMainVerb(token) || token.word === 'sea')
    return undefined;
  const person = getFiniteReading(token)?.person ?? '3s';
  const otherVerb = isFormOfAny(next, LIKING_VERBS)
    ? `${DATIVE_PRONOUNS[person]} ${next.word}`
    : substituteVerb(token, getLemma(next));
  return {
    pattern: 'word_choice',
    first: token,
    last: next,
    replacement: isFormOf(next, 'ser') ? token.word : otherVerb,
    reason: {
      en: `a clause has one conjugated verb, so “${token.word}” and “${next.word}” cannot go together`,
      es: `una oración lleva un solo verbo conjugado, así que “${token.word}” y “${next.word}” no van juntos`,
      pt: `uma oração tem só um verbo conjugado, então “${token.word}” e “${next.word}” não ficam juntos`,
    },
  };
}

export const adjacentVerbRules: Rule[] = [
  { check: checkMissingQue, tags: ['verb'] },
  { check: checkRedundantSer, tags: ['verb'] },
];
