import { randomUUID } from 'node:crypto';
import { getStory, buildPath } from '@coach/content';
import type { Session } from '@coach/contract';
import type { EventDraft, EventStamp } from '@coach/domain';
import { createApi, server } from './server';

export const FIRST_LESSON_EVENT = {
  type: 'activityFinished',
  kind: 'lesson',
  contentId: buildPath('A1', 'general')[0]?.id,
};
export const FIRST_CHAPTER_EVENT = {
  type: 'activityFinished',
  kind: 'story',
  contentId: getStory('A1').chapters[0]?.id,
};

export const createEmail = () => `${randomUUID()}@example.com`;

/** Creates an account that has finished onboarding. An event without a localDate is dated 1 March 2027. */
export async function createAccount(eventDrafts: (EventDraft & Partial<EventStamp>)[] = []): Promise<Session> {
  const session = await server.commands.signIn(createEmail());
  const profileDraft = { type: 'profileUpdated', changes: { uiLang: 'en', goal: 'general', level: 'A1' } };
  const events = [profileDraft, ...eventDrafts].map((draft, index) => ({
    id: randomUUID(),
    occurredAt: index,
    localDate: '2027-03-01',
    ...draft,
  }));
  await createApi(session).sync({ cursor: 0, events });
  return session;
}

export async function createPremiumAccount(): Promise<Session> {
  const session = await createAccount();
  await server.commands.insertSubscription(session.userId);
  return session;
}

/** Makes the account a student of a new class. */
export async function joinNewClass(session: Session) {
  const schoolClass = await server.commands.createSchoolClass();
  await createApi(session).joinClass({ code: schoolClass.code, displayName: 'Student 1' });
  return schoolClass;
}
