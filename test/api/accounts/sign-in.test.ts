import { once } from 'node:events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { UNAUTHORIZED_CLOSE_CODE } from '@chef-hire/core/common/live-events';
import { describe, expect, vi } from 'vitest';
import { startIsolatedServer, startPeerServer, test } from '../../support/api-test';
import { openSocket } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';
import { createUser, signInAs } from '../../support/users';
import { dumpDatabase } from './dump-database';
import { createEmailAddress, requestCode, signInWithCode } from './sign-in-steps';

type Guess = { challengeId: string; code: string };

function sendCodeRequest(server: TestServer, contact: string) {
  return server.anonymous.send('POST', '/api/auth/codes', { contact });
}

function sendGuess(server: TestServer, guess: Guess) {
  return server.anonymous.send('POST', '/api/auth/sessions', guess);
}

function sendWrongGuesses(server: TestServer, { challengeId, code }: Guess, guessCount: number) {
  const wrongGuess = { challengeId, code: code === '000000' ? '000001' : '000000' };
  return Promise.all(Array.from({ length: guessCount }, () => sendGuess(server, wrongGuess)));
}

function countComparedGuesses(responses: { body: { code: string } }[]) {
  return responses.filter(({ body }) => body.code === 'wrong_code').length;
}

describe('contacts', () => {
  test.for([
    ['(312) 555-0142', '+13125550142'],
    ['1 312.555.0143', '+13125550143'],
    ['\u202a+1 (312) 555‑0144\u202c', '+13125550144'],
    ['Pat@Example.com ', 'pat@example.com'],
  ])('"%s" and "%s" sign in to one account', async ([typed, normalized], { server }) => {
    const firstProfile = await (await signInWithCode(server, typed)).get('/api/me');
    const secondProfile = await (await signInWithCode(server, normalized)).get('/api/me');

    expect(secondProfile).toMatchObject({ id: firstProfile.id, authId: normalized });
  });

  test.for(['', 'pat', 'pat@example', 'a@test.example,b@test.example', '555-0142', '🍜'])(
    '"%s" is refused with a message on the contact field',
    async (contact, { server }) => {
      expect(await sendCodeRequest(server, contact)).toMatchObject({
        status: 400,
        body: { fields: { contact: expect.stringContaining('Enter') } },
      });
    },
  );

  test.for(['+442079460123', '+18762345678'])(
    'no SMS goes to %s, outside the served countries',
    async (contact, { server }) => {
      const response = await sendCodeRequest(server, contact);

      expect(response.body.fields.contact).toContain("can't text numbers in that country");
      expect(server.messages.map(({ to }) => to)).not.toContain(contact);
    },
  );

  test('an SMS is valid for as long as its code', async ({ server }) => {
    await requestCode(server, '312 555 0150');

    expect(server.messages.at(-1)).toMatchObject({ to: '+13125550150', validitySeconds: 600 });
  });

  test('a phone number in the profile does not sign in to that account', async ({ server }) => {
    const user = await createUser(server, { phone: '+13125550151' });

    const profile = await (await signInWithCode(server, '+13125550151')).get('/api/me');

    expect(profile.id).not.toBe(user.id);
  });

  test('the replies are the same whether or not the account exists', async ({ server }) => {
    async function collectReplies(contact: string) {
      const { status, body } = await sendCodeRequest(server, contact);
      const [refusal] = await sendWrongGuesses(server, await requestCode(server, contact), 1);
      return [status, Object.keys(body), refusal.status, refusal.body];
    }
    const user = await createUser(server);

    expect(await collectReplies(user.contact)).toEqual(await collectReplies(createEmailAddress()));
  });
});

