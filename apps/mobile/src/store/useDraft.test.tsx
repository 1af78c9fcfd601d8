import { fireEvent, screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { emitAppState, getLearnerDatabase, openScreen, typeText } from '@test/app';
import { setUpServer } from '@test/server';
import { openLearnerStore } from './openStores';

setUpServer();

it('runs no SQL for a keystroke', async () => {
  const session = await createAccount();
  const database = getLearnerDatabase(await openScreen('/capsule/new', session), session);
  await typeText('Your answer', 'H');
  const field = await screen.findByLabelText('Your answer');
  const spies = [jest.spyOn(database, 'run'), jest.spyOn(database, 'query')];

  fireEvent.changeText(field, 'Ho');

  expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

it('saves a draft when the app leaves the foreground', async () => {
  const session = await createAccount();
  const device = await openScreen('/capsule/new', session);
  await typeText('Your answer', 'Hola');

  await emitAppState('background');

  expect(openLearnerStore(device, session.userId).tables.getValue('capsuleDraft')).toMatchObject({ text: 'Hola' });
});
