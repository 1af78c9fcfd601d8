import type { MistakePattern } from '@coach/domain';
import type { ConjugationPrompt } from '@coach/spanish';
import { type MeaningLang } from '../meanings';
import { shuffleList, type Random } from '../random';

export const GAP = '___';
export const OPTION_COUNT = 4;

export interface ExerciseContext {
  lang: MeaningLang;
  random: Random;
}

interface ExerciseBase {
  instruction:
    | 'chooseMeaning'
    | 'chooseSpanish'
    | 'chooseAnswer'
    | 'chooseHeard'
    | 'fillGap'
    | 'typeSpanish'
    | 'buildSentence'
    | 'conjugate';
  /** Shown in Spanish. It may hold a GAP. */
  spanishPrompt?: string;
  /** Shown in the learner's language. */
  translatedPrompt?: string;
  /** Played and not shown. */
  audioPrompt?: string;
  /** Shown after the answer. */
  solution: { es: string; translation?: string };
  /** The pattern that the answer counts toward. */
  pattern?: MistakePattern;
  itemId?: string;
  /** The cell that is asked for. spanishPrompt is then the infinitive. */
  conjugation?: ConjugationPrompt;
}

export interface ChoiceExercise extends ExerciseBase {
  kind: 'choice';
  options: string[];
  answer: string;
  hasSpanishOptions: boolean;
}

export interface TypedExercise extends ExerciseBase {
  kind: 'typed';
  acceptedAnswers: string[];
}

export interface BuildExercise extends ExerciseBase {
  kind: 'build';
  tiles: string[];
  answer: string;
}

export type Exercise = ChoiceExercise | TypedExercise | BuildExercise;

/** The exercise for an authored multiple choice question. */
export function createQuestionExercise(
  { prompt, answer, distractors }: { prompt: string; answer: string; distractors: string[] },
  random: Random,
): ChoiceExercise {
  const hasGap = prompt.includes(GAP);
  return {
    kind: 'choice',
    instruction: hasGap ? 'fillGap' : 'chooseAnswer',
    spanishPrompt: prompt,
    options: shuffleList([answer, ...distractors], random),
    answer,
    hasSpanishOptions: true,
    solution: { es: hasGap ? fillGap(prompt, answer) : answer },
  };
}

export function fillGap(prompt: string, text: string): string {
  return prompt.split(GAP).join(text);
}