describe('codes', () => {
  test('a code can be typed with spaces', async ({ server }) => {
    const { challengeId, code } = await requestCode(server);

    const response = await sendGuess(server, {
      challengeId,
      code: `${code.slice(0, 3)} ${code.slice(3)} `,
    });

    expect(response.status).toBe(201);
  });

  test.for([
    { ageMs: 10 * MINUTE_MS - 1, expectedStatus: 201 },
    { ageMs: 10 * MINUTE_MS, expectedStatus: 400 },
  ])(
    'a code aged $ageMs ms gets status $expectedStatus',
    async ({ ageMs, expectedStatus }, { server }) => {
      const guess = await requestCode(server);
      server.clock.advanceBy(ageMs);

      expect((await sendGuess(server, guess)).status).toBe(expectedStatus);
    },
  );

  test('a code that is sent twice at once works once', async ({ server }) => {
    const guess = await requestCode(server);

    const responses = await Promise.all([sendGuess(server, guess), sendGuess(server, guess)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  test.for([
    { wrongGuessCount: 4, expectedStatus: 201 },
    { wrongGuessCount: 5, expectedStatus: 400 },
  ])(
    'the right code after $wrongGuessCount wrong guesses gets status $expectedStatus',
    async ({ wrongGuessCount, expectedStatus }, { server }) => {
      const guess = await requestCode(server);
      await sendWrongGuesses(server, guess, wrongGuessCount);

      expect((await sendGuess(server, guess)).status).toBe(expectedStatus);
    },
  );

  test('of 50 guesses at one code at once, 5 are compared', async ({ server }) => {
    const responses = await sendWrongGuesses(server, await requestCode(server), 50);

    expect(countComparedGuesses(responses)).toBe(5);
  });

  test('neither the code nor the token is stored in clear', async ({ server }) => {
    const { token } = await signInWithCode(server);
    const { code } = await requestCode(server);

    const dump = (await dumpDatabase(server)).join('\n');

    for (const secret of [code, token]) {
      expect(dump).not.toContain(`"${secret}"`);
      expect(dump).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });
});

describe('wrong guesses per contact', () => {
  test('of 20 guesses across 4 codes at once, 10 are compared', async ({ server }) => {
    const contact = createEmailAddress();
    const guesses = [];
    for (let index = 0; index < 4; index++) guesses.push(await requestCode(server, contact));

    const responses = await Promise.all(guesses.map((guess) => sendWrongGuesses(server, guess, 5)));

    expect(countComparedGuesses(responses.flat())).toBe(10);
  });

  test.for([
    { elapsedMs: HOUR_MS - 1, expectedStatus: 429 },
    { elapsedMs: HOUR_MS, expectedStatus: 201 },
  ])(
    'a right code $elapsedMs ms after the first of 10 wrong guesses gets status $expectedStatus',
    async ({ elapsedMs, expectedStatus }, { server }) => {
      const contact = createEmailAddress();
      await sendWrongGuesses(server, await requestCode(server, contact), 5);
      server.clock.advanceBy(elapsedMs);
      await server.runSweeps();
      await sendWrongGuesses(server, await requestCode(server, contact), 5);

      const response = await sendGuess(server, await requestCode(server, contact));

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('an existing session survives 10 wrong guesses', async ({ server }) => {
    const user = await createUser(server);
    await sendWrongGuesses(server, await requestCode(server, user.contact), 5);
    await sendWrongGuesses(server, await requestCode(server, user.contact), 5);

    expect((await user.send('GET', '/api/me')).status).toBe(200);
  });
});

describe('code requests', () => {
  test('the sixth request for one contact is refused, however it is written', async () => {
    const server = await startIsolatedServer({ rateLimitMultiplier: 1 });
    for (let index = 0; index < 5; index++) await requestCode(server, 'pat@test.example');

    expect((await sendCodeRequest(server, 'PAT@test.example')).status).toBe(429);
    expect((await sendCodeRequest(server, 'sam@test.example')).status).toBe(201);
  });

  test('the 101st request from one IPv6 /64 network is refused', async ({ server }) => {
    const peer = await startPeerServer(server, {
      rateLimitMultiplier: 1,
      variables: { TRUSTED_PROXIES: '127.0.0.1' },
    });
    const sendRequestFrom = (ipAddress: string) =>
      fetch(`${peer.url}/api/auth/codes`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': ipAddress },
        body: JSON.stringify({ contact: createEmailAddress() }),
      });
    await Promise.all(
      Array.from({ length: 100 }, (_, index) => sendRequestFrom(`2001:db8::${index}`)),
    );

    expect((await sendRequestFrom('2001:db8::ffff:0:0:1')).status).toBe(429);
    expect((await sendRequestFrom('2001:db8:0:1::1')).status).toBe(201);
  });

  test('sign-in says so when mail is down', async ({ server }) => {
    vi.spyOn(server.context.mail, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
    vi.spyOn(server.context.logger, 'error').mockReturnValue();

    expect(await sendCodeRequest(server, createEmailAddress())).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  test('sign-in suggests e-mail when SMS is down', async ({ server }) => {
    vi.spyOn(server.context.sms, 'sendSms').mockRejectedValue(new Error('HTTP 500'));
    vi.spyOn(server.context.logger, 'error').mockReturnValue();

    expect(await sendCodeRequest(server, '312 555 0160')).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('Use your e-mail address') },
    });
  });

  test('a deployment without SMS offers e-mail alone', async ({ server }) => {
    const peer = await startPeerServer(server, { sms: null });

    expect((await sendCodeRequest(peer, '312 555 0161')).body.fields).toEqual({
      contact: 'Use your e-mail address to sign in.',
    });
    expect((await sendCodeRequest(peer, createEmailAddress())).status).toBe(201);
  });
});

describe('sessions', () => {
  test.for([
    { ageMs: 30 * DAY_MS - 1, expectedStatus: 200 },
    { ageMs: 30 * DAY_MS, expectedStatus: 401 },
  ])(
    'a session aged $ageMs ms gets status $expectedStatus',
    async ({ ageMs, expectedStatus }, { server }) => {
      const user = await signInWithCode(server);
      server.clock.advanceBy(ageMs);

      expect((await user.send('GET', '/api/me')).status).toBe(expectedStatus);
    },
  );

  test('signing out revokes only the current session', async ({ server }) => {
    const phone = await createUser(server);
    const laptop = await signInAs(server, phone.id);

    await phone.delete('/api/auth/sessions/current');

    expect((await phone.send('GET', '/api/me')).status).toBe(401);
    expect((await laptop.send('GET', '/api/me')).status).toBe(200);
  });

  test("signing out closes the session's socket", async ({ server }) => {
    const user = await createUser(server);
    const { socket } = await openSocket(server.url, user.token);
    const closing = once(socket, 'close');

    await user.delete('/api/auth/sessions/current');

    expect((await closing)[0]).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('the sweep deletes expired codes and sessions and keeps the others', async ({ server }) => {
    await signInWithCode(server);
    server.clock.advanceBy(31 * DAY_MS);
    await signInWithCode(server);

    await server.runSweeps();

    expect(await server.db.selectFrom('sessions').select('id').execute()).toHaveLength(1);
    expect(await server.db.selectFrom('signInChallenges').select('id').execute()).toHaveLength(1);
  });
});
