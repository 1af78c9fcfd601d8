import { act, screen } from 'expo-router/testing-library';
import { createAccount, pressControl, renderSignedInApp, restartApp, typeText } from '../../../test/app';
import { server, setUpServer } from '../../../test/server';

setUpServer();
afterEach(() => server.runCommand('setModelFailing', false));

async function sendMessage(text: string) {
  await pressControl('Coach');
  await typeText('Your message', text);
  await pressControl('Send');
}

it('brings a correction into review', async () => {
  await renderSignedInApp(await createAccount());
  await sendMessage('Mi abuela tiene un gata muy gordo.');

  await pressControl('Add to review');
  await pressControl('Today');
  await pressControl('Start review');
  await pressControl('Show answer');

  expect(screen.getByText('Mi abuela tiene una gata muy gorda.')).toBeOnTheScreen();
});

it('shows "Needs connection" offline', async () => {
  const device = await renderSignedInApp(await createAccount());

  act(() => device.setOnline(false));
  await pressControl('Coach');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('keeps a failed message over a restart and sends it again', async () => {
  const device = await renderSignedInApp(await createAccount());
  await server.runCommand('setModelFailing', true);
  await sendMessage('Hola');
  await screen.findByText(/Coach unavailable/);
  await server.runCommand('setModelFailing', false);

  restartApp(device);
  await pressControl('Coach');
  await pressControl('Send again');

  expect(await screen.findByText('¡Muy bien! ¿Y tú?')).toBeOnTheScreen();
});

it('fills the field with a suggested first message', async () => {
  await renderSignedInApp(await createAccount());
  await pressControl('Coach');

  await pressControl('How do I conjugate tener?');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('How do I conjugate tener?');
});
