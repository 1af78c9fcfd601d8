import type { Tense } from '@coach/spanish';

const TENSE_PATTERNS: [RegExp, Tense[]][] = [
  [/\b(imperfect|past) subjunctive|imperfe\w+ d[eo] subjuntivo/, ['imperfectSubjunctive']],
  [/\bsubjun/, ['presentSubjunctive']],
  [/\b(pluperfect|pluscuamperfecto|mais que perfeito)/, ['pluperfect']],
  [/\b(perfect|perfeito composto|particip)/, ['presentPerfect']],
  [/\bimperfe/, ['imperfect']],
  [/\b(preterit|indefinido)/, ['preterite']],
  [/\b(past|pasado|passado)\b/, ['preterite', 'imperfect']],
  [/\bfutur/, ['future']],
  [/\bcondi[tc]ional/, ['conditional']],
  [/\b(command|imperativ)/, ['imperativeAffirmative', 'imperativeNegative']],
  [/\bpresente?\b/, ['present']],
];

export function findNamedTenses(normalizedText: string): Tense[] {
  return TENSE_PATTERNS.flatMap(([pattern, tenses]) => (pattern.test(normalizedText) ? tenses : []));
}
