import { findInfinitives, findLemmaCandidates, normalizeForSearch } from '@coach/spanish';
import { listAllItems } from './items';
import { listSenses } from './meanings';
import type { Item } from './schemas';

const MAX_QUERY_LENGTH = 100;
const LEADING_PARTICLE_PATTERN = /^(the|an?|to|el|la|los|las|una?|os?|as|uma?) /;

interface SearchEntry {
  item: Item;
  spanish: string;
  /** Meanings and variants as "|dog|cachorro|cao|", so that one substring search covers all of them. */
  otherTerms: string;
}

let searchIndex: SearchEntry[] | undefined;

function removeLeadingParticle(text: string): string {
  return text.replace(LEADING_PARTICLE_PATTERN, '');
}

/** The first call builds the index. A screen can call this before the first keystroke. */
export function loadSearchIndex(): SearchEntry[] {
  return (searchIndex ??= listAllItems().map((item) => {
    const terms = listSenses([item.en, item.pt, ...(item.variants ?? [])].join(';')).map(removeLeadingParticle);
    return { item, spanish: removeLeadingParticle(normalizeForSearch(item.es)), otherTerms: `|${terms.join('|')}|` };
  }));
}

function findLemmas(term: string): Set<string> {
  const infinitives = findInfinitives(term).flatMap((infinitive) => [infinitive, `${infinitive}se`]);
  return new Set([...infinitives, ...findLemmaCandidates(term)].map(normalizeForSearch));
}

/** Matches Spanish in any inflection, English and Portuguese, with or without accents. The best match is first. */
export function searchItems(query: string, limit: number): Item[] {
  const typedText = query.slice(0, MAX_QUERY_LENGTH).normalize().trim().toLowerCase();
  const term = removeLeadingParticle(normalizeForSearch(typedText));
  if (!term) return [];

  const lemmas = findLemmas(term);
  const [wholeTerm, termPrefix, wordPrefix] = [`|${term}|`, `|${term}`, ` ${term}`];
  const matchers: ((entry: SearchEntry) => boolean)[] = [
    ({ item }) => item.es === typedText,
    ({ spanish }) => spanish === term,
    ({ otherTerms }) => otherTerms.includes(wholeTerm),
    ({ spanish }) => lemmas.has(spanish),
    ({ spanish }) => spanish.startsWith(term),
    ({ otherTerms }) => otherTerms.includes(termPrefix),
    ({ spanish, otherTerms }) => spanish.includes(wordPrefix) || otherTerms.includes(wordPrefix),
  ];

  const candidates = loadSearchIndex().filter(
    ({ spanish, otherTerms }) => spanish.includes(term) || otherTerms.includes(term) || lemmas.has(spanish),
  );
  const rankedEntries = new Set(matchers.flatMap((isMatch) => candidates.filter(isMatch).slice(0, limit)));
  return [...rankedEntries].slice(0, limit).map(({ item }) => item);
}
