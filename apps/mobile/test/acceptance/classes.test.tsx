import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { pressControl, renderSignedInApp } from '@test/app';
import { joinWithCode } from '@test/flows';
import { createApi, server, setUpServer } from '@test/server';

setUpServer();

it('acceptance check 6: wrong class code', async () => {
  await renderSignedInApp(await createAccount());

  await joinWithCode('ZZZZZZ');

  expect(await screen.findByText('Class not found')).toBeOnTheScreen();
});

it('acceptance check 7: joining a class', async () => {
  const { code } = await server.commands.createSchoolClass();
  const session = await createAccount();
  await renderSignedInApp(session);
  await screen.findByText('Advertisement');

  await joinWithCode(code);
  await screen.findByText('Board');
  await pressControl('Back');

  await screen.findByText("Today's plan");
  await waitFor(() => expect(screen.queryByText('Advertisement')).not.toBeOnTheScreen());
  expect(await createApi(session).getEntitlements()).toMatchObject({
    plan: 'class',
    schoolMode: true,
  });
});
