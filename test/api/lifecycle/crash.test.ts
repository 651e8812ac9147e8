import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { expect, onTestFinished, test } from 'vitest';
import { startChildProcess } from '../../faults/child-process';
import { startFaultyProvider } from '../../faults/faulty-provider';
import { createApiClient } from '../../support/api-client';
import { startIsolatedServer } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';

test('when the provider approves and the server dies before saving, another server releases the hold', async () => {
  const gateway = await startFaultyProvider({
    chooseFault: (method) => (method === 'confirm' ? 'kill_after' : null),
    killCaller: () => killedServer.kill(),
  });
  onTestFinished(gateway.stop);
  const server = await startIsolatedServer({ payments: gateway.provider });
  const killedServer = await startChildProcess('server-process.ts', [
    'killed',
    server.databaseUrl,
    gateway.url,
    server.clock.now().getTime(),
  ]);
  onTestFinished(killedServer.kill);
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);

  await expect(
    sendPayment(createApiClient(killedServer.url, parties.customer.token), draft),
  ).rejects.toThrow('fetch failed');
  server.clock.advanceBy(2 * MINUTE_MS);
  await server.runSweeps();

  expect(await parties.customer.get(`/api/engagements/${draft.id}`)).toMatchObject({
    status: 'draft',
    payment: null,
  });
  expect(await listProviderPayments(server, draft.id)).toMatchObject([{ status: 'released' }]);
});
