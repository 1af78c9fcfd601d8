import wordLists from '../../data/wordLists.json';
import { removeDuplicates } from '../collections';
import { composeAccents } from '../text/normalize';
import { addSuffix, hasFinalStress } from '../text/stress';
import { IRREGULAR_FEMININES, IRREGULAR_PLURALS, isGenderInvariant } from './exceptions';

const PREPOSITION_PATTERN = new RegExp(` (${wordLists.complementPrepositions.words.join('|')}) `);
/** A word of one letter is a conjunction. */
const INFLECTABLE_WORD_PATTERN = /\S{2,}/g;
const FINAL_STRESSED_HIGH_VOWEL_PATTERN = /[íú]$/;
const FINAL_SIBILANT_PATTERN = /[sx]$/;
const NATIVE_FINAL_CONSONANT_PATTERN = /[aeiouáéíóú][djlnry]$/;
const MASCULINE_CONSONANT_SUFFIX_PATTERN = /(or|[áíó]n|és)$/;

/** Applies inflectWord to each word before the first preposition (fines de semana), keeping initial capitals. */
function inflectPhrase(phrase: string, inflectWord: (word: string) => string): string {
  const text = composeAccents(phrase);
  const headLength = PREPOSITION_PATTERN.exec(text)?.index ?? text.length;
  const head = text.slice(0, headLength).replace(INFLECTABLE_WORD_PATTERN, (word) => {
    const lowerCaseWord = word.toLowerCase();
    const inflected = inflectWord(lowerCaseWord);
    return word === lowerCaseWord ? inflected : inflected.charAt(0).toUpperCase() + inflected.slice(1);
  });
  return head + text.slice(headLength);
}

function listWordPlurals(word: string): string[] {
  const irregularPlurals = IRREGULAR_PLURALS.get(word);
  if (irregularPlurals) return irregularPlurals;
  if (FINAL_STRESSED_HIGH_VOWEL_PATTERN.test(word)) return [`${word}es`, `${word}s`];
  if (word.endsWith('z')) return [addSuffix(word, 'ces', 1)];
  if (FINAL_SIBILANT_PATTERN.test(word)) return [hasFinalStress(word) ? addSuffix(word, 'es') : word];
  if (NATIVE_FINAL_CONSONANT_PATTERN.test(word)) return [addSuffix(word, 'es')];
  return [`${word}s`];
}

function getWordFeminine(word: string): string {
  const irregularFeminine = IRREGULAR_FEMININES.get(word);
  if (irregularFeminine) return irregularFeminine;
  if (isGenderInvariant(word)) return word;
  if (word.endsWith('o')) return `${word.slice(0, -1)}a`;
  return MASCULINE_CONSONANT_SUFFIX_PATTERN.test(word) ? addSuffix(word, 'a') : word;
}

export function getPlural(word: string): string {
  return inflectPhrase(word, (headWord) => listWordPlurals(headWord)[0] ?? headWord);
}

function getAlternativePlural(word: string): string {
  return inflectPhrase(word, (headWord) => listWordPlurals(headWord)[1] ?? getPlural(headWord));
}

/** word must be an adjective or a noun that has a feminine: its spelling does not show that libro has none. */
export function getFeminine(word: string): string {
  return inflectPhrase(word, getWordFeminine);
}

/** Lists word and its other forms in number and gender. Pass hasFeminine: false for a noun such as libro. */
export function listInflections(word: string, { hasFeminine = true }: { hasFeminine?: boolean } = {}): string[] {
  const singulars = hasFeminine ? [composeAccents(word), getFeminine(word)] : [composeAccents(word)];
  return removeDuplicates([...singulars, ...singulars.map(getPlural), ...singulars.map(getAlternativePlural)]);
}
