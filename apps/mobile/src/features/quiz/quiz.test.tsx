import { screen } from 'expo-router/testing-library';
import { openScreen } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('shows no result when it is opened with no saved questions', async () => {
  await openScreen('/quiz');

  expect(screen.getByRole('heading', { name: 'Spanish Coach' })).toBeOnTheScreen();
});
