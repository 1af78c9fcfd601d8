import { parseField, readLines, readTable } from '../data/tables';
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
/** Both are in order of precedence, for a form that several nouns share. */
const NOUN_CATEGORIES = ['thing', 'person'] as const;
const NOUN_GENDERS = ['either', 'feminine', 'masculine', 'paired'] as const;

interface NounRow {
  lemma: string;
  gender: (typeof NOUN_GENDERS)[number];
  category: (typeof NOUN_CATEGORIES)[number];
}

function readNounRows(): NounRow[] {
  const getRank = ({ category, gender }: NounRow): number =>
    NOUN_CATEGORIES.indexOf(category) * NOUN_GENDERS.length + NOUN_GENDERS.indexOf(gender);
  return readTable('lexicon/nouns.tsv', ['lemma', 'gender', 'category'])
    .map(({ lemma, gender, category }) => ({
      lemma,
      gender: parseField(gender, NOUN_GENDERS),
      category: parseField(category, NOUN_CATEGORIES),
    }))
    .sort((left, right) => getRank(left) - getRank(right));
}

function createNounParadigm({ lemma, gender }: NounRow): Paradigm {
  if (gender === 'paired') return createParadigm(lemma);
  // Masculine nouns in -as are compounds that have a singular (el paraguas).
  const isPluralOnly = gender === 'feminine' && lemma.endsWith('as');
  return isPluralOnly ? ['', '', lemma, lemma] : createParadigm(lemma, lemma);
}

/** Returns the readings of every form of the words in data/lexicon. */
export function loadListedWords(): Map<string, Readings> {
  const readingsByForm = new Map<string, Readings>();

  /** An existing reading of the same kind is kept. */
  function addReadings(form: string, readings: Readings): void {
    if (form !== '') readingsByForm.set(form, { ...readings, ...readingsByForm.get(form) });
  }

  function addNoun(row: NounRow): void {
    const paradigm = createNounParadigm(row);
    for (const form of new Set(paradigm)) {
      const noun: Noun = { ...createNominal(form, paradigm), lemma: row.lemma, isPerson: row.category === 'person' };
      if (row.gender === 'masculine' || row.gender === 'feminine') noun.gender = row.gender;
      addReadings(form, { noun });
    }
  }

  function addModifier(kind: 'adjective' | 'determiner', paradigm: Paradigm): void {
    for (const form of new Set(paradigm)) {
      const nominal = { ...createNominal(form, paradigm), lemma: paradigm[0] || paradigm[2] };
      addReadings(form, { [kind]: nominal });
      addReadings(SHORT_FORMS.get(form) ?? '', { [kind]: nominal });
    }
  }

  for (const { word, partOfSpeech } of readTable('lexicon/invariable-words.tsv', ['word', 'partOfSpeech'])) {
    addReadings(word, { partOfSpeech: parseField(partOfSpeech, INVARIABLE_PARTS_OF_SPEECH) });
  }
  for (const row of readTable('lexicon/determiners.tsv', [
    'masculine',
    'feminine',
    'masculinePlural',
    'femininePlural',
  ])) {
    addModifier('determiner', [row.masculine, row.feminine, row.masculinePlural, row.femininePlural]);
  }
  readLines('lexicon/adjectives.txt').forEach((lemma) => addModifier('adjective', createParadigm(lemma)));
  readNounRows().forEach(addNoun);
  return readingsByForm;
}
