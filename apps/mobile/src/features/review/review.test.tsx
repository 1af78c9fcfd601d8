import { screen } from 'expo-router/testing-library';
import { listItems } from '@coach/content';
import { createAccount } from '@test/accounts';
import {
  doubleTapControl,
  emitAppState,
  restartApp,
  typeText,
  getLearnerDatabase,
  pressControl,
  renderSignedInApp,
} from '@test/app';
import { gradeCard } from '@test/flows';
import { setUpServer } from '@test/server';

setUpServer();
afterEach(() => jest.restoreAllMocks());

const BANK_CARD = {
  type: 'cardAdded',
  cardId: 'word:el banco',
  ownCard: { source: 'word', es: 'el banco', prompt: 'bank' },
};

const MATURE_CARD_DRAFTS = [
  { type: 'cardAdded', cardId: 'perro', localDate: '2020-01-01' },
  { type: 'cardGraded', cardId: 'perro', grade: 'good', localDate: '2020-01-01' },
  { type: 'cardGraded', cardId: 'perro', grade: 'good', localDate: '2020-01-04' },
];
const createCardDrafts = (count) =>
  listItems('A1')
    .slice(0, count)
    .map(({ id }) => ({ type: 'cardAdded', cardId: id }));

async function gradeCards(count) {
  for (let index = 0; index < count; index++) await gradeCard('Good');
}

async function startReview(eventDrafts = [{ type: 'cardAdded', cardId: 'perro' }]) {
  const session = await createAccount(eventDrafts);
  const device = await renderSignedInApp(session);
  await pressControl('Start review');
  return { device, session };
}

function resumeAppAt(device, time: string) {
  device.setTime(time);
  return emitAppState('active');
}

it('shows the interval on each grade', async () => {
  await startReview();

  await pressControl('Show answer');

  expect(screen.getAllByText(/^\d days?$/).map(({ props }) => props.children)).toEqual([
    '1 day',
    '2 days',
    '3 days',
    '4 days',
  ]);
});

it('repeats a forgotten card without changing its schedule', async () => {
  const { device } = await startReview();
  await gradeCard('Again');

  await gradeCard('Good');
  await pressControl('Finish');
  await resumeAppAt(device, '2027-03-02T00:01:00Z');

  expect(screen.getByText('1 card due')).toBeOnTheScreen();
});

it('makes a card due again when its grade is undone', async () => {
  await startReview();
  await gradeCard('Easy');

  await pressControl('Undo last grade');
  await pressControl('Back');

  expect(screen.getByText('1 card due')).toBeOnTheScreen();
});

it('stays on the card and says so when the grade cannot be saved', async () => {
  const { device, session } = await startReview();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  getLearnerDatabase(device, session).run('pragma query_only = on');

  await gradeCard('Good');

  expect(screen.getByText(/That wasn't saved/)).toBeOnTheScreen();
  expect(screen.getByText('el perro')).toBeOnTheScreen();
});

it('counts a card that was forgotten twice once in the summary', async () => {
  await startReview();

  await gradeCard('Again');
  await gradeCard('Again');
  await gradeCard('Good');

  expect(screen.getByLabelText('Remembered: 0/1')).toBeOnTheScreen();
});

it('does not grade a card on a double tap of "Show answer"', async () => {
  await startReview();

  await doubleTapControl('Show answer', /^Good/);

  expect(screen.getByRole('button', { name: /^Good/ })).toBeOnTheScreen();
});

it("finishes the day's round across a restart", async () => {
  const { device } = await startReview(createCardDrafts(25));
  await gradeCards(19);

  restartApp(device);
  await pressControl('Start review');
  await gradeCard('Good');
  await pressControl('Finish');

  expect(screen.getByRole('button', { name: /20 cards reviewed/ })).toHaveTextContent(/Done/);
});

it("reopens the day's round when its only grade is undone", async () => {
  await startReview();
  await gradeCard('Good');

  await pressControl('Undo last grade');
  await pressControl('Back');

  expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
});

it('shows a card that a wrong clock added in the future', async () => {
  await renderSignedInApp(await createAccount([{ type: 'cardAdded', cardId: 'perro', localDate: '2030-01-01' }]));

  expect(screen.getByText('1 card due')).toBeOnTheScreen();
});

it('removes a card', async () => {
  await startReview();

  await pressControl('This card');
  await pressControl('Remove from review');
  await pressControl('Remove the card');

  expect(screen.getByText('No cards due')).toBeOnTheScreen();
});

it('checks what was typed into the gap of a mature card', async () => {
  await startReview(MATURE_CARD_DRAFTS);

  await typeText('Your answer', 'perro');
  await pressControl('Check');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

it('discards the typed answer when an undo returns to an empty gap', async () => {
  await startReview([...MATURE_CARD_DRAFTS, BANK_CARD]);
  await typeText('Your answer', 'perro');
  await pressControl('Check');
  await pressControl(/^Good/);
  await pressControl('Show answer');

  await pressControl('Undo last grade');

  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});

it('edits an own card', async () => {
  await startReview([BANK_CARD]);

  await pressControl('This card');
  await typeText('Meaning', 'bench');
  await pressControl('Save card');

  expect(screen.getByText('bench')).toBeOnTheScreen();
});

it('runs no card query for the covered Today screen on a grade', async () => {
  const { device, session } = await startReview(createCardDrafts(2));
  const query = jest.spyOn(getLearnerDatabase(device, session), 'query');

  await gradeCard('Good');

  expect(query).not.toHaveBeenCalledWith(expect.stringContaining('count(*)'), expect.anything());
});

it.each([
  [['2027-02-01'], 'How do you say this in Spanish?'],
  [['2027-02-01', '2027-02-04'], 'Fill the gap'],
])('after Good on %j, asks "%s"', async (dates, expected) => {
  const gradeDrafts = dates.map((localDate) => ({ type: 'cardGraded', cardId: 'perro', grade: 'good', localDate }));

  await startReview([{ type: 'cardAdded', cardId: 'perro' }, ...gradeDrafts]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
