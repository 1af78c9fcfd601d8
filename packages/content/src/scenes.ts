import a1 from '../data/course/scenes/a1.json';
import a2 from '../data/course/scenes/a2.json';
import b1 from '../data/course/scenes/b1.json';
import b2 from '../data/course/scenes/b2.json';
import type { Scene, SceneTurn } from './courseSchemas';
import { listClauseForms, matchesAnyCue } from './cues';
import { createLevelData } from './levelData';
import type { LocalizedText } from './schemas';

export const { listByLevel: listScenes, findById: findScene } = createLevelData<Scene>({
  A1: () => a1,
  A2: () => a2,
  B1: () => b1,
  B2: () => b2,
});

/** A scene is passed when the learner reaches its end with at most this many hints. */
const MAX_HINT_COUNT = 1;

export type SceneMessage = { role: 'character'; line: LocalizedText } | { role: 'learner'; text: string };

/** Plain data, so it can be saved and resumed. */
export interface SceneState {
  messages: SceneMessage[];
  /** Equal to the number of turns when the scene is over. */
  turnIndex: number;
  hintedTurnIndexes: number[];
}

function enterTurn({ turns }: Scene, state: SceneState, turnIndex: number): SceneState {
  const line = turns[turnIndex]?.line;
  return { ...state, turnIndex, messages: line ? [...state.messages, { role: 'character', line }] : state.messages };
}

export function startScene(scene: Scene): SceneState {
  return enterTurn(scene, { messages: [], turnIndex: 0, hintedTurnIndexes: [] }, 0);
}

export function findBranch({ branches }: SceneTurn, answer: string): SceneTurn['branches'][number] | undefined {
  const clauseForms = listClauseForms(answer);
  return branches.find(({ cues }) => matchesAnyCue(clauseForms, cues));
}

/** The character reacts to what answer conveys and moves on, or asks again. */
export function answerScene(scene: Scene, state: SceneState, answer: string): SceneState {
  const turn = scene.turns[state.turnIndex];
  if (!turn) return state;

  const branch = findBranch(turn, answer);
  const line = branch?.reply ?? turn.retryLine;
  const messages: SceneMessage[] = [...state.messages, { role: 'learner', text: answer }, { role: 'character', line }];
  if (!branch) return { ...state, messages };

  const nextIndex = branch.next ? scene.turns.findIndex(({ id }) => id === branch.next) : state.turnIndex + 1;
  return enterTurn(scene, { ...state, messages }, nextIndex < 0 ? scene.turns.length : nextIndex);
}

export function revealHint(state: SceneState): SceneState {
  return { ...state, hintedTurnIndexes: [...new Set([...state.hintedTurnIndexes, state.turnIndex])] };
}

export function isScenePassed({ turns }: Scene, { turnIndex, hintedTurnIndexes }: SceneState): boolean {
  return turnIndex >= turns.length && hintedTurnIndexes.length <= MAX_HINT_COUNT;
}
