import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.ts';
import { createClient, dependencies, logLines } from '../support/test-server.ts';

const EMAIL = 'mio@example.com';

async function connectSmtpServer(handlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  dependencies.mailer = createSmtpMailer({ ...dependencies.config, SMTP_URL });
  return listener;
}

const requestCode = () => createClient().post('/auth/code').send({ email: EMAIL });
const rejectRecipient = ({ address }, _session, callback) =>
  callback(new Error(`${address} is unavailable`));

it('delivers the sign-in code over SMTP', async () => {
  const messages = [];
  await connectSmtpServer({
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });

  await requestCode();

  expect(messages).toEqual([expect.stringMatching(/sign-in code is \d{6}/)]);
});

it('answers 503 when the SMTP server rejects the mail', async () => {
  await connectSmtpServer({ onRcptTo: rejectRecipient });

  const response = await requestCode();

  expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable']);
});

it('answers 503 when the SMTP server drops the connection', async () => {
  const listener = await connectSmtpServer({});
  listener.prependListener('connection', (socket) => socket.destroy());

  const response = await requestCode();

  expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable']);
});

it('logs an SMTP rejection without the address', async () => {
  await connectSmtpServer({ onRcptTo: rejectRecipient });

  await requestCode();

  expect(logLines.join('')).toContain('[recipient] is unavailable');
});
