import { applyFixes, type Variety } from '@coach/domain';
import latinAmerica from '../../data/language/latinAmerica.json';
import { findWordSpans } from '../glosses';
import { findItem, getHeadword } from '../items';
import { buildReplacementIndex, listReplacements, type ReplacementIndex } from './replacements';

let replacementIndex: ReplacementIndex | undefined;

function listHeadwordPairs(): [string, string][] {
  return Object.entries(latinAmerica.headwords).flatMap(([itemId, headword]): [string, string][] => {
    const item = findItem(itemId);
    return item ? [[getHeadword(item), headword]] : [];
  });
}

/** For Latin America, text with the words that are used there: "el ordenador nuevo" becomes "la computadora nueva". */
export function getRegionalText(text: string, variety: Variety | undefined): string {
  if (variety !== 'latinAmerica') return text;

  const index = (replacementIndex ??= buildReplacementIndex(listHeadwordPairs()));
  const spans = findWordSpans(text);
  const words = spans.map(({ start, end }) => text.slice(start, end).toLowerCase());
  const newWords = words.reduce(
    (result, _, startIndex) => listReplacements(result, startIndex, index)[0] ?? result,
    words,
  );
  const fixes = spans.flatMap((span, wordIndex) => {
    const word = newWords[wordIndex] ?? '';
    if (word === words[wordIndex]) return [];
    const isCapitalized = text.charAt(span.start) !== words[wordIndex]?.charAt(0);
    return {
      ...span,
      start: word ? span.start : span.start - 1,
      fix: isCapitalized ? word.charAt(0).toUpperCase() + word.slice(1) : word,
    };
  });
  return applyFixes(text, fixes);
}
