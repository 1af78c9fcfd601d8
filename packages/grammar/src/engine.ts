import type { MistakePattern } from '@coach/domain';
import { chooseTag, tagTokens } from './analysis/tagger';
import { isSentenceInitial, listTokens, type Token } from './analysis/token';
import { GRAMMAR_RULES, WORD_RULES } from './rules';
import type { Finding, Reason, Rule, RuleContext } from './rules/rule';
import { copyCase } from './text/orthography';

export interface Correction {
  tokens: Token[];
  start: number;
  end: number;
  replacements: [string, ...string[]];
  pattern: MistakePattern;
  reason: Reason;
  /** Whether the correction was written into its token, so that a later one may build on it. */
  isApplied: boolean;
}

type CorrectionsByToken = Map<Token, Correction>;

function createCorrection(finding: Finding, replacement: string): Correction {
  const { pattern, reason, first, last = first, alternatives = [] } = finding;
  const keepsCase = pattern === 'capitalization' || (first.tag === 'name' && !isSentenceInitial(first));
  const applyCase = (text: string): string => (keepsCase ? text : copyCase(first.text, text));
  return {
    tokens: listTokens(first, last),
    start: first.start,
    end: last.end,
    replacements: [applyCase(replacement), ...alternatives.map(applyCase)],
    pattern,
    reason,
    isApplied: first === last && /^\p{L}+$/u.test(replacement),
  };
}

function rewriteToken(token: Token, text: string, { lexicon }: RuleContext): void {
  token.text = text;
  token.word = text.toLowerCase();
  token.entry = lexicon.getEntry(token.word);
  if (token.tag !== 'unknown' && token.tag !== 'name') token.tag = chooseTag(token);
}

/** A correction replaces applied ones inside its span, since it includes them. Any other overlap discards it. */
function runRules(rules: Rule[], context: RuleContext, corrections: CorrectionsByToken): void {
  for (const rule of rules) {
    for (const token of context.passage.tokens) {
      const finding = token.tag === 'foreign' ? undefined : rule(token, context);
      if (!finding?.replacement) continue;

      const correction = createCorrection(finding, finding.replacement);
      if (correction.tokens.some((spanToken) => corrections.get(spanToken)?.isApplied === false)) continue;
      correction.tokens.forEach((spanToken) => corrections.set(spanToken, correction));
      if (correction.isApplied) rewriteToken(finding.first, correction.replacements[0], context);
    }
  }
}

/** Corrects single words, then tags the passage. The tagger needs correctly spelled words to work on. */
export function preparePassage(context: RuleContext): CorrectionsByToken {
  const corrections: CorrectionsByToken = new Map();
  runRules(WORD_RULES, context, corrections);
  tagTokens(context.passage.tokens);
  return corrections;
}

/** Returns the corrections of a passage, sorted and without overlaps. */
export function findCorrections(context: RuleContext): Correction[] {
  const corrections = preparePassage(context);
  runRules(GRAMMAR_RULES, context, corrections);
  return [...new Set(corrections.values())].sort((first, second) => first.start - second.start);
}
