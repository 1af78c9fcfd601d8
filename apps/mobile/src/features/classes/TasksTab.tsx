import { router, type Href } from 'expo-router';
import { findUnit } from '@coach/content';
import { isHandedInLate, type LearnerClass } from '@coach/contract';
import type { Completions, LocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { EmptyState } from '@/ui/EmptyState';
import { Icon, type IconName } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface Task {
  id: string;
  title: string;
  description: string;
  icon: IconName;
  dueDate: LocalDate | null;
  isDone: boolean;
  /** Shown once the task is done. */
  result: string;
  href: Href;
  /** The teacher's. */
  comment?: string | null;
}

/** A unit opens at its first open lesson, and then at its scene. */
function getHomeworkHref({ id, topicId, unitId }: LearnerClass['homework'][number], completions: Completions): Href {
  if (!unitId) return topicId ? `/exam/topic/${topicId}?homeworkId=${id}` : `/exam/mock?homeworkId=${id}`;
  const openLesson = findUnit(unitId)?.lessons.find((lesson) => !completions[`lesson:${lesson.id}`]);
  return openLesson ? `/lesson/${openLesson.id}` : `/scene/${unitId}`;
}

/** Sorts unfinished tasks first, and then by dueDate. */
function compareTasks(a: Task, b: Task): number {
  return (
    Number(a.isDone) - Number(b.isDone) || (a.isDone ? 0 : (a.dueDate ?? '9999').localeCompare(b.dueDate ?? '9999'))
  );
}

function TaskRow({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const today = useToday();
  const { dueDate, isDone, description } = task;
  const dueText =
    dueDate && t(dueDate < today ? 'classes.wasDue' : 'classes.due', { date: formatDate(dueDate, uiLang) });
  return (
    <>
      <Row
        icon={isDone ? 'check' : task.icon}
        iconColor={isDone ? 'success' : 'accent'}
        title={task.title}
        subtitle={dueText && !isDone ? `${description} · ${dueText}` : description}
        detail={isDone ? task.result : undefined}
        onPress={() => router.navigate(task.href)}
      />
      {task.comment ? (
        <Block hasRule gap="xs" background="accentSurface" margin={<Icon name="comment-text-outline" size={20} />}>
          <Text variant="caption" color="muted">
            {t('classes.teacherComment')}
          </Text>
          <Text selectable>{task.comment}</Text>
        </Block>
      ) : null}
    </>
  );
}

export function TasksTab({ schoolClass }: { schoolClass: LearnerClass }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { clock } = useDevice();
  const completions = useProgress('completions');
  const homeworkTasks = schoolClass.homework.map((homework): Task => {
    const { unitId, dueDate, finishedAt, isFinished, doneCount: done, requiredCount: total } = homework;
    const kind = t(unitId ? 'classes.unitHomework' : 'classes.oralHomework');
    const progress = t(unitId ? 'classes.unitProgress' : 'classes.answerProgress', { done, total });
    return {
      ...homework,
      title: homework.title[uiLang],
      description: isFinished ? kind : `${kind}\n${progress}`,
      icon: unitId ? 'notebook-outline' : 'microphone-outline',
      isDone: isFinished,
      result: t(isHandedInLate(finishedAt, dueDate, clock.getTimeZone()) ? 'classes.handedInLate' : 'classes.handedIn'),
      href: getHomeworkHref(homework, completions),
    };
  });
  const quizTasks = schoolClass.quizzes.map((quiz): Task => ({
    ...quiz,
    description: t('classes.questionCount', { count: quiz.questionCount }),
    icon: 'pencil-outline',
    isDone: quiz.answerCount === quiz.questionCount,
    result: `${quiz.correctCount}/${quiz.questionCount}`,
    href: `/class/${schoolClass.id}/quiz/${quiz.id}`,
  }));
  return (
    <List
      data={[...quizTasks, ...homeworkTasks].sort(compareTasks)}
      renderItem={({ item }) => <TaskRow task={item} />}
      ListEmptyComponent={
        <EmptyState icon="pencil-outline" title={t('common.nothingYet')} body={t('classes.emptyTasks')} />
      }
    />
  );
}
