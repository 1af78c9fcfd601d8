import type { ClassItemKey } from '@coach/contract';
import { useLocalSearchParams } from 'expo-router';

/** Omits the route's other parameters, which would become part of a query's key. */
export function useClassItemKey(): ClassItemKey {
  const { classId, id } = useLocalSearchParams<ClassItemKey>();
  return { classId, id };
}
