import type { Level, MistakePattern } from '@coach/domain';
import { listPatternNotes } from '../notes';
import { shuffleList } from '../random';
import type { GrammarNote } from '../schemas';
import { createQuestionExercise, type ChoiceExercise, type ExerciseContext } from './exercise';

export function buildNoteExercises(
  notes: GrammarNote[],
  count: number,
  { lang, random }: ExerciseContext,
): ChoiceExercise[] {
  const questions = notes.flatMap((note) =>
    note.exercises.map((question) => ({ question, pattern: note.patterns[0] })),
  );
  return shuffleList(questions, random)
    .slice(0, count)
    .map(({ question, pattern }) => ({
      ...createQuestionExercise(question, random),
      translatedPrompt: question[lang],
      pattern,
    }));
}

/** Draws on the pattern's notes up to level. */
export function buildPatternExercises(
  pattern: MistakePattern,
  level: Level,
  count: number,
  context: ExerciseContext,
): ChoiceExercise[] {
  const notes = listPatternNotes(pattern).filter((note) => note.level <= level);
  return buildNoteExercises(notes, count, context);
}
