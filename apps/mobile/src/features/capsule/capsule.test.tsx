import { screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openScreen, pressControl, renderSignedInApp, typeText } from '@test/app';
import { recordCapsuleAnswer } from '@test/flows';
import { setUpServer } from '@test/server';

setUpServer();

it('shows a new answer beside the first one', async () => {
  const firstEntry = {
    type: 'capsuleEntrySaved',
    text: 'Hola.',
    score: 0,
    knownWordCount: 0,
    localDate: '2027-02-01',
  };
  await renderSignedInApp(await createAccount([firstEntry]));

  await pressControl(/^Your time capsule is open/);
  await pressControl('Answer the question');
  await typeText('Your answer', 'Vivo en Cork.');
  await pressControl('Seal it for a month');

  expect(screen.getByText('Opens again on 1 April')).toBeOnTheScreen();
  const [earlierText, laterText] = screen.getAllByText(/^(Hola|Vivo)/);
  expect(earlierText).toHaveTextContent('Hola.');
  expect(laterText).toHaveTextContent('Vivo en Cork.');
});

it('records on "Try again" after the microphone was busy', async () => {
  const { microphone } = await openScreen('/capsule/new');
  jest.spyOn(microphone, 'captureAudio').mockRejectedValueOnce(new Error('The recorder did not start'));
  await pressControl('Record your answer');
  await screen.findByText(/another app may be using it/);

  await pressControl('Try again');

  expect(await screen.findByText(/^Stop/)).toBeOnTheScreen();
});

it('transcribes a recording', async () => {
  await recordCapsuleAnswer(await openScreen('/capsule/new'));

  expect(await screen.findByDisplayValue(/^hola buenas tardes/)).toBeOnTheScreen();
});
