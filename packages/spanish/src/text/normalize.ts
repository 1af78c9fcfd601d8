const ACCENTED_LETTERS = 'áàâãäéèêëíìîïóòôõöúùûüçÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇ';
const BASE_LETTERS = 'aaaaaeeeeiiiiooooouuuucAAAAAEEEEIIIIOOOOOUUUUC';
const ACCENTED_LETTER_PATTERN = new RegExp(`[${ACCENTED_LETTERS}]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/;
const APOSTROPHE_PATTERN = /['‘’ʼ`´]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;

/** Converts text to NFC, skipping the costly normalize call when it has no combining mark. */
export function composeAccents(text: string): string {
  return COMBINING_MARK_PATTERN.test(text) ? text.normalize('NFC') : text;
}

/** Removes Spanish and Portuguese diacritics, except that of ñ, which is a letter of its own. */
export function removeAccents(text: string): string {
  return composeAccents(text).replace(ACCENTED_LETTER_PATTERN, (letter) =>
    BASE_LETTERS.charAt(ACCENTED_LETTERS.indexOf(letter)),
  );
}

/** Returns the lower-case words of text, with their accents, separated by single spaces. */
export function normalizeWords(text: string): string {
  return composeAccents(text).toLowerCase().replace(APOSTROPHE_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim();
}

export function normalizeForSearch(text: string): string {
  return removeAccents(normalizeWords(text)).replace(/ñ/g, 'n');
}
