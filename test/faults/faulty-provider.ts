import { setTimeout as sleep } from 'node:timers/promises';
import { FakePaymentProvider } from '@chef-hire/dev/stand-ins/fake-payment-provider';
import type { PaymentProvider } from '@chef-hire/server/ports/payment-provider';
import Fastify from 'fastify';

/** On the suite's fast clock, this is longer than a payment attempt may stay pending. */
export const LATE_DELAY_MS = 2500;

const METHOD_NAMES = ['createPayment', 'confirm', 'capture', 'refund', 'getPayment'];

export type Fault =
  | 'lose_request'
  | 'lose_reply'
  | 'late_request'
  | 'late_reply'
  | 'decline'
  | 'kill_before'
  | 'kill_after';

interface FaultyProviderOptions {
  chooseFault(method: string): Fault | null;
  /** Kills the server that is making the call. */
  killCaller(serverName: string): Promise<void>;
}

/** Serves the fake provider over HTTP and injects faults around its calls. */
export async function startFaultyProvider({ chooseFault, killCaller }: FaultyProviderOptions) {
  const provider = new FakePaymentProvider();
  const declinedKeys = new Set<string>();
  const http = Fastify({ forceCloseConnections: true });

  /** A gateway gives one key one answer, so only a new key can be declined, and it stays declined. */
  function executeCall(method: string, args, shouldDecline: boolean) {
    const { idempotencyKey } = args.at(-1);
    if (shouldDecline && !provider.ledger.entries.has(idempotencyKey)) {
      declinedKeys.add(idempotencyKey);
    }
    return declinedKeys.has(idempotencyKey)
      ? { status: 'declined', reason: 'Injected failure.' }
      : provider[method](...args);
  }

  http.get('/ledger', () => [...provider.ledger.entries.values()]);
  http.post('/calls', async (request, reply) => {
    const { serverName, method, args } = request.body;
    const fault = chooseFault(method);

    if (fault === 'kill_before') await killCaller(serverName);
    if (fault === 'late_request') {
      void sleep(LATE_DELAY_MS).then(() => executeCall(method, args, false));
    }
    if (fault === 'lose_request' || fault === 'late_request' || fault === 'kill_before') {
      return reply.status(504).send();
    }

    const result = await executeCall(method, args, fault === 'decline');
    if (fault === 'kill_after') await killCaller(serverName);
    if (fault === 'late_reply') await sleep(LATE_DELAY_MS);
    return fault === 'lose_reply' ? reply.status(504).send() : result;
  });

  return {
    provider,
    url: await http.listen({ host: '127.0.0.1', port: 0 }),
    stop: () => http.close(),
  };
}

export function createRemoteProvider(providerUrl: string, serverName: string) {
  async function sendCall(method: string, args: unknown[]) {
    const response = await fetch(`${providerUrl}/calls`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ serverName, method, args }),
    });
    if (!response.ok) throw new Error(`Provider returned ${response.status}`);
    return response.json();
  }
  return Object.fromEntries(
    METHOD_NAMES.map((method) => [method, (...args) => sendCall(method, args)]),
  ) as PaymentProvider;
}
