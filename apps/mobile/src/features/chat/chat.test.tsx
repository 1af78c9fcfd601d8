import { createApiClient, endpoints } from '@coach/contract';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { pressControl, renderSignedInApp, restartApp, typeText } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { ONE_PIXEL_PNG } from '@test/images';
import { server, setUpServer } from '@test/server';
import { readDocument, writeDocument } from '@/store/documents';
import { openLearnerStore } from '@/store/openStores';

setUpServer();
afterEach(() => server.commands.setModelFailing(false));

async function sendMessage(text: string) {
  await pressControl('Coach');
  await typeText('Your message', text);
  await pressControl('Send');
}

it('brings a correction into review', async () => {
  await renderSignedInApp(await createAccount());
  await sendMessage('Mi abuela tiene un gata muy gordo.');

  await pressControl('Add “Mi abuela tiene una gata muy gorda.” to review');
  await pressControl('Today');
  await pressControl('Start review');
  await pressControl('Show answer');

  expect(screen.getByText('Mi abuela tiene una gata muy gorda.')).toBeOnTheScreen();
});

it('names the word that it adds to review', async () => {
  await renderSignedInApp(await createAccount());
  await sendMessage('Hello, what does monzón mean? Thanks');

  await pressControl('Add “el monzón” to review');

  expect(screen.getByText('“el monzón” is in your review')).toBeOnTheScreen();
});

it('shows both plausible fixes and offers no card for them', async () => {
  await renderSignedInApp(await createAccount());

  await sendMessage('Se llamo Ana.');

  await screen.findByText('Practise this');
  expect(screen.getByText('Se llama / Me llamo')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /to review/ })).toBeNull();
});

it('shows "Needs connection" offline', async () => {
  const device = await renderSignedInApp(await createAccount());

  act(() => device.setOnline(false));
  await pressControl('Coach');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('keeps a failed message over a restart and sends it again', async () => {
  const device = await renderSignedInApp(await createAccount());
  await server.commands.setModelFailing(true);
  await sendMessage('Hola');
  await screen.findByText(/Coach unavailable/);
  await server.commands.setModelFailing(false);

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

it('keeps a reply for reading offline without asking for the history again', async () => {
  const device = createTestDevice();
  const fetch = jest.spyOn(device, 'fetch');
  await renderSignedInApp(await createAccount(), device);
  await pressControl('Coach');
  await pressControl('How do I conjugate tener?');
  fetch.mockClear();
  await pressControl('Send');
  await screen.findByText('Practise this');
  act(() => device.setOnline(false));

  restartApp(device);
  await pressControl('Coach');

  expect(screen.getByText('¡Muy bien! ¿Y tú?')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalledWith(`${server.url}/chat`, expect.objectContaining({ method: 'GET' }));
});

it('keeps text that was typed while a photo was uploading', async () => {
  let resolvePhoto;
  const pickPhoto = () => new Promise((resolve) => (resolvePhoto = resolve));
  await renderSignedInApp(await createAccount(), createTestDevice({ pickPhoto }));
  await pressControl('Coach');
  await pressControl('Add a photo');
  await pressControl('Take a photo');
  await pressControl('Close');
  await typeText('Your message', '¿Qué es esto?');

  resolvePhoto({ status: 'picked', base64: ONE_PIXEL_PNG });
  await screen.findByText('Photo added. Remove it');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('¿Qué es esto?');
});

it('removes from the outbox a message that was answered while the app was closed', async () => {
  const session = await createAccount();
  const device = createTestDevice();
  const message = { id: device.createId(), text: 'Hola', photoId: null };
  const outboxDocument = { key: 'unsentChatMessages', defaultValue: undefined };
  writeDocument(openLearnerStore(device, session.userId), outboxDocument, [message]);
  await createApiClient({ ...device, token: session.token }).stream(
    endpoints.sendChatMessage,
    { ...message, uiLang: 'en', localDate: '2027-03-01' },
    jest.fn(),
  );
  await renderSignedInApp(session, device);

  await pressControl('Coach');

  await waitFor(() => expect(readDocument(openLearnerStore(device, session.userId), outboxDocument)).toEqual([]));
});

it('shows the support reply with no study action', async () => {
  await renderSignedInApp(await createAccount());

  await sendMessage('Quiero morirme');

  await screen.findByText(/the test helpline/);
  expect(screen.queryByRole('button', { name: /Practise|to review/ })).toBeNull();
});

it("shows the helpline of the phone's region offline", async () => {
  const device = await renderSignedInApp(await createAccount(), createTestDevice({ getRegion: () => 'BR' }));
  act(() => device.setOnline(false));
  await pressControl('Coach');

  await pressControl('Need to talk?');

  expect(screen.getByRole('button', { name: 'Call 188' })).toBeOnTheScreen();
});
