import { isMistakeResolved, listMistakes } from '@coach/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgress } from '@/store/useProgress';
import { useShowToast } from '@/ui/Toast';

/** Tells the learner, on whatever screen they are, when an answer resolves a mistake pattern. */
export function ResolutionAnnouncer(): null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const mistakes = useProgress('mistakes');
  const previousMistakesRef = useRef(mistakes);

  useEffect(() => {
    for (const { pattern } of listMistakes(mistakes).filter(isMistakeResolved)) {
      const previousRecord = previousMistakesRef.current[pattern];
      if (previousRecord && !isMistakeResolved(previousRecord))
        showToast(t('mistakes.justResolved', { pattern: t(`patterns.${pattern}`) }));
    }
    previousMistakesRef.current = mistakes;
  }, [mistakes, showToast, t]);
  return null;
}
