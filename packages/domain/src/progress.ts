import { applyActivityEvent, applyCompletionEvent, type ActivityLog, type Completions } from './activity';
import { applyBadgeEvent, type BadgeDates } from './badges';
import { applyCapsuleEvent, applySnapshotEvent, type CapsuleEntry, type Snapshot } from './capsule';
import type { LearnerEvent } from './events';
import { applyMistakeEvent, type Mistakes } from './mistakes';
import { applyProfileEvent, type ProfileState } from './profile';
import { applyGradeCountEvent, applyScoreEvent, type GradeCounts, type RecentScores } from './score';

/** Increase when a reducer changes or an event type is added: stored state is then rebuilt from the events. */
export const DERIVED_STATE_VERSION = 1;

/** Everything derived from a learner's events except the cards. */
export interface Progress {
  profile: ProfileState;
  activityLog: ActivityLog;
  completions: Completions;
  gradeCounts: GradeCounts;
  recentScores: RecentScores;
  mistakes: Mistakes;
  badgeDates: BadgeDates;
  snapshots: Snapshot[];
  capsuleEntries: CapsuleEntry[];
  latestEventTime: number;
}

export const EMPTY_PROGRESS: Progress = {
  profile: { values: {}, stamps: {} },
  activityLog: {},
  completions: {},
  gradeCounts: { recalled: {}, forgotten: {} },
  recentScores: { skills: [], arcade: [], fluency: [] },
  mistakes: {},
  badgeDates: {},
  snapshots: [],
  capsuleEntries: [],
  latestEventTime: 0,
};

function applyProgressEvent(progress: Progress, event: LearnerEvent): Progress {
  return {
    profile: applyProfileEvent(progress.profile, event),
    activityLog: applyActivityEvent(progress.activityLog, event),
    completions: applyCompletionEvent(progress.completions, event),
    gradeCounts: applyGradeCountEvent(progress.gradeCounts, event),
    recentScores: applyScoreEvent(progress.recentScores, event),
    mistakes: applyMistakeEvent(progress.mistakes, event),
    badgeDates: applyBadgeEvent(progress.badgeDates, event),
    snapshots: applySnapshotEvent(progress.snapshots, event),
    capsuleEntries: applyCapsuleEvent(progress.capsuleEntries, event),
    latestEventTime: Math.max(progress.latestEventTime, event.occurredAt),
  };
}

/**
 * The result does not depend on the order of events. Each event must be applied once.
 * A part that no event changes keeps its identity, so callers can save and render only what changed.
 */
export function applyProgressEvents(progress: Progress, events: LearnerEvent[]): Progress {
  return events.reduce(applyProgressEvent, progress);
}
