import { createGrammarChecker, type CheckOptions, type GrammarMatch } from '../src';

export const checker = await createGrammarChecker();

export async function findMatches(text: string, options: Partial<CheckOptions> = {}): Promise<GrammarMatch[]> {
  const { matches } = await checker.checkText(text, { uiLang: 'en', mode: 'writing', ...options });
  return matches;
}

/** Returns text with the first replacement of every match applied, and the patterns of those matches. */
export async function correctText(text: string, options: Partial<CheckOptions> = {}) {
  const matches = await findMatches(text, options);
  const corrected = matches.reduceRight(
    (result, { offset, length, replacements }) =>
      result.slice(0, offset) + replacements[0] + result.slice(offset + length),
    text,
  );
  return { corrected, patterns: [...new Set(matches.map((match) => match.pattern))] };
}
