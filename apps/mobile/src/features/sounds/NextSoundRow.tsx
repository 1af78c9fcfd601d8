import { findNextSoundLesson, listSoundLessons } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useProfile, useProgress } from '@/store/useProgress';
import { Row } from '@/ui/Row';

/** Offers an A1 learner one sound lesson a day. */
export function NextSoundRow(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { level, uiLang } = useProfile();
  const completions = useProgress('completions');
  const lesson = findNextSoundLesson(completions);
  const hasFinishedOneToday = listSoundLessons().some(({ id }) => completions[`drill:${id}`]?.firstDate === today);
  if (level !== 'A1' || !lesson || hasFinishedOneToday) return null;
  return (
    <Row
      icon="ear-hearing"
      title={t('sounds.today')}
      subtitle={lesson.title[uiLang]}
      onPress={() => router.navigate(`/sounds/${lesson.id}`)}
    />
  );
}
