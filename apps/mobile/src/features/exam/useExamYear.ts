import { useToday } from '@/device/useToday';
import { useProfile } from '@/store/useProgress';

export function useExamYear(): number {
  const today = useToday();
  return Number((useProfile().examDate ?? today).slice(0, 4));
}
