import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import type { NewsStory } from '@coach/contract';
import { LEVELS } from '@coach/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { useProfile } from '@/store/useProgress';
import { EmptyState } from '@/ui/EmptyState';
import { Block, Split } from '@/ui/Layout';
import { LinkRow } from '@/ui/LinkRow';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SpanishText, Text } from '@/ui/Text';
import { NewsGate } from './NewsGate';
import { useFormatByline, useNews } from './useNews';

function Article({ story }: { story: NewsStory }): ReactElement {
  const { t } = useTranslation();
  const formatByline = useFormatByline();
  return (
    <>
      <Block hasRule gap="xs">
        <SpanishText role="heading" variant="title">
          {story.title}
        </SpanishText>
        <Text variant="caption">{formatByline(story)}</Text>
        <Split trailing={<PlayButtons source={story.paragraphs.join('\n')} />}>
          <Text variant="caption" color="muted">
            {t('story.tapHint')}
          </Text>
        </Split>
      </Block>
      <Block hasRule>
        {story.paragraphs.map((paragraph, index) => (
          <GlossedText key={index} text={paragraph} />
        ))}
        <ReportOutputButton source="news" text={[story.title, ...story.paragraphs].join('\n')} />
      </Block>
      <LinkRow title={t('news.original')} subtitle={t('news.disclaimer')} url={story.url} />
    </>
  );
}

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [level, setLevel] = useState(useProfile().level);
  const query = useNews(level);
  const story = query.data?.stories.find((candidate) => candidate.id === id);

  return (
    <Screen title={t('news.title')} coachContext={story && { text: story.paragraphs.join(' ') }}>
      <NewsGate>
        <SegmentedControl values={LEVELS} selectedValue={level} getLabel={String} onSelect={setLevel} />
        {!query.data && <RequestStatus query={query} />}
        {story && <Article story={story} />}
        {query.data && !story && (
          <EmptyState icon="newspaper-variant-outline" title={t('news.notAtLevel')} body={t('news.tryOtherLevel')} />
        )}
      </NewsGate>
    </Screen>
  );
}
