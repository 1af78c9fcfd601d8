import { type Session, type SessionEndCode, createApiClient } from '@coach/contract';
import { useCallback, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ApiContext } from '@/api/useApi';
import { createRequiredContext } from '@/createRequiredContext';
import type { Device } from '@/device/device';
import { writeDocument } from '@/store/documents';
import { useDeviceStore } from '@/store/useDocument';
import { addSignedOutAccount, deletedUserIdDocument } from './signedOutAccounts';
import { useDevice } from '@/device/useDevice';

const SESSION_KEY = 'session';

interface SessionControl {
  session: Session | undefined;
  signIn: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
}

const [SessionContext, useSessionControl] = createRequiredContext<SessionControl>('SessionContext');
export { useSessionControl };

function readSession({ keychain }: Device): Session | undefined {
  const json = keychain.getItem(SESSION_KEY);
  return json ? JSON.parse(json) : undefined;
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const deviceStore = useDeviceStore();
  const [session, setSession] = useState(() => readSession(device));

  const signIn = useCallback(
    async (newSession: Session) => {
      await device.keychain.setItem(SESSION_KEY, JSON.stringify(newSession));
      setSession(newSession);
    },
    [device],
  );

  const signOut = useCallback(async () => {
    // A late 401 for an earlier session must not end the current one.
    if (!session || readSession(device)?.token !== session.token) return;
    await addSignedOutAccount({ device, deviceStore }, session);
    await device.keychain.deleteItem(SESSION_KEY);
    setSession(undefined);
  }, [device, deviceStore, session]);

  const api = useMemo(() => {
    function handleSessionEnd(code: SessionEndCode): void {
      if (code === 'account_deleted' && session) writeDocument(deviceStore, deletedUserIdDocument, session.userId);
      void signOut();
    }
    return createApiClient({ ...device, token: session?.token, onSessionEnd: handleSessionEnd });
  }, [device, deviceStore, session, signOut]);
  const control = useMemo(() => ({ session, signIn, signOut }), [session, signIn, signOut]);

  return (
    <SessionContext value={control}>
      <ApiContext value={api}>{children}</ApiContext>
    </SessionContext>
  );
}
