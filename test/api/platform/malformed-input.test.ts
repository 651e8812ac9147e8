import { once } from 'node:events';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
  saveOrderDraft,
} from '../../support/engagements';
import { createSchemaArbitrary } from '../../support/schema-arbitrary';
import { openRawSocket } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';
import { createOperator, signInAs } from '../../support/users';

const REQUESTS_PER_OPERATION = Number(process.env.MALFORMED_REQUEST_COUNT ?? 20);

/** One test sends every request, to about 100 operations. */
const TIMEOUT_MS = REQUESTS_PER_OPERATION * 10_000;

async function createRecords(server: TestServer) {
  const parties = await createParties(server);
  const { customer, chef, kitchen } = parties;
  const booking = await makeMoves(server, chef, (await placeBooking(parties)).id, ['accept']);
  const engagements = [
    booking,
    await saveOrderDraft(parties),
    await placeOrder(parties),
    await placeDeliveredOrder(server, parties),
  ];
  return {
    userIds: [customer.id, chef.id, (await createOperator(server)).id],
    recordIds: [
      kitchen.id,
      kitchen.main.id,
      kitchen.main.categoryId,
      customer.addressId,
      ...engagements.map(({ id }) => id),
    ],
  };
}

function createParameterSchema(operation, location: string) {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function buildUrl(pathTemplate: string, pathValues, queryValues) {
  const formatValue = (value) =>
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(formatValue(pathValues?.[name])),
  );
  const query = new URLSearchParams(
    Object.entries(queryValues ?? {})
      .slice(0, 20)
      .map(([name, value]) => [name, formatValue(value)]),
  );
  return `${path}?${query}`;
}

test(
  'no operation answers malformed input with a server error',
  { timeout: TIMEOUT_MS },
  async ({ server }) => {
    const { userIds, recordIds } = await createRecords(server);
    const { paths, components } = await server.anonymous.get('/api/openapi.json');
    const operations = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        path,
        method: method.toUpperCase(),
        ...operation,
      })),
    );
    // Deletions run last, so that the other operations still find their records.
    operations.sort(
      (first, second) => Number(first.method === 'DELETE') - Number(second.method === 'DELETE'),
    );

    const failures = [];
    for (const operation of operations) {
      const clients = await Promise.all(userIds.map((userId) => signInAs(server, userId)));
      const bodySchema = operation.requestBody?.content['application/json']?.schema;
      const schemas = [
        createParameterSchema(operation, 'path'),
        createParameterSchema(operation, 'query'),
        bodySchema ?? {},
      ];
      const requestArbitrary = fc.tuple(
        fc.constantFrom(...clients),
        ...schemas.map((schema) => createSchemaArbitrary(schema, components.schemas, recordIds)),
      );

      for (const [client, pathValues, queryValues, body] of fc.sample(
        requestArbitrary,
        REQUESTS_PER_OPERATION,
      )) {
        const url = buildUrl(operation.path, pathValues, queryValues);
        const { status } = await client.send(
          operation.method,
          url,
          operation.method === 'GET' ? undefined : body,
        );
        if (status >= 500) failures.push({ method: operation.method, url, body, status });
      }
    }
    expect(failures).toEqual([]);
  },
);

test('the socket closes on any malformed first message', async ({ server }) => {
  const message = fc.oneof(
    fc.json(),
    fc.string(),
    fc.uint8Array(),
    fc.constant('x'.repeat(2000)),
    fc.constant('{"type":"authenticate","token":7}'),
  );

  await fc.assert(
    fc.asyncProperty(message, async (firstMessage) => {
      const socket = await openRawSocket(server.url);
      socket.send(firstMessage);
      const [closeCode] = await once(socket, 'close');
      // 1008 is a policy violation, and 1009 a message that is too big.
      expect([1008, 1009]).toContain(closeCode);
    }),
    { numRuns: 40 },
  );
});

test.for([
  {
    description: 'truncated JSON',
    body: '{"contact":',
    contentType: 'application/json',
    expectedStatus: 400,
  },
  { description: 'XML', body: '<contact/>', contentType: 'application/xml', expectedStatus: 415 },
  {
    description: 'a body above 128 kB',
    body: JSON.stringify({ contact: 'x'.repeat(128 * 1024) }),
    contentType: 'application/json',
    expectedStatus: 413,
  },
])(
  '$description gets $expectedStatus in the error shape',
  async ({ body, contentType, expectedStatus }, { server }) => {
    const response = await fetch(`${server.url}/api/auth/codes`, {
      method: 'POST',
      body,
      headers: { 'content-type': contentType },
    });

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({
      code: expect.any(String),
      message: expect.any(String),
      fields: {},
    });
  },
);
