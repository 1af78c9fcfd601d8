import { removeDuplicates } from '../collections';
import { TENSES, type Person, type PersonOrVos, type Tense, type VerbTable } from '../types';
import { parseInfinitive, type ParsedInfinitive } from '../verbs/lexicon';
import { AUXILIARIES, isCompoundTense } from './auxiliaries';
import { ROW_PERSONS, type Row } from '../verbs/endings';
import {
  createParadigms,
  deriveAllParticiples,
  deriveGerund,
  deriveParticiple,
  deriveRow,
  type Paradigm,
} from './paradigm';
import { attachPronouns, REFLEXIVE_PRONOUNS } from './pronouns';

const TU_INDEX = ROW_PERSONS.indexOf('2s');
const VOS_INDEX = ROW_PERSONS.indexOf('vos');

function listPronouns({ isReflexive, objectPronoun }: ParsedInfinitive, person: PersonOrVos = '3s'): string[] {
  const pronouns = isReflexive ? [REFLEXIVE_PRONOUNS[person]] : [];
  return objectPronoun ? [...pronouns, objectPronoun] : pronouns;
}

/** Returns the forms of tense without pronouns or negation. */
function deriveBareRow(paradigm: Paradigm, tense: Tense): Row {
  if (paradigm.model.missingTenses?.includes(tense)) return [];
  if (tense === 'imperativeNegative') return deriveRow(paradigm, 'presentSubjunctive').fill([], 0, 1);
  if (!isCompoundTense(tense)) return deriveRow(paradigm, tense);

  const participle = ` ${deriveParticiple(paradigm)}`;
  return AUXILIARIES[tense].map((auxiliaries) => auxiliaries.map((auxiliary) => auxiliary + participle));
}

function mergeRows(firstRow: Row, secondRow: Row): Row {
  return firstRow.map((forms, cellIndex) => removeDuplicates([...forms, ...(secondRow[cellIndex] ?? [])]));
}

function addPronouns(row: Row, parsed: ParsedInfinitive, tense: Tense): Row {
  if (!parsed.isReflexive && !parsed.objectPronoun) return row;

  return row.map((forms, cellIndex) => {
    const person = ROW_PERSONS[cellIndex];
    const pronouns = listPronouns(parsed, person);
    return forms.map((form) =>
      tense === 'imperativeAffirmative' ? attachPronouns(form, pronouns, person) : `${pronouns.join(' ')} ${form}`,
    );
  });
}

function conjugateRow(parsed: ParsedInfinitive, paradigms: Paradigm[], tense: Tense): Row {
  const bareRow = paradigms.map((paradigm) => deriveBareRow(paradigm, tense)).reduce(mergeRows);
  const row = addPronouns(bareRow, parsed, tense);
  return tense === 'imperativeNegative' ? row.map((forms) => forms.map((form) => `no ${form}`)) : row;
}

/** Returns the complete forms of one cell. Where vos has no forms of its own, it takes those of tú. */
export function conjugateCell(
  parsed: ParsedInfinitive,
  tense: Tense | 'gerund' | 'pastParticiple',
  person: PersonOrVos | undefined,
  paradigms: Paradigm[] = createParadigms(parsed.entry),
): string[] {
  if (tense === 'pastParticiple') return removeDuplicates(paradigms.flatMap(deriveAllParticiples));
  if (tense === 'gerund') {
    return removeDuplicates(paradigms.map((paradigm) => attachPronouns(deriveGerund(paradigm), listPronouns(parsed))));
  }
  if (person === undefined) return [];

  const row = conjugateRow(parsed, paradigms, tense);
  return row[ROW_PERSONS.indexOf(person)] ?? row[TU_INDEX] ?? [];
}

function indexByPerson(row: Row): Partial<Record<Person, string[]>> {
  if (row.length === 0) return {};
  if (row[0]?.length === 0) return { '2s': row[1], '3s': row[2], '1p': row[3], '2p': row[4], '3p': row[5] };
  return { '1s': row[0], '2s': row[1], '3s': row[2], '1p': row[3], '2p': row[4], '3p': row[5] };
}

/** Conjugates a known verb, with or without attached pronouns (levantarse, arreglárselas). */
export function conjugateVerb(infinitive: string): VerbTable | undefined {
  const parsed = parseInfinitive(infinitive);
  if (!parsed) return undefined;

  const paradigms = createParadigms(parsed.entry);
  const tenses = {} as VerbTable['tenses'];
  const vos: VerbTable['vos'] = {};
  for (const tense of TENSES) {
    const row = conjugateRow(parsed, paradigms, tense);
    tenses[tense] = indexByPerson(row);
    const vosForms = row[VOS_INDEX];
    if (vosForms && vosForms[0] !== row[TU_INDEX]?.[0]) vos[tense] = vosForms;
  }

  return {
    gerund: conjugateCell(parsed, 'gerund', undefined, paradigms),
    pastParticiple: conjugateCell(parsed, 'pastParticiple', undefined, paradigms),
    tenses,
    vos,
  };
}

/** Returns the accepted forms of one cell; empty for an unknown verb or a cell that does not exist. */
export function getVerbForms(infinitive: string, tense: Tense, person: PersonOrVos): string[] {
  const parsed = parseInfinitive(infinitive);
  return parsed ? conjugateCell(parsed, tense, person) : [];
}
