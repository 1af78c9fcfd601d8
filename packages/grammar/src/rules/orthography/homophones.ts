import {
  canBeClitic,
  canBeDeterminer,
  canBePerfectParticiple,
  hasPreviousToken,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isIn,
  isLikelyNoun,
  isListedNoun,
  isName,
  isPrecededBy,
  type Token,
} from '../../analysis';
import { readTable, resolveField } from '../../data/tables';
import { MARKERS, VERBS } from '../../data/wordClasses';
import { hasSameLetters } from '../../text/orthography';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { HOMOPHONE_CONTEXTS } from './homophoneContexts';

const HOMOPHONE_ROWS = readTable('tables/homophones.tsv', ['word', 'replacement', 'context', 'en', 'es', 'pt']);
const HOMOPHONES_BY_WORD = new Map(
  HOMOPHONE_ROWS.map(({ word, replacement, context, ...meaning }) => [
    word,
    { replacement, meaning, isInContext: resolveField(context, HOMOPHONE_CONTEXTS) },
  ]),
);

/** Of two words that differ in a diacritic or a letter, the context decides which one is correct: el tiene. */
function checkHomophone(token: Token): Finding | undefined {
  const homophone = HOMOPHONES_BY_WORD.get(token.word);
  if (!homophone || isName(token)) return undefined;
  const isMention = isDelimiter(token.previous) && isDelimiter(token.next) && token.word !== 'si';
  if (isMention || !homophone.isInContext(token)) return undefined;

  const { replacement, meaning } = homophone;
  const changesLetter = replacement.includes('ñ') || !hasSameLetters(replacement, token.word);
  const finding = createFinding('homophone', replaceToken(token, replacement), { meaning });
  return finding && changesLetter ? { ...finding, pattern: 'spelling' } : finding;
}

/** Before a participle, "a" and "e" are forms of haber that lack their "h": me a dicho, e comido. */
function checkAuxiliarySpelling(token: Token): Finding | undefined {
  const { word, previous, next: participle } = token;
  if (!canBePerfectParticiple(participle) || !isIn(token, VERBS.haberWithoutH) || isName(participle)) return undefined;
  const auxiliary = `h${word}`;
  const continuesPerfect = previous.word === 'y' && hasPreviousToken(token, auxiliary);
  const followsSubject = isPrecededBy(token, isBoundary, canBeDeterminer, isLikelyNoun) && !isListedNoun(participle);
  const isVerbPosition = continuesPerfect || followsSubject || isAnyOf(previous, canBeClitic, MARKERS.beforeAuxiliary);
  if (!isVerbPosition && !isIn(participle, VERBS.perfectOnlyParticiple)) return undefined;
  return createFinding('auxiliarySpelling', replaceToken(token, auxiliary), { participle });
}

export const homophoneRules: Rule[] = [{ check: checkHomophone }, { check: checkAuxiliarySpelling }];
