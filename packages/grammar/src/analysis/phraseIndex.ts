import type { Token } from './token';

/** Returns the longest phrase that begins at first, and its last token. */
type PhraseMatcher = (first: Token) => { phrase: string; last: Token } | undefined;

function findPhraseEnd(first: Token, remainingWords: string[]): Token | undefined {
  let last = first;
  for (const word of remainingWords) {
    last = last.next;
    if (last.word !== word) return undefined;
  }
  return last;
}

/** phraseList holds phrases separated by commas, each made of lower-case words separated by single spaces. */
export function createPhraseMatcher(phraseList: string): PhraseMatcher {
  const phrases = phraseList.split(',').map((phrase) => phrase.trim());
  const entriesByFirstWord = new Map<string, { phrase: string; remainingWords: string[] }[]>();
  for (const phrase of phrases.sort((first, second) => second.length - first.length)) {
    const [firstWord = '', ...remainingWords] = phrase.split(' ');
    entriesByFirstWord.set(firstWord, [...(entriesByFirstWord.get(firstWord) ?? []), { phrase, remainingWords }]);
  }

  return (first) => {
    for (const { phrase, remainingWords } of entriesByFirstWord.get(first.word) ?? []) {
      const last = findPhraseEnd(first, remainingWords);
      if (last) return { phrase, last };
    }
    return undefined;
  };
}
