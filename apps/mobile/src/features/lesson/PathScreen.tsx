import { useProfile, useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { buildPath, findTopic, listNextLessons, type Lesson } from '@coach/content';
import { LEVELS } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeaturedRow } from '@/ui/FeaturedRow';
import { describeLesson } from './describeLesson';
import { LessonSheet } from './LessonSheet';

const STATUS_MARKS = {
  finished: { icon: 'check-bold', iconColor: 'success' },
  skipped: { icon: 'debug-step-over', iconColor: 'muted' },
} as const;

export function PathScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const completions = useProgress('completions');
  const [level, setLevel] = useState(profile.level);
  const [selectedLesson, setSelectedLesson] = useState<Lesson>();

  const [showsEarlierLessons, setShowsEarlierLessons] = useState(false);
  const lessons = buildPath(level, profile.goal);
  const [nextLesson] = listNextLessons(profile.level, profile.goal, completions, 1);
  const closedCount = lessons.filter(({ id }) => completions[`lesson:${id}`]).length;
  const progressLabel = t('lesson.pathProgress', { done: closedCount, total: lessons.length });

  // The lessons before the first open one are folded away, so that the list starts where the learner is.
  const hiddenCount = showsEarlierLessons
    ? 0
    : Math.max(lessons.findIndex(({ id }) => !completions[`lesson:${id}`]) - 1, 0);

  function renderLesson({ item: lesson }: { item: Lesson }): ReactElement {
    const description = describeLesson(lesson, profile.uiLang);
    const openLesson = (): void => setSelectedLesson(lesson);
    if (lesson.id === nextLesson?.id)
      return <FeaturedRow label={t('lesson.next')} {...description} onPress={openLesson} />;

    const completion = completions[`lesson:${lesson.id}`];
    const status = completion && (completion.isSkipped ? 'skipped' : 'finished');
    return (
      <Row
        icon={description.icon}
        iconColor="muted"
        {...(status && STATUS_MARKS[status])}
        title={description.title}
        subtitle={findTopic(lesson.topic)?.title[profile.uiLang]}
        detail={status && t(`lesson.${status}`)}
        onPress={openLesson}
      />
    );
  }

  return (
    <Screen
      title={t('lesson.path')}
      isScrollable={false}
      footer={nextLesson && <Button label={t('lesson.openNext')} onPress={() => setSelectedLesson(nextLesson)} />}
    >
      <SegmentedControl values={LEVELS} selectedValue={level} getLabel={String} onSelect={setLevel} />
      <List
        key={level}
        data={lessons.slice(hiddenCount)}
        renderItem={renderLesson}
        ListHeaderComponent={
          <>
            <Block hasRule gap="sm">
              <ProgressBar label={progressLabel} fraction={closedCount / lessons.length} />
              <Text variant="caption" color="muted">
                {progressLabel}
              </Text>
            </Block>
            {hiddenCount > 0 && (
              <Row
                icon="unfold-more-horizontal"
                title={t('lesson.showEarlier')}
                detail={String(hiddenCount)}
                onPress={() => setShowsEarlierLessons(true)}
              />
            )}
          </>
        }
      />
      {selectedLesson && <LessonSheet lesson={selectedLesson} onClose={() => setSelectedLesson(undefined)} />}
    </Screen>
  );
}
