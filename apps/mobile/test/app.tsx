import { join } from 'node:path';
import type { Session } from '@coach/contract';
import { router, type Href } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { AppRoot } from '@/AppRoot';
import type { Device } from '@/device/device';
import { createAccount } from './accounts';
import { createTestDevice, type TestDevice } from './createTestDevice';

const routes = getMockContext(join(__dirname, '../src/app'));

export function renderApp(device: Device) {
  render(<AppRoot device={device} routes={routes} />);
}

export function restartApp(device: Device) {
  screen.unmount();
  renderApp(device);
}

export async function openRoute(href: Href) {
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

/** Renders the app, signed in to session, and waits for Home. */
export async function renderSignedInApp(session: Session, device: TestDevice = createTestDevice()) {
  await device.keychain.setItem('session', JSON.stringify(session));
  renderApp(device);
  await screen.findByText("Today's plan");
  return device;
}

/** Renders the app at href, signed in to session or to a new account. */
export async function openScreen(href: Href, session?: Session, device?: TestDevice) {
  const renderedDevice = await renderSignedInApp(session ?? (await createAccount()), device);
  await openRoute(href);
  return renderedDevice;
}

export async function reopenScreen(device: Device, href: Href) {
  restartApp(device);
  await screen.findByText("Today's plan");
  await openRoute(href);
}

export function getLearnerDatabase(device: Device, { userId }: Session) {
  return device.openDatabase(`learner-${userId}.db`);
}
