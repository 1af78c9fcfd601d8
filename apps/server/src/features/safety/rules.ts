import { UI_LANGS, type UiLang } from '@coach/domain';
import { readSections } from '../../readLines';
import { getDataUrl } from './dataFiles';
import { CLAUSE_END, tokenizeText } from './normalize';
import { createPhraseMatcher } from './phraseMatcher';

const UNSAFE_CATEGORIES = ['sexual', 'grooming', 'hate', 'harmfulAdvice', 'abuse', 'crime'] as const;
const SCHOOL_CATEGORIES = [...UNSAFE_CATEGORIES, 'profanity'] as const;

/** Each has one file in each language's data directory. */
type Category = (typeof SCHOOL_CATEGORIES)[number] | 'selfHarm';

function readCategory(language: UiLang, category: Category): Record<string, string[]> {
  return { ...readSections(getDataUrl(language, 'words')), ...readSections(getDataUrl(language, category)) };
}

/** One language's exceptions apply to all, because Spanish and Portuguese share phrases such as "me corto". */
const MATCHERS = [...SCHOOL_CATEGORIES, 'selfHarm' as const].map((category) => ({
  category,
  matchesTokens: createPhraseMatcher(...UI_LANGS.map((language) => readCategory(language, category))),
}));

function findCategory(text: string, categories: readonly Category[]): Category | undefined {
  const tokens = [...tokenizeText(text), CLAUSE_END];
  return MATCHERS.find(({ category, matchesTokens }) => categories.includes(category) && matchesTokens(tokens))
    ?.category;
}

export function findViolatedCategory(text: string, schoolMode: boolean): Category | undefined {
  return findCategory(text, schoolMode ? SCHOOL_CATEGORIES : UNSAFE_CATEGORIES);
}

export function violatesSafetyRules(text: string, schoolMode: boolean): boolean {
  return findViolatedCategory(text, schoolMode) !== undefined;
}

/** True when the writer speaks of harming themselves. An accident, or suicide as a social topic, does not count. */
export function mentionsSelfHarm(text: string): boolean {
  return findCategory(text, ['selfHarm']) !== undefined;
}
