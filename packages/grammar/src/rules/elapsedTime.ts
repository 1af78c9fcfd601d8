import { findPreviousToken } from '../analysis/patterns';
import { getLemma, isClauseBoundary, isDelimiter, listTokens, type Token } from '../analysis/token';
import { findClauseVerb, findClauseVerbBefore, isFiniteVerb, isPastTense } from '../analysis/verbs';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

const TIME_UNITS = createWordSet('minuto hora día semana mes año siglo');

const ELAPSED_TIME_REASON: Reason = {
  en: 'time that has passed is given with “hace”, which never changes to the plural',
  es: 'el tiempo transcurrido se expresa con “hace”, siempre en singular',
  pt: 'o tempo decorrido se diz com “hace”, sempre no singular',
};

/** Returns the unit of the duration that begins at amount: dos años, muchos meses. */
function findTimeUnit(amount: Token): Token | undefined {
  const isAmount = amount.tag === 'numeral' || /^(un[oa]s|much[oa]s|vari[oa]s|poc[oa]s)$/.test(amount.word);
  return isAmount && TIME_UNITS.has(getLemma(amount.next)) ? amount.next : undefined;
}

/** llegué hay tres días, from the Portuguese "há"; hacen dos años que estudio */
function checkVerbOfElapsedTime(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const unit = word === 'hay' || word === 'hacen' ? findTimeUnit(next) : undefined;
  if (!unit) return undefined;

  const clauseVerb = findClauseVerbBefore(token);
  const isSubordinate = findPreviousToken(clauseVerb, isClauseBoundary).tag === 'conjunction';
  const endsClause = isFiniteVerb(clauseVerb) && !isSubordinate && isDelimiter(unit.next);
  const opensSentence = word === 'hacen' && previous.tag === 'boundary' && unit.next.word === 'que';
  if (!endsClause && !opensSentence) return undefined;
  return { pattern: 'tener_hacer', first: token, replacement: 'hace', reason: ELAPSED_TIME_REASON };
}

/** Dos años pasados fui a Lima, from the English "two years ago". */
function checkPasadoForAgo(token: Token): Finding | undefined {
  const last = token.previous.tag === 'boundary' ? findTimeUnit(token)?.next : undefined;
  if (!last || getLemma(last) !== 'pasado' || last.next.tag === 'preposition') return undefined;
  const verb = findClauseVerb(last.next.word === ',' ? last.next : last);
  if (!verb || !isPastTense(verb)) return undefined;
  const duration = listTokens(token, last.previous).map(({ word }) => word);
  return {
    pattern: 'tener_hacer',
    first: token,
    last,
    replacement: ['hace', ...duration].join(' '),
    reason: ELAPSED_TIME_REASON,
  };
}

export const elapsedTimeRules: Rule[] = [
  { check: checkVerbOfElapsedTime, tags: ['verb'] },
  { check: checkPasadoForAgo, tags: ['numeral', 'determiner'] },
];
