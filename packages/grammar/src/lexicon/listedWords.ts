import { listEntries, type DictionaryEntry } from '@coach/dictionary';
import { groupBy } from '../collections';
import { parseField, readTable } from '../data/tables';
import type { PartOfSpeech } from '../types';
import { SHORT_FORMS } from './functionWords';
import { createNominal, createParadigm, type Nominal, type Paradigm } from './inflection';

interface Noun extends Nominal {
  isPerson: boolean;
}

/** What a word form can be, apart from a verb. */
export interface Readings {
  noun?: Noun;
  adjective?: Nominal;
  determiner?: Nominal;
  /** Set for a word that does not inflect. */
  partOfSpeech?: PartOfSpeech;
}

const INVARIABLE_PARTS_OF_SPEECH: PartOfSpeech[] = [
  'adverb',
  'clitic',
  'conjunction',
  'interjection',
  'numeral',
  'preposition',
  'pronoun',
];
/** For a form that several nouns share, things come before persons, and genders come in this order. */
const GENDER_TAGS = ['mf', 'f', 'm', 'paired'] as const;

function rankNoun({ tags }: DictionaryEntry): number {
  return (tags.includes('person') ? GENDER_TAGS.length : 0) + GENDER_TAGS.findIndex((tag) => tags.includes(tag));
}

function createNounParadigm({ es, tags }: DictionaryEntry): Paradigm {
  if (tags.includes('paired')) return createParadigm(es);
  return tags.includes('f') && tags.includes('plural') ? ['', '', es, es] : createParadigm(es, es);
}

type ReadingsByForm = Map<string, Readings>;

/** An existing reading of the same kind is kept. */
function addReadings(readingsByForm: ReadingsByForm, form: string, readings: Readings): void {
  if (form !== '') readingsByForm.set(form, { ...readings, ...readingsByForm.get(form) });
}

function addNoun(readingsByForm: ReadingsByForm, entry: DictionaryEntry): void {
  const paradigm = createNounParadigm(entry);
  for (const form of new Set(paradigm)) {
    const noun: Noun = { ...createNominal(form, paradigm), lemma: entry.es, isPerson: entry.tags.includes('person') };
    if (entry.tags.includes('m')) noun.gender = 'masculine';
    if (entry.tags.includes('f')) noun.gender = 'feminine';
    // A thing that also names a person has both genders: la defensa, el defensa.
    const homonym = readingsByForm.get(form)?.noun;
    if (homonym && entry.tags.includes('mf')) homonym.gender = undefined;
    addReadings(readingsByForm, form, { noun });
  }
}

function addModifier(readingsByForm: ReadingsByForm, kind: 'adjective' | 'determiner', paradigm: Paradigm): void {
  for (const form of new Set(paradigm)) {
    const nominal = { ...createNominal(form, paradigm), lemma: paradigm[0] || paradigm[2] };
    addReadings(readingsByForm, form, { [kind]: nominal });
    addReadings(readingsByForm, SHORT_FORMS.get(form) ?? '', { [kind]: nominal });
  }
}

function addNominals(readingsByForm: ReadingsByForm, entries: DictionaryEntry[]): void {
  const adjectives = entries.filter(({ partOfSpeech }) => partOfSpeech === 'adjective');
  const nouns = entries.filter(({ partOfSpeech }) => partOfSpeech === 'noun');
  adjectives.forEach(({ es }) => addModifier(readingsByForm, 'adjective', createParadigm(es)));
  nouns.sort((left, right) => rankNoun(left) - rankNoun(right)).forEach((noun) => addNoun(readingsByForm, noun));
}

/** Returns the readings of every form of the function words, and of the dictionary's common nouns and adjectives. */
export function loadListedWords(): ReadingsByForm {
  const readingsByForm: ReadingsByForm = new Map();
  for (const { word, partOfSpeech } of readTable('lexicon/invariable-words.tsv', ['word', 'partOfSpeech'])) {
    addReadings(readingsByForm, word, { partOfSpeech: parseField(partOfSpeech, INVARIABLE_PARTS_OF_SPEECH) });
  }
  const determiners = readTable('lexicon/determiners.tsv', [
    'masculine',
    'feminine',
    'masculinePlural',
    'femininePlural',
  ]);
  for (const row of determiners) {
    addModifier(readingsByForm, 'determiner', [row.masculine, row.feminine, row.masculinePlural, row.femininePlural]);
  }
  const commonEntries = listEntries().filter(({ tags }) => tags.includes('common'));
  addNominals(readingsByForm, commonEntries);
  return readingsByForm;
}

/** Returns every form of the dictionary's other words, apart from verbs. Only nouns and adjectives have readings. */
export function loadUncommonWords(): ReadingsByForm {
  const readingsByForm: ReadingsByForm = new Map();
  const entries = listEntries().filter(
    ({ es, tags, partOfSpeech }) => !tags.includes('common') && partOfSpeech !== 'verb' && !es.includes(' '),
  );
  entries.forEach(({ es }) => addReadings(readingsByForm, es, {}));
  addNominals(readingsByForm, entries);
  return readingsByForm;
}

/** Maps the main Portuguese sense of each common entry to its headword, unless two entries share that sense. */
export function loadPortugueseWords(): Map<string, string> {
  const commonEntries = listEntries().filter(({ tags }) => tags.includes('common'));
  const entriesBySense = groupBy(commonEntries, ({ pt }) => pt.split(';')[0] ?? '');
  return new Map(
    [...entriesBySense].flatMap(([sense, [entry, ...synonyms]]) =>
      entry && synonyms.every(({ es }) => es === entry.es) ? [[sense, entry.es] as const] : [],
    ),
  );
}
