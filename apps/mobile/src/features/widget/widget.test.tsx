import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, renderSignedInApp } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('gives the widget two weeks of words, each of which opens its item', async () => {
  const { updateWidget } = await renderSignedInApp(await createAccount());
  await waitFor(() => expect(updateWidget).toHaveBeenCalled());
  const lastEntry = updateWidget.mock.lastCall[0].at(-1);

  await openRoute(lastEntry.href);

  expect(lastEntry.date).toBe('2027-03-14');
  expect(screen.getByText(lastEntry.meaning)).toBeOnTheScreen();
});
