import { screen } from 'expo-router/testing-library';
import { createAccount, FIRST_LESSON_EVENT, FIRST_CHAPTER_EVENT } from '@test/accounts';
import { openScreen, pressControl, renderSignedInApp, restartApp } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it("celebrates the end of the day's plan once", async () => {
  const device = await renderSignedInApp(await createAccount([FIRST_LESSON_EVENT, FIRST_CHAPTER_EVENT]));
  await screen.findByText('Your streak starts today');
  await pressControl('Continue');

  restartApp(device);

  await screen.findByText(/That's today done/);
  expect(screen.queryByText('Your streak starts today')).toBeNull();
});

it('shows the first lesson on the calendar and as a badge', async () => {
  await openScreen('/rewards', await createAccount([FIRST_LESSON_EVENT]));

  expect(screen.getByLabelText('1 March: practised')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your first lesson: 1 Mar')).toBeOnTheScreen();
});
