import { removeAccents } from '../text/normalize';
import { isHomophone } from '../text/sounds';

/** The first rule whose patterns match the typed word and the expected one explains the difference. */
const SPELLING_RULES = [
  { rule: 'cBeforeE', typed: /z[ei]/, expected: /c[ei]/ },
  { rule: 'zc', typed: /s[ck][oa]/, expected: /zc[oa]/ },
  { rule: 'imperfectB', typed: /(^i|a)va(s|mos|is|n)?$/, expected: /(^i|a)ba(s|mos|is|n)?$/ },
  { rule: 'silentH', typed: /^[^h]/, expected: /^h/ },
] as const;

export interface SpellingDiagnosis {
  kind: 'spelling';
  pattern: 'spelling';
  rule: (typeof SPELLING_RULES)[number]['rule'] | 'sameSound';
}

/** Returns undefined unless typedWord sounds like expectedWord. */
export function diagnoseSpelling(typedWord: string, expectedWord: string): SpellingDiagnosis | undefined {
  if (!isHomophone(typedWord, expectedWord)) return undefined;
  const match = SPELLING_RULES.find(
    ({ typed, expected }) => typed.test(removeAccents(typedWord)) && expected.test(removeAccents(expectedWord)),
  );
  return { kind: 'spelling', pattern: 'spelling', rule: match?.rule ?? 'sameSound' };
}
