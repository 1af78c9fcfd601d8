import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/ui/Toast';

/** Returns a function that runs a write, and on failure tells the learner and returns undefined. */
export function useTrySave(): <Result>(save: () => Result) => Result | undefined {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    (save) => {
      try {
        return save();
      } catch (error) {
        console.warn('Saving to the local store failed', error);
        showToast(t('errors.save_failed'));
        return undefined;
      }
    },
    [showToast, t],
  );
}
