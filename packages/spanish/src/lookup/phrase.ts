import { canPrecedePronoun, OBJECT_PRONOUNS } from '../conjugation/pronouns';
import { normalizeWords } from '../text/normalize';

/** The parts of "no se lo he dicho". */
export interface VerbPhrase {
  isNegated: boolean;
  leadingPronouns: string[];
  /** The words between the pronouns and the last word; empty when there are none. */
  auxiliary: string;
  mainWord: string;
}

interface PronounSplit {
  verbWord: string;
  pronouns: string[];
}

export function parseVerbPhrase(text: string): VerbPhrase {
  const words = normalizeWords(text).split(' ');
  const mainWord = words.pop() ?? '';
  const isNegated = words[0] === 'no';
  if (isNegated) words.shift();

  const auxiliaryIndex = words.findIndex((word) => !OBJECT_PRONOUNS.includes(word));
  const auxiliaryWords = auxiliaryIndex < 0 ? [] : words.splice(auxiliaryIndex);
  return { isNegated, leadingPronouns: words, auxiliary: auxiliaryWords.join(' '), mainWord };
}

export function formatVerbPhrase({ isNegated, leadingPronouns, auxiliary, mainWord }: VerbPhrase): string {
  return [isNegated ? 'no' : '', ...leadingPronouns, auxiliary, mainWord].filter((word) => word !== '').join(' ');
}

/** Lists each way to read the end of word as pronouns, restoring the letters that attachPronouns drops. */
export function listPronounSplits(word: string, pronouns: string[] = []): PronounSplit[] {
  const [firstPronoun] = pronouns;
  const splits = [{ verbWord: word, pronouns }];
  if (firstPronoun === 'os') splits.push({ verbWord: `${word}d`, pronouns });
  if (firstPronoun !== undefined && word.endsWith('mo')) splits.push({ verbWord: `${word}s`, pronouns });

  for (const pronoun of OBJECT_PRONOUNS) {
    if (word.endsWith(pronoun) && canPrecedePronoun(pronoun, firstPronoun)) {
      splits.push(...listPronounSplits(word.slice(0, -pronoun.length), [pronoun, ...pronouns]));
    }
  }
  return splits;
}
