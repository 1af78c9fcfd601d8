import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createAccount } from '@test/accounts';
import { doubleTapControl, getLearnerDatabase, pressControl, renderSignedInApp } from '@test/app';
import { gradeCard } from '@test/flows';
import { setUpServer } from '@test/server';

setUpServer();
afterEach(() => jest.restoreAllMocks());

async function startReview() {
  const session = await createAccount([{ type: 'cardAdded', cardId: 'perro' }]);
  const device = await renderSignedInApp(session);
  await pressControl('Start review');
  return { device, session };
}

function resumeAppAt(device, time: string) {
  device.setTime(time);
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
}

it('shows the interval on each grade', async () => {
  await startReview();

  await pressControl('Show answer');

  expect(screen.getAllByText(/^\d days?$/).map(({ props }) => props.children)).toEqual([
    '1 day',
    '2 days',
    '3 days',
    '4 days',
  ]);
});

it('repeats a forgotten card without changing its schedule', async () => {
  const { device } = await startReview();
  await gradeCard('Again');

  await gradeCard('Good');
  await pressControl('Finish');
  await resumeAppAt(device, '2027-03-02T00:01:00Z');

  expect(screen.getByText('1 card due')).toBeOnTheScreen();
});

it('makes a card due again when its grade is undone', async () => {
  await startReview();
  await gradeCard('Easy');

  await pressControl('Undo last grade');
  await pressControl('Back');

  expect(screen.getByText('1 card due')).toBeOnTheScreen();
});

it('stays on the card and says so when the grade cannot be saved', async () => {
  const { device, session } = await startReview();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  getLearnerDatabase(device, session).run('pragma query_only = on');

  await gradeCard('Good');

  expect(screen.getByText(/That wasn't saved/)).toBeOnTheScreen();
  expect(screen.getByText('el perro')).toBeOnTheScreen();
});

it('counts a card that was forgotten twice once in the summary', async () => {
  await startReview();

  await gradeCard('Again');
  await gradeCard('Again');
  await gradeCard('Good');

  expect(screen.getByLabelText('Remembered: 0/1')).toBeOnTheScreen();
});

it('opens one queue on a double tap, so that no card is graded twice', async () => {
  await renderSignedInApp(await createAccount([{ type: 'cardAdded', cardId: 'perro' }]));

  await doubleTapControl('Start review');
  await gradeCard('Good');
  await pressControl('Finish');

  expect(screen.getByText("Today's plan")).toBeOnTheScreen();
});
