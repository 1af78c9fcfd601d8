import { hasActivity, isActiveDay } from './activity';
import { BADGES, type BadgeMetric } from './badges';
import { isSnapshotDue } from './capsule';
import { listCompletions } from './completions';
import type { EventDraft } from './events';
import type { LocalDate } from './localDate';
import { isMistakeResolved, listMistakes } from './mistakes';
import type { Progress } from './progress';
import { computeScore } from './score';
import { computeLongestStreak, computeStreak } from './streak';

/** The current value of each metric, from which the next badge is counted. */
export function computeBadgeMetrics(
  progress: Pick<Progress, 'activityLog' | 'completions' | 'mistakes' | 'capsuleEntries'>,
  knownWordCount: number,
  today: LocalDate,
): Record<BadgeMetric, number> {
  const { activityLog, completions, mistakes, capsuleEntries } = progress;
  return {
    streak: computeStreak(activityLog, today),
    lessons: listCompletions(completions, 'lesson').length,
    words: knownWordCount,
    reviews: Object.values(activityLog).filter((day) => hasActivity(day, 'review')).length,
    chapters: listCompletions(completions, 'story').length,
    mistakes: listMistakes(mistakes).filter(isMistakeResolved).length,
    skills: listCompletions(completions, 'skill').length,
    scenes: listCompletions(completions, 'live').length,
    exam: Math.max(0, ...listCompletions(completions, 'exam').map(({ bestScore }) => bestScore)),
    arcade: Math.max(0, ...listCompletions(completions, 'arcade').map(({ bestPoints }) => bestPoints)),
    capsule: Object.keys(capsuleEntries).length,
  };
}

/** The badges that are reached and not yet recorded, and the week's snapshot on its first day of activity. */
export function listMilestoneDrafts(progress: Progress, knownWordCount: number, today: LocalDate): EventDraft[] {
  const { activityLog, earnedBadges, recentScores, snapshots } = progress;
  // A late sync can complete a streak that has already ended.
  const metrics = {
    ...computeBadgeMetrics(progress, knownWordCount, today),
    streak: computeLongestStreak(activityLog, today),
  };
  const newBadges = BADGES.filter(({ id, metric, target }) => !earnedBadges[id] && metrics[metric] >= target);
  const drafts = newBadges.map(({ id }): EventDraft => ({ type: 'badgeEarned', badgeId: id }));
  if (isActiveDay(activityLog[today]) && isSnapshotDue(snapshots, today)) {
    drafts.push({ type: 'snapshotTaken', score: computeScore(activityLog, recentScores, today).total, knownWordCount });
  }
  return drafts;
}
