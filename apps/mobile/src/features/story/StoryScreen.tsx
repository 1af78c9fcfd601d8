import { SidePicture } from '@/ui/Picture';
import { findPictureName } from '@/common/pictures/pictures';
import { useToday } from '@/device/useToday';
import { useProfile, useProgress } from '@/store/useProgress';
import { Block, Split } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SpanishText, Text } from '@/ui/Text';
import { getStory, getStoryProgress, type Chapter } from '@coach/content';
import { LEVELS } from '@coach/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/ui/ProgressBar';

export function StoryScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [level, setLevel] = useState(profile.level);
  const story = getStory(level);
  const { finishedCount, unlockedCount } = getStoryProgress(story, useProgress('completions'), useToday());

  const progressLabel = t('story.progress', { done: finishedCount, total: story.chapters.length });

  function renderChapter({ item: chapter, index }: { item: Chapter; index: number }): ReactElement {
    const chapterLabel = t('story.chapter', { number: index + 1 });
    if (index >= unlockedCount) {
      return (
        <Row
          icon="lock-outline"
          iconColor="muted"
          title={chapterLabel}
          subtitle={index === finishedCount ? t('story.unlocksTomorrow') : undefined}
        />
      );
    }
    return (
      <Row
        isSpanish
        icon={index < finishedCount ? 'check-bold' : 'arrow-right-bold'}
        iconColor={index < finishedCount ? 'success' : 'accent'}
        title={chapter.title.es}
        subtitle={chapterLabel}
        onPress={() => router.navigate(`/story/${level}/${index + 1}`)}
      />
    );
  }

  return (
    <Screen title={t('home.story')} isScrollable={false}>
      <SegmentedControl values={LEVELS} selectedValue={level} getLabel={String} onSelect={setLevel} />
      <List
        key={level}
        data={story.chapters.slice(0, unlockedCount + 1)}
        renderItem={renderChapter}
        ListHeaderComponent={
          <Block hasRule gap="sm">
            <Split trailing={<SidePicture name={findPictureName('stories', level)} size={88} />}>
              <SpanishText variant="title">{story.title.es}</SpanishText>
            </Split>
            <Text color="muted">{story.synopsis[profile.uiLang]}</Text>
            <ProgressBar label={progressLabel} fraction={finishedCount / story.chapters.length} />
            <Text variant="caption" color="muted">
              {progressLabel}
            </Text>
          </Block>
        }
      />
    </Screen>
  );
}
