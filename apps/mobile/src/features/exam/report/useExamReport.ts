import { endpoints, type ExamReport } from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery, useInvalidateQuery } from '@/api/useApiQuery';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useRequestSync } from '@/common/sync/useSync';
import { deleteUnreportedRecordings } from '@/features/exam/recordings';
import { useLearnerStore } from '@/store/useDocument';
import { useTrySave } from '@/store/useTrySave';

export function useExamReport(id: string): UseQueryResult<ExamReport> {
  const store = useLearnerStore();
  const trySave = useTrySave();
  const requestSync = useRequestSync();
  const invalidateQuery = useInvalidateQuery();
  const query = useApiQuery(endpoints.getExamReport, { id, uiLang: useUiLang() });

  // A new report adds events, changes the history and can hand in homework.
  useEffect(() => {
    requestSync();
    void invalidateQuery(endpoints.listExamAttempts);
    void invalidateQuery(endpoints.getMyClass);
  }, [query.data, requestSync, invalidateQuery]);

  useEffect(() => {
    const report = query.data;
    if (report) trySave(() => deleteUnreportedRecordings(store, id, report));
  }, [query.data, id, store, trySave]);
  return query;
}
