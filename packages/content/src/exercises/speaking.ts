import type { LessonSentence } from '../courseSchemas';
import { findItems } from '../items';
import { compareSpeech, type SpeechComparison } from '../judging/compareSpeech';
import { splitWords } from '../judging/words';
import { findItemSentence, findLessonScript } from '../lessonScripts';
import { shuffleList } from '../random';
import type { Dialogue, Lesson, LocalizedText } from '../schemas';
import { findSentences } from '../sentences';
import type { ExerciseContext, SpokenExercise } from './exercise';
import { findExpectedAnswer } from './judge';
import { createDictation, createTranslation, toSpokenExercise } from './sentenceExercises';

export const SPEAK_ROUND_SIZE = 10;

export interface SpeechJudgement extends SpeechComparison {
  /** The text that missedSpans index: the solution, or the other accepted answer that was heard. */
  expectedText: string;
}

/** Another accepted answer is chosen only when every word of it was heard, since a recognizer drops short words. */
export function judgeSpeech(exercise: SpokenExercise, transcript: string): SpeechJudgement {
  const judgeAgainst = (expectedText: string): SpeechJudgement => ({
    ...compareSpeech(transcript, expectedText),
    expectedText,
  });
  const solutionJudgement = judgeAgainst(exercise.solution.es);
  if (solutionJudgement.isUnderstood && solutionJudgement.missedSpans.length === 0) return solutionJudgement;

  const nearestJudgement = judgeAgainst(findExpectedAnswer(exercise, transcript));
  const isNearestBetter = nearestJudgement.missedSpans.length === 0 || !solutionJudgement.isUnderstood;
  return nearestJudgement.isUnderstood && isNearestBetter ? nearestJudgement : solutionJudgement;
}

/** One exercise for each sentence of text. getPrompt gives what is shown of a sentence. */
export function buildReadAloud(text: string, getPrompt: (sentence: string) => string = String): SpokenExercise[] {
  return findSentences(text)
    .filter((sentence) => splitWords(sentence.text).length > 0)
    .map(({ text: es }) => ({
      kind: 'spoken',
      instruction: 'readAloud',
      spanishPrompt: getPrompt(es),
      acceptedAnswers: [es],
      solution: { es },
    }));
}

/** The learner sees cue, hears line and says it. */
export function createPartExercise(
  line: LocalizedText,
  cue: string | undefined,
  context: ExerciseContext,
): SpokenExercise {
  return {
    ...toSpokenExercise(createDictation(line, context)),
    instruction: 'playPart',
    spanishPrompt: cue,
    translatedPrompt: line[context.lang],
  };
}

export function buildDialoguePart({ lines }: Dialogue, context: ExerciseContext): SpokenExercise[] {
  return lines.flatMap((line, index) =>
    line.speaker === 'learner' ? createPartExercise(line, lines[index - 1]?.es, context) : [],
  );
}

interface SpeakRoundSource {
  /** The weakest first. */
  weakItemIds: string[];
  finishedLessons: Lesson[];
  nextLesson?: Lesson;
}

function listSentences(lessons: Lesson[]): LessonSentence[] {
  return lessons.flatMap(({ id }) => findLessonScript(id)?.sentences ?? []);
}

/** Sentences with the weakest items, then others of finished lessons. A new learner repeats those of the next lesson. */
export function buildSpeakRound(
  { weakItemIds, finishedLessons, nextLesson }: SpeakRoundSource,
  context: ExerciseContext,
): SpokenExercise[] {
  const weakExercises = findItems(weakItemIds).map((item) => {
    const lesson = finishedLessons.find(({ itemIds }) => itemIds.includes(item.id));
    const sentence = lesson && findItemSentence(lesson.id, item);
    // An item's own example can have untaught words, so it is repeated and not translated.
    return sentence ? createTranslation(sentence, context) : createDictation(item.example, context);
  });
  const drawSentences = (lessons: Lesson[]): LessonSentence[] =>
    shuffleList(listSentences(lessons), context.random).slice(0, SPEAK_ROUND_SIZE);
  const exercises = [
    ...weakExercises,
    ...drawSentences(finishedLessons).map((sentence) => createTranslation(sentence, context)),
    ...drawSentences(nextLesson ? [nextLesson] : []).map((sentence) => createDictation(sentence, context)),
  ];
  return exercises
    .filter(({ solution }, index) => exercises.findIndex((exercise) => exercise.solution.es === solution.es) === index)
    .slice(0, SPEAK_ROUND_SIZE)
    .map(toSpokenExercise);
}
