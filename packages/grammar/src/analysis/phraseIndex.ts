import type { Token } from './token';

export interface PhraseMatch<Value> {
  phrase: string;
  last: Token;
  value: Value;
}

/** Returns the longest phrase that begins at first. */
export type PhraseMatcher<Value> = (first: Token) => PhraseMatch<Value> | undefined;

function findPhraseEnd(first: Token, remainingWords: string[]): Token | undefined {
  let last = first;
  for (const word of remainingWords) {
    last = last.next;
    if (last.word !== word) return undefined;
  }
  return last;
}

/** Each phrase is made of lower-case words separated by single spaces. */
export function createPhraseMatcher<Value>(entries: [phrase: string, value: Value][]): PhraseMatcher<Value> {
  const entriesByFirstWord = new Map<string, { phrase: string; remainingWords: string[]; value: Value }[]>();
  for (const [phrase, value] of entries.toSorted(([first], [second]) => second.length - first.length)) {
    const [firstWord = '', ...remainingWords] = phrase.split(' ');
    entriesByFirstWord.set(firstWord, [
      ...(entriesByFirstWord.get(firstWord) ?? []),
      { phrase, remainingWords, value },
    ]);
  }

  return (first) => {
    for (const { phrase, remainingWords, value } of entriesByFirstWord.get(first.word) ?? []) {
      const last = findPhraseEnd(first, remainingWords);
      if (last) return { phrase, last, value };
    }
    return undefined;
  };
}

/** Builds a matcher from phrases separated by commas. */
export function createPhraseList(phrases: string): PhraseMatcher<undefined> {
  return createPhraseMatcher(phrases.split(',').map((phrase) => [phrase.trim(), undefined]));
}
