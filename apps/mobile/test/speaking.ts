import type { Session } from '@coach/contract';
import { screen, waitFor } from 'expo-router/testing-library';
import { openRoute, pressControl, renderSignedInApp } from './app';
import type { TestDevice } from './createTestDevice';
import { server } from './server';

export async function startScenario(session: Session, testDevice?: TestDevice) {
  const device = await renderSignedInApp(session, testDevice);
  await openRoute('/live/scenario/scenario-restaurant-order');
  await pressControl('Start talking');
  return device;
}

/** The fake player does not end a clip by itself, so the learner takes the turn by interrupting. */
export async function takeTurn() {
  await pressControl('Interrupt');
  await screen.findByText('Your turn');
}

export async function speakTurn(device: TestDevice, seconds: number, silenceSeconds = 1) {
  await takeTurn();
  await device.microphone.emitSpeech(seconds);
  await device.microphone.emitSilence(silenceSeconds);
}

/** Lets each of the examiner's clips end, and answers each question, until the session is over. */
export async function answerExaminer(device: TestDevice) {
  for (;;) {
    await waitFor(() => {
      device.player.playbacks.forEach(({ finish }) => finish());
      const isExaminersTurn = screen.queryByLabelText('Pause') !== null && screen.queryByText('Your turn') === null;
      expect(isExaminersTurn).toBe(false);
    });
    if (!screen.queryByText('Your turn')) return;

    const playbackCount = device.player.playbacks.length;
    await device.microphone.emitSpeech(3);
    await pressControl("I've finished");
    await waitFor(() => expect(device.player.playbacks.length).toBeGreaterThan(playbackCount));
  }
}

/** Says one utterance into the speaking control. The server recognizes it as transcript. */
export async function speakUtterance({ microphone }: TestDevice, transcript: string, buttonLabel = 'Tap and speak') {
  await screen.findByText(buttonLabel);
  await server.commands.setTranscript(transcript);
  await pressControl(buttonLabel);
  await screen.findByText('Listening. Tap to stop');
  await microphone.emitSpeech(1);
  await microphone.emitSilence(2);
}
