import { endpoints } from '@coach/contract';
import { createResponseLosingDevice } from '@test/createTestDevice';
import { openRoute, openScreen, pressControl, renderSignedInApp, reopenScreen, typeText } from '@test/app';
import { createApi, server, setUpServer } from '@test/server';
import { listSkillTasks } from '@coach/content/skills';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';

setUpServer();
afterEach(() => server.commands.setModelFailing(false));

const href = `/skills/task/${listSkillTasks('A1').find(({ type }) => type === 'writing').id}`;

async function typeDraft(text) {
  const device = await renderSignedInApp(await createAccount());
  await openRoute(href);
  await typeText('Your text', text);
  return device;
}

async function sendShortText() {
  await pressControl('Check my writing');
  await pressControl('Send it anyway');
}

it.each([
  ['Me llamo Tom.', 'Your text is short'],
  ['My name is Tom and I like football.', "This doesn't look like Spanish"],
])('warns before it sends "%s"', async (text, warning) => {
  await typeDraft(text);

  await pressControl('Check my writing');

  expect(screen.getByText(warning)).toBeOnTheScreen();
});

it("shows which of the task's points a text lacks", async () => {
  await typeDraft('Me llamo Tom y tengo quince años.');

  await sendShortText();

  expect(await screen.findAllByText('Not found')).toHaveLength(2);
});

it('asks again for a missing comment, free', async () => {
  const session = await createAccount();
  await openScreen(href, session);
  await typeText('Your text', 'Me llamo Tom.');
  await server.commands.setModelFailing(true);
  await sendShortText();
  await screen.findByText('Ask for the comment again');
  await server.commands.setModelFailing(false);

  await pressControl('Ask for the comment again');

  expect(await screen.findByText('¡Muy bien! ¿Y tú?')).toBeOnTheScreen();
  expect((await createApi(session).getEntitlements()).quotas.skillTasks.used).toBe(1);
});

it('shows the dictation before a listening task can be sent', async () => {
  const { id, questions } = listSkillTasks('A1').find(({ type }) => type === 'listening');
  await openScreen(`/skills/task/${id}`, await createAccount());
  fireEvent.press(await screen.findByText(questions[0].answer));
  fireEvent.press(screen.getByText(questions[1].answer));
  fireEvent.press(screen.getByText(questions[2].answer));

  await pressControl('Next: dictation');

  expect(screen.getByText('Skip it and lose its mark')).toBeOnTheScreen();
});

it('keeps a draft that is over the limit, and says why it cannot be sent', async () => {
  const device = await typeDraft('a'.repeat(10_001));

  await reopenScreen(device, href);

  expect(await screen.findByText(/10001 characters, and the limit is 10000/)).toBeOnTheScreen();
});

it('applies the fix of a tapped match', async () => {
  await typeDraft('Mi casa es bonito.');
  await sendShortText();

  fireEvent.press(await screen.findByText('bonito'));
  await pressControl('Apply the fix');

  expect(screen.getByText('Mi casa es bonita.')).toBeOnTheScreen();
});

it('marks the edited text after a lost response, and charges one task', async () => {
  const session = await createAccount();
  await openScreen(href, session, createResponseLosingDevice(endpoints.submitWriting.path));
  await typeText('Your text', 'Mi casa es bonita.');
  await sendShortText();
  await screen.findByRole('button', { name: 'Check my writing', busy: false });

  await typeText('Your text', 'Mi piso es grande.');
  await sendShortText();

  expect(await screen.findByText('Mi piso es grande.')).toBeOnTheScreen();
  expect((await createApi(session).getEntitlements()).quotas.skillTasks.used).toBe(1);
});
