import { endpoints } from '@coach/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useOnBackground } from '@/device/useOnBackground';
import { useApi } from '@/api/useApi';
import { syncStore } from '@/store/sync';
import { useSessionControl } from '@/common/session/SessionProvider';
import { adoptEarlierAccounts } from '@/common/session/signedOutAccounts';
import { useDevice } from '@/device/useDevice';
import { useDeviceStore, useLearnerStore } from '@/store/useDocument';

const SYNC_QUERY_KEY = ['sync'];
const SYNC_INTERVAL_MS = 60_000;
/** Lets the events of a few taps share one request. */
const OUTBOX_DELAY_MS = 1500;

/** The returned function resolves when the sync has ended or failed, and at once while offline. */
export function useRequestSync(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY }, { cancelRefetch: false }),
    [queryClient],
  );
}

/** Syncs at start, after new events, on reconnecting, on leaving and returning to the app, and once a minute. Mount it once. */
export function useBackgroundSync(): UseQueryResult<null> {
  const store = useLearnerStore();
  const api = useApi();
  const device = useDevice();
  const deviceStore = useDeviceStore();
  const { session } = useSessionControl();
  const requestSync = useRequestSync();

  useOnBackground(() => store.tables.hasTable('outbox') && requestSync());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const listenerId = store.tables.addRowCountListener('outbox', (_tables, _tableId, rowCount) => {
      clearTimeout(timer);
      if (rowCount > 0) timer = setTimeout(requestSync, OUTBOX_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      store.tables.delListener(listenerId);
    };
  }, [store, requestSync]);

  return useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: async () => {
      if (session) await adoptEarlierAccounts({ device, deviceStore }, session, store);
      await syncStore(store, (input) => api.call(endpoints.sync, input));
      return null;
    },
    refetchInterval: SYNC_INTERVAL_MS,
  });
}
