import {
  isFiniteVerb,
  isInClass,
  isNonFiniteVerb,
  listPartsOfSpeech,
  listVerbIndexes,
  listVerbReadings,
} from './words';

/** A verb phrase holds the verb with its negation, pronouns and infinitives, and any question phrase before it. */
export interface Phrase {
  kind: 'conjunction' | 'question' | 'verb' | 'nominal' | 'adjunct' | 'complement';
  words: string[];
}

/** The number of words in the verb phrase that starts at startIndex, or 0. */
function measureVerbPhrase(words: string[], startIndex: number): number {
  let index = startIndex;
  while (isInClass(words[index], 'preverbalAdverbs', 'clitics')) index++;
  if (!isFiniteVerb(words, index++)) return 0;
  while (isNonFiniteVerb(words[isInClass(words[index], 'verbLinks') ? index + 1 : index])) index++;
  return index - startIndex;
}

/** A word that the dictionary lacks in lower case is a name. */
function classifyWord(word: string): Phrase['kind'] {
  if (isInClass(word, 'conjunctions')) return 'conjunction';
  if (isInClass(word, 'questionWords')) return 'question';
  if (isInClass(word, 'genitiveMarkers')) return 'complement';
  if (isInClass(word, 'prepositions', 'adjunctHeads')) return 'adjunct';
  const isNominal =
    isInClass(word, 'articles', 'determiners', 'subjectPronouns', 'nominalHeads') ||
    listPartsOfSpeech(word).length === 0;
  return isNominal ? 'nominal' : 'complement';
}

/** A bare noun after con or sin describes the noun before it, as in "café con leche". */
function continuesPhrase({ kind }: Phrase, words: string[], index: number, wordKind: Phrase['kind']): boolean {
  const [previousWord = '', word = '', nextWord = ''] = words.slice(index - 1);
  if (kind === 'verb' || kind === 'conjunction') return false;
  if (kind === 'adjunct' && isInClass(previousWord, 'adjunctHeads') && isNonFiniteVerb(word)) return false;
  if (kind === 'question' || wordKind === 'complement') return true;
  if (isInClass(word, 'accompanimentMarkers')) return classifyWord(nextWord) === 'complement';
  const isObjectOfInfinitive = wordKind === 'nominal' && listVerbReadings(previousWord)[0]?.tense === 'infinitive';
  return (
    isObjectOfInfinitive ||
    isInClass(
      previousWord,
      'prepositions',
      'articles',
      'determiners',
      'predeterminers',
      'coordinators',
      'comparisonMarkers',
    )
  );
}

/** Whether the word at index joins two phrases, as in "pan y leche", and not two clauses. */
function coordinatesPhrases(words: string[], index: number, hasClauseVerb: boolean): boolean {
  if (!isInClass(words[index], 'coordinators')) return false;
  return !hasClauseVerb || listVerbIndexes(words).every((verbIndex) => verbIndex < index);
}

/** A shallow parse. Each clause has at most one verb phrase. */
export function splitPhrases(words: string[]): Phrase[] {
  const phrases: Phrase[] = [];
  let hasClauseVerb = false;
  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    const lastPhrase = phrases.at(-1);
    const verbLength: number = hasClauseVerb ? 0 : measureVerbPhrase(words, index);
    const wordKind: Phrase['kind'] =
      lastPhrase && coordinatesPhrases(words, index, hasClauseVerb) ? 'complement' : classifyWord(word);
    const kind: Phrase['kind'] = verbLength > 0 ? 'verb' : wordKind;
    const newWords = words.slice(index, index + (verbLength || 1));
    const isContinuation =
      kind === 'verb' ? lastPhrase?.kind === 'question' : lastPhrase && continuesPhrase(lastPhrase, words, index, kind);

    if (lastPhrase && isContinuation) {
      lastPhrase.words.push(...newWords);
      if (kind === 'verb' || kind === 'question' || kind === 'conjunction') lastPhrase.kind = kind;
    } else phrases.push({ kind, words: newWords });
    hasClauseVerb = kind === 'verb' || (hasClauseVerb && kind !== 'conjunction' && kind !== 'question');
    index += newWords.length;
  }
  return phrases;
}
