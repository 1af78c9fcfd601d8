import { createQuestionExercise, pickPlacementQuestion, type ChoiceExercise } from '@coach/content';
import { getNextQuestionLevel, PLACEMENT_QUESTION_COUNT, type Level } from '@coach/domain';

export interface PlacementState {
  startLevel: Level;
  askedIds: string[];
  results: boolean[];
  /** The current question. It is missing when the quiz is over. */
  exercise?: ChoiceExercise;
}

function addNextQuestion({ startLevel, askedIds, results }: PlacementState): PlacementState {
  if (results.length === PLACEMENT_QUESTION_COUNT) return { startLevel, askedIds, results };
  const question = pickPlacementQuestion(getNextQuestionLevel(startLevel, results), askedIds, Math.random);
  const exercise = createQuestionExercise(question, Math.random);
  return { startLevel, askedIds: [...askedIds, question.id], results, exercise };
}

export function startPlacement(startLevel: Level): PlacementState {
  return addNextQuestion({ startLevel, askedIds: [], results: [] });
}

export function answerPlacement(state: PlacementState, answer: string | undefined): PlacementState {
  return addNextQuestion({ ...state, results: [...state.results, answer === state.exercise?.answer] });
}
