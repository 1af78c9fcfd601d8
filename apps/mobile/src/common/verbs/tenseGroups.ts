import type { Tense } from '@coach/spanish';

export const TENSE_GROUPS = {
  indicative: [
    'present',
    'preterite',
    'imperfect',
    'future',
    'conditional',
    'presentPerfect',
    'pluperfect',
    'futurePerfect',
    'conditionalPerfect',
  ],
  subjunctive: ['presentSubjunctive', 'imperfectSubjunctive', 'presentPerfectSubjunctive', 'pluperfectSubjunctive'],
  imperative: ['imperativeAffirmative', 'imperativeNegative'],
} satisfies Record<string, Tense[]>;

export type Mood = keyof typeof TENSE_GROUPS;
export const MOODS = Object.keys(TENSE_GROUPS) as Mood[];
