import { useSelector } from '@xstate/react';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { SessionActor } from './sessionMachine';

export type SessionStatus = 'yourTurn' | 'speaking' | 'thinking' | 'connecting' | 'stopped';

export function useSessionStatus(actor: SessionActor): SessionStatus {
  return useSelector(actor, (snapshot) => {
    if (snapshot.can({ type: 'resume' })) return 'stopped';
    if (snapshot.matches({ connected: 'learner' })) return 'yourTurn';
    if (snapshot.hasTag('coachAudible')) return 'speaking';
    return snapshot.matches({ connected: 'coach' }) && snapshot.context.turns.length > 0 ? 'thinking' : 'connecting';
  });
}

/** From 0 to 1. A change causes no render. */
export function useMicrophoneLevel(actor: SessionActor): SharedValue<number> {
  const level = useSharedValue(0);
  useEffect(() => actor.subscribe(({ context }) => level.set(Math.min(context.level, 1))).unsubscribe, [actor, level]);
  return level;
}
