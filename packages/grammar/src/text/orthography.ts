const BASE_LETTERS: Record<string, string> = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u', ü: 'u', ñ: 'n' };
const ACCENTED_VOWELS: Record<string, string> = { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú' };

/** Removes every diacritic from a lower-case word, the tilde of ñ included. */
export function removeDiacritics(word: string): string {
  return word.replace(/[^a-z]/g, (letter) => BASE_LETTERS[letter] ?? letter.normalize('NFD').replace(/\p{M}/gu, ''));
}

/** Returns word with an acute accent at index, or undefined when that letter is not a plain vowel. */
export function addAccent(word: string, index: number): string | undefined {
  const vowel = ACCENTED_VOWELS[word.charAt(index)];
  return vowel && word.slice(0, index) + vowel + word.slice(index + 1);
}

export function isCapitalized(text: string): boolean {
  const first = text.charAt(0);
  return first !== first.toLowerCase();
}

export function isUpperCase(text: string): boolean {
  return text.length > 1 && text === text.toUpperCase() && /\p{Lu}.*\p{Lu}/u.test(text);
}

export function capitalize(text: string): string {
  return text.replace(/\p{L}/u, (letter) => letter.toUpperCase());
}

/** Gives replacement the capitalization of original. */
export function copyCase(original: string, replacement: string): string {
  if (isUpperCase(original)) return replacement.toUpperCase();
  return isCapitalized(original) ? capitalize(replacement) : replacement;
}
