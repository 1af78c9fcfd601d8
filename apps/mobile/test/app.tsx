// This registers its mocks, so it must load before expo-router.
import 'expo-router/testing-library';
import { join } from 'node:path';
import type { Session } from '@coach/contract';
import { router, type Href } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, type NativeTouchEvent } from 'react-native';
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
export async function pressControl(name: string | RegExp, event?: { nativeEvent: Partial<NativeTouchEvent> }) {
  const controls = await screen.findAllByRole(/button|radio|checkbox|tab|link/, { name, disabled: false });
  await act(async () => void fireEvent.press(controls.at(-1), event));
}

let tapTime = 0;

/** Two taps at one position, 140 ms apart. secondName is the control that is there after the first tap. */
export async function doubleTapControl(firstName: string | RegExp, secondName = firstName) {
  const createTap = (delayMs: number) => ({ nativeEvent: { pageX: 200, pageY: 700, timestamp: (tapTime += delayMs) } });
  await pressControl(firstName, createTap(1000));
  await pressControl(secondName, createTap(140));
}

export async function emitAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => results[index]?.value.remove.mock.calls.length === 0);
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the app, signed in to session, and waits for Today. */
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
