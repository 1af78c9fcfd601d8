import { type Session, type SessionEndCode, createApiClient } from '@coach/contract';
import { useCallback, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ApiContext } from '@/api/useApi';
import { createRequiredContext } from '@/createRequiredContext';
import type { Device } from '@/device/device';
import { writeDocument } from '@/store/documents';
import { useDeviceStore } from '@/store/useDocument';
import { addSignedOutAccount, deletedUserIdDocument, expiredEmailDocument } from './signedOutAccounts';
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

function isStoredSession(device: Device, { token }: Session): boolean {
  return readSession(device)?.token === token;
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const deviceStore = useDeviceStore();
  const [session, setSession] = useState(() => readSession(device));

  const signIn = useCallback(
    async (newSession: Session) => {
      await device.keychain.setItem(SESSION_KEY, JSON.stringify(newSession));
      setSession(newSession);
      writeDocument(deviceStore, expiredEmailDocument, null);
    },
    [device, deviceStore],
  );

  const signOut = useCallback(async () => {
    // A late 401 for an earlier session must not end the current one.
    if (!session || !isStoredSession(device, session)) return;
    await addSignedOutAccount({ device, deviceStore }, session);
    await device.keychain.deleteItem(SESSION_KEY);
    setSession(undefined);
  }, [device, deviceStore, session]);

  const api = useMemo(() => {
    function handleSessionEnd(code: SessionEndCode): void {
      if (!session) return;
      if (code === 'account_deleted') writeDocument(deviceStore, deletedUserIdDocument, session.userId);
      else if (isStoredSession(device, session)) writeDocument(deviceStore, expiredEmailDocument, session.email);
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
