import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createSmtpSender } from '@chef-hire/server/adapters/smtp-sender';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

const mailFrom = 'Chef Hire <hello@test.example>';
const MAIL = { to: 'pat@test.example', subject: 'Your Phở', text: '<b>Pie</b>' };

/** Offers STARTTLS, with a self-signed certificate, only if `options` set `disabledCommands` to none. */
async function startSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries: object[] = [];
  const recipients: string[] = [];
  const logins: object[] = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, session, callback) {
      logins.push({ username, password, isEncrypted: session.secure });
      callback(null, { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      recipients.push(address);
      callback();
    },
    async onData(stream, _session, callback) {
      const { from, subject, text, html } = await simpleParser(stream);
      deliveries.push({ from: from?.value[0].address, subject, text: text?.trim(), html });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate resets the connection.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  return {
    host: `127.0.0.1:${(listener.address() as AddressInfo).port}`,
    deliveries,
    recipients,
    logins,
  };
}

test('mail is delivered as plain text', async () => {
  const { host, deliveries, recipients } = await startSmtpServer();

  await createSmtpSender({ smtpUrl: `smtp://${host}`, mailFrom }).sendMail(MAIL);

  expect(recipients).toEqual([MAIL.to]);
  expect(deliveries).toEqual([
    { from: 'hello@test.example', subject: 'Your Phở', text: '<b>Pie</b>', html: false },
  ]);
});

test('a list of addresses is rejected', async () => {
  const { host, recipients } = await startSmtpServer();
  const sender = createSmtpSender({ smtpUrl: `smtp://${host}`, mailFrom });

  await expect(sender.sendMail({ ...MAIL, to: `${MAIL.to},sam@test.example` })).rejects.toThrow(
    'EENVELOPE',
  );
  expect(recipients).toEqual([]);
});

test('the password is sent after STARTTLS', async () => {
  const { host, logins } = await startSmtpServer({ disabledCommands: [] });
  const smtpUrl = `smtp://user:p%40ss@${host}?tls.rejectUnauthorized=false`;

  await createSmtpSender({ smtpUrl, mailFrom }).sendMail(MAIL);

  expect(logins).toEqual([{ username: 'user', password: 'p@ss', isEncrypted: true }]);
});

test.for(['', '?requireTLS=false', '?ignoreTLS=true'])(
  'the password is not sent to a server without TLS, given the URL options "%s"',
  async (query) => {
    const { host, logins } = await startSmtpServer();
    const sender = createSmtpSender({ smtpUrl: `smtp://user:secret@${host}${query}`, mailFrom });

    await expect(sender.sendMail(MAIL)).rejects.toThrow('ETLS');
    expect(logins).toEqual([]);
  },
);

test('the password is not sent to a server with an untrusted certificate', async () => {
  const { host, logins } = await startSmtpServer({ disabledCommands: [] });
  const sender = createSmtpSender({ smtpUrl: `smtp://user:secret@${host}`, mailFrom });

  await expect(sender.sendMail(MAIL)).rejects.toThrow('certificate');
  expect(logins).toEqual([]);
});

test('a rejection reports the response code without the recipient', async () => {
  const { host } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No such user ${address}`)),
  });
  const sender = createSmtpSender({ smtpUrl: `smtp://${host}`, mailFrom });

  const error = await sender.sendMail(MAIL).catch((rejection) => rejection);

  expect(error.message).toContain('550');
  expect(error.stack).not.toContain(MAIL.to);
});

test('a server that never greets causes a timeout', async () => {
  const { host } = await startSmtpServer({ onConnect: () => undefined });
  const sender = createSmtpSender({ smtpUrl: `smtp://${host}`, mailFrom, timeoutMs: 50 });

  await expect(sender.sendMail(MAIL)).rejects.toThrow('ETIMEDOUT');
});
