import { endpoints, type ExamAttemptSummary } from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApiQuery } from '@/api/useApiQuery';
import { useToday } from '@/device/useToday';
import { useLearnerStore } from '@/store/useDocument';
import { useTrySave } from '@/store/useTrySave';
import { deleteAbandonedRecordings } from './recordings';

/** The learner's attempts, newest first. Each new response also deletes the recordings of abandoned ones. */
export function useExamAttempts(): UseQueryResult<ExamAttemptSummary[]> {
  const store = useLearnerStore();
  const trySave = useTrySave();
  const today = useToday();
  const query = useApiQuery(endpoints.listExamAttempts, {});

  // A saved response can be older than an attempt's first answer.
  const currentAttempts = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const deleteRecordings = useEffectEvent((attempts: ExamAttemptSummary[]) =>
    trySave(() => deleteAbandonedRecordings(store, attempts, today)),
  );
  useEffect(() => {
    if (currentAttempts) deleteRecordings(currentAttempts);
  }, [currentAttempts]);
  return query;
}
