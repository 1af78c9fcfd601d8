import { requireFound } from '@coach/contract';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findRecording, hasRecording } from '@/store/recordings';
import { useLearnerStore } from '@/store/useDocument';
import { Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { PlayButtons } from './PlayButtons';

/** Shows nothing when this phone has no recording named fileName. */
export function RecordingPlayer({ fileName }: { fileName: string }): ReactElement | null {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const loadRecording = useCallback(async () => requireFound(findRecording(store, fileName)), [store, fileName]);
  if (!hasRecording(store, fileName)) return null;
  return (
    <Inline gap="xs" style={{ justifyContent: 'space-between' }}>
      <Text variant="caption">{t('exam.yourRecording')}</Text>
      <PlayButtons source={loadRecording} />
    </Inline>
  );
}
