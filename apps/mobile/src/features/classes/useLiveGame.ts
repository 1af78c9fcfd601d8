import { gameSocket, type ClassItemKey, type GameView } from '@coach/contract';
import { useState } from 'react';
import { useSubscription } from './useSubscription';

export interface LiveGame {
  view: GameView;
  /** When the question closes, by performance.now(). */
  deadline: number;
}

export function useLiveGame(key: ClassItemKey): { game: LiveGame | undefined; error: Error | undefined } {
  const [game, setGame] = useState<LiveGame>();
  const error = useSubscription(gameSocket, key, ({ view, remainingMs }) =>
    setGame({ view, deadline: performance.now() + remainingMs }),
  );
  return { game, error };
}
