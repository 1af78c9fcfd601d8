import type { Tense } from '../types';
import { parseRow, type Row, type SimpleTense } from '../verbs/endings';

type CompoundTense = Exclude<Tense, SimpleTense | 'imperativeNegative'>;

/** The forms of haber that precede the participle in each compound tense. */
export const AUXILIARIES: Record<CompoundTense, Row> = {
  presentPerfect: parseRow('he has ha hemos habéis han'),
  pluperfect: parseRow('había habías había habíamos habíais habían'),
  futurePerfect: parseRow('habré habrás habrá habremos habréis habrán'),
  conditionalPerfect: parseRow('habría habrías habría habríamos habríais habrían'),
  presentPerfectSubjunctive: parseRow('haya hayas haya hayamos hayáis hayan'),
  pluperfectSubjunctive: parseRow(
    'hubiera/hubiese hubieras/hubieses hubiera/hubiese hubiéramos/hubiésemos hubierais/hubieseis hubieran/hubiesen',
  ),
};

export function isCompoundTense(tense: Tense): tense is CompoundTense {
  return tense in AUXILIARIES;
}
