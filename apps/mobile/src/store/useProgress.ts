import {
  getProfile,
  type ActivityDay,
  type EventDraft,
  type LearnerEvent,
  type Profile,
  type Progress,
  type ProgressTableId,
} from '@coach/domain';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useCell } from 'tinybase/ui-react';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { countDueCards } from './cards';
import { recordEvents } from './events';
import type { LocalStore, RevisionId } from './localStore';
import { readActivityDay, readProgressTable } from './progress';
import { useLearnerStore } from './useDocument';
import { useTrySave } from './useTrySave';

/**
 * The result of runQuery, which runs again when the table of revisionId or parameterKey changes.
 * A covered screen is not subscribed, and catches up when it is focused again.
 */
export function useStoreQuery<Result>(
  revisionId: RevisionId,
  runQuery: (store: LocalStore) => Result,
  parameterKey?: string,
): Result {
  const store = useLearnerStore();
  useCell('revisions', revisionId, 'count', useIsFocused() ? store.tables : undefined);
  const revision = store.tables.getCell('revisions', revisionId, 'count');
  // eslint-disable-next-line react-hooks/exhaustive-deps -- revision and parameterKey stand for what runQuery reads.
  return useMemo(() => runQuery(store), [store, revisionId, revision, parameterKey]);
}

export function useProgress<Id extends ProgressTableId>(tableId: Id): Progress[Id] {
  return useStoreQuery(tableId, (store) => readProgressTable(store, tableId));
}

export function useProfile(): Profile {
  return useStoreQuery('profile', (store) => getProfile(readProgressTable(store, 'profile')));
}

export function useTodaysActivity(): ActivityDay | undefined {
  const today = useToday();
  return useStoreQuery('activityLog', (store) => readActivityDay(store, today), today);
}

export function useDueCardCount(): number {
  const today = useToday();
  return useStoreQuery('cards', (store) => countDueCards(store, today), today);
}

/** The returned function gives undefined when the save failed, and the screen must then not move on. */
export function useRecordEvents(): (drafts: EventDraft[]) => LearnerEvent[] | undefined {
  const store = useLearnerStore();
  const device = useDevice();
  const trySave = useTrySave();
  return useCallback((drafts) => trySave(() => recordEvents(store, device, drafts)), [trySave, store, device]);
}
