const BASE_LETTERS: Record<string, string> = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u', ü: 'u', ñ: 'n' };
const ACCENTED_VOWELS: Record<string, string> = { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú' };
const NON_BASIC_LETTERS = /[^a-z]/g;
const COMBINING_MARKS = /\p{M}/gu;
const TWO_CAPITALS = /\p{Lu}.*\p{Lu}/u;
const LETTER = /\p{L}/u;

/** Removes every diacritic from a lower-case word, the tilde of ñ included. */
export function removeDiacritics(word: string): string {
  if (word.search(NON_BASIC_LETTERS) < 0) return word;
  return word.replace(
    NON_BASIC_LETTERS,
    (letter) => BASE_LETTERS[letter] ?? letter.normalize('NFD').replace(COMBINING_MARKS, ''),
  );
}

export function hasDiacritics(word: string): boolean {
  return word !== removeDiacritics(word);
}

export function hasSameLetters(leftWord: string, rightWord: string): boolean {
  return removeDiacritics(leftWord) === removeDiacritics(rightWord);
}

/** Maps the spelling of each word without its diacritics to the word. */
export function indexByPlainForm(words: Iterable<string>): Map<string, string> {
  return new Map(Array.from(words, (word) => [removeDiacritics(word), word]));
}

/** Returns word with an acute accent at index, or undefined when that letter is not a plain vowel. */
export function addAccent(word: string, index: number): string | undefined {
  const vowel = ACCENTED_VOWELS[word.charAt(index)];
  return vowel && word.slice(0, index) + vowel + word.slice(index + 1);
}

export function isCapitalized(text: string): boolean {
  const firstCharacter = text.charAt(0);
  return firstCharacter !== firstCharacter.toLowerCase();
}

export function isUpperCase(text: string): boolean {
  return text.length > 1 && text === text.toUpperCase() && TWO_CAPITALS.test(text);
}

export function capitalize(text: string): string {
  return text.replace(LETTER, (letter) => letter.toUpperCase());
}

/** Gives replacement the capitalization of original. */
export function copyCase(original: string, replacement: string): string {
  if (isUpperCase(original)) return replacement.toUpperCase();
  return isCapitalized(original) ? capitalize(replacement) : replacement;
}
