import { memoize, type TextSpan } from '@coach/domain';
import grammarWords from '../../data/language/grammarWords.json';
import { isInClass, listVerbIndexes, type SentenceKey } from './words';

const listWordsBeforePunctuation = memoize(
  (wording: string): string[] => wording.toLowerCase().match(/\p{L}+(?=\)?[,;:.?!] )/gu) ?? [],
);

/** Whether a wording has a comma or the end of a sentence after word. */
export function precedesPunctuation(word: string | undefined, { wordings }: SentenceKey): boolean {
  return wordings.some((wording) => listWordsBeforePunctuation(wording).includes(word ?? ''));
}

/** Whether the word at index is the first of a clause, after a conjunction or after the punctuation between two verbs. */
function startsClause(words: string[], index: number, key: SentenceKey): boolean {
  const previousWord = words[index - 1];
  const followsConjunction = isInClass(previousWord, 'conjunctions');
  if (!followsConjunction && !precedesPunctuation(previousWord?.split(' ').at(-1), key)) return false;

  const verbIndexes = listVerbIndexes(words);
  const nextVerbIndex = verbIndexes.find((verbIndex) => verbIndex >= index);
  if (nextVerbIndex === undefined || words.slice(index, nextVerbIndex).some((word) => isInClass(word, 'conjunctions')))
    return false;
  const isSubordinate = followsConjunction && !isInClass(previousWord, 'coordinators');
  return isSubordinate || verbIndexes.some((verbIndex) => verbIndex < index);
}

/** The word indexes of the clause around the gap before gapIndex, without its conjunctions. */
export function findClauseSpan(words: string[], gapIndex: number, key: SentenceKey): TextSpan {
  const startIndexes = [...words.keys()].filter((index) => startsClause(words, index, key));
  const nextStartIndex = startIndexes.find((index) => index > gapIndex) ?? words.length;
  return {
    start: startIndexes.findLast((index) => index <= gapIndex) ?? 0,
    end: nextStartIndex - Number(isInClass(words[nextStartIndex - 1], 'conjunctions')),
  };
}

export function startsQuestion(words: string[], index: number): boolean {
  return isInClass(words[isInClass(words[index], 'prepositions') ? index + 1 : index], 'questionWords');
}

/** Nothing separates a question phrase from its verb, except after "por qué". */
export function followsQuestionPhrase(words: string[], verbIndex: number): boolean {
  const questionIndex = words
    .slice(0, verbIndex)
    .findLastIndex((word) => isInClass(word, 'questionWords', 'conjunctions'));
  return (
    isInClass(words[questionIndex], 'questionWords') &&
    `${words[questionIndex - 1]} ${words[questionIndex]}` !== grammarWords.why
  );
}
