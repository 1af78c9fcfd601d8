import {
  findPreviousClauseVerb,
  findPreviousToken,
  findVerbAfterAdverbial,
  getLemma,
  isAnyOf,
  isClauseBoundary,
  isConjunction,
  isDelimiter,
  isFiniteVerb,
  isFirstToken,
  isIn,
  isNumeral,
  isPastTense,
  isPreposition,
  matchAfter,
  type Token,
} from '../../analysis';
import { DETERMINERS, NOUNS } from '../../data/wordClasses';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function isAmount(token: Token): boolean {
  return isNumeral(token) || isIn(token, DETERMINERS.vagueAmount);
}

/** Elapsed time takes the singular "hace": llegué hay tres días, hacen dos años que estudio. */
function checkVerbOfElapsedTime(verb: Token): Finding | undefined {
  const [, unit] = isAnyOf(verb, 'hay', 'hacen') ? matchAfter(verb, isAmount, NOUNS.timeUnit) : [];
  if (!unit) return undefined;
  const clauseVerb = findPreviousClauseVerb(verb);
  const followsMainVerb = isFiniteVerb(clauseVerb) && !isConjunction(findPreviousToken(clauseVerb, isClauseBoundary));
  const endsClause = followsMainVerb && isDelimiter(unit.next);
  const opensSentence = verb.word === 'hacen' && isFirstToken(verb) && unit.next.word === 'que';
  return endsClause || opensSentence ? createFinding('elapsedTime', replaceToken(verb, 'hace')) : undefined;
}

/** "Ago" is "hace" before the duration, and not "pasado" after it: dos años pasados fui a Lima. */
function checkPasadoForAgo(amount: Token): Finding | undefined {
  if (!isFirstToken(amount) || !isAmount(amount)) return undefined;
  const [unit, participle] = matchAfter(amount, NOUNS.timeUnit, (token) => getLemma(token) === 'pasado');
  if (!unit || !participle || isPreposition(participle.next)) return undefined;
  const verb = findVerbAfterAdverbial(participle);
  if (!verb || !isPastTense(verb)) return undefined;
  return createFinding('elapsedTime', replaceTokens(amount, participle, `hace ${amount.word} ${unit.word}`));
}

export const elapsedTimeRules: Rule[] = [
  { check: checkVerbOfElapsedTime, tags: ['verb'] },
  { check: checkPasadoForAgo, tags: ['numeral', 'determiner'] },
];
