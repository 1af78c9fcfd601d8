import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { router } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { AppRoot } from '@/AppRoot';
import { createTestDevice } from './createTestDevice';
import { server } from './server';

const routes = getMockContext(join(__dirname, '../src/app'));

export const createEmail = () => `${randomUUID()}@example.com`;

export function renderApp(device) {
  render(<AppRoot device={device} routes={routes} />);
}

export function restartApp(device) {
  screen.unmount();
  renderApp(device);
}

export async function openRoute(href) {
  await act(async () => router.push(href));
}

/** Presses the last visible control with this text or label. */
export async function pressControl(name: string | RegExp) {
  const controls = await screen.findAllByRole(/button|radio|checkbox|tab|link/, { name, disabled: false });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** Presses a control twice, before the screen that it opens has covered it. */
export async function doubleTapControl(name: string | RegExp) {
  const control = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Creates an account that has finished onboarding. An event without a localDate is dated 1 March 2027. */
export async function createAccount(eventDrafts = []) {
  const session = await server.runCommand('signIn', createEmail());
  const profileDraft = { type: 'profileUpdated', changes: { uiLang: 'en', goal: 'general', level: 'A1' } };
  const events = [profileDraft, ...eventDrafts].map((draft, index) => ({
    id: randomUUID(),
    occurredAt: index,
    localDate: '2027-03-01',
    ...draft,
  }));
  await server.runCommand('callEndpoint', session.token, 'sync', { cursor: 0, events });
  return session;
}

/** Makes the account a student of a new class. */
export async function joinNewClass(session) {
  const schoolClass = await server.runCommand('createSchoolClass');
  await server.runCommand('callEndpoint', session.token, 'joinClass', {
    code: schoolClass.code,
    displayName: 'Student 1',
  });
  return schoolClass;
}

/** Renders the app, signed in to session, and waits for Home. */
export async function renderSignedInApp(session, device = createTestDevice()) {
  await device.keychain.setItem('session', JSON.stringify(session));
  renderApp(device);
  await screen.findByText("Today's plan");
  return device;
}

export async function reopenScreen(device, href: string) {
  restartApp(device);
  await screen.findByText("Today's plan");
  await openRoute(href);
}

export function getLearnerDatabase(device, { userId }) {
  return device.openDatabase(`learner-${userId}.db`);
}
