import {
  endpoints,
  hasErrorCode,
  type ClassItemKey,
  type ClassResource,
  type LearnerClass,
  type Output,
  type StoredWord,
} from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApiQuery } from '@/api/useApiQuery';

const DOWNLOAD_INTERVAL_MS = 60 * 60 * 1000;

interface WordList {
  query: UseQueryResult<Output<typeof endpoints.getWordList>>;
  /** Undefined until it is downloaded, and once the teacher has removed it. */
  list: Output<typeof endpoints.getWordList> | undefined;
  /** The words for cards and games. */
  practiceWords: StoredWord[];
}

export function listWordLists({ resources }: LearnerClass): ClassResource[] {
  return resources.filter(({ summary }) => summary.kind === 'wordList');
}

export function useWordList({ classId, id }: ClassItemKey): WordList {
  const query = useApiQuery(endpoints.getWordList, { classId, id });
  const list = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const practiceWords = useMemo(() => list?.words.filter(({ isVulgar }) => !isVulgar) ?? [], [list]);
  return { query, list, practiceWords };
}

/** Saves a list for offline use without showing it. */
export function WordListDownload({ classId, id }: ClassItemKey): null {
  useApiQuery(endpoints.getWordList, { classId, id }, { staleTime: DOWNLOAD_INTERVAL_MS });
  return null;
}
