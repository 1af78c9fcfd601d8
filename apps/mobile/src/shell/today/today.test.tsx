import { findLesson } from '@coach/content';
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

it.each([
  ['lesson', FIRST_LESSON_EVENT],
  ['chapter', FIRST_CHAPTER_EVENT],
])('marks nothing as done after a repeated %s', async (_, event) => {
  await renderSignedInApp(await createAccount([{ ...event, localDate: '2027-02-28' }, event]));

  expect(screen.queryByText('Done')).toBeNull();
});

it("names today's finished lesson after a change of level", async () => {
  await renderSignedInApp(
    await createAccount([FIRST_LESSON_EVENT, { type: 'profileUpdated', changes: { level: 'B1' } }]),
  );

  expect(screen.getByRole('button', { name: findLesson(FIRST_LESSON_EVENT.contentId).title.en })).toHaveTextContent(
    /Done/,
  );
});
