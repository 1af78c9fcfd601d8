import { endpoints } from '@coach/contract';
import { createResponseLosingDevice } from '@test/createTestDevice';
import { openRoute, openScreen, pressControl, renderSignedInApp, reopenScreen, typeText } from '@test/app';
import { createApi, setUpServer } from '@test/server';
import { listSkillTasks } from '@coach/content/skills';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';

setUpServer();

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

it('marks the edited text after a lost response, and charges one task', async () => {
  const session = await createAccount();
  await openScreen(href, session, createResponseLosingDevice(endpoints.submitWriting.path));
  await typeText('Your text', 'Mi casa es bonita.');
  await pressControl('Check my writing');
  await screen.findByRole('button', { name: 'Check my writing', busy: false });

  await typeText('Your text', 'Mi piso es grande.');
  await pressControl('Check my writing');

  expect(await screen.findByText('Mi piso es grande.')).toBeOnTheScreen();
  expect((await createApi(session).getEntitlements()).quotas.skillTasks.used).toBe(1);
});
