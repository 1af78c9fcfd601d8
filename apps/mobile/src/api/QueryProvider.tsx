import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/device/useDevice';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client retries.
      queries: { retry: false },
      // By default an offline mutation is paused. With this mode it fails, and the screen shows the error.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Tells TanStack Query when the phone goes online and when the app enters the foreground. Mount it once. */
export function useQueryEventSources(): void {
  const device = useDevice();
  useEffect(() => device.subscribeToNetwork((isOnline) => onlineManager.setOnline(isOnline)), [device]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}

/** The cache lives as long as this component, so one account never sees another's responses. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
