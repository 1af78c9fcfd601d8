import type { Level, TextSpan } from '@coach/domain';
import {
  analyzeVerbForm,
  findLemmaCandidates,
  getDictionaryForm,
  getPlural,
  getVerb,
  type VerbReading,
} from '@coach/spanish';
import glossary from '../data/glossary.json';
import { listAllItems } from './items';
import type { GlossaryEntry, Item } from './schemas';

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const PARTS_OF_SPEECH_WITH_GENDER = ['adjective', 'determiner', 'pronoun', 'number'];

export interface Gloss {
  /** The dictionary entry. It has an id when it is a library item. */
  entry: GlossaryEntry | Item;
  /** For a verb, what the word is as a form of it. */
  readings: VerbReading[];
}

let entriesByForm: Map<string, Gloss['entry'][]> | undefined;

function findEntries(form: string): Gloss['entry'][] {
  if (!entriesByForm) {
    entriesByForm = new Map();
    for (const entry of [...listAllItems(), ...(glossary as GlossaryEntry[])]) {
      const forms = [entry.es, ...(('forms' in entry && entry.forms) || [])];
      for (const key of forms) entriesByForm.set(key, [...(entriesByForm.get(key) ?? []), entry]);
    }
  }
  return entriesByForm.get(form) ?? [];
}

/** A noun inflects for number only: "casa" is not a form of "caso". */
function findInflectedEntries(form: string): Gloss['entry'][] {
  return findLemmaCandidates(form)
    .flatMap(findEntries)
    .filter(({ es, partOfSpeech }) =>
      partOfSpeech === 'noun' ? getPlural(es) === form : PARTS_OF_SPEECH_WITH_GENDER.includes(partOfSpeech),
    );
}

/** The library's items for the verb and its reflexive form, with the conjugator's meaning where the plain one is missing. */
function findVerbEntries(infinitive: string): Gloss['entry'][] {
  const verb = getVerb(infinitive);
  const entries = [infinitive, `${infinitive}se`]
    .flatMap(findEntries)
    .filter(({ partOfSpeech }) => partOfSpeech === 'verb');
  if (!verb || entries.some(({ es }) => es === getDictionaryForm(verb))) return entries;
  return [{ es: getDictionaryForm(verb), en: verb.en, pt: verb.pt, partOfSpeech: 'verb' }, ...entries];
}

function findVerbGlosses(form: string): Gloss[] {
  const allReadings = analyzeVerbForm(form).filter(({ isExact }) => isExact);
  return [...new Set(allReadings.map(({ infinitive }) => infinitive))].flatMap((infinitive) => {
    const readings = allReadings.filter((reading) => reading.infinitive === infinitive);
    return findVerbEntries(infinitive).map((entry) => ({ entry, readings }));
  });
}

/** Every word that a written form can be, without regard to its sentence: "vino" is wine and a form of venir. */
export function findGlosses(word: string): Gloss[] {
  const form = word.normalize().toLowerCase();
  const entries = [...findEntries(word.normalize()), ...findEntries(form), ...findInflectedEntries(form)];
  const otherEntries = [...new Set(entries)].filter(({ partOfSpeech }) => partOfSpeech !== 'verb');
  return [...otherEntries.map((entry) => ({ entry, readings: [] })), ...findVerbGlosses(form)];
}

export function findWordSpans(text: string): TextSpan[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** The level at which the course first teaches lemma. */
export function findLemmaLevel(lemma: string): Level | undefined {
  return [lemma, `${lemma}se`].flatMap(findEntries).find((entry) => 'level' in entry)?.level;
}
