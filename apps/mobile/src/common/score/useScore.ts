import { computeScore, type Score } from '@coach/domain';
import { useToday } from '@/device/useToday';
import { useProgress } from '@/store/useProgress';

export function useScore(): Score {
  return computeScore(useProgress('activityLog'), useProgress('recentScores'), useToday());
}
