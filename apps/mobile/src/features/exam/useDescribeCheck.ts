import { useTranslation } from 'react-i18next';
import { TARGET_ANSWER_WORD_COUNTS, type AnswerCheck } from '@coach/content';
import type { TimeFrame } from '@coach/domain';
import { useProfile } from '@/store/useProgress';

/** Nobody counts the words of a recording, so the length of a spoken answer is given in sentences. */
export function useDescribeCheck(medium: 'written' | 'spoken'): (check: AnswerCheck, timeFrame?: TimeFrame) => string {
  const { t } = useTranslation();
  const { examLevel } = useProfile();
  return (check, timeFrame) => {
    if (check === 'timeFrame' && timeFrame) return t('exam.namedTimeFrameCheck', { timeFrame: t(`exam.${timeFrame}`) });
    if (check === 'length' && medium === 'written')
      return t('exam.words', { count: TARGET_ANSWER_WORD_COUNTS[examLevel] });
    return t(`exam.${check}Check`);
  };
}
