import type { QuotaKind } from '@coach/domain';

/** Live talk is counted in seconds and shown in minutes. */
export function getDisplayAmount(kind: QuotaKind, amount: number): number {
  return kind === 'liveSeconds' ? Math.floor(amount / 60) : amount;
}
