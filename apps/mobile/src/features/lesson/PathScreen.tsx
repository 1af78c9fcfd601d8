import { buildPath, findTopic, listNextLessons, type Lesson } from '@coach/content';
import { LEVELS } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useProgress } from '@/store/useProgress';
import { Block } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { Button } from '@/ui/Button';
import { LessonSheet } from './LessonSheet';

const STATUS_MARKS = {
  finished: { icon: 'check-bold', iconColor: 'success' },
  skipped: { icon: 'debug-step-over', iconColor: 'muted' },
  next: { icon: 'arrow-right-bold', iconColor: 'accent' },
} as const;

export function PathScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const completions = useProgress('completions');
  const [level, setLevel] = useState(profile.level);
  const [selectedLesson, setSelectedLesson] = useState<Lesson>();

  const lessons = buildPath(level, profile.goal);
  const [nextLesson] = listNextLessons(profile.level, profile.goal, completions, 1);
  const closedCount = lessons.filter(({ id }) => completions[`lesson:${id}`]).length;
  const progressLabel = t('lesson.pathProgress', { done: closedCount, total: lessons.length });

  function getStatus({ id }: Lesson): keyof typeof STATUS_MARKS | undefined {
    const completion = completions[`lesson:${id}`];
    if (completion) return completion.isSkipped ? 'skipped' : 'finished';
    return id === nextLesson?.id ? 'next' : undefined;
  }

  function renderLesson({ item: lesson, index }: { item: Lesson; index: number }): ReactElement {
    const status = getStatus(lesson);
    return (
      <Row
        marginText={String(index + 1)}
        {...(status && STATUS_MARKS[status])}
        title={lesson.title[profile.uiLang]}
        subtitle={findTopic(lesson.topic)?.title[profile.uiLang]}
        detail={status && t(`lesson.${status}`)}
        onPress={() => setSelectedLesson(lesson)}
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
      <Block hasRule gap="sm">
        <ProgressBar label={progressLabel} fraction={closedCount / lessons.length} />
        <Text variant="caption" color="muted">
          {progressLabel}
        </Text>
      </Block>
      <List key={level} data={lessons} renderItem={renderLesson} />
      {selectedLesson && <LessonSheet lesson={selectedLesson} onClose={() => setSelectedLesson(undefined)} />}
    </Screen>
  );
}
