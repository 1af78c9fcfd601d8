import {
  buildLessonSteps,
  getRunScore,
  isRunFinished,
  replaceRunSteps,
  startRun,
  type Lesson,
  type MeaningLang,
  type Run,
} from '@coach/content';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { buildAdditionDrafts, listWeakestCards } from '@/store/cards';
import { readDocument, writeDocument, type StoredDocument } from '@/store/documents';
import { readProgressTable } from '@/store/progress';
import { useLearnerStore } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';
import { useTrySave } from '@/store/useTrySave';
import { useRecordPathEvents } from './useRecordPathEvents';

const WEAK_CARD_COUNT = 3;

/** lang is the language of the translations in run. */
function getRunDocument({ id }: Lesson): StoredDocument<{ lang: MeaningLang; run: Run } | null> {
  return { key: `lessonRun.${id}`, defaultValue: null };
}

/** Whether lesson was left midway. Its later steps do not render the caller again. */
export function useHasSavedRun(lesson: Lesson | undefined): boolean {
  const store = useLearnerStore();
  const subscribeToDocuments = useCallback(
    (onChange: () => void) => {
      const listenerId = store.tables.addValuesListener(onChange);
      return () => void store.tables.delListener(listenerId);
    },
    [store],
  );
  return useSyncExternalStore(subscribeToDocuments, () =>
    Boolean(lesson && readDocument(store, getRunDocument(lesson))),
  );
}

/** The run is saved after every step, so a lesson that was left, or an app that was closed, resumes there. */
export function useLessonRun(lesson: Lesson): [Run, (run: Run) => boolean] {
  const store = useLearnerStore();
  const context = useExerciseContext();
  const { lang } = context;
  const { goal } = useProfile();
  const trySave = useTrySave();
  const recordPathEvents = useRecordPathEvents();
  const [run, setRun] = useState(loadRun);

  function loadRun(): Run {
    const savedEntry = readDocument(store, getRunDocument(lesson));
    if (savedEntry?.lang === lang) return savedEntry.run;
    const weakItemIds = listWeakestCards(store, WEAK_CARD_COUNT).map(({ id }) => id);
    const learner = { goal, mistakes: readProgressTable(store, 'mistakes'), weakItemIds };
    const steps = buildLessonSteps(lesson, learner, context);
    return savedEntry ? replaceRunSteps(savedEntry.run, steps) : startRun(steps);
  }

  function finishLesson(score: number): boolean {
    const cardDrafts = buildAdditionDrafts(
      store,
      lesson.itemIds.map((itemId) => ({ itemId })),
    );
    return recordPathEvents([
      ...cardDrafts.map((draft) => ({ ...draft, isFromLesson: true })),
      { type: 'activityFinished', kind: 'lesson', contentId: lesson.id, score },
    ]);
  }

  function changeRun(newRun: Run): boolean {
    const isFinished = isRunFinished(newRun);
    if (isFinished && !finishLesson(getRunScore(newRun))) return false;
    trySave(() => writeDocument(store, getRunDocument(lesson), isFinished ? null : { lang, run: newRun }));
    setRun(newRun);
    return true;
  }

  return [run, changeRun];
}
