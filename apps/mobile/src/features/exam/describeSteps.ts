import type { TFunction } from 'i18next';
import { listFinishedSteps } from '@coach/content';
import type { ExamRecord } from '@coach/domain';

export function describeSteps(record: ExamRecord | undefined, t: TFunction): string {
  return listFinishedSteps(record)
    .map((step) => t(`exam.${step}`))
    .join(' · ');
}
