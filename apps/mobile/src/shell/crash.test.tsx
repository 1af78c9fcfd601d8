import { screen } from 'expo-router/testing-library';
import { openScreen, pressControl } from '@test/app';
import { setUpServer } from '@test/server';

jest.mock('@/features/rewards/ScoreScreen', () => ({
  ScoreScreen() {
    throw new Error('The screen failed to render');
  },
}));

setUpServer();

it('returns to Today from a screen that has crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await openScreen('/score');
  await screen.findByRole('button', { name: 'Try again' });

  await pressControl('Back');

  expect(screen.getByText("Today's plan")).toBeOnTheScreen();
});
