import { endpoints, hasErrorCode, type Session, createApiClient } from '@coach/contract';
import { useCallback, useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ApiContext, useIsOnline } from '@/api/useApi';
import { createRequiredContext } from '@/createRequiredContext';
import type { Device } from '@/device/device';
import { useDevice } from '@/device/useDevice';

const SESSION_KEY = 'session';
/** The token of a session that has signed out and that the server has not yet revoked. */
const SIGNED_OUT_TOKEN_KEY = 'signedOutToken';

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

async function revokeSignedOutToken(device: Device): Promise<void> {
  const { keychain } = device;
  const token = keychain.getItem(SIGNED_OUT_TOKEN_KEY);
  if (!token) return;
  const isRevoked = await createApiClient({ ...device, token })
    .call(endpoints.revokeSession, {})
    .then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'unauthenticated'),
    );
  if (isRevoked) await keychain.deleteItem(SIGNED_OUT_TOKEN_KEY);
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const isOnline = useIsOnline();
  const [session, setSession] = useState(() => readSession(device));
  const token = session?.token;

  const signIn = useCallback(
    async (newSession: Session) => {
      await device.keychain.setItem(SESSION_KEY, JSON.stringify(newSession));
      setSession(newSession);
    },
    [device],
  );

  const signOut = useCallback(async () => {
    // A late 401 for an earlier session must not end the current one.
    if (!token || readSession(device)?.token !== token) return;
    await device.keychain.setItem(SIGNED_OUT_TOKEN_KEY, token);
    await device.keychain.deleteItem(SESSION_KEY);
    setSession(undefined);
  }, [device, token]);

  useEffect(() => {
    if (isOnline) void revokeSignedOutToken(device);
  }, [device, isOnline, token]);

  const api = useMemo(
    () => createApiClient({ ...device, token, onUnauthenticated: signOut }),
    [device, token, signOut],
  );
  const control = useMemo(() => ({ session, signIn, signOut }), [session, signIn, signOut]);

  return (
    <SessionContext value={control}>
      <ApiContext value={api}>{children}</ApiContext>
    </SessionContext>
  );
}
