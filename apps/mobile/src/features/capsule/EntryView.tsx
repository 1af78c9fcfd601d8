import type { CapsuleEntry } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingPlayer } from '@/common/audio/RecordingPlayer';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { SpanishText, Text } from '@/ui/Text';

export const ENTRY_DATE_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };

export function EntryView({ entry }: { entry: CapsuleEntry }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  return (
    <>
      <Text variant="label">{formatDate(entry.localDate, uiLang, ENTRY_DATE_FORMAT)}</Text>
      <Text variant="caption" color="muted">
        {t('capsule.figures', { count: entry.knownWordCount })}
      </Text>
      {entry.text ? <SpanishText>{entry.text}</SpanishText> : <Text color="muted">{t('capsule.spokenOnly')}</Text>}
      {entry.recordingName && <RecordingPlayer fileName={entry.recordingName} />}
    </>
  );
}
