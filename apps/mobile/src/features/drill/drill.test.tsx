import { screen } from 'expo-router/testing-library';
import { openScreen, pressControl, typeText } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('diagnoses a drill answer that was typed with the accent row', async () => {
  await openScreen('/drill?infinitive=comer');
  await pressControl('Start drill');

  await typeText('Your answer', 'com');
  await pressControl('í');
  await pressControl('Check');

  expect(screen.getByText('That is the preterite; you need the present.')).toBeOnTheScreen();
  expect(screen.getByText('Nearly')).toBeOnTheScreen();
});
