import { answerScene, isScenePassed, revealHint, startScene, type Scene, type SceneState } from '@coach/content';
import { useState } from 'react';
import { useLearnerDocument } from '@/store/useDocument';

interface SceneControl {
  state: SceneState;
  submitAnswer: (answer: string) => void;
  showHint: () => void;
  restartScene: () => void;
}

/** An unfinished scene is saved after every turn. onPass returns false when its save failed. */
export function useScene(scene: Scene, onPass: () => boolean): SceneControl {
  const [savedState, saveState] = useLearnerDocument<SceneState | null>({
    key: `scene.${scene.id}`,
    defaultValue: null,
  });
  const [state, setState] = useState(() => savedState ?? startScene(scene));

  function changeState(newState: SceneState): void {
    if (isScenePassed(scene, newState) && !onPass()) return;
    saveState(newState.turnIndex < scene.turns.length ? newState : null);
    setState(newState);
  }

  return {
    state,
    submitAnswer: (answer) => changeState(answerScene(scene, state, answer)),
    showHint: () => changeState(revealHint(state)),
    restartScene: () => changeState(startScene(scene)),
  };
}
