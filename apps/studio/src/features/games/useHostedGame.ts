import { endpoints, gameSocket, type ClassItemKey, type GameView } from '@coach/contract';
import { useEffect, useState } from 'react';
import { useApiMutation } from '../../api/requests';
import { useSubscription } from '../../api/useSubscription';

const TICK_INTERVAL_MS = 100;

interface HostedGame {
  view: GameView | undefined;
  remainingMs: number;
  connectionError: Error | undefined;
  requestError: Error | null;
  advanceGame: () => void;
}

/** Reveals the answer when every player has answered. The server reveals it when the time is up. */
export function useHostedGame(key: ClassItemKey): HostedGame {
  const [state, setState] = useState<{ view?: GameView; deadline: number }>({ deadline: 0 });
  const [now, setNow] = useState(0);
  const {
    mutate: advanceFrom,
    error: requestError,
    reset: resetRequest,
  } = useApiMutation((api, step: Pick<GameView, 'phase' | 'questionIndex'>) =>
    api.call(endpoints.advanceGame, { ...key, ...step }),
  );
  const connectionError = useSubscription(gameSocket, key, ({ view, remainingMs }) => {
    const receivedAt = performance.now();
    if (requestError) resetRequest();
    setNow(receivedAt);
    setState({ view, deadline: receivedAt + remainingMs });
  });

  const { view, deadline } = state;
  const { phase = 'lobby', questionIndex = 0, standings = [], host } = view ?? {};
  const remainingMs = Math.max(deadline - now, 0);
  const haveAllAnswered = standings.length > 0 && host?.answerCount === standings.length;

  useEffect(() => {
    if (phase !== 'question') return undefined;
    if (haveAllAnswered) advanceFrom({ phase, questionIndex });
    const timer = setInterval(() => setNow(performance.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phase, questionIndex, haveAllAnswered, advanceFrom]);

  return { view, remainingMs, connectionError, requestError, advanceGame: () => advanceFrom({ phase, questionIndex }) };
}
