import type { EventDraft } from '@coach/domain';
import { diagnoseConjugation, explainAnswer } from '@coach/spanish';
import type { AnswerExplanation, ConjugationDiagnosis, PersonOrVos } from '@coach/spanish';
import { fillGap, GAP, type Exercise } from './exercise';

export interface Judgement {
  answer: string;
  isCorrect: boolean;
  /** For a typed answer. */
  explanation?: AnswerExplanation;
  /** For a conjugation that is not exactly correct. */
  diagnosis?: ConjugationDiagnosis;
}

const SUBJECT_PATTERNS: Record<PersonOrVos, RegExp> = {
  '1s': /^yo\s/i,
  '2s': /^t[uú]\s/i,
  vos: /^vos\s/i,
  '3s': /^([eé]l|ella|usted)\s/i,
  '1p': /^nosotr[oa]s\s/i,
  '2p': /^vosotr[oa]s\s/i,
  '3p': /^(ell[oa]s|ustedes)\s/i,
};

/** "yo hablo" is as correct as "hablo". */
function removeSubject(answer: string, person: PersonOrVos): string {
  return answer.normalize().trim().replace(SUBJECT_PATTERNS[person], '');
}

/** A typed answer with only an accent error is accepted, and the explanation names the letter. */
export function judgeAnswer(exercise: Exercise, answer: string): Judgement {
  if (exercise.kind !== 'typed') return { answer, isCorrect: answer === exercise.answer };

  const { conjugation, acceptedAnswers } = exercise;
  const judgedText = conjugation ? removeSubject(answer, conjugation.person) : answer;
  const explanation = explainAnswer(judgedText, acceptedAnswers);
  const diagnosis =
    conjugation && explanation.result !== 'correct' ? diagnoseConjugation(judgedText, conjugation) : undefined;
  return { answer, isCorrect: explanation.result !== 'incorrect', explanation, diagnosis };
}

/** The events that count a first attempt under its mistake pattern. Giving no answer is not a mistake. */
export function buildAnswerDrafts(exercise: Exercise, { answer, isCorrect, diagnosis }: Judgement): EventDraft[] {
  const pattern = diagnosis?.pattern ?? exercise.pattern;
  if (!pattern || answer === '') return [];
  if (isCorrect && !diagnosis) return [{ type: 'patternAnsweredCorrectly', pattern }];

  const text = exercise.spanishPrompt?.includes(GAP) ? fillGap(exercise.spanishPrompt, answer) : answer;
  return [{ type: 'mistakeMade', pattern, text, correctedText: exercise.solution.es }];
}
