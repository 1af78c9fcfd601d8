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
} from '../conjugation/endings';
import {
  createParadigms,
  deriveAllParticiples,
  deriveGerund,
  getListedRow,
  type Paradigm,
} from '../conjugation/paradigm';
import { listSourceStems } from '../conjugation/spelling';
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
  for (const ending of endings) addToMultimap(endingIndex, removeAccents(ending.text), ending);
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
      const { presentSubjunctive, imperfectSubjunctive, future } = paradigm.stems;
      const stems = new Set(
        [paradigm.stressedStem, paradigm.raisedStem].concat(presentSubjunctive, imperfectSubjunctive, future),
      );
      stems.forEach((stem) => addToMultimap(entriesByStem, removeAccents(stem), entry));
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

const MAX_ENDING_LENGTH = 'iéramos'.length;

/** Splits a word without accents into every known stem and ending. */
export function findCandidates(word: string): Candidate[] {
  const candidates = [...(getIrregularIndex().candidatesByForm.get(word) ?? [])];
  for (let stemLength = Math.max(word.length - MAX_ENDING_LENGTH, 0); stemLength < word.length; stemLength++) {
    const typedEnding = word.slice(stemLength);
    for (const { group, endingIndex } of getEndingIndexes()) {
      const endings = endingIndex.get(typedEnding);
      if (!endings) continue;
      for (const entry of findEntriesByStem(word.slice(0, stemLength), group)) {
        for (const { text, tense, person } of endings) candidates.push({ entry, tense, person, ending: text });
      }
    }
  }
  return candidates;
}
