import { listNextEntries } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useProgress } from '@/store/useProgress';
import { Row } from '@/ui/Row';

export function PathRow(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [nextEntry] = listNextEntries(profile, useProgress('completions'), 1);
  return (
    <Row
      icon="map-marker-path"
      title={t('lesson.path')}
      subtitle={nextEntry?.unit.title[profile.uiLang]}
      onPress={() => router.navigate('/path')}
    />
  );
}
