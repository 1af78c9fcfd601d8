import type { Homework } from '@coach/contract';
import { MOCK_QUESTION_COUNT } from '@coach/domain';
import type { TFunction } from 'i18next';

export function describeHomework(
  { topicId, unitId, answerCount }: Omit<Homework, 'id' | 'title'>,
  t: TFunction,
): string {
  return unitId ? t('courseUnit') : t('spokenAnswerCount', { count: topicId ? answerCount : MOCK_QUESTION_COUNT });
}
