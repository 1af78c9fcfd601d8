import { router, type Href } from 'expo-router';
import type { LearnerClass } from '@coach/contract';
import type { LocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { List } from '@/ui/Screen';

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
    <Row
      icon={isDone ? 'check' : task.icon}
      iconColor={isDone ? 'success' : 'accent'}
      title={task.title}
      subtitle={dueText && !isDone ? `${description} · ${dueText}` : description}
      detail={isDone ? task.result : undefined}
      onPress={() => router.navigate(task.href)}
    />
  );
}

export function TasksTab({ schoolClass }: { schoolClass: LearnerClass }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const oralTasks = schoolClass.homework.map(({ id, title, topicId, dueDate, isFinished }): Task => ({
    id,
    dueDate,
    title: title[uiLang],
    description: t('classes.oralHomework'),
    icon: 'microphone-outline',
    isDone: isFinished,
    result: t('classes.handedIn'),
    href: topicId ? `/exam/topic/${topicId}?homeworkId=${id}` : `/exam/mock?homeworkId=${id}`,
  }));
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
      data={[...quizTasks, ...oralTasks].sort(compareTasks)}
      renderItem={({ item }) => <TaskRow task={item} />}
      ListEmptyComponent={
        <EmptyState icon="pencil-outline" title={t('common.nothingYet')} body={t('classes.emptyTasks')} />
      }
    />
  );
}
