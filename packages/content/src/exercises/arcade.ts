import type { Level } from '@coach/domain';
import { getVerb, getVerbForms, isDrillable, PERSONS, type Tense } from '@coach/spanish';
import { shuffleList } from '../random';
import type { Item } from '../schemas';
import { buildDrill } from './drill';
import type { ChoiceExercise } from './exercise';
import { createListeningChoice, selectDistinctItems, type ExerciseContext } from './itemExercises';

export const GAMES = ['match', 'sprint', 'listening'] as const;
export type Game = (typeof GAMES)[number];

const MIN_ITEM_COUNTS: Record<Game, number> = { match: 8, sprint: 3, listening: 8 };
const BOARD_SIZE = 5;

export const LEVEL_TENSES: Record<Level, Tense[]> = {
  A1: ['present'],
  A2: ['present', 'preterite', 'imperfect'],
  B1: ['preterite', 'imperfect', 'future', 'conditional', 'presentSubjunctive'],
  B2: ['preterite', 'conditional', 'presentSubjunctive', 'imperfectSubjunctive'],
};

/** The items that game can use, in the order given. It is empty when there are too few to play. */
export function selectGameItems(game: Game, seenItems: Item[]): Item[] {
  const items = seenItems.filter((item) => {
    if (game !== 'sprint') return true;
    const verb = item.kind === 'verb' && getVerb(item.es);
    return verb && isDrillable(verb);
  });
  return items.length >= MIN_ITEM_COUNTS[game] ? items : [];
}

export function selectBoardItems(items: Item[], boardIndex: number): Item[] {
  const startIndex = (boardIndex * BOARD_SIZE) % items.length;
  return selectDistinctItems([...items.slice(startIndex), ...items.slice(0, startIndex)], BOARD_SIZE);
}

/** Asks for one cell. The distractors are other persons of the tense that are not also correct. */
export function createConjugationChoice(
  infinitive: string,
  tenses: Tense[],
  context: ExerciseContext,
): ChoiceExercise | undefined {
  const [exercise] = buildDrill({ infinitives: [infinitive], tenses, showsVos: false, exerciseCount: 1 }, context);
  if (!exercise?.conjugation) return undefined;

  const { acceptedAnswers, ...prompt } = exercise;
  const { tense } = exercise.conjugation;
  const otherForms = PERSONS.flatMap((person) => getVerbForms(infinitive, tense, person)[0] ?? []);
  const distractors = shuffleList([...new Set(otherForms)], context.random).filter(
    (form) => !acceptedAnswers.includes(form),
  );
  const answer = exercise.solution.es;
  return {
    ...prompt,
    kind: 'choice',
    answer,
    options: shuffleList([answer, ...distractors.slice(0, 3)], context.random),
    hasSpanishOptions: true,
  };
}

export function createGameQuestion(
  game: Game,
  item: Item,
  level: Level,
  context: ExerciseContext,
): ChoiceExercise | undefined {
  return game === 'sprint'
    ? createConjugationChoice(item.es, LEVEL_TENSES[level], context)
    : createListeningChoice(item, context);
}
