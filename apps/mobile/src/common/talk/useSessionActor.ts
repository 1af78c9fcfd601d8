import { NetworkError } from '@coach/contract';
import { useActorRef } from '@xstate/react';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useApi, useIsOnline } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { useRefreshAccount } from '@/common/entitlements/useRefreshAccount';
import { useLocale } from '@/common/support/useLocale';
import type { SessionInput } from './actors';
import { sessionMachine, type EndReason, type SessionActor } from './sessionMachine';

export interface SessionOptions extends Pick<SessionInput, 'sessionId' | 'createSession' | 'onTurnRecorded'> {
  onEnd: (reason: EndReason) => void;
}

/** Leaving the screen or the app, locking the phone, or going offline pauses the session. */
export function useSessionActor({ onEnd, ...options }: SessionOptions): SessionActor {
  const isOnline = useIsOnline();
  const refreshAccount = useRefreshAccount();
  const actor = useActorRef(sessionMachine, {
    input: { ...options, api: useApi(), device: useDevice(), locale: useLocale() },
  });

  const handleEnd = useEffectEvent(() => {
    refreshAccount();
    onEnd(actor.getSnapshot().context.endReason ?? 'learner');
  });

  useEffect(() => {
    const actorSubscription = actor.subscribe((snapshot) => snapshot.matches('ended') && handleEnd());
    const appSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && actor.send({ type: 'pause' }),
    );
    return () => {
      actorSubscription.unsubscribe();
      appSubscription.remove();
    };
  }, [actor]);

  // A socket can stay open for minutes after its network is gone.
  useEffect(() => {
    if (isOnline || actor.getSnapshot().status !== 'active') return;
    actor.send({ type: 'disconnected', error: new NetworkError('The phone is offline') });
  }, [actor, isOnline]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (actor.getSnapshot().status === 'active') actor.send({ type: 'pause' });
      },
      [actor],
    ),
  );
  return actor;
}
