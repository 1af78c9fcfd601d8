import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { StartSessionButton } from '@/common/talk/StartSessionButton';
import { Button } from '@/ui/Button';
import { useHasLiveSeconds } from './useHasLiveSeconds';

interface StartButtonsProps {
  label: string;
  onStart: () => void;
  selfMarkedHref: Href;
}

/** Starts with the examiner, or self-marked. Homework needs the examiner, whose transcript the teacher reads. */
export function StartButtons({ label, onStart, selfMarkedHref }: StartButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasLiveSeconds = useHasLiveSeconds();
  const { homeworkId } = useLocalSearchParams<{ homeworkId?: string }>();
  if (homeworkId) return <StartSessionButton label={label} onPress={onStart} />;

  return (
    <>
      {hasLiveSeconds && <StartSessionButton label={label} onPress={onStart} />}
      <Button
        variant={hasLiveSeconds ? 'secondary' : 'primary'}
        label={t('exam.startSelfMarked')}
        onPress={() => router.navigate(selfMarkedHref)}
      />
    </>
  );
}
