import { randomUUID } from 'node:crypto';
import { waitFor } from 'expo-router/testing-library';
import { createAccount, openRoute, pressControl, renderSignedInApp } from '../../../test/app';
import { server, setUpServer } from '../../../test/server';

setUpServer();

it("opens a teacher's file in the share sheet", async () => {
  const { teacher, classId, code } = await server.runCommand('createSchoolClass');
  const session = await createAccount();
  await server.runCommand('callEndpoint', session.token, 'joinClass', { code, displayName: 'Student 1' });
  await server.runCommand('callEndpoint', teacher.token, 'createResource', {
    classId,
    id: randomUUID(),
    title: 'Notes',
    content: { kind: 'file', fileName: 'notes.txt', base64: btoa('Hola') },
  });
  const device = await renderSignedInApp(session);
  await openRoute('/class');

  await pressControl('Resources');
  await pressControl(/Notes/);

  await waitFor(() => expect(device.sharedFiles).toEqual([{ name: 'notes.txt', text: 'Hola' }]));
});
