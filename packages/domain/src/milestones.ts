import { computeBadgeMetrics, listNewBadges } from './badges';
import { isSnapshotDue } from './capsule';
import type { EventDraft } from './events';
import type { LocalDate } from './localDate';
import type { Progress } from './progress';
import { computeScore } from './score';

/** The badges that are reached and not yet recorded, and the week's snapshot on its first day of activity. */
export function listMilestoneDrafts(progress: Progress, knownWordCount: number, today: LocalDate): EventDraft[] {
  const newBadges = listNewBadges(computeBadgeMetrics(progress, knownWordCount), progress.badgeDates);
  const drafts = newBadges.map(({ id }): EventDraft => ({ type: 'badgeEarned', badgeId: id }));
  if (progress.activityLog[today] && isSnapshotDue(progress.snapshots, today)) {
    const score = computeScore(progress.gradeCounts, progress.recentScores, today).total;
    drafts.push({ type: 'snapshotTaken', score, knownWordCount });
  }
  return drafts;
}
