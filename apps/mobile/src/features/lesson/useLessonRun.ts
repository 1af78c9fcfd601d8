import { buildLessonSteps, getRunScore, isRunFinished, startRun, type Lesson, type Run } from '@coach/content';
import type { EventDraft } from '@coach/domain';
import { useState } from 'react';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useLearnerDocument } from '@/store/useDocument';
import { useProfile, useProgress } from '@/store/useProgress';
import { useCloseLesson } from './useCloseLesson';

interface LessonRun {
  run: Run;
  changeRun: (run: Run) => void;
  /** Saves where to resume without moving on, so that a marked answer is not asked and counted again. */
  saveCheckpoint: (nextRun: Run) => void;
}

/** The run is saved after every step, so a lesson that was left, or an app that was closed, resumes there. */
export function useLessonRun(lesson: Lesson): LessonRun {
  const lang = useMeaningLang();
  const learner = { goal: useProfile().goal, mistakes: useProgress('mistakes') };
  const closeLesson = useCloseLesson();
  const [savedRun, saveRun] = useLearnerDocument<Run | null>({
    key: `lessonRun.${lesson.id}.${lang}`,
    defaultValue: null,
  });
  const [run, setRun] = useState(
    () => savedRun ?? startRun(buildLessonSteps(lesson, learner, { lang, random: Math.random })),
  );

  function changeRun(newRun: Run): void {
    if (isRunFinished(newRun)) {
      const isSaved = closeLesson(lesson, [
        ...lesson.itemIds.map((cardId): EventDraft => ({ type: 'cardAdded', cardId })),
        { type: 'activityFinished', kind: 'lesson', contentId: lesson.id, score: getRunScore(newRun) },
      ]);
      if (!isSaved) return;
    }
    saveRun(isRunFinished(newRun) ? null : newRun);
    setRun(newRun);
  }

  function saveCheckpoint(nextRun: Run): void {
    if (!isRunFinished(nextRun)) saveRun(nextRun);
  }

  return { run, changeRun, saveCheckpoint };
}
