import {
  endpoints,
  type ClassItemKey,
  type ClassResource,
  type LearnerClass,
  type Output,
  type StoredWord,
} from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApiQuery } from '@/api/useApiQuery';

interface WordList {
  query: UseQueryResult<Output<typeof endpoints.getWordList>>;
  /** The words for cards and games. */
  practiceWords: StoredWord[];
}

export function listWordLists({ resources }: LearnerClass): ClassResource[] {
  return resources.filter(({ summary }) => summary.kind === 'wordList');
}

/** A list never changes, so it is downloaded once. */
export function useWordList({ classId, id }: ClassItemKey): WordList {
  const query = useApiQuery(endpoints.getWordList, { classId, id }, { staleTime: Infinity });
  const practiceWords = useMemo(() => query.data?.words.filter(({ isVulgar }) => !isVulgar) ?? [], [query.data]);
  return { query, practiceWords };
}

/** Saves a list for offline use without showing it. */
export function WordListDownload(key: ClassItemKey): null {
  useWordList(key);
  return null;
}
