import { hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { isDelimiter, type Token } from '../analysis/token';
import { isFiniteVerb } from '../analysis/verbs';
import type { Finding, Rule } from './rule';

/** más mejor */
function checkDoubleComparative(token: Token): Finding | undefined {
  const { next } = token;
  if (token.word !== 'más' || !/^(mejor|peor)(es)?$/.test(next.word)) return undefined;
  if (hasPreviousToken(token, ({ word }) => /^(cuant[oa]s?|mientras|entre)$/.test(word), 2)) return undefined;
  return {
    pattern: 'comparison',
    first: token,
    last: next,
    replacement: next.word,
    reason: {
      en: `“${next.word}” is already a comparative`,
      es: `“${next.word}” ya es un comparativo`,
      pt: `“${next.word}” já é um comparativo`,
    },
  };
}

/** tan alto que yo, más alto de mí, más alto como yo */
function checkComparisonLink(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const degree = previous.tag === 'adjective' ? previous.previous.word : '';
  const isWrongEquality = degree === 'tan' && word === 'que' && ['pronoun', 'determiner', 'name'].includes(next.tag);
  const isWrongInequality =
    /^(más|menos)$/.test(degree) && /^(de|como)$/.test(word) && /^(yo|tú)$/.test(next.word) && isDelimiter(next.next);
  if (!isWrongEquality && !isWrongInequality) return undefined;
  if (hasNextToken(token, (other) => isFiniteVerb(other) || other.entry.hasCoreVerb || other.tag === 'unknown')) {
    return undefined;
  }
  const link = isWrongEquality ? 'como' : 'que';
  return {
    pattern: 'comparison',
    first: token,
    replacement: link,
    reason: {
      en: `a comparison with “${degree} ${previous.word}” continues with “${link}”`,
      es: `una comparación con “${degree} ${previous.word}” sigue con “${link}”`,
      pt: `uma comparação com “${degree} ${previous.word}” continua com “${link}”`,
    },
  };
}

/** más que veinte personas. With a negation, "no tengo más que dos" is correct and means "only". */
function checkComparisonWithNumber(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.word !== 'que' || !/^(más|menos)$/.test(previous.word) || next.tag !== 'numeral') return undefined;
  // The number may count those who are compared: tengo más que dos de mis amigos.
  if (next.next.word === 'de' && next.next.next.tag === 'determiner') return undefined;
  const isQuantity =
    previous.previous.tag === 'preposition' ||
    ['tener', 'haber', 'hacer'].some((verb) => isFormOf(previous.previous, verb));
  if (!isQuantity || hasPreviousToken(token, ({ word }) => /^(no|nunca|nada|sin|ni)$/.test(word))) return undefined;
  return {
    pattern: 'comparison',
    first: token,
    replacement: 'de',
    reason: {
      en: `“${previous.word}” takes “de” before a number such as “${next.word}”`,
      es: `“${previous.word}” lleva “de” delante de un número como “${next.word}”`,
      pt: `“${previous.word}” pede “de” antes de um número como “${next.word}”`,
    },
  };
}

export const comparisonRules: Rule[] = [
  { check: checkDoubleComparative, tags: ['adverb'] },
  { check: checkComparisonLink, tags: ['conjunction', 'preposition'] },
  { check: checkComparisonWithNumber, tags: ['conjunction'] },
];
