import type { ExerciseContext } from '@coach/content';
import { useMemo } from 'react';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';

export function useExerciseContext(): ExerciseContext {
  const lang = useMeaningLang();
  const { variety } = useProfile();
  return useMemo(() => ({ lang, variety, random: Math.random }), [lang, variety]);
}
