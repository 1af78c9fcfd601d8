import { getSubject } from '@coach/content';
import type { ConjugationDiagnosis, ConjugationPrompt, VerbReading } from '@coach/spanish';
import type { TFunction } from 'i18next';

/** Such as "Preterite, yo". */
export function describeReading({ tense, person }: Pick<VerbReading, 'tense' | 'person'>, t: TFunction): string {
  return person ? `${t(`tenses.${tense}`)}, ${getSubject(person, tense)}` : t(`tenses.${tense}`);
}

/** Returns undefined for a diagnosis.kind that has no message. */
export function describeDiagnosis(
  diagnosis: ConjugationDiagnosis,
  prompt: ConjugationPrompt,
  t: TFunction,
): string | undefined {
  switch (diagnosis.kind) {
    case 'otherTense':
      return t('diagnosis.otherTense', {
        actual: t(`tenses.${diagnosis.tense}`).toLowerCase(),
        expected: t(`tenses.${prompt.tense}`).toLowerCase(),
      });
    case 'otherPerson':
      return t('diagnosis.otherPerson', {
        actual: getSubject(diagnosis.person, prompt.tense),
        expected: getSubject(prompt.person, prompt.tense),
      });
    case 'missingStemChange':
    case 'misappliedStemChange':
    case 'spellingChange':
      return t(`diagnosis.${diagnosis.kind}`, { from: diagnosis.from, to: diagnosis.to });
    case 'missingPronoun':
    case 'wrongPronoun':
    case 'misplacedPronoun':
      return t(`diagnosis.${diagnosis.kind}`, { expected: diagnosis.expectedPronoun });
    case 'wrongAuxiliary':
      return t('diagnosis.wrongAuxiliary', { expected: diagnosis.expectedAuxiliary });
    case 'wrongParticiple':
      return t('diagnosis.wrongParticiple', { expected: diagnosis.expectedParticiple });
    case 'wrongStem':
      return t(`diagnosis.${diagnosis.source}Stem`, { stem: diagnosis.expectedStem });
    case 'spelling':
      return t(`diagnosis.${diagnosis.rule}Spelling`);
    case 'regularForm':
    case 'irregularForm':
    case 'unexpectedPronoun':
    case 'missingNegation':
    case 'wrongEnding':
      return t(`diagnosis.${diagnosis.kind}`);
    case 'accent':
    case 'unknown':
      return undefined;
  }
}
