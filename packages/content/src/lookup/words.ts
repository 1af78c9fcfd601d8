import {
  findEntries,
  listEntries,
  listHeadwords,
  SENSE_SEPARATOR,
  type DictionaryEntry,
  type PartOfSpeech,
} from '@coach/dictionary';
import { LEVELS } from '@coach/domain';
import { createLazyGetter, getVerb, listVerbs, normalizeWords } from '@coach/spanish';
import { listAllItems } from '../items';
import type { MeaningLang } from '../meanings';
import type { Item } from '../schemas';

/** A word or phrase of the course, which has an id, or of the dictionary. */
export type Word = Item | DictionaryEntry;

const FUNCTION_PARTS_OF_SPEECH: PartOfSpeech[] = ['determiner', 'preposition', 'pronoun', 'conjunction'];
const COMMON_VERB_COUNT = 1100;
const NOTE_PATTERN = / ?\(.*?\)/g;

/** A phrase of the course can be a sentence, whose key has no capitals or punctuation. */
const getItemIndex = createLazyGetter(() => {
  const itemsByHeadword = new Map<string, Item[]>();
  for (const item of listAllItems()) {
    const key = item.kind === 'phrase' ? normalizeWords(item.es) : item.es;
    itemsByHeadword.set(key, (itemsByHeadword.get(key) ?? []).concat(item));
  }
  return itemsByHeadword;
});

/** What follows the first word of each phrase, such as " de menos". */
export const getPhraseTails = createLazyGetter(() => {
  const phrases = [...getItemIndex().keys(), ...listHeadwords()].filter((headword) => headword.includes(' '));
  return new Set(phrases.map((phrase) => phrase.slice(phrase.indexOf(' '))));
});

function omitSenses(meaning: string, omittedMeaning: string): string {
  const omittedSenses = omittedMeaning.replace(NOTE_PATTERN, '').split(SENSE_SEPARATOR);
  return meaning
    .split(SENSE_SEPARATOR)
    .filter((sense) => !omittedSenses.includes(sense.replace(NOTE_PATTERN, '')))
    .join(SENSE_SEPARATOR);
}

function findTaughtItem(entry: Word): Item | undefined {
  const items = getItemIndex().get(entry.es) ?? [];
  return items.find(({ partOfSpeech }) => partOfSpeech === entry.partOfSpeech || entry.es.includes(' '));
}

/** Whether an item among words has all of word's senses in lang. An entry can add a sense in English alone. */
export function repeatsItem(word: Word, words: Word[], lang: MeaningLang): boolean {
  const item = 'id' in word ? undefined : findTaughtItem(word);
  return item !== undefined && words.includes(item) && omitSenses(word[lang], item[lang]) === '';
}

/** What entry adds to the course's item for the same word. Undefined when it adds no sense. */
export function omitTaughtSenses(entry: DictionaryEntry): DictionaryEntry | undefined {
  const item = findTaughtItem(entry);
  if (!item) return entry;
  const en = omitSenses(entry.en, item.en);
  return en ? { ...entry, en, pt: omitSenses(entry.pt, item.pt) || entry.pt } : undefined;
}

/** The course's items for headword, then the dictionary's other senses. */
export function findWords(headword: string): Word[] {
  const entries = findEntries(headword).flatMap((entry) => omitTaughtSenses(entry) ?? []);
  return [...(getItemIndex().get(headword) ?? []), ...entries];
}

/** The course's items, then the dictionary's entries. It parses the whole dictionary. */
export function listAllWords(): Word[] {
  return [...listAllItems(), ...listEntries()];
}

export function isFunctionWord({ partOfSpeech }: Word): boolean {
  return FUNCTION_PARTS_OF_SPEECH.includes(partOfSpeech);
}

function isCommonEntry({ es, partOfSpeech, tags }: DictionaryEntry): boolean {
  const verb = partOfSpeech === 'verb' ? getVerb(es) : undefined;
  return verb ? listVerbs().indexOf(verb) < COMMON_VERB_COUNT : tags.includes('common');
}

/** From 0 for a function word, through the course's levels, to 6 for an uncommon word. */
export function getFrequencyBand(word: Word): number {
  if (isFunctionWord(word)) return 0;
  if ('id' in word) return 1 + LEVELS.indexOf(word.level);
  return LEVELS.length + (isCommonEntry(word) ? 1 : 2);
}
