import type { MessageGroup } from '@/i18n/messageGroup';

export const tenses = {
  indicative: { en: 'Indicative', es: 'Indicativo', pt: 'Indicativo' },
  subjunctive: { en: 'Subjunctive', es: 'Subjuntivo', pt: 'Subjuntivo' },
  imperative: { en: 'Commands', es: 'Imperativo', pt: 'Imperativo' },
  infinitive: { en: 'Infinitive', es: 'Infinitivo', pt: 'Infinitivo' },
  gerund: { en: 'Gerund', es: 'Gerundio', pt: 'Gerúndio' },
  pastParticiple: { en: 'Participle', es: 'Participio', pt: 'Particípio' },
  present: { en: 'Present', es: 'Presente', pt: 'Presente' },
  preterite: { en: 'Preterite', es: 'Pretérito indefinido', pt: 'Pretérito perfeito simples' },
  imperfect: { en: 'Imperfect', es: 'Pretérito imperfecto', pt: 'Pretérito imperfeito' },
  future: { en: 'Future', es: 'Futuro', pt: 'Futuro' },
  conditional: { en: 'Conditional', es: 'Condicional', pt: 'Condicional' },
  presentSubjunctive: { en: 'Present subjunctive', es: 'Presente de subjuntivo', pt: 'Presente do subjuntivo' },
  imperfectSubjunctive: { en: 'Imperfect subjunctive', es: 'Imperfecto de subjuntivo', pt: 'Imperfeito do subjuntivo' },
  imperativeAffirmative: { en: 'Positive command', es: 'Imperativo afirmativo', pt: 'Imperativo afirmativo' },
  imperativeNegative: { en: 'Negative command', es: 'Imperativo negativo', pt: 'Imperativo negativo' },
  presentPerfect: { en: 'Present perfect', es: 'Pretérito perfecto', pt: 'Pretérito perfeito composto' },
  pluperfect: { en: 'Pluperfect', es: 'Pluscuamperfecto', pt: 'Mais-que-perfeito' },
  futurePerfect: { en: 'Future perfect', es: 'Futuro compuesto', pt: 'Futuro composto' },
  conditionalPerfect: { en: 'Conditional perfect', es: 'Condicional compuesto', pt: 'Condicional composto' },
  presentPerfectSubjunctive: { en: 'Perfect subjunctive', es: 'Perfecto de subjuntivo', pt: 'Perfeito do subjuntivo' },
  pluperfectSubjunctive: {
    en: 'Pluperfect subjunctive',
    es: 'Pluscuamperfecto de subjuntivo',
    pt: 'Mais-que-perfeito do subjuntivo',
  },
} satisfies MessageGroup;
