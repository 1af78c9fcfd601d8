import type { PersonOrVos, Tense } from '../types';

export const VERB_GROUPS = ['ar', 'er', 'ir'] as const;
export type VerbGroup = (typeof VERB_GROUPS)[number];

/** The tenses whose forms are one word. */
export const SIMPLE_TENSES = [
  'present',
  'preterite',
  'imperfect',
  'future',
  'conditional',
  'presentSubjunctive',
  'imperfectSubjunctive',
  'imperativeAffirmative',
] as const satisfies Tense[];
export type SimpleTense = (typeof SIMPLE_TENSES)[number];

/** The order of the cells in every row of endings, stems or forms. */
export const ROW_PERSONS = ['1s', '2s', '3s', '1p', '2p', '3p', 'vos'] as const satisfies PersonOrVos[];

/** One cell for each of ROW_PERSONS. A cell lists alternatives, and is empty where the person has no form. */
export type Row = string[][];

interface Endings {
  tenses: Record<SimpleTense, Row>;
  gerund: string;
  pastParticiple: string;
}

/** Cells are separated by spaces and alternatives by "/"; "-" is an empty cell. */
export function parseRow(text: string): Row {
  return text.split(' ').map((cell) => (cell === '-' ? [] : cell.split('/')));
}

const AR_ENDINGS: Endings = {
  tenses: {
    present: parseRow('o as a amos áis an ás'),
    preterite: parseRow('é aste ó amos asteis aron'),
    imperfect: parseRow('aba abas aba ábamos abais aban'),
    future: parseRow('é ás á emos éis án'),
    conditional: parseRow('ía ías ía íamos íais ían'),
    presentSubjunctive: parseRow('e es e emos éis en'),
    imperfectSubjunctive: parseRow('ara/ase aras/ases ara/ase áramos/ásemos arais/aseis aran/asen'),
    imperativeAffirmative: parseRow('- a e emos ad en á'),
  },
  gerund: 'ando',
  pastParticiple: 'ado',
};

const ER_ENDINGS: Endings = {
  tenses: {
    ...AR_ENDINGS.tenses,
    present: parseRow('o es e emos éis en és'),
    preterite: parseRow('í iste ió imos isteis ieron'),
    imperfect: parseRow('ía ías ía íamos íais ían'),
    presentSubjunctive: parseRow('a as a amos áis an'),
    imperfectSubjunctive: parseRow('iera/iese ieras/ieses iera/iese iéramos/iésemos ierais/ieseis ieran/iesen'),
    imperativeAffirmative: parseRow('- e a amos ed an é'),
  },
  gerund: 'iendo',
  pastParticiple: 'ido',
};

const IR_ENDINGS: Endings = {
  ...ER_ENDINGS,
  tenses: {
    ...ER_ENDINGS.tenses,
    present: parseRow('o es e imos ís en ís'),
    imperativeAffirmative: parseRow('- e a amos id an í'),
  },
};

/** A row has a cell for vos only in the tenses where vos has endings of its own. */
export const ENDINGS: Record<VerbGroup, Endings> = { ar: AR_ENDINGS, er: ER_ENDINGS, ir: IR_ENDINGS };

/** An irregular preterite stem takes these endings in every group: tuve, anduve, dije. */
export const STRONG_ENDINGS: Partial<Record<SimpleTense, Row>> = {
  preterite: parseRow('e iste o imos isteis ieron'),
  imperfectSubjunctive: ER_ENDINGS.tenses.imperfectSubjunctive,
};

export function getVerbGroup(infinitive: string): VerbGroup {
  if (infinitive.endsWith('ar')) return 'ar';
  return infinitive.endsWith('er') ? 'er' : 'ir';
}
