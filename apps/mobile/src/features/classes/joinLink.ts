import { useLinkingURL } from 'expo-linking';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import type { StoredDocument } from '@/store/documents';
import { useDeviceDocument } from '@/store/useDocument';
import { useSessionControl } from '@/common/session/SessionProvider';

const JOIN_LINK_PATTERN = /\/class\?code=(\w+)/;

const pendingCodeDocument: StoredDocument<string | null> = { key: 'pendingJoinCode', defaultValue: null };

/** The router drops a link that arrives before sign-in. This saves its code, which then also survives a restart. */
export function JoinLinkSaver(): null {
  const { session } = useSessionControl();
  const url = useLinkingURL();
  const [, setPendingCode] = useDeviceDocument(pendingCodeDocument);
  const saveCode = useEffectEvent((code: string) => !session && setPendingCode(code));

  useEffect(() => {
    const code = url?.match(JOIN_LINK_PATTERN)?.[1];
    if (code) saveCode(code);
  }, [url]);
  return null;
}

/** Opens the saved join link, once. It is a component because useFocusEffect renders its caller a second time. */
export function JoinLinkOpener(): null {
  const [pendingCode, setPendingCode] = useDeviceDocument(pendingCodeDocument);
  useFocusEffect(
    useCallback(() => {
      if (!pendingCode) return;
      setPendingCode(null);
      router.navigate(`/class?code=${pendingCode}`);
    }, [pendingCode, setPendingCode]),
  );
  return null;
}
