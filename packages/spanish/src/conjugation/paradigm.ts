import { removeDuplicates } from '../collections';
import { addPrefix } from '../text/stress';
import type { VerbEntry } from '../verbs/lexicon';
import type { VerbModel } from '../verbs/models';
import {
  ENDINGS,
  getVerbGroup,
  parseRow,
  STRONG_ENDINGS,
  type Row,
  type SimpleTense,
  type VerbGroup,
} from '../verbs/endings';
import { isNonSyllabicStem, joinEnding, joinStrongEnding, removeMonosyllableAccent, respellStem } from './spelling';

type JoinEnding = (stem: string, ending: string) => string;

/** The stems of one verb under one model: all that is needed to derive its one-word forms. */
export interface Paradigm {
  model: VerbModel;
  group: VerbGroup;
  /** What precedes the model's root: "man" in mantener. */
  prefix: string;
  baseStem: string;
  stressedStem: string;
  raisedStem: string;
  /** The stem of each cell, in the order of ROW_PERSONS. */
  stems: Record<SimpleTense, string[]>;
  join: JoinEnding;
}

function replaceLastOccurrence(text: string, from: string | undefined, to: string | undefined): string {
  if (from === undefined || to === undefined) return text;
  const index = text.lastIndexOf(from);
  return text.slice(0, index) + to + text.slice(index + from.length);
}

function repeatStem(stem: string): string[] {
  return [stem, stem, stem, stem, stem, stem];
}

function joinToNonSyllabicStem(stem: string, ending: string): string {
  return removeMonosyllableAccent(joinEnding(stem, ending));
}

function createParadigm(infinitive: string, model: VerbModel, respell = respellStem): Paradigm {
  const group = getVerbGroup(infinitive);
  const baseStem = infinitive.slice(0, -2);
  const prefix = baseStem.slice(0, baseStem.length - (model.root?.length ?? 0));
  const stressedStem = replaceLastOccurrence(baseStem, model.stemChange?.from, model.stemChange?.stressed);
  const raisedStem = replaceLastOccurrence(baseStem, model.stemChange?.from, model.stemChange?.raised);

  const irregularSubjunctiveStem = model.subjunctiveStem && prefix + model.subjunctiveStem;
  const subjunctiveStem = irregularSubjunctiveStem ?? respell(stressedStem, group);
  const unstressedSubjunctiveStem = irregularSubjunctiveStem ?? respell(raisedStem, group);
  const firstPresentStem = group === 'ar' ? stressedStem : subjunctiveStem;
  const firstPreteriteStem = group === 'ar' ? unstressedSubjunctiveStem : baseStem;
  const strongStem = model.preteriteStem && prefix + model.preteriteStem;
  const futureStems = repeatStem(model.futureStem ? prefix + model.futureStem : baseStem + group);

  const stems = {
    present: [firstPresentStem, stressedStem, stressedStem, baseStem, baseStem, stressedStem, baseStem],
    preterite: strongStem
      ? repeatStem(strongStem)
      : [firstPreteriteStem, baseStem, raisedStem, baseStem, baseStem, raisedStem],
    imperfect: repeatStem(baseStem),
    future: futureStems,
    conditional: futureStems,
    presentSubjunctive: [
      subjunctiveStem,
      subjunctiveStem,
      subjunctiveStem,
      unstressedSubjunctiveStem,
      unstressedSubjunctiveStem,
      subjunctiveStem,
    ],
    imperfectSubjunctive: repeatStem(strongStem ?? raisedStem),
    imperativeAffirmative: [
      baseStem,
      stressedStem,
      subjunctiveStem,
      unstressedSubjunctiveStem,
      baseStem,
      subjunctiveStem,
      baseStem,
    ],
  };
  const join = isNonSyllabicStem(baseStem) || isNonSyllabicStem(raisedStem) ? joinToNonSyllabicStem : joinEnding;
  return { model, group, prefix, baseStem, stressedStem, raisedStem, stems, join };
}

export function createParadigms({ verb, models }: VerbEntry): Paradigm[] {
  return models.map((model) => createParadigm(verb.infinitive, model));
}

/** The paradigm with no change of any kind, spelling included: teno, buscé, leió. */
export function createRegularizedParadigm(infinitive: string): Paradigm {
  return { ...createParadigm(infinitive, {}, (stem) => stem), join: (stem, ending) => stem + ending };
}

/** Includes the stressed stem as a future stem, which no verb has but learners write (piensaré). */
export function listStems({ group, baseStem, stressedStem, raisedStem, stems }: Paradigm): string[] {
  const presentStems = [baseStem, stressedStem, raisedStem];
  return removeDuplicates(
    presentStems.concat(stems.presentSubjunctive, stems.preterite, stems.future, stressedStem + group),
  );
}

/** Returns the forms of tense that the model lists because no rule derives them. */
export function getListedRow({ model, prefix }: Paradigm, tense: SimpleTense): Row | undefined {
  const rowText = model.forms?.[tense];
  if (rowText === undefined) return undefined;
  return parseRow(rowText).map((forms) => forms.map((form) => addPrefix(prefix, form)));
}

export function deriveRow(paradigm: Paradigm, tense: SimpleTense): Row {
  const strongEndings = paradigm.model.preteriteStem ? STRONG_ENDINGS[tense] : undefined;
  const endingRow = strongEndings ?? ENDINGS[paradigm.group].tenses[tense];
  const join = strongEndings ? joinStrongEnding : paradigm.join;
  const stems = paradigm.stems[tense];
  const listedRow = getListedRow(paradigm, tense);

  return endingRow.map((endings, cellIndex) => {
    const listedForms = listedRow?.[cellIndex];
    return listedForms?.length ? listedForms : endings.map((ending) => join(stems[cellIndex] ?? '', ending));
  });
}

export function deriveGerund({ model, group, prefix, raisedStem, join }: Paradigm): string {
  return model.gerund ? prefix + model.gerund : join(raisedStem, ENDINGS[group].gerund);
}

/** Returns the participle that follows haber. */
export function deriveParticiple({ model, group, prefix, baseStem, join }: Paradigm): string {
  return model.pastParticiple ? prefix + model.pastParticiple : join(baseStem, ENDINGS[group].pastParticiple);
}

export function deriveAllParticiples(paradigm: Paradigm): string[] {
  const { adjectivalParticiple } = paradigm.model;
  const participle = deriveParticiple(paradigm);
  return adjectivalParticiple ? [participle, paradigm.prefix + adjectivalParticiple] : [participle];
}
