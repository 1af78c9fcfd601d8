import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useProfile } from '@/store/useProgress';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { NewsGate } from './NewsGate';
import { useFormatByline, useNews } from './useNews';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const { level } = useProfile();
  const query = useNews(level);
  const formatByline = useFormatByline();
  const news = query.data;
  const emptyReason = news?.hasFeeds ? 'noStories' : 'noFeeds';

  return (
    <Screen title={t('news.title')}>
      <NewsGate>
        {!news && <RequestStatus query={query} />}
        {news && (query.isPaused || query.isError) && (
          <Notice tone="accent" icon="wifi-off" title={t('common.showingSaved')} />
        )}
        {news?.stories.length === 0 && (
          <EmptyState icon="newspaper-variant-outline" title={t(`news.${emptyReason}`)} body={t('news.alternative')} />
        )}
        {news?.stories.map((story) => (
          <Row
            key={story.id}
            isSpanish
            marginText={level}
            title={story.title}
            subtitle={formatByline(story)}
            onPress={() => router.navigate(`/news/${story.id}`)}
          />
        ))}
      </NewsGate>
    </Screen>
  );
}
