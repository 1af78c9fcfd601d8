import { router } from 'expo-router';
import { goBack } from '@/ui/goBack';

/** Leaves a session for its report. An attempt with no endReason never started, and has none. */
export function showReport(attemptId: string, endReason: string | undefined): void {
  if (endReason) router.replace(`/exam/report/${attemptId}?reason=${endReason}`);
  else goBack();
}
