import { screen } from 'expo-router/testing-library';
import { createAccount, FIRST_LESSON_EVENT, FIRST_CHAPTER_EVENT } from '@test/accounts';
import { pressControl, renderSignedInApp } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it("leads to a live talk once the day's plan is done", async () => {
  await renderSignedInApp(await createAccount([FIRST_LESSON_EVENT, FIRST_CHAPTER_EVENT]));
  await pressControl('Continue');

  await pressControl(/^Today's scene/);

  expect(await screen.findByText('Start talking')).toBeOnTheScreen();
});
