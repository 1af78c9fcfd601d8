import { getLinkingURL } from 'expo-linking';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';
import type { StoredDocument } from '@/store/documents';
import { useDeviceDocument } from '@/store/useDocument';

const JOIN_LINK_PATTERN = /\/class\?code=(\w+)/;

const shownCodeDocument: StoredDocument<string> = { key: 'shownJoinCode', defaultValue: '' };

/** The code of the join link that opened this screen. */
export function useJoinLinkCode(): string | undefined {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const [, setShownCode] = useDeviceDocument(shownCodeDocument);
  useEffect(() => {
    if (code) setShownCode(code);
  }, [code, setShownCode]);
  return code;
}

/** The router drops a link that arrives before sign-in. This opens it, once, after sign-in. */
export function useResumeJoinLink(): void {
  const [shownCode] = useDeviceDocument(shownCodeDocument);
  useFocusEffect(
    useCallback(() => {
      const code = getLinkingURL()?.match(JOIN_LINK_PATTERN)?.[1];
      if (code && code !== shownCode) router.navigate(`/class?code=${code}`);
    }, [shownCode]),
  );
}
