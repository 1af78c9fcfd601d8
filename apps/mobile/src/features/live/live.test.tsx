import { listPatternNotes } from '@coach/content';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, pressControl, renderSignedInApp, typeText } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { server, setUpServer } from '@test/server';
import { speakTurn, startScenario, takeTurn } from '@test/speaking';

setUpServer();

async function sendTypedTurn(text: string) {
  await takeTurn();
  await pressControl('Type');
  await typeText('Your turn (1 interaction)', text);
  await pressControl('Send');
}

it('shows a settings link when the microphone is denied', async () => {
  const device = createTestDevice();
  device.microphone.requestPermission = async () => false;

  await startScenario(await createAccount(), device);

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

it('starts on "Try again" after the microphone was busy', async () => {
  const device = createTestDevice();
  jest.spyOn(device.microphone, 'captureAudio').mockRejectedValueOnce(new Error('The recorder did not start'));
  await startScenario(await createAccount(), device);
  await screen.findByText(/another app may be using it/);

  await pressControl('Try again');

  expect(await screen.findByText('Speaking…')).toBeOnTheScreen();
});

it('pauses when the phone goes offline', async () => {
  const device = await startScenario(await createAccount());
  await takeTurn();

  act(() => device.setOnline(false));

  expect(await screen.findByText('Resume')).toBeOnTheScreen();
});

it('turns off the back swipe during a session', async () => {
  await startScenario(await createAccount());

  await takeTurn();

  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled).toBe(false);
});

it('shows "Needs connection" offline', async () => {
  const device = await renderSignedInApp(await createAccount());
  act(() => device.setOnline(false));

  await openRoute('/live');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('sends no audio while the coach speaks', async () => {
  const device = await startScenario(await createAccount());
  await screen.findByText('Speaking…');

  await device.microphone.emitSpeech(20);
  await speakTurn(device, 2);

  expect(await screen.findByText('2:57 left')).toBeOnTheScreen();
});

it('sends audio only while the button is held in push-to-talk', async () => {
  const device = await startScenario(await createAccount());
  await takeTurn();
  await pressControl('Push to talk');
  await device.microphone.emitSpeech(20);

  fireEvent(screen.getByText('Hold to talk'), 'pressIn');
  await device.microphone.emitSpeech(2);
  fireEvent(screen.getByText('Hold to talk'), 'pressOut');

  await screen.findByText('¡Muy bien! ¿Y tú?');
  expect(screen.getByText('2:58 left')).toBeOnTheScreen();
});

it('pauses on a phone call and resumes the same conversation', async () => {
  const device = await startScenario(await createAccount());
  await speakTurn(device, 2);
  await screen.findByText('¡Muy bien! ¿Y tú?');

  act(() => device.microphone.emitInterruption());
  await pressControl('Resume');
  await takeTurn();

  expect(screen.getByText('¡Muy bien! ¿Y tú?')).toBeOnTheScreen();
});

it('marks a goal as met after a typed turn', async () => {
  await startScenario(await createAccount());

  await sendTypedTurn('La cuenta, por favor.');

  expect(await screen.findByRole('checkbox', { name: /Ask for the bill/, checked: true })).toBeOnTheScreen();
});

it("links a report's correction to its grammar note", async () => {
  const [note] = listPatternNotes('agreement.gender');
  await startScenario(await createAccount());
  await sendTypedTurn('Quiero un ensalada.');
  await screen.findByText('¡Muy bien! ¿Y tú?');

  await pressControl('End');

  expect(await screen.findByRole('button', { name: note.title.en })).toBeOnTheScreen();
});

it('pauses when the coach sheet opens', async () => {
  await startScenario(await createAccount());
  await takeTurn();

  await pressControl('Ask the coach');
  await pressControl('Close');

  expect(screen.getByText('Resume')).toBeOnTheScreen();
});

it('keeps a typed turn through a pause', async () => {
  await startScenario(await createAccount());
  await takeTurn();
  await pressControl('Type');
  await typeText('Your turn (1 interaction)', 'Quiero una');

  await pressControl('Pause');
  await pressControl('Resume');
  await pressControl('Interrupt');

  expect(await screen.findByDisplayValue('Quiero una')).toBeOnTheScreen();
});

it('removes a misheard correction from the report', async () => {
  const session = await createAccount();
  await server.commands.setTranscript('quiero un sopa');
  await speakTurn(await startScenario(session), 1);
  await screen.findByText('¡Muy bien! ¿Y tú?');
  await pressControl('End');

  await pressControl("That's not what I said");

  await waitFor(() => expect(screen.queryByText("That's not what I said")).not.toBeOnTheScreen());
});
