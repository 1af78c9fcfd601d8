import { addToMultimap, createLazyGetter } from '../collections';
import {
  ENDINGS,
  getVerbGroup,
  ROW_PERSONS,
  SIMPLE_TENSES,
  STRONG_ENDINGS,
  VERB_GROUPS,
  type Row,
  type SimpleTense,
  type VerbGroup,
} from '../verbs/endings';
import {
  createParadigms,
  deriveAllParticiples,
  deriveGerund,
  getListedRow,
  listStems,
  type Paradigm,
} from '../conjugation/paradigm';
import { listEndingSpellings, listSourceStems } from '../conjugation/spelling';
import { removeAccents } from '../text/normalize';
import type { NonFiniteForm, PersonOrVos } from '../types';
import { getEntry, hasModel, listEntries, type VerbEntry } from '../verbs/lexicon';

/** An ending or a whole form, with the cell that it belongs to. */
interface CellText {
  text: string;
  tense: SimpleTense | NonFiniteForm;
  person?: PersonOrVos;
}

/** A cell of a verb that a word may be. The stem and the ending exist, but may not belong together. */
export interface Candidate {
  entry: VerbEntry;
  tense: SimpleTense | NonFiniteForm;
  person?: PersonOrVos;
  /** With its accents. Empty for a form that a model lists whole. */
  ending: string;
}

interface WordSplit {
  stem: string;
  group: VerbGroup;
  /** The endings of group that differ only in their accents or their cell. */
  endings: CellText[];
}

const MAX_ENDING_LENGTH = 'iéramos'.length;

function listRowTexts(row: Row | undefined, tense: SimpleTense): CellText[] {
  return (row ?? []).flatMap((texts, cellIndex) =>
    texts.map((text) => ({ text, tense, person: ROW_PERSONS[cellIndex] })),
  );
}

function indexEndings(group: VerbGroup): Map<string, CellText[]> {
  const endings: CellText[] = [
    { text: group, tense: 'infinitive' },
    { text: ENDINGS[group].gerund, tense: 'gerund' },
    { text: ENDINGS[group].pastParticiple, tense: 'pastParticiple' },
    ...SIMPLE_TENSES.flatMap((tense) => listRowTexts(ENDINGS[group].tenses[tense], tense)),
    ...SIMPLE_TENSES.flatMap((tense) => listRowTexts(STRONG_ENDINGS[tense], tense)),
  ];
  const endingIndex = new Map<string, CellText[]>();
  // Most strong endings repeat a regular -er ending.
  const uniqueEndings = new Map(endings.map((ending) => [`${ending.text} ${ending.tense} ${ending.person}`, ending]));
  for (const ending of uniqueEndings.values()) {
    for (const text of listEndingSpellings(ending.text))
      addToMultimap(endingIndex, removeAccents(text), { ...ending, text });
  }
  return endingIndex;
}

const getEndingIndexes = createLazyGetter(() =>
  VERB_GROUPS.map((group) => ({ group, endingIndex: indexEndings(group) })),
);

function listWholeForms(paradigm: Paradigm): CellText[] {
  const { forms, gerund, pastParticiple, adjectivalParticiple } = paradigm.model;
  const wholeForms = forms ? SIMPLE_TENSES.flatMap((tense) => listRowTexts(getListedRow(paradigm, tense), tense)) : [];
  if (gerund) wholeForms.push({ text: deriveGerund(paradigm), tense: 'gerund' });
  if (pastParticiple ?? adjectivalParticiple) {
    for (const text of deriveAllParticiples(paradigm)) wholeForms.push({ text, tense: 'pastParticiple' });
  }
  return wholeForms;
}

/** Holds only what cannot be traced back to an infinitive by rule: changed stems and whole irregular forms. */
const getIrregularIndex = createLazyGetter(() => {
  const entriesByStem = new Map<string, VerbEntry[]>();
  const candidatesByForm = new Map<string, Candidate[]>();
  for (const entry of listEntries().filter(hasModel)) {
    for (const paradigm of createParadigms(entry)) {
      for (const stem of listStems(paradigm)) addToMultimap(entriesByStem, removeAccents(stem), entry);
      for (const { text, tense, person } of listWholeForms(paradigm)) {
        addToMultimap(candidatesByForm, removeAccents(text), { entry, tense, person, ending: '' });
      }
    }
  }
  return { entriesByStem, candidatesByForm };
});

function findEntriesByStem(stem: string, group: VerbGroup): VerbEntry[] {
  const entries = [
    ...listSourceStems(stem, group).map((sourceStem) => getEntry(sourceStem + group)),
    getEntry(stem), // The regular future stem is the infinitive.
    ...(getIrregularIndex().entriesByStem.get(stem) ?? []),
  ];
  return entries.filter(
    (entry, index): entry is VerbEntry =>
      entry !== undefined && entries.indexOf(entry) === index && getVerbGroup(entry.verb.infinitive) === group,
  );
}

/** Lists each way to split a word without accents into a stem and a verb ending. */
export function listWordSplits(word: string): WordSplit[] {
  const splits: WordSplit[] = [];
  for (let stemLength = Math.max(word.length - MAX_ENDING_LENGTH, 0); stemLength < word.length; stemLength++) {
    const typedEnding = word.slice(stemLength);
    for (const { group, endingIndex } of getEndingIndexes()) {
      const endings = endingIndex.get(typedEnding);
      if (endings) splits.push({ stem: word.slice(0, stemLength), group, endings });
    }
  }
  return splits;
}

/** word is in lower case and has no accents. */
export function findCandidates(word: string): Candidate[] {
  const candidates = [...(getIrregularIndex().candidatesByForm.get(word) ?? [])];
  for (const { stem, group, endings } of listWordSplits(word)) {
    for (const entry of findEntriesByStem(stem, group)) {
      for (const { text, tense, person } of endings) candidates.push({ entry, tense, person, ending: text });
    }
  }
  return candidates;
}
