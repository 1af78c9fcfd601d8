import { findItem, getHeadword, listWordPacks } from '@coach/content';
import { act, screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, pressControl, renderSignedInApp } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();
afterEach(() => jest.useRealTimers());

const { itemIds } = listWordPacks('A1')[0];
const cardEvents = itemIds.map((cardId) => ({ type: 'cardAdded', cardId }));

async function startRoundWithFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await openRoute('/arcade/match');
}

it('sends a learner with too few items to the lessons', async () => {
  await renderSignedInApp(await createAccount());

  await openRoute('/arcade/match');

  expect(screen.getByText('Go to lessons')).toBeOnTheScreen();
});

it('adds a round with the weakest card to the score', async () => {
  const weakestItem = findItem(itemIds.at(-1));
  await renderSignedInApp(
    await createAccount([...cardEvents, { type: 'cardGraded', cardId: weakestItem.id, grade: 'again' }]),
  );
  await startRoundWithFakeTimers();

  await pressControl(getHeadword(weakestItem));
  await pressControl(weakestItem.en);
  act(() => jest.advanceTimersByTime(60_000));
  await pressControl('Back');

  expect(screen.getByLabelText('Score: 15')).toBeOnTheScreen();
});

it('stops the timer while another screen covers the round', async () => {
  await renderSignedInApp(await createAccount(cardEvents));
  await startRoundWithFakeTimers();
  await openRoute('/score');

  act(() => jest.advanceTimersByTime(60_000));
  await pressControl('Back');

  expect(screen.getByRole('progressbar', { name: 'Word match' })).toHaveAccessibilityValue({ now: 100 });
});
