export function getRecordingName(attemptId: string, turnIndex: number): string {
  return `exam-${attemptId}-${turnIndex}.wav`;
}
