import { createLazyGetter } from '@coach/spanish';
import factWords from '../../data/exam/factWords.json';
import wordClasses from '../../data/language/wordClasses.json';
import { spellNumbers } from '../numbers';

/** A capitalized word that follows another word of its sentence. */
const NAME_PATTERN = /[\p{Ll},] (\p{Lu}\p{L}*)/gu;

const getFactWords = createLazyGetter(() => {
  const numbers = Array.from({ length: 1000 }, (_, index) => index + 1).filter(
    (value) => value <= 30 || value % 10 === 0,
  );
  const numberWords = numbers.flatMap((value) => spellNumbers(String(value)).split(' '));
  return new Set([...numberWords, ...wordClasses.negators, ...factWords]);
});

/** The names, numbers, relatives, dates and negations of text, sorted. A rewording that keeps its facts has the same. */
export function listStatedFacts(text: string): string[] {
  const names = new Set(Array.from(text.matchAll(NAME_PATTERN), ([, name = '']) => name));
  const words: string[] =
    spellNumbers(text)
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  return [...names, ...words.filter((word) => getFactWords().has(word))].sort();
}
