import type { MistakePattern } from '@coach/domain';
import {
  chooseTag,
  isForeign,
  isName,
  isSentenceInitial,
  isUnknown,
  listTokens,
  tagTokens,
  type Token,
} from './analysis';
import { groupBy } from './collections';
import type { Reason } from './data/reasons';
import { GRAMMAR_RULES, WORD_RULES } from './rules';
import type { Finding, Rule, RuleContext } from './rules/rule';
import { isAudibleError } from './speech/audibility';
import { isMisreadPause } from './speech/disfluencies';
import { copyCase, isCapitalized } from './text/orthography';

export interface Correction {
  tokens: Token[];
  start: number;
  end: number;
  replacements: [string, ...string[]];
  pattern: MistakePattern;
  reason: Reason;
  /** Whether one word replaces one word with no alternative, so that a later correction may build on this one. */
  isSingleWord: boolean;
}

type CorrectionsByToken = Map<Token, Correction>;

/** The arguments of one call of a rule. */
interface RuleTarget {
  token: Token;
  context: RuleContext;
}

const SINGLE_WORD = /^\p{L}+$/u;

function createCorrection({
  pattern,
  reason,
  firstToken,
  lastToken,
  replacement,
  alternatives = [],
}: Finding): Correction {
  const keepsCase = pattern === 'capitalization' || (isName(firstToken) && !isSentenceInitial(firstToken));
  const applyCase = (text: string): string => (keepsCase ? text : copyCase(firstToken.text, text));
  return {
    tokens: listTokens(firstToken, lastToken),
    start: firstToken.start,
    end: lastToken.end,
    replacements: [applyCase(replacement), ...alternatives.map(applyCase)],
    pattern,
    reason,
    isSingleWord: firstToken === lastToken && SINGLE_WORD.test(replacement) && alternatives.length === 0,
  };
}

/** Writes a word-for-word replacement into its tokens, so that later rules see the corrected sentence. */
function applyCorrection({ tokens, pattern, replacements: [replacement] }: Correction, { lexicon }: RuleContext): void {
  const words = replacement.split(' ');
  if (words.length !== tokens.length || !words.every((word) => SINGLE_WORD.test(word))) return;

  tokens.forEach((token, index) => {
    token.text = words[index] ?? token.text;
    token.word = token.text.toLowerCase();
    token.entry = lexicon.getEntry(token.word);
  });
  for (const token of tokens) {
    if (pattern === 'capitalization' && !isSentenceInitial(token)) {
      token.tag = isCapitalized(token.text) ? 'name' : 'unknown';
    }
    if (!isUnknown(token) && !isName(token)) token.tag = chooseTag(token);
  }
}

/** Gives correction the reason of an earlier one inside its span, when it only follows from that one. */
function inheritReason(correction: Correction, corrections: CorrectionsByToken): Correction {
  const { pattern, tokens, replacements } = correction;
  const [firstCorrection, secondCorrection] = tokens.map((token) => corrections.get(token));
  if (firstCorrection && (pattern === 'punctuation' || pattern === 'capitalization')) {
    return { ...correction, pattern: firstCorrection.pattern, reason: firstCorrection.reason };
  }
  // The gender of the second word decides the first: a la gimnasio, ella es un abogado.
  if (
    secondCorrection?.pattern === 'agreement.gender' &&
    (pattern === 'contraction' || pattern === 'agreement.gender')
  ) {
    return {
      ...correction,
      replacements: [replacements[0]],
      pattern: secondCorrection.pattern,
      reason: secondCorrection.reason,
    };
  }
  return correction;
}

/** Moves an insertion off a corrected word, so that each of the two errors has its own match and explanation. */
function chooseAnchor(finding: Finding, corrections: CorrectionsByToken): Finding {
  const { firstToken, fallback } = finding;
  if (!fallback?.replacement || !corrections.has(firstToken) || corrections.has(fallback.firstToken)) return finding;
  return { ...finding, ...fallback, replacement: fallback.replacement };
}

/** A correction absorbs the single-word corrections inside its span. Any other overlap discards it. */
function recordFinding(finding: Finding, context: RuleContext, corrections: CorrectionsByToken): void {
  const correction = inheritReason(createCorrection(chooseAnchor(finding, corrections)), corrections);
  const { tokens, pattern, replacements } = correction;
  const isSpeech = context.mode === 'speech';
  if (tokens.some((token) => corrections.get(token)?.isSingleWord === false)) return;
  if (isSpeech && isMisreadPause(pattern, tokens)) return;

  // An inaudible correction is still applied, so that later rules read the word that the learner meant.
  const isReported = !isSpeech || isAudibleError(finding.pattern, tokens, replacements[0]);
  if (isReported) tokens.forEach((token) => corrections.set(token, correction));
  applyCorrection(correction, context);
}

function listTargets(contexts: RuleContext[]): RuleTarget[] {
  return contexts.flatMap((context) =>
    context.passage.tokens.filter((token) => !isForeign(token)).map((token) => ({ token, context })),
  );
}

function runCheck(check: Rule['check'], targets: RuleTarget[], corrections: CorrectionsByToken): void {
  for (const { token, context } of targets) {
    const finding = check(token, context);
    if (finding) recordFinding(finding, context, corrections);
  }
}

/** Each rule runs over every passage before the next rule, which keeps its code and word classes in the CPU cache. */
function runRules(rules: Rule[], contexts: RuleContext[], corrections: CorrectionsByToken): void {
  const targets = listTargets(contexts);
  const targetsByTag = groupBy(targets, ({ token }) => token.tag);
  for (const { check, tags } of rules) {
    if (!tags) runCheck(check, targets, corrections);
    else for (const tag of tags) runCheck(check, targetsByTag.get(tag) ?? [], corrections);
  }
}

/** Corrects single words, then tags the passages. The tagger needs correctly spelled words to work on. */
export function preparePassages(contexts: RuleContext[]): CorrectionsByToken {
  const corrections: CorrectionsByToken = new Map();
  runRules(WORD_RULES, contexts, corrections);
  for (const { passage } of contexts) tagTokens(passage.tokens);
  return corrections;
}

/** Returns the corrections of the passages, sorted and without overlaps. */
export function findCorrections(contexts: RuleContext[]): Correction[] {
  const corrections = preparePassages(contexts);
  runRules(GRAMMAR_RULES, contexts, corrections);
  return [...new Set(corrections.values())].sort((left, right) => left.start - right.start);
}
