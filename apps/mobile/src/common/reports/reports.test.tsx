import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createAccount, createPremiumAccount } from '@test/accounts';
import { openScreen, pressControl, renderSignedInApp, typeText } from '@test/app';
import { server, setUpServer } from '@test/server';
import { startScenario, takeTurn } from '@test/speaking';

setUpServer();

async function sendReport() {
  await pressControl('Report this');
  await pressControl('Send');
}

function expectStoredReport({ userId }, expected) {
  return waitFor(async () =>
    expect(await server.commands.listEvents(userId)).toContainEqual(
      expect.objectContaining({ type: 'outputReported', ...expected }),
    ),
  );
}

it('syncs the report of an ad that was made offline', async () => {
  const session = await createAccount();
  const device = await renderSignedInApp(session);
  await pressControl('Report this');
  act(() => device.setOnline(false));

  await typeText("What's wrong? (optional)", 'Misleading');
  await pressControl('Send');
  act(() => device.setOnline(true));

  await expectStoredReport(session, { source: 'ad', text: expect.stringContaining('Premium'), comment: 'Misleading' });
});

it('reports a chat reply with its corrections', async () => {
  const session = await createPremiumAccount();
  await openScreen('/chat', session);
  await typeText('Your message', 'Tengo un gata.');
  await pressControl('Send');
  await pressControl('Report this');

  await act(async () => fireEvent.press(screen.getByText('Send')));

  await expectStoredReport(session, { source: 'chat', text: expect.stringMatching(/^¡Muy bien! ¿Y tú\?\nuna/) });
});

it('reports a news story', async () => {
  const session = await createPremiumAccount();
  await server.commands.publishSampleNews();
  await openScreen('/news', session);
  await pressControl(/Vuelve el tren/);

  await sendReport();

  await expectStoredReport(session, { source: 'news', text: expect.stringContaining('Vuelve el tren') });
});

it("reports the translation of a coach's turn", async () => {
  const session = await createPremiumAccount();
  await startScenario(session);
  await takeTurn();
  await pressControl('Translate');
  await screen.findByText('Report this');

  await sendReport();

  await expectStoredReport(session, { source: 'translation' });
});

it('pauses a live talk when the report sheet opens', async () => {
  await startScenario(await createPremiumAccount());
  await takeTurn();

  await sendReport();

  expect(await screen.findByText('Resume')).toBeOnTheScreen();
});
