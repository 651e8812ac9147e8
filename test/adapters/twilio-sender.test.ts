import { createTwilioSender } from '@chef-hire/server/adapters/twilio-sender';
import { expect, onTestFinished, test } from 'vitest';
import { startMockHttpServer } from './mock-http-server';

const SMS = { to: '+13125550142', text: '123456 is your code & more', validitySeconds: 600 };
const QUEUED = { status: 201, body: { sid: 'SM1', status: 'queued' } };
const THROTTLED = { status: 429, body: { code: 20429, message: 'Too Many Requests' } };

/** The mock sends `responses` in order, and leaves any further request unanswered. */
async function startTwilioMock(responses: { status: number; body: object }[], options = {}) {
  const requests: object[] = [];
  const server = await startMockHttpServer();
  onTestFinished(server.stop);
  server.handleRequest.mockImplementation(({ url, headers, body }) => {
    const form = Object.fromEntries(new URLSearchParams(body));
    requests.push({ url, authorization: headers.authorization, form });
    return responses[requests.length - 1] ?? null;
  });

  const sender = createTwilioSender({
    accountSid: 'AC1',
    authToken: 'secret',
    from: '+13125550100',
    baseUrl: server.url,
    ...options,
  });
  return { sender, requests };
}

test('a message is a form POST with Basic authentication and a validity period', async () => {
  const { sender, requests } = await startTwilioMock([QUEUED]);

  await sender.sendSms(SMS);

  expect(requests).toEqual([
    {
      url: '/2010-04-01/Accounts/AC1/Messages.json',
      authorization: 'Basic QUMxOnNlY3JldA==',
      form: { From: '+13125550100', To: SMS.to, Body: SMS.text, ValidityPeriod: '600' },
    },
  ]);
});

test('a messaging service can be the sender', async () => {
  const serviceSid = `MG${'0'.repeat(32)}`;
  const { sender, requests } = await startTwilioMock([QUEUED], { from: serviceSid });

  await sender.sendSms(SMS);

  expect(requests).toMatchObject([{ form: { MessagingServiceSid: serviceSid } }]);
});

test('a 429 is retried', async () => {
  const { sender, requests } = await startTwilioMock([THROTTLED, QUEUED]);

  await sender.sendSms(SMS);

  expect(requests).toHaveLength(2);
});

test('a 500 is not retried, because the message may have been sent', async () => {
  const { sender, requests } = await startTwilioMock([{ status: 500, body: {} }, QUEUED]);

  await expect(sender.sendSms(SMS)).rejects.toThrow('HTTP 500');
  expect(requests).toHaveLength(1);
});

test('a rejection reports the error code without the recipient', async () => {
  const body = { code: 21211, message: `The 'To' number ${SMS.to} is not valid.` };
  const { sender } = await startTwilioMock([{ status: 400, body }]);

  await expect(sender.sendSms(SMS)).rejects.toThrow(
    new Error('Twilio returned HTTP 400 with error code 21211'),
  );
});

test('an unanswered request causes a timeout', async () => {
  const { sender } = await startTwilioMock([], { timeoutMs: 50 });

  await expect(sender.sendSms(SMS)).rejects.toMatchObject({ name: 'TimeoutError' });
});
