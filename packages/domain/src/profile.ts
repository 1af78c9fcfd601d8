import { getEventStamp, pickLaterEntry, type EventStamp, type LearnerEvent, type Profile } from './events';
import type { RowUpdate } from './rowUpdate';

/** Each field that was set, with the event that set it. */
export type ProfileState = { [Field in keyof Profile]?: EventStamp & { value: Profile[Field] } };

export const DEFAULT_REMINDER_TIME = '19:00';

const DEFAULT_PROFILE: Profile = {
  uiLang: 'en',
  goal: 'general',
  level: 'A1',
  examDate: null,
  examLevel: 'higher',
  tripDate: null,
  variety: 'spain',
  showsVos: false,
  reminderTime: DEFAULT_REMINDER_TIME,
};

/** The latest event wins field by field, so two phones can change different settings offline. */
export function listProfileUpdates(event: LearnerEvent): RowUpdate<EventStamp & { value: unknown }>[] {
  if (event.type !== 'profileUpdated') return [];
  return Object.entries(event.changes).map(([field, value]) => ({
    rowId: field,
    updateRow: (row) => pickLaterEntry(row, { ...getEventStamp(event), value }),
  }));
}

export function getProfile(state: ProfileState): Profile {
  const values = Object.entries(state).map(([field, { value }]) => [field, value]);
  return { ...DEFAULT_PROFILE, ...Object.fromEntries(values) };
}

export function hasFinishedOnboarding(state: ProfileState): boolean {
  return state.level !== undefined;
}
