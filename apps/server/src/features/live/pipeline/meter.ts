import { getRemainingQuota, type Entitlements } from '@coach/contract';

const MIN_TURN_MS = 1000;

export interface Usage {
  allowanceSeconds: number;
  extraSeconds: number;
}

/** Counts one connection's microphone audio against the monthly allowance, and then against the extra seconds. */
export class Meter {
  private readonly available: Usage;
  private totalMs = 0;
  private turnMs = 0;

  constructor({ quotas, extraLiveSeconds }: Entitlements) {
    this.available = { allowanceSeconds: getRemainingQuota(quotas.liveSeconds), extraSeconds: extraLiveSeconds };
  }

  getRemainingMs(): number {
    return (this.available.allowanceSeconds + this.available.extraSeconds) * 1000 - this.totalMs;
  }

  getRemainingSeconds(): number {
    return Math.floor(this.getRemainingMs() / 1000);
  }

  getUsage(): Usage {
    const seconds = Math.ceil(this.totalMs / 1000);
    const allowanceSeconds = Math.min(seconds, this.available.allowanceSeconds);
    return { allowanceSeconds, extraSeconds: seconds - allowanceSeconds };
  }

  startTurn(): void {
    this.turnMs = 0;
  }

  addAudio(durationMs: number): void {
    const billedMs = Math.min(durationMs, this.getRemainingMs());
    this.totalMs += billedMs;
    this.turnMs += billedMs;
  }

  endTurn(): void {
    this.addAudio(Math.max(MIN_TURN_MS - this.turnMs, 0));
  }

  refundTurn(): void {
    this.totalMs -= this.turnMs;
    this.turnMs = 0;
  }
}
