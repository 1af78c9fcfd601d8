import { createApiClient, sessionSchema, type ApiClient, type Session } from '@coach/contract';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import * as v from 'valibot';

const SESSION_KEY = 'studio.session';
const storedSessionSchema = v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), sessionSchema)), null);

const queryClient = new QueryClient({
  defaultOptions: {
    // The API client retries.
    queries: { retry: false },
    mutations: { networkMode: 'always' },
  },
});

interface SessionControl {
  session: Session | null;
  api: ApiClient;
  changeSession: (session: Session | null) => void;
}

const SessionContext = createContext<SessionControl | undefined>(undefined);

export function useSessionControl(): SessionControl {
  const control = use(SessionContext);
  if (!control) throw new Error('useSessionControl requires a SessionProvider');
  return control;
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const [session, setSession] = useState(() => v.parse(storedSessionSchema, localStorage.getItem(SESSION_KEY)));

  const control = useMemo(() => {
    function changeSession(newSession: Session | null): void {
      if (newSession) localStorage.setItem(SESSION_KEY, JSON.stringify(newSession));
      else localStorage.removeItem(SESSION_KEY);
      queryClient.clear();
      setSession(newSession);
    }

    const api = createApiClient({
      apiUrl: location.origin,
      fetch,
      WebSocket,
      token: session?.token,
      onSessionEnd: () => changeSession(null),
    });
    return { session, api, changeSession };
  }, [session]);

  return (
    <SessionContext value={control}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
