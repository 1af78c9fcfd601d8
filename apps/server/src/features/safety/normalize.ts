import { UI_LANGS } from '@coach/domain';
import { removeAccents } from '@coach/spanish';
import { readLines } from '../../readLines';
import { getDataUrl } from './dataFiles';

/** The token that stands for punctuation or an emoji. */
export const CLAUSE_END = ',';
const CLAUSE_END_PATTERN = /[.!?,;:—–¿¡()"“”«»\p{Extended_Pictographic}]/gu;
/** An ellipsis is a hesitation, and ends no clause. */
const ELLIPSIS_PATTERN = /\.{2,}/g;
/** Four or more single letters: "k i l l". */
const SPELLED_WORD_PATTERN = /\b(?:[a-z][ .-]){3,}[a-z]\b/g;

const LOOKALIKE_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', '@': 'a', $: 's' };

/** Removes case, accents, apostrophes, invisible characters, lookalike symbols, masking, spacing and stretching. */
function normalizeLetters(text: string): string {
  return removeAccents(text.normalize('NFKC').toLowerCase())
    .replace(/['‘’\p{Cf}\p{M}]/gu, '')
    .replace(/(?<=[a-z])[01345@$]+/g, (symbols) => [...symbols].map((symbol) => LOOKALIKE_LETTERS[symbol]).join(''))
    .replace(/(?<=[a-z])\*+(?=[a-z])/g, '')
    .replace(SPELLED_WORD_PATTERN, (letters) => letters.replace(/[ .-]/g, ''))
    .replace(/([a-z])\1{2,}/g, '$1');
}

function parseReplacement(line: string): [string, string[]] {
  const [word = '', replacement] = normalizeLetters(line).split(' = ');
  return [word, replacement?.split(' ') ?? []];
}

/** The language of a text is unknown, so those of every language apply. A filler is replaced by no words. */
const REPLACEMENTS = new Map(
  UI_LANGS.flatMap((language) => [
    ...readLines(getDataUrl(language, 'spellings')),
    ...readLines(getDataUrl(language, 'fillers')),
  ]).map(parseReplacement),
);

/** The normalized words of text, with CLAUSE_END for each punctuation mark that separates clauses. */
export function tokenizeText(text: string): string[] {
  const tokens =
    normalizeLetters(text)
      .replace(ELLIPSIS_PATTERN, ' ')
      .replace(CLAUSE_END_PATTERN, CLAUSE_END)
      .match(/[\p{L}\p{N}]+|,/gu) ?? [];
  return tokens.flatMap((token) => REPLACEMENTS.get(token) ?? token);
}
