import { screen } from 'expo-router/testing-library';
import { openRoute, pressControl, renderSignedInApp } from './app';

export async function startScenario(session, testDevice?) {
  const device = await renderSignedInApp(session, testDevice);
  await openRoute('/live/scenario/scenario-restaurant-order');
  await pressControl('Start talking');
  return device;
}

/** The fake player never reaches the end of a clip, so the learner takes the turn by interrupting. */
export async function takeTurn() {
  await pressControl('Interrupt');
  await screen.findByText('Your turn');
}

export async function speakTurn(device, seconds: number, silenceSeconds = 1) {
  await takeTurn();
  await device.microphone.emitSpeech(seconds);
  await device.microphone.emitSilence(silenceSeconds);
}
