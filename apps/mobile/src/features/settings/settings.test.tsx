import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, openScreen, pressControl, typeText } from '@test/app';
import { recordCapsuleAnswer } from '@test/flows';
import { ONE_PIXEL_PNG } from '@test/images';
import { createApi, setUpServer } from '@test/server';

setUpServer();

it("exports the server's rows and the phone's recordings", async () => {
  const session = await createAccount();
  const device = await openScreen('/capsule/new', session);
  await typeText('Your answer', 'Hola.');
  await recordCapsuleAnswer(device);
  await openRoute('/settings');

  await pressControl(/^Export everything/);

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(JSON.parse(device.sharedFiles[0].text)).toMatchObject({
    server: { users: [{ email: session.email }] },
    recordings: [{ wavBase64: expect.stringMatching(/^UklGR/) }],
  });
});

it("exports the learner's photos", async () => {
  const session = await createAccount();
  const { id } = await createApi(session).uploadPhoto({ base64: ONE_PIXEL_PNG });
  const device = await openScreen('/settings', session);

  await pressControl(/^Export everything/);

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(JSON.parse(device.sharedFiles[0].text).server.images).toMatchObject([
    { id, dataUrl: expect.stringContaining('data:image/jpeg;base64,') },
  ]);
});

it('exports for Anki a card that had not yet synced', async () => {
  const device = await openScreen('/item/perro');
  await pressControl('Add to review');
  await openRoute('/settings');

  await pressControl(/^Export cards/);

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([{ text: expect.stringContaining('"el perro"\t"dog') }]),
  );
});

it('clears the phone when the account is deleted', async () => {
  const device = await openScreen('/delete-account');

  await pressControl(/^I understand/);
  await pressControl('Delete my account');

  await screen.findByText('Your account has been deleted.');
  expect([...device.databases.keys()]).toEqual(['device.db']);
  expect(device.keychain.getItem('session')).toBeNull();
});
