import {
  findGlosses,
  getFrequencyBand,
  listAllWords,
  listMeaningLemmas,
  removeArticle,
  type MeaningLang,
  type Word,
} from '@coach/content';
import {
  analyzeVerbForm,
  createLazyGetter,
  findLemmaCandidates,
  findRegularizedForms,
  isHomophone,
  normalizeForSearch,
  normalizeWords,
} from '@coach/spanish';
import regionalWords from './data/regionalWords.json';

/** Maps American English and European Portuguese to the dictionary's British English and Brazilian Portuguese. */
const DICTIONARY_TERMS_BY_REGIONAL_WORD: Record<MeaningLang, Map<string, string>> = {
  en: new Map(Object.entries(regionalWords.en)),
  pt: new Map(Object.entries(regionalWords.pt)),
};
const NOTE_PATTERN = /\([^)]*\)/g;
const QUOTATION_PATTERN = /“[^”]*”/g;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_MISSPELLING_LENGTH = 4;
const MAX_MISSPELLING_LENGTH = 20;
/** In frequency bands, for a later sense of a word, and for one that the dictionary labels as regional or informal. */
const MINOR_SENSE_PENALTY = 0.5;

const UNCOMMON_BAND = 6;
/** As in "me he levantado". A longer text is looked up only as a listed phrase, which is much faster. */
const MAX_FORM_WORD_COUNT = 3;

const getAllWords = createLazyGetter(listAllWords);

/** Returns a lookup by term, the likeliest word first. It ignores accents unless a term has those that were typed. */
function createWordIndex(listTerms: (word: Word) => string[]): (text: string) => Word[] {
  const matchesByKey = new Map<string, { word: Word; term: string; rank: number }[]>();
  for (const word of getAllWords()) {
    listTerms(word).forEach((annotatedTerm, termIndex) => {
      const term = annotatedTerm.replace(NOTE_PATTERN, '');
      const key = normalizeForSearch(term);
      const isMainSense = termIndex === 0 && ('id' in word || term === annotatedTerm);
      const match = { word, term, rank: isMainSense ? 0 : MINOR_SENSE_PENALTY };
      matchesByKey.set(key, [...(matchesByKey.get(key) ?? []), match]);
    });
  }
  return (text) => {
    const matches = matchesByKey.get(normalizeForSearch(text)) ?? [];
    const exactMatches = matches.filter(({ term }) => normalizeWords(term) === text);
    return (exactMatches.length > 0 ? exactMatches : matches)
      .map(({ word, rank }) => ({ word, isItem: 'id' in word, rank: rank + getFrequencyBand(word) }))
      .sort((left, right) => Number(right.isItem) - Number(left.isItem) || left.rank - right.rank)
      .map(({ word }) => word);
  };
}

/** The words of the meanings and of the examples' translations, without the Spanish that they quote. */
function collectVocabulary(lang: MeaningLang): Set<string> {
  const texts = getAllWords().map((word) => ('id' in word ? `${word[lang]} ${word.example[lang]}` : word[lang]));
  return new Set(
    normalizeForSearch(texts.join(' ').replace(NOTE_PATTERN, '').replace(QUOTATION_PATTERN, '')).split(' '),
  );
}

const getHeadwordIndex = createLazyGetter(() =>
  createWordIndex((word) => [word.es, ...(('id' in word && word.variants) || [])]),
);
const MEANING_INDEX_GETTERS = {
  en: createLazyGetter(() => createWordIndex(({ en }) => en.split(';'))),
  pt: createLazyGetter(() => createWordIndex(({ pt }) => pt.split(';'))),
};
const VOCABULARY_GETTERS = {
  en: createLazyGetter(() => collectVocabulary('en')),
  pt: createLazyGetter(() => collectVocabulary('pt')),
};

function findByHeadword(text: string): Word[] {
  return getHeadwordIndex()(text);
}

/** word has no accents. */
export function isInVocabulary(word: string, lang: MeaningLang): boolean {
  return VOCABULARY_GETTERS[lang]().has(word);
}

function findInflectedWords(text: string): Word[] {
  // With its article, a noun would be read as a pronoun and a verb: la cuenta.
  const form = removeArticle(text);
  return form.split(' ').length > MAX_FORM_WORD_COUNT ? [] : findGlosses(form).map(({ entry }) => entry);
}

/** Reads text as a Spanish word or phrase, whose first word may be inflected. */
export function findSpanishWords(text: string): Word[] {
  const [head = '', ...tail] = text.split(' ');
  const headwordMatches = findByHeadword(text);
  const exactMatches = headwordMatches.filter(({ es }) => normalizeWords(es) === text);
  const words = [
    ...exactMatches.filter((word) => getFrequencyBand(word) < UNCOMMON_BAND),
    ...(tail.length > 0 ? findByHeadword(`${text} de`) : []),
    ...findInflectedWords(text),
    ...headwordMatches,
  ];
  if (words.length > 0) return words;

  const infinitives = analyzeVerbForm(head).flatMap(({ infinitive }) => [infinitive, `${infinitive}se`]);
  return [...findLemmaCandidates(head), ...infinitives].flatMap((lemma) => findByHeadword([lemma, ...tail].join(' ')));
}

/** The Spanish for text, which is in lang. Its first or last word may be inflected. */
export function findTranslations(text: string, lang: MeaningLang): Word[] {
  const findByTerm = (term: string): Word[] => {
    const words = [DICTIONARY_TERMS_BY_REGIONAL_WORD[lang].get(term) ?? term, term, `to ${term}`].flatMap(
      MEANING_INDEX_GETTERS[lang](),
    );
    return [...words.filter((word) => 'id' in word), ...words];
  };
  const key = normalizeForSearch(text);
  const [head = '', ...tail] = key.split(' ');
  const headLemmas = listMeaningLemmas(head).map((lemma) => [lemma, ...tail].join(' '));
  const lemmas = [...new Set([...listMeaningLemmas(key), ...headLemmas])].sort(
    (left, right) => right.length - left.length,
  );
  return [text, ...lemmas, `${text}s`].flatMap(findByTerm);
}

export function isInDictionary(text: string): boolean {
  return [findSpanishWords(text), findTranslations(text, 'en'), findTranslations(text, 'pt')].flat().length > 0;
}

/** What a mistyped word may stand for, the likeliest first: a wrongly built verb form, the same sound, or one slip. */
export function listRespellings(word: string): string[] {
  if (word.length < MIN_MISSPELLING_LENGTH || word.length > MAX_MISSPELLING_LENGTH) return [];
  const splits = Array.from(
    { length: word.length + 1 },
    (_, index) => [word.slice(0, index), word.slice(index)] as const,
  );
  const edits = [
    ...splits.map(([head, tail]) => head + tail.charAt(1) + tail.charAt(0) + tail.slice(2)),
    ...splits.flatMap(([head, tail]) => LETTERS.map((letter) => head + letter + tail)),
    ...splits.map(([head, tail]) => head + tail.slice(1)),
    ...splits.flatMap(([head, tail]) => LETTERS.map((letter) => head + letter + tail.slice(1))),
  ].filter((edit) => isInVocabulary(edit, 'en') || isInVocabulary(edit, 'pt') || findByHeadword(edit).length > 0);
  const verbForms = findRegularizedForms(word).map(({ correctForm }) => correctForm);
  return [...new Set([...verbForms, ...edits.filter((edit) => isHomophone(edit, word)), ...edits])];
}
