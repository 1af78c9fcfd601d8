import { act, screen, waitFor } from 'expo-router/testing-library';
import { createAccount, createEmail } from '@test/accounts';
import { openRoute, pressControl, renderApp, renderSignedInApp, restartApp, typeText } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { answerProfileSteps, gradeCard, signInWithCode } from '@test/flows';
import { createApi, server, setUpServer } from '@test/server';

setUpServer();

it('acceptance check 1: new account', async () => {
  renderApp(createTestDevice());

  await pressControl('Get started');
  await answerProfileSteps();
  await signInWithCode(createEmail());

  expect(await screen.findByLabelText('Day streak: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 0')).toBeOnTheScreen();
  expect(screen.getByText('No cards due')).toBeOnTheScreen();
});

it('acceptance check 2: review grading', async () => {
  const session = await createAccount();
  await renderSignedInApp(session);
  await openRoute('/item/perro');
  await pressControl('Add to review');
  await pressControl('Back');

  await pressControl('Start review');
  await gradeCard('Good');

  await waitFor(async () => {
    expect(await server.commands.listCards(session.userId)).toMatchObject([{ id: 'perro', due: '2027-03-04' }]);
  });
});

it('acceptance check 3: interaction quota', async () => {
  const session = await createAccount();
  await server.commands.insertCharge(session.userId, 'interactions', 30);
  await renderSignedInApp(session);

  await pressControl('Coach');
  await typeText('Your message', 'Hola');
  await pressControl('Send');

  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  expect(await createApi(session).listChatExchanges()).toMatchObject({
    exchanges: [],
  });
});

it('acceptance check 5: extra minutes carry over', async () => {
  const session = await createAccount();
  await server.commands.insertCharge(session.userId, 'liveSeconds', 180);
  await renderSignedInApp(session);
  await openRoute('/plans');
  await pressControl(/^Buy 10 minutes/);
  await screen.findByText('Extra minutes: 10:00');

  await server.commands.advanceDays(31);

  expect(await createApi(session).getEntitlements()).toMatchObject({
    extraLiveSeconds: 600,
    quotas: { liveSeconds: { used: 0, resetDate: '2027-05-01' } },
  });
});

it('acceptance check 8: offline review', async () => {
  const session = await createAccount([
    { type: 'cardAdded', cardId: 'perro', localDate: '2027-02-27' },
    { type: 'cardAdded', cardId: 'casa', localDate: '2027-02-28' },
  ]);
  const device = await renderSignedInApp(session);
  act(() => device.setOnline(false));
  await pressControl('Start review');
  await gradeCard('Hard');
  await gradeCard('Easy');
  await screen.findByText('Review finished');
  restartApp(device);
  await screen.findByText('2 cards reviewed');

  act(() => device.setOnline(true));

  await waitFor(async () => {
    expect(await server.commands.listCards(session.userId)).toMatchObject([
      { id: 'perro', intervalDays: 2 },
      { id: 'casa', intervalDays: 4 },
    ]);
  });
});

it('acceptance check 9: streak reset', async () => {
  const dates = ['2027-02-25', '2027-02-26', '2027-02-27', '2027-02-28', '2027-03-01'];
  const session = await createAccount(
    dates.map((localDate) => ({ type: 'activityFinished', kind: 'review', localDate })),
  );
  const device = await renderSignedInApp(session);
  await screen.findByLabelText('Day streak: 5');

  device.setTime('2027-03-03T08:00:00Z');
  restartApp(device);

  expect(await screen.findByLabelText('Day streak: 0')).toBeOnTheScreen();
});

it('acceptance check 11: language switch', async () => {
  await renderSignedInApp(await createAccount());
  await pressControl('You');
  await pressControl('Settings');

  await pressControl(/App language/);
  await pressControl('Português');

  expect(await screen.findByRole('heading', { name: 'Configurações' })).toBeOnTheScreen();
  await pressControl('Voltar');
  expect(screen.getAllByLabelText(/^(Hoje|Biblioteca|Prática|Tutor|Você)$/)).toHaveLength(5);
});
