import { startsAdverbial } from './adverbials';
import { isInClass, listPartsOfSpeech, listVerbIndexes } from './words';

/** Whether the clause of the verb at verbIndex starts with a noun phrase, which a time such as "el lunes" is not. */
export function followsNounSubject(words: string[], verbIndex: number): boolean {
  const startIndex = words.slice(0, verbIndex).findLastIndex((word) => isInClass(word, 'conjunctions')) + 1;
  const phrase = words.slice(startIndex, verbIndex);
  if (phrase.every((word) => isInClass(word, 'clitics')) || listVerbIndexes(phrase).length > 0) return false;

  const [firstWord] = phrase;
  const isName = listPartsOfSpeech(firstWord).length === 0;
  return (
    (isName || isInClass(firstWord, 'articles', 'determiners', 'nominalHeads')) && !startsAdverbial(words, startIndex)
  );
}
