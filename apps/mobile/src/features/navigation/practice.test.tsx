import { findItem, getHeadword, listLessons } from '@coach/content';
import { listSkillTasks } from '@coach/content/skills';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
  createAccount,
  getLearnerDatabase,
  openRoute,
  pressControl,
  renderSignedInApp,
  reopenScreen,
  typeText,
} from '../../../test/app';
import { setUpServer } from '../../../test/server';

setUpServer();
afterEach(() => jest.useRealTimers());

describe('the arcade', () => {
  const { itemIds } = listLessons('A1')[0];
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
});

describe('writing', () => {
  const href = `/skills/task/${listSkillTasks('A1').find(({ type }) => type === 'writing').id}`;

  async function typeDraft(text) {
    const device = await renderSignedInApp(await createAccount());
    await openRoute(href);
    await typeText('Your text', text);
    return device;
  }

  it('keeps a draft that is over the limit, and says why it cannot be sent', async () => {
    const device = await typeDraft('a'.repeat(10_001));

    await reopenScreen(device, href);

    expect(await screen.findByText(/10001 characters, and the limit is 10000/)).toBeOnTheScreen();
  });

  it('applies the fix of a tapped match', async () => {
    await typeDraft('Mi casa es bonito.');
    await pressControl('Check my writing');

    fireEvent.press(await screen.findByText('bonito'));
    await pressControl('Apply the fix');

    expect(screen.getByText('Mi casa es bonita.')).toBeOnTheScreen();
  });
});

describe('the coach button', () => {
  it('opens a quiz on what the screen shows', async () => {
    await renderSignedInApp(await createAccount());
    await openRoute('/item/perro');

    await pressControl('Ask the coach');
    await pressControl('Quiz me');
    await pressControl('el perro');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

describe('my mistakes', () => {
  it('announces the answer that resolves a pattern', async () => {
    const mistake = {
      type: 'mistakeMade',
      pattern: 'gustar',
      text: 'Me gusta los gatos.',
      correctedText: 'Me gustan los gatos.',
    };
    const earlierAnswers = Array(4).fill({
      type: 'patternAnsweredCorrectly',
      pattern: 'gustar',
      localDate: '2027-02-28',
    });
    const session = await createAccount([mistake, ...earlierAnswers]);
    const device = await renderSignedInApp(session);
    await openRoute('/mistakes/gustar');
    await pressControl('Practise this');
    const [{ json }] = getLearnerDatabase(device, session).query("select json from store_rows where row_id = 'quiz'");

    await pressControl(JSON.parse(json)[0].answer);

    expect(screen.getByText('Resolved: Verbs like gustar. Well done!')).toBeOnTheScreen();
  });
});
