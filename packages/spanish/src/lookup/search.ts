import { createLazyGetter } from '../collections';
import { normalizeForSearch } from '../text/normalize';
import type { Verb, VerbReading } from '../types';
import { getDictionaryForm, getVerb, listVerbs } from '../verbs/lexicon';
import { listVerbEntries } from '../verbs/meanings';
import { hasReflexivePronoun } from './analyze';
import { analyzeClause } from './clause';

export interface VerbSearchResult {
  verb: Verb;
  /** The infinitive to show and to conjugate: "me llamo" gives llamarse. */
  headword: string;
  /** The readings of the query as a form of verb; empty for a match by prefix or by meaning. */
  readings: VerbReading[];
}

interface SearchEntry extends VerbSearchResult {
  /** headword without accents. */
  infinitive: string;
  /** English, without "to", and Portuguese, as "|speak|talk|falar|". */
  meanings: string;
}

const ENGLISH_INFINITIVE_MARKER_PATTERN = /^to /;
const NOTE_PATTERN = /\(.*?\)/g;

function normalizeMeaning(meaning: string): string {
  return normalizeForSearch(meaning).replace(ENGLISH_INFINITIVE_MARKER_PATTERN, '');
}

export const listSearchEntries = createLazyGetter((): SearchEntry[] =>
  listVerbs()
    .filter((verb) => !verb.isRare)
    .flatMap((verb) =>
      listVerbEntries(verb.infinitive).map(({ es, en, pt }) => ({
        verb,
        headword: es,
        readings: [],
        infinitive: normalizeForSearch(es),
        meanings: `|${`${en};${pt}`.replace(NOTE_PATTERN, '').split(';').map(normalizeMeaning).join('|')}|`,
      })),
    ),
);

/** The verbs that query is a form of, with or without a subject and an auxiliary. */
export function findVerbsByForm(query: string): VerbSearchResult[] {
  const allReadings = analyzeClause(query);
  const verbs = [query, ...allReadings.map(({ infinitive }) => infinitive)].flatMap((text) => getVerb(text) ?? []);
  return [...new Set(verbs)].map((verb) => {
    const readings = allReadings.filter(({ infinitive }) => infinitive === verb.infinitive);
    const typedInfinitive = readings.find(({ form }) => form === `${verb.infinitive}se`)?.form;
    const entry = listVerbEntries(verb.infinitive).at(readings.some(hasReflexivePronoun) ? -1 : 0);
    return { verb, headword: typedInfinitive ?? entry?.es ?? verb.infinitive, readings };
  });
}

/**
 * Ranks forms of a verb first, then whole meanings, prefixes of infinitives, and prefixes of words in meanings.
 * A rare verb is found only by its infinitive, and a vulgar one never by a prefix.
 */
export function searchVerbs(query: string, limit: number): VerbSearchResult[] {
  const text = normalizeForSearch(query);
  if (text === '') return [];

  const meaning = normalizeMeaning(text);
  const [wholeMeaning, meaningPrefix, wordPrefix] = [`|${meaning}|`, `|${meaning}`, ` ${meaning}`];
  const candidates = listSearchEntries().filter(
    ({ infinitive, meanings }) => infinitive.startsWith(text) || meanings.includes(meaning),
  );
  const completions = candidates.filter(({ verb }) => !verb.isVulgar);
  const translations = candidates.filter(({ meanings }) => meanings.includes(wholeMeaning));
  const entries = new Set([
    // A verb's rank is that of its usual form, so dejarse does not come before olvidar.
    ...translations.filter(({ verb, headword }) => headword === getDictionaryForm(verb)),
    ...translations,
    ...completions.filter(({ infinitive }) => infinitive.startsWith(text)),
    ...completions.filter(({ meanings }) => meanings.includes(meaningPrefix) || meanings.includes(wordPrefix)),
  ]);

  const formResults = findVerbsByForm(query);
  const otherResults = [...entries]
    .slice(0, limit)
    .filter((entry) => !formResults.some(({ headword }) => headword === entry.headword))
    .map(({ verb, headword, readings }) => ({ verb, headword, readings }));
  return [...formResults, ...otherResults].slice(0, limit);
}
