import { createLazyGetter } from '../collections';
import { listEntryLines, parseEntry, removeVulgarSenses } from '@coach/dictionary';
import { buildTermIndex, findRows, normalizeTerm, type TermIndex } from '../text/termIndex';
import type { Verb, VerbReading } from '../types';
import { getDictionaryForm, getVerb, parseInfinitive } from '../verbs/lexicon';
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

/** The dictionary's verbs, the most frequent first, and an index of each one's headword and of its meanings. */
const getVerbIndexes = createLazyGetter(() => {
  const rows = listEntryLines()
    .filter((line) => line.includes('|verb|'))
    .map(parseEntry)
    .flatMap((dictionaryEntry) => {
      const entry = parseInfinitive(dictionaryEntry.es)?.entry;
      const { es, en, pt } = removeVulgarSenses(dictionaryEntry) ?? dictionaryEntry;
      return entry && !entry.verb.isRare
        ? { verb: entry.verb, rank: entry.rank, headword: es, meaning: `${en};${pt}` }
        : [];
    })
    .sort((left, right) => left.rank - right.rank || left.headword.length - right.headword.length);
  return {
    rows,
    headwords: buildTermIndex(rows.map(({ headword }) => headword)),
    meanings: buildTermIndex(rows.map(({ meaning }) => meaning)),
  };
});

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
  const term = normalizeTerm(query);
  if (term === '') return [];

  const { rows, headwords, meanings } = getVerbIndexes();
  const findVerbs = (index: TermIndex, fragment: string): typeof rows =>
    findRows(index, fragment, 2 * limit).flatMap((rowIndex) => rows[rowIndex] ?? []);
  const translations = findVerbs(meanings, `;${term};`);
  const completions = [
    ...findVerbs(headwords, `;${term}`),
    ...findVerbs(meanings, `;${term}`),
    ...findVerbs(meanings, ` ${term}`),
  ];
  const entries = new Set([
    // A verb's rank is that of its usual form, so dejarse does not come before olvidar.
    ...translations.filter(({ verb, headword }) => headword === getDictionaryForm(verb)),
    ...translations,
    ...completions.filter(({ verb }) => !verb.isVulgar),
  ]);

  const formResults = findVerbsByForm(query);
  const otherResults = [...entries]
    .slice(0, limit)
    .filter((entry) => !formResults.some(({ headword }) => headword === entry.headword))
    .map(({ verb, headword }) => ({ verb, headword, readings: [] }));
  return [...formResults, ...otherResults].slice(0, limit);
}
