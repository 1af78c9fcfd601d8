// What a learner has been taught at a point of the path, for the checks of course content.
import { memoize } from '@coach/domain';
import { analyzeVerbForm, findLemmaCandidates, getVerb } from '@coach/spanish';
import names from '../data/course/names.json';
import shortForms from '../data/language/shortForms.json';
import { findItems, findLessonScript, findWordSpans, type Item, type Lesson } from '../src';

export function listWords(text: string): string[] {
  return findWordSpans(text).map(({ start, end }) => text.slice(start, end));
}

const listLowerCaseWords = (text: string) => listWords(text.toLowerCase());

const listReadings = memoize((word: string) => analyzeVerbForm(word).filter(({ isExact }) => isExact));

const listLemmas = memoize((word: string) => [...findLemmaCandidates(word), shortForms[word]]);

const listTextLemmas = memoize(
  (text: string) =>
    new Set(
      listLowerCaseWords(text).flatMap((word) => [
        ...listLemmas(word),
        ...listReadings(word).map(({ infinitive }) => infinitive),
      ]),
    ),
);
const listItemLemmas = memoize((es: string) => listLowerCaseWords(es).map((word) => getVerb(word)?.infinitive ?? word));

/** Returns a function that tells whether one of texts has every word of an item. */
export function createItemMatcher(texts: string[]): (item: Item) => boolean {
  const lemmaSets = texts.map((text) => listTextLemmas(text));
  const allLemmas = new Set(lemmaSets.flatMap((lemmas) => [...lemmas]));
  return ({ es }) => {
    const hasItem = (lemmas: Set<string>) => listItemLemmas(es).every((lemma) => lemmas.has(lemma));
    return hasItem(allLemmas) && lemmaSets.some(hasItem);
  };
}

export function createVocabulary() {
  const words = new Set<string>();
  const infinitives = new Set<string>();
  const tenses = new Set<string>(['infinitive']);

  function isTaught(word: string, previousWord: string): boolean {
    const compoundReadings = previousWord.startsWith('h') ? listReadings(`${previousWord} ${word}`) : [];
    const isTaughtForm = ({ infinitive, tense }) => infinitives.has(infinitive) && tenses.has(tense);
    if (compoundReadings.length > 0) return compoundReadings.some(isTaughtForm);
    return listLemmas(word).some((lemma) => words.has(lemma)) || listReadings(word).some(isTaughtForm);
  }

  return {
    /** A phrase teaches its words as they stand in it, and a verb only when it has the infinitive. */
    addLesson({ id, itemIds }: Lesson) {
      const { pattern } = findLessonScript(id);
      for (const tense of pattern.tenses ?? []) tenses.add(tense);
      for (const word of pattern.words ?? []) words.add(word);
      for (const { es, kind } of findItems(itemIds)) {
        for (const word of listLowerCaseWords(es)) {
          words.add(word);
          if (kind !== 'word' && getVerb(word)) infinitives.add(getVerb(word).infinitive);
        }
      }
    },
    listUntaughtWords(text: string): string[] {
      const lowerCaseWords = listLowerCaseWords(text);
      return listWords(text).filter(
        (word, index) => !names.includes(word) && !isTaught(lowerCaseWords[index], lowerCaseWords[index - 1] ?? ''),
      );
    },
  };
}
