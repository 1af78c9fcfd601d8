import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './smtp';

const message = { to: 'learner@example.com', subject: 'Code', text: 'Your code is 123456.' };

async function startSmtpServer() {
  const deliveries = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'secret' ? callback(null, { user: username }) : callback(new Error('Invalid password')),
    async onData(stream, { envelope }, callback) {
      deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), data: await text(stream) });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { port: server.server.address().port, deliveries };
}

it('delivers a message over SMTP', async () => {
  const { port, deliveries } = await startSmtpServer();

  await createSmtpMailer({ url: `smtp://coach:secret@127.0.0.1:${port}`, from: 'coach@example.com' }).sendMail(message);

  expect(deliveries).toEqual([{ recipients: [message.to], data: expect.stringContaining(message.text) }]);
});

it('fails when the server refuses the login', async () => {
  const { port } = await startSmtpServer();
  const mailer = createSmtpMailer({ url: `smtp://coach:incorrect@127.0.0.1:${port}`, from: 'coach@example.com' });

  await expect(mailer.sendMail(message)).rejects.toThrow('Invalid login');
});
