import { useApiQuery } from '@/api/useApiQuery';
import { Row } from '@/ui/Row';
import { endpoints, type LearnerClass } from '@coach/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EndedClassNotice } from './EndedClassNotice';

function describeClass({ game, quizzes, homework }: LearnerClass, t: TFunction): string {
  if (game) return t('classes.gameIsOpen');
  const openQuizzes = quizzes.filter((quiz) => quiz.answerCount < quiz.questionCount);
  const count = openQuizzes.length + homework.filter(({ isFinished }) => !isFinished).length;
  return count > 0 ? t('classes.openTasks', { count }) : t('classes.title');
}

export function ClassLink(): ReactElement {
  const { t } = useTranslation();
  const schoolClass = useApiQuery(endpoints.getMyClass, {}).data?.schoolClass;

  return (
    <>
      <EndedClassNotice />
      <Row
        icon="school-outline"
        title={schoolClass?.name ?? t('classes.title')}
        subtitle={schoolClass ? describeClass(schoolClass, t) : t('classes.joinWithCode')}
        onPress={() => router.navigate('/class')}
      />
    </>
  );
}
