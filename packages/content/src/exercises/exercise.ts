import type { Item } from '../schemas';
import type { SentenceKey } from '../judging/words';
import type { MistakePattern, Variety } from '@coach/domain';
import type { ConjugationPrompt } from '@coach/spanish';
import { type MeaningLang } from '../meanings';
import { shuffleList, type Random } from '../random';

export const GAP = '___';
export const OPTION_COUNT = 4;

export interface ExerciseContext {
  lang: MeaningLang;
  random: Random;
  /** The default is Spain. */
  variety?: Variety;
  /** Distractors come from these first, so that the answer is not the only option that the learner has seen. */
  lessonItems?: Item[];
}

type ChoiceInstruction =
  'chooseMeaning' | 'chooseSpanish' | 'chooseAnswer' | 'chooseHeard' | 'chooseSound' | 'fillGap' | 'conjugate';

interface ExerciseBase {
  instruction:
    | ChoiceInstruction
    | 'typeSpanish'
    | 'buildSentence'
    | 'translate'
    | 'transform'
    | 'answerQuestion'
    | 'reproduce'
    | 'playPart'
    | 'readAloud'
    | 'fixSentence';
  /** Shown in Spanish. It may hold a GAP. */
  spanishPrompt?: string;
  /** Shown in the learner's language. */
  translatedPrompt?: string;
  /** The form of "you" that the answer must use. */
  address?: string;
  /** Played and not shown. */
  audioPrompt?: string;
  /** Shown after the answer. */
  solution: { es: string; translation?: string };
  /** The pattern that the answer counts toward. */
  pattern?: MistakePattern;
  itemId?: string;
  /** The lesson whose sentence this is. */
  lessonId?: string;
  /** Makes every right translation of the prompt acceptable. */
  sentenceKey?: SentenceKey;
  /** The cell that is asked for. spanishPrompt is then the infinitive. */
  conjugation?: ConjugationPrompt;
}

export interface ChoiceExercise extends ExerciseBase {
  kind: 'choice';
  instruction: ChoiceInstruction;
  options: string[];
  answer: string;
  hasSpanishOptions: boolean;
}

export interface TypedExercise extends ExerciseBase {
  kind: 'typed';
  acceptedAnswers: string[];
  /** The fields that make a dictation a translation, while the learner cannot listen. */
  textVersion?: Pick<ExerciseBase, 'instruction' | 'translatedPrompt' | 'address' | 'sentenceKey'>;
}

/** Said aloud. It is judged as a typed exercise when the learner types instead. */
export interface SpokenExercise extends Omit<TypedExercise, 'kind'> {
  kind: 'spoken';
}

export interface BuildExercise extends ExerciseBase {
  kind: 'build';
  tiles: string[];
  answer: string;
}

export type Exercise = ChoiceExercise | TypedExercise | SpokenExercise | BuildExercise;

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

/** The first index from startIndex on at which phrase stands as whole words in text, or -1. */
export function findPhraseIndex(text: string, phrase: string, startIndex = 0): number {
  if (phrase === '') return -1;
  const isLetter = (index: number): boolean => /\p{L}/u.test(text.charAt(index));
  let index = text.indexOf(phrase, startIndex);
  while (index >= 0 && (isLetter(index - 1) || isLetter(index + phrase.length)))
    index = text.indexOf(phrase, index + 1);
  return index;
}

export function replaceWithGap(text: string, phrase: string): string {
  const index = findPhraseIndex(text, phrase);
  return index < 0 ? text : text.slice(0, index) + GAP + text.slice(index + phrase.length);
}
