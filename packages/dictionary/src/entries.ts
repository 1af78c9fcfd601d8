import lines from '../data/entries.json';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'number',
  'interjection',
  'phrase',
  'name',
] as const;

/** docs/dictionary.md defines each tag. */
export const ENTRY_TAGS = [
  'm',
  'f',
  'mf',
  'paired',
  'person',
  'plural',
  'el',
  'count',
  'mass',
  'place',
  'classifying',
  'common',
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
export type EntryTag = (typeof ENTRY_TAGS)[number];

export interface DictionaryEntry {
  es: string;
  partOfSpeech: PartOfSpeech;
  /** en and pt separate senses with "; ". */
  en: string;
  pt: string;
  gender?: 'm' | 'f' | 'mf';
  article?: 'el' | 'la' | 'los' | 'las' | 'el/la';
  tags: EntryTag[];
}

const FIELD_SEPARATOR = '|';

function getGender(tags: EntryTag[]): DictionaryEntry['gender'] {
  return tags.includes('paired') ? 'm' : tags.find((tag) => tag === 'm' || tag === 'f' || tag === 'mf');
}

function getArticle(gender: DictionaryEntry['gender'], tags: EntryTag[]): DictionaryEntry['article'] {
  // The article of a thing with two genders can change its meaning: el capital, la capital.
  if (gender === 'mf') return tags.includes('person') ? 'el/la' : undefined;
  if (gender === 'm') return tags.includes('plural') ? 'los' : 'el';
  if (tags.includes('el')) return 'el';
  return gender && (tags.includes('plural') ? 'las' : 'la');
}

export function parseEntry(line: string): DictionaryEntry {
  const [es = '', partOfSpeech, tagField, en = '', pt = ''] = line.split(FIELD_SEPARATOR);
  const tags = (tagField ? tagField.split(' ') : []) as EntryTag[];
  const gender = getGender(tags);
  return { es, partOfSpeech: partOfSpeech as PartOfSpeech, en, pt, gender, article: getArticle(gender, tags), tags };
}

/** Every entry as "headword|part of speech|tags|English|Portuguese", sorted by UTF-16 code unit. */
export function listEntryLines(): readonly string[] {
  return lines;
}

export function listEntries(): DictionaryEntry[] {
  return lines.map(parseEntry);
}

/** This and listMeanings read one field of every entry, in the order of listEntryLines, without parsing the others. */
export function listHeadwords(): string[] {
  return lines.map((line) => line.slice(0, line.indexOf(FIELD_SEPARATOR)));
}

/** The English and the Portuguese senses, which ";" separates. */
export function listMeanings(): string[] {
  return lines.map((line) => {
    const tagsOffset = line.indexOf(FIELD_SEPARATOR, line.indexOf(FIELD_SEPARATOR) + 1) + 1;
    return line.slice(line.indexOf(FIELD_SEPARATOR, tagsOffset) + 1).replace(FIELD_SEPARATOR, ';');
  });
}

/** A binary search, so that the first lookup builds no index. */
export function findEntries(headword: string): DictionaryEntry[] {
  const prefix = headword + FIELD_SEPARATOR;
  let startIndex = 0;
  let endIndex = lines.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if ((lines[middleIndex] ?? '') < prefix) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  while (lines[endIndex]?.startsWith(prefix)) endIndex++;
  return lines
    .slice(startIndex, endIndex)
    .map(parseEntry)
    .filter(({ es }) => es === headword);
}
