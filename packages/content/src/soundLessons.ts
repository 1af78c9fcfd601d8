import type { Completions } from '@coach/domain';
import soundLessons from '../data/course/sounds.json';
import type { SoundLesson } from './courseSchemas';
import type { ChoiceExercise, Exercise, ExerciseContext } from './exercises/exercise';
import { buildReadAloud } from './exercises/speaking';
import { shuffleList } from './random';

export function listSoundLessons(): SoundLesson[] {
  return soundLessons;
}

export function findSoundLesson(id: string): SoundLesson | undefined {
  return listSoundLessons().find((lesson) => lesson.id === id);
}

/** A finished sound lesson is recorded as a drill with its id. */
export function findNextSoundLesson(completions: Completions): SoundLesson | undefined {
  return listSoundLessons().find(({ id }) => !completions[`drill:${id}`]);
}

function createPairExercise(pair: string[], { random }: ExerciseContext): ChoiceExercise {
  const [answer = ''] = shuffleList(pair, random);
  return {
    kind: 'choice',
    instruction: 'chooseSound',
    audioPrompt: answer,
    options: pair,
    answer,
    hasSpanishOptions: true,
    solution: { es: answer },
  };
}

export function buildSoundExercises({ pairs, phrases }: SoundLesson, context: ExerciseContext): Exercise[] {
  return [
    ...shuffleList(pairs, context.random).map((pair) => createPairExercise(pair, context)),
    ...phrases.flatMap((phrase) =>
      buildReadAloud(phrase.es).map((exercise) => ({ ...exercise, translatedPrompt: phrase[context.lang] })),
    ),
  ];
}
