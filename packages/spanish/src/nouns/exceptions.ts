import irregularFeminines from '../../data/irregularFeminines.json';
import irregularPlurals from '../../data/irregularPlurals.json';
import wordLists from '../../data/wordLists.json';

/** Plurals that the rules do not derive from the singular, the usual one first. */
export const IRREGULAR_PLURALS = new Map(Object.entries(irregularPlurals));

/** Feminines that the rules do not derive from the masculine. */
export const IRREGULAR_FEMININES = new Map(Object.entries(irregularFeminines));

const GENDER_INVARIANT_SUFFIX_PATTERN = /.(erior|color|[csx]ión)$/;

/** Whether word has no feminine, although its last letters normally form one. */
export function isGenderInvariant(word: string): boolean {
  return wordLists.genderInvariantWords.words.includes(word) || GENDER_INVARIANT_SUFFIX_PATTERN.test(word);
}
