import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { computeTopicReadiness, listExamTopics } from '@coach/content';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { findPictureName } from '@/common/pictures/pictures';
import { ProgressBar } from '@/ui/ProgressBar';
import { getTileBackground, Tile, TileGrid } from '@/ui/Tile';

export function TopicGrid(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const records = useProgress('examRecords');

  return (
    <TileGrid>
      {listExamTopics().map(({ id, title }, index) => {
        const { percent } = computeTopicReadiness(id, records);
        const color = percent === 100 ? 'success' : 'accent';
        return (
          <Tile
            key={id}
            picture={findPictureName('examTopics', id)}
            title={title[uiLang]}
            subtitle={percent > 0 ? t('exam.readiness', { percent }) : t('exam.notStarted')}
            background={getTileBackground(index)}
            onPress={() => router.navigate(`/exam/topic/${id}`)}
          >
            {percent > 0 && <ProgressBar label={title[uiLang]} fraction={percent / 100} color={color} />}
          </Tile>
        );
      })}
    </TileGrid>
  );
}
