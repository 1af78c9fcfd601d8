import { compareEventStamps, getEventStamp, type EventStamp, type LearnerEvent, type Profile } from './events';

export interface ProfileState {
  values: Partial<Profile>;
  /** The event that set each value. */
  stamps: Partial<Record<keyof Profile, EventStamp>>;
}

export const DEFAULT_REMINDER_TIME = '19:00';

const DEFAULT_PROFILE: Profile = {
  uiLang: 'en',
  goal: 'general',
  level: 'A1',
  examDate: null,
  examLevel: 'higher',
  showsVos: false,
  reminderTime: DEFAULT_REMINDER_TIME,
};

/** The latest event wins field by field, so two phones can change different settings offline. */
export function applyProfileEvent(state: ProfileState, event: LearnerEvent): ProfileState {
  if (event.type !== 'profileUpdated') return state;

  let { values, stamps } = state;
  for (const field of Object.keys(event.changes) as (keyof Profile)[]) {
    const stamp = stamps[field];
    if (stamp && compareEventStamps(stamp, event) > 0) continue;
    values = { ...values, [field]: event.changes[field] };
    stamps = { ...stamps, [field]: getEventStamp(event) };
  }
  return { values, stamps };
}

export function getProfile(state: ProfileState): Profile {
  return { ...DEFAULT_PROFILE, ...state.values };
}

export function hasFinishedOnboarding(state: ProfileState): boolean {
  return state.values.level !== undefined;
}
