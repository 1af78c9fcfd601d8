import feminineForms from '../data/language/feminineForms.json';
import grammarWords from '../data/language/grammarWords.json';
import wordClasses from '../data/language/wordClasses.json';
import { memoizeWeakly, type UiLang } from '@coach/domain';
import { getFeminine, normalizeForSearch } from '@coach/spanish';
import { listAllItems } from './items';
import type { Item } from './schemas';

export type MeaningLang = 'en' | 'pt';

const MEANING_LANGS: MeaningLang[] = ['en', 'pt'];
const ARTICLE_PATTERN = /^(el|la|los|las) /;

/** Spanish cannot translate itself, so the Spanish interface shows English meanings. */
export function getMeaningLang(uiLang: UiLang): MeaningLang {
  return uiLang === 'pt' ? 'pt' : 'en';
}

/** Splits a meaning at semicolons, and removes parenthesized notes. */
export function listSenses(meaning: string): string[] {
  return meaning
    .replace(/\([^)]*\)/g, '')
    .split(';')
    .map(normalizeForSearch);
}

/** Removes the definite article before a headword. */
export function removeArticle(text: string): string {
  return text.replace(ARTICLE_PATTERN, '');
}

function listEquivalents(item: Item): string[] {
  return [item.es, ...(item.variants ?? []), ...(item.synonyms ?? [])];
}

const listMeaningKeys = memoizeWeakly((item: Item): string[] => [
  ...listEquivalents(item).map((word) => `es:${removeArticle(word)}`),
  ...MEANING_LANGS.flatMap((lang) => listSenses(item[lang]).map((sense) => `${lang}:${sense}`)),
]);

/** True when either item could be taken as a translation of the other's meaning. */
export function hasSharedMeaning(a: Item, b: Item): boolean {
  const keys = listMeaningKeys(a);
  return listMeaningKeys(b).some((key) => keys.includes(key));
}

const INDEFINITE_ARTICLES: Record<string, string> = grammarWords.indefiniteArticles;

/** An equivalent with no article of its own takes that of item. isGenderOpen adds the feminine of a noun for a person. */
function listNounSpellings(equivalent: string, item: Item, isGenderOpen: boolean): string[] {
  const noun = removeArticle(equivalent);
  const article = ARTICLE_PATTERN.exec(equivalent)?.[1] ?? item.article;
  const addArticles = (definiteArticle: string, word: string): string[] => [
    `${definiteArticle} ${word}`,
    `${INDEFINITE_ARTICLES[definiteArticle]} ${word}`,
    word,
  ];
  if (!article) return [noun];
  if (article === 'el/la')
    return [
      `el/la ${noun}`,
      ...addArticles('el', noun),
      ...addArticles('la', noun === item.es ? noun : getFeminine(noun)),
    ];
  return [
    ...addArticles(article, noun),
    ...(isGenderOpen && article === 'el' ? addArticles('la', getFeminine(noun)) : []),
  ];
}

/** Every way to type the item or one of its listed equivalents. An English prompt leaves a person's gender open. */
export function listAcceptedAnswers(item: Item, lang: MeaningLang): string[] {
  const spellings = listEquivalents(item).flatMap((equivalent) => {
    if (item.partOfSpeech === 'noun')
      return listNounSpellings(equivalent, item, lang === 'en' && wordClasses.personNouns.includes(item.es));
    return item.partOfSpeech === 'adjective'
      ? [equivalent, getFeminine(equivalent)]
      : [equivalent, ...listFeminineForm(equivalent)];
  });
  return [...new Set(spellings)];
}

function listFeminineForm(word: string): string[] {
  return Object.entries(feminineForms).flatMap(([masculine, feminine]) => (masculine === word ? feminine : []));
}

/** Whether a learner could answer by copying a sense of the item's meaning. */
export function isSpelledAsMeaning(item: Item, lang: MeaningLang): boolean {
  const senses = listSenses(item[lang]);
  return listAcceptedAnswers(item, lang).some((answer) => senses.includes(normalizeForSearch(answer)));
}

/** Two items are synonyms when they share a sense in both languages. One shared gloss can be two senses of that gloss. */
function isSynonym(item: Item, candidate: Item): boolean {
  const sharesSense = (lang: MeaningLang): boolean =>
    candidate[lang].split('; ').some((sense) => item[lang].split('; ').includes(sense));
  return MEANING_LANGS.every(sharesSense);
}

/** The library's other answers to prompt, which is a meaning of item: synonyms, and items with the same prompt. */
export function listSynonymAnswers(item: Item, prompt: string): string[] {
  const lang = item.en === prompt ? 'en' : 'pt';
  const senses = prompt.split('; ');
  return listAllItems()
    .filter((candidate) => senses.some((sense) => candidate[lang].includes(sense)))
    .filter(
      (candidate) =>
        (candidate.partOfSpeech === item.partOfSpeech && candidate[lang] === prompt) || isSynonym(item, candidate),
    )
    .flatMap((synonym) => listAcceptedAnswers(synonym, lang));
}
