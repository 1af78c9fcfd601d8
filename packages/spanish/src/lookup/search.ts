import { createLazyGetter, removeDuplicates } from '../collections';
import { normalizeForSearch } from '../text/normalize';
import type { Verb, VerbReading } from '../types';
import { getVerb, listVerbs } from '../verbs/lexicon';
import { analyzeSearchQuery } from './analyze';

export interface VerbSearchResult {
  verb: Verb;
  /** The readings of the query as a form of verb; empty for a match by prefix or by meaning. */
  readings: VerbReading[];
}

interface SearchEntry {
  verb: Verb;
  infinitive: string;
  /** English, without "to", and Portuguese. */
  meanings: string[];
}

const ENGLISH_INFINITIVE_MARKER_PATTERN = /^to /;
const NOTE_PATTERN = /\(.*?\)/g;

function normalizeMeaning(meaning: string): string {
  return normalizeForSearch(meaning).replace(ENGLISH_INFINITIVE_MARKER_PATTERN, '');
}

export const listSearchEntries = createLazyGetter((): SearchEntry[] =>
  listVerbs()
    .filter((verb) => !verb.isRare)
    .map((verb) => ({
      verb,
      infinitive: normalizeForSearch(verb.infinitive),
      meanings: `${verb.en};${verb.pt}`.replace(NOTE_PATTERN, '').split(';').map(normalizeMeaning),
    })),
);

/**
 * Ranks forms of a verb first, then whole meanings, prefixes of infinitives, and prefixes of words in meanings.
 * A rare verb is found only by its infinitive, and a vulgar one never by a prefix.
 */
export function searchVerbs(query: string, limit: number): VerbSearchResult[] {
  const text = normalizeForSearch(query);
  if (text === '') return [];

  const meaningQuery = normalizeMeaning(text);
  const innerWordQuery = ` ${meaningQuery}`;
  const meaningMatches: Verb[] = [];
  const infinitivePrefixMatches: Verb[] = [];
  const meaningPrefixMatches: Verb[] = [];
  for (const { verb, infinitive, meanings } of listSearchEntries()) {
    if (meanings.includes(meaningQuery)) meaningMatches.push(verb);
    if (verb.isVulgar) continue;
    if (`${infinitive}se`.startsWith(text)) infinitivePrefixMatches.push(verb);
    if (meanings.some((meaning) => meaning.startsWith(meaningQuery) || meaning.includes(innerWordQuery))) {
      meaningPrefixMatches.push(verb);
    }
  }

  const readings = analyzeSearchQuery(query);
  const formMatches = [query, ...readings.map((reading) => reading.infinitive)].flatMap(
    (infinitive) => getVerb(infinitive) ?? [],
  );
  return removeDuplicates(formMatches.concat(meaningMatches, infinitivePrefixMatches, meaningPrefixMatches))
    .slice(0, limit)
    .map((verb) => ({ verb, readings: readings.filter((reading) => reading.infinitive === verb.infinitive) }));
}
