import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/ui/Text';

const SLOW_REPLY_MS = 4000;

/** For a pending model request. It appears when the server says that the request is queued, or after SLOW_REPLY_MS. */
export function WaitingNotice({ isQueued }: { isQueued?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REPLY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isQueued && !isSlow) return null;
  return (
    <Text aria-live="polite" variant="caption" color="muted">
      {t('coach.waiting')}
    </Text>
  );
}
