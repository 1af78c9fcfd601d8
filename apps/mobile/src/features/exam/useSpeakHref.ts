import type { Href } from 'expo-router';
import { useHasLiveSeconds } from './useHasLiveSeconds';

/** Where a question is answered aloud. Without the examiner there is nothing to choose, so the recorder opens. */
export function useSpeakHref(): (questionId: string) => Href {
  const hasLiveSeconds = useHasLiveSeconds();
  return (id) => (hasLiveSeconds ? `/exam/question/${id}` : `/exam/practice?kind=question&id=${id}`);
}
