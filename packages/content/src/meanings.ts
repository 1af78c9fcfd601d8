import type { UiLang } from '@coach/domain';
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

/** "to be (state); to stay" gives "to be" and "to stay". */
export function listSenses(meaning: string): string[] {
  return meaning
    .replace(/\([^)]*\)/g, '')
    .split(';')
    .map(normalizeForSearch);
}

function listEquivalents(item: Item): string[] {
  return [item.es, ...(item.variants ?? []), ...(item.synonyms ?? [])];
}

const meaningKeysByItem = new WeakMap<Item, string[]>();

function listMeaningKeys(item: Item): string[] {
  const keys = meaningKeysByItem.get(item) ?? [
    ...listEquivalents(item).map((word) => `es:${word.replace(ARTICLE_PATTERN, '')}`),
    ...MEANING_LANGS.flatMap((lang) => listSenses(item[lang]).map((sense) => `${lang}:${sense}`)),
  ];
  meaningKeysByItem.set(item, keys);
  return keys;
}

/** True when either item could be taken as a translation of the other's meaning. */
export function hasSharedMeaning(a: Item, b: Item): boolean {
  const keys = listMeaningKeys(a);
  return listMeaningKeys(b).some((key) => keys.includes(key));
}

function findNoun(word: string): Item | undefined {
  return listAllItems().find(({ es, partOfSpeech }) => es === word && partOfSpeech === 'noun');
}

/** An equivalent with no article of its own takes that of item. Where that is "el/la", it has a feminine form too. */
function listNounSpellings(word: string, { es, article }: Item): string[] {
  if (ARTICLE_PATTERN.test(word)) return [word, word.replace(ARTICLE_PATTERN, '')];
  if (!article) return [word];
  if (article !== 'el/la') return [`${article} ${word}`, word];
  const feminine = word === es ? word : getFeminine(word);
  return [`el ${word}`, `la ${feminine}`, word, feminine, `el/la ${es}`];
}

function listSpellings(item: Item): string[] {
  return listEquivalents(item).flatMap((word) => {
    if (item.partOfSpeech === 'adjective') return [word, getFeminine(word)];
    if (item.partOfSpeech !== 'noun') return [word];
    // An equivalent that the library teaches may differ from item in gender or number.
    const libraryNoun = word === item.es || item.article === 'el/la' ? undefined : findNoun(word);
    return listNounSpellings(word, libraryNoun ?? item);
  });
}

/** Every correct way to type the item's meaning in Spanish, its own headword first. */
export function listAcceptedAnswers(item: Item, lang: MeaningLang): string[] {
  const [mainSense = ''] = item[lang].split('; ');
  const equivalents = listEquivalents(item);
  const synonymItems = listAllItems().filter(
    (other) =>
      other.partOfSpeech === item.partOfSpeech &&
      (equivalents.includes(other.es) ||
        (other[lang].includes(mainSense) && other[lang].split('; ').includes(mainSense))),
  );
  return [...new Set([item, ...synonymItems].flatMap(listSpellings))];
}
