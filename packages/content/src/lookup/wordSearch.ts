import { listEntryLines, listHeadwords, listMeanings, parseEntry } from '@coach/dictionary';
import {
  buildTermIndex,
  findRows,
  getFirstTerm,
  hasFragment,
  normalizeTerm,
  normalizeWords,
  createLazyGetter,
  findLemmaCandidates,
  findVerbsByForm,
} from '@coach/spanish';
import { distance } from 'fastest-levenshtein';
import queryWords from '../../data/lookup/queryWords.json';
import { findGlosses } from '../glosses';
import { listAllItems } from '../items';
import { censorWord } from './schoolMode';
import { findTextGlosses } from './textGlosses';
import { findWords, getFrequencyBand, omitTaughtSenses, type Word } from './words';

const MAX_QUERY_LENGTH = 100;
const MIN_STEM_LENGTH = 2;
const MAX_EDIT_DISTANCE = 2;
/** A shorter word is two edits away from too many words. */
const MIN_LENGTH_FOR_MAX_DISTANCE = 6;
const IRREGULAR_FORMS = new Map(Object.entries(queryWords.irregularForms));
const DOUBLED_CONSONANT_PATTERN = /([^aeiou])\1$/;

/** The rows are the course's items, then the dictionary's entries. */
export const WORD_INDEX_GETTERS = {
  spanish: createLazyGetter(() => {
    const itemRows = listAllItems().map(({ es, variants }) => (variants ? `${es};${variants.join(';')}` : es));
    return buildTermIndex(itemRows.concat(listHeadwords()));
  }),
  meanings: createLazyGetter(() => {
    const itemRows = listAllItems().map(({ en, pt }) => `${en};${pt}`);
    return buildTermIndex(itemRows.concat(listMeanings()));
  }),
};

function getRowWord(rowIndex: number): Word | undefined {
  const items = listAllItems();
  return items[rowIndex] ?? omitTaughtSenses(parseEntry(listEntryLines()[rowIndex - items.length] ?? ''));
}

/** A match in a row's meanings can lie in a sense that is left to the course's item. */
function findIndexedWords(indexName: 'spanish' | 'meanings', fragment: string, limit: number): Word[] {
  return findRows(WORD_INDEX_GETTERS[indexName](), fragment, limit)
    .flatMap((rowIndex) => getRowWord(rowIndex) ?? [])
    .filter((word) => indexName === 'spanish' || 'id' in word || hasFragment(`${word.en};${word.pt}`, fragment))
    .map((word) => ({ word, band: getFrequencyBand(word) }))
    .sort((left, right) => left.band - right.band)
    .map(({ word }) => word);
}

/** Without regard to accents, which people leave out. */
function listInfinitives(term: string): string[] {
  return findVerbsByForm(term).map(({ headword }) => normalizeTerm(headword));
}

/** What term would be without an English or Portuguese inflection. Most are not words, and match nothing. */
export function listMeaningLemmas(term: string): string[] {
  const irregularLemma = IRREGULAR_FORMS.get(term);
  if (irregularLemma) return [irregularLemma];
  const lemmas = queryWords.endings
    .filter(([ending = '']) => term.endsWith(ending) && term.length - ending.length >= MIN_STEM_LENGTH)
    .map(([ending = '', lemmaEnding]) => term.slice(0, -ending.length) + lemmaEnding);
  return [...new Set(lemmas.flatMap((lemma) => [lemma, lemma.replace(DOUBLED_CONSONANT_PATTERN, '$1')]))];
}

function isSpanishWord(word: string): boolean {
  const term = normalizeTerm(word);
  return [findGlosses(word), listInfinitives(term), findIndexedWords('spanish', `;${term};`, 1)].flat().length > 0;
}

/** The words that a rule derives text from, or the set phrase that text ends in: "me di cuenta". */
function findDerivedWords(text: string): Word[] {
  const start = text.lastIndexOf(' ') + 1;
  if (start === 0) return findGlosses(text).map(({ entry }) => entry);
  const { glosses } = findTextGlosses(text, { start, end: text.length });
  return glosses.map(({ entry }) => entry).filter(({ es }) => es.includes(' '));
}

/**
 * Searches the course and the dictionary for Spanish, English or Portuguese, in any inflection and with or without
 * accents. The best match is first. A prefix never completes to a vulgar word.
 */
export function searchItems(query: string, limit: number): Word[] {
  const typedText = query.slice(0, MAX_QUERY_LENGTH).normalize().trim().toLowerCase();
  const term = normalizeTerm(typedText);
  if (!term) return [];

  const findWhole = (indexName: 'spanish' | 'meanings', terms: string[]): Word[] =>
    terms.flatMap((wholeTerm) => findIndexedWords(indexName, `;${wholeTerm};`, limit));
  const findPartial = (indexName: 'spanish' | 'meanings', fragment: string): Word[] =>
    findIndexedWords(indexName, fragment, limit).filter(censorWord);
  const matchers = [
    () => {
      const words = [...findWords(typedText), ...findWhole('spanish', [term]), ...findWhole('meanings', [term])];
      return [...words.filter((word) => 'id' in word), ...words];
    },
    () => findWhole('spanish', listInfinitives(term)).filter(({ partOfSpeech }) => partOfSpeech === 'verb'),
    () => findWhole('spanish', findLemmaCandidates(term).slice(1).map(normalizeTerm)),
    () => findDerivedWords(typedText),
    () => findWhole('meanings', listMeaningLemmas(term)),
    () => findPartial('spanish', `;${term}`),
    () => findPartial('meanings', `;${term}`),
    () => findPartial('spanish', ` ${term}`),
    () => findPartial('meanings', ` ${term}`),
  ];

  const wordsByKey = new Map<string, Word>();
  for (const findMatches of matchers) {
    if (wordsByKey.size >= limit) break;
    for (const word of findMatches()) wordsByKey.set(`${word.es}|${word.en}`, word);
  }
  return [...wordsByKey.values()].slice(0, limit);
}

/** Whether query is English or Portuguese: one of its words is a meaning, and is not Spanish. */
export function isMeaningQuery(query: string): boolean {
  return normalizeWords(query.slice(0, MAX_QUERY_LENGTH))
    .split(' ')
    .some((word) => findIndexedWords('meanings', `;${normalizeTerm(word)};`, 1).length > 0 && !isSpanishWord(word));
}

/** The Spanish headwords nearest to a misspelled query. They share its first two letters or its last three. */
export function suggestSpellings(query: string, limit: number): string[] {
  const term = normalizeTerm(query.slice(0, MAX_QUERY_LENGTH));
  const maxDistance = term.length < MIN_LENGTH_FOR_MAX_DISTANCE ? 1 : MAX_EDIT_DISTANCE;
  const index = WORD_INDEX_GETTERS.spanish();
  const fragments = term.length > MIN_STEM_LENGTH ? [`;${term.slice(0, 2)}`, `${term.slice(-3)};`] : [];
  const matches = [...new Set(fragments.flatMap((fragment) => findRows(index, fragment, Infinity)))].flatMap(
    (rowIndex) => {
      const editDistance = distance(term, getFirstTerm(index, rowIndex));
      const word = editDistance <= maxDistance ? getRowWord(rowIndex) : undefined;
      return word && censorWord(word) ? { es: word.es, editDistance, band: getFrequencyBand(word) } : [];
    },
  );
  matches.sort((left, right) => left.editDistance - right.editDistance || left.band - right.band);
  return [...new Set(matches.map(({ es }) => es))].slice(0, limit);
}
