// Each refused request is also sent by a user who is allowed to, which proves that it was valid.
import { describe, expect } from 'vitest';
import { test as apiTest } from '../../support/api-test';
import {
  buildBookingDraft,
  buildOrderDraft,
  placeOrder,
  saveBookingDraft,
  saveOrderDraft,
} from '../../support/engagements';
import type { TestServer } from '../../support/test-server';
import { dumpDatabase } from '../accounts/dump-database';
import { createOutsiders, createOwners, type Outsiders, type Owners } from './access-fixtures';
import { CALLER_REQUESTS } from './caller-requests';
import {
  getOperation,
  listOperations,
  sendRequest,
  type Operation,
  type SampleRequest,
} from './operations';
import { OPERATOR_REQUESTS } from './operator-requests';
import { BODY_RECORD_REQUESTS, PATH_RECORD_REQUESTS } from './owner-requests';
import { PUBLIC_REQUESTS } from './public-requests';

const SUCCESS_STATUSES = [200, 201, 204];

const test = apiTest.extend<{ operations: Operation[]; owners: Owners; outsiders: Outsiders }>({
  operations: [
    async ({ sharedServer }, use) => use(await listOperations(sharedServer)),
    { scope: 'file' },
  ],
  owners: [
    async ({ sharedServer }, use) => use(await createOwners(sharedServer)),
    { scope: 'file' },
  ],
  outsiders: [
    async ({ owners }, use) => {
      const outsiders = await createOutsiders(owners);
      await placeOrder({ customer: outsiders.otherCustomer, kitchen: owners.kitchen });
      await owners.server.waitForJobs();
      await use(outsiders);
    },
    { scope: 'file' },
  ],
});

/** Returns a function that sends `request` as each named client, and checks its status and that no secret leaks. */
function createStatusAssertion({ secrets }: Owners, operation: Operation, request: SampleRequest) {
  return async (clients: Record<string, TestServer['anonymous']>, expectedStatuses: number[]) => {
    for (const [clientName, client] of Object.entries(clients)) {
      const { status, text } = await sendRequest(client, operation, request);
      expect(status, `${clientName} got ${text}`).toBeOneOf(expectedStatuses);
      expect(
        secrets.filter((secret) => text.includes(secret)),
        `secrets shown to ${clientName}`,
      ).toEqual([]);
    }
  };
}

async function expectSuccess(...requestArguments: Parameters<typeof sendRequest>) {
  const { status, text } = await sendRequest(...requestArguments);
  expect(status, text).toBeOneOf(SUCCESS_STATUSES);
}

async function listProductRows(server: TestServer) {
  await server.waitForJobs();
  const rows = await dumpDatabase(server);
  return rows.filter((row) => row.startsWith('public.') && !row.startsWith('public.rate_limits'));
}

test('every operation is in exactly one request table', ({ operations }) => {
  const tables = [
    PUBLIC_REQUESTS,
    CALLER_REQUESTS,
    PATH_RECORD_REQUESTS,
    BODY_RECORD_REQUESTS,
    OPERATOR_REQUESTS,
  ];

  expect(tables.flatMap(Object.keys).sort()).toEqual(
    operations.map(({ operationId }) => operationId).sort(),
  );
});

test('only the public operations, and the route of public photos, are documented without a token', ({
  operations,
}) => {
  const tokenlessOperations = operations.filter(({ security }) => security.length === 0);

  expect(tokenlessOperations.map(({ operationId }) => operationId).sort()).toEqual(
    [...Object.keys(PUBLIC_REQUESTS), 'getPhoto'].sort(),
  );
});

describe('a public operation answers everyone, and shows nothing private', () => {
  test.for(Object.entries(PUBLIC_REQUESTS))(
    '%s',
    async ([operationId, buildRequest], { operations, owners, outsiders }) => {
      const operation = getOperation(operations, operationId);
      const clients = { anonymous: owners.server.anonymous, ...outsiders };

      for (const [clientName, client] of Object.entries(clients)) {
        // A sign-in code works once, so each client gets its own request.
        const expectStatus = createStatusAssertion(owners, operation, await buildRequest(owners));
        await expectStatus({ [clientName]: client }, SUCCESS_STATUSES);
      }
    },
  );
});

describe("an operation on the caller's own account neither shows nor changes anybody else's", () => {
  test.for(Object.entries(CALLER_REQUESTS))(
    '%s',
    async ([operationId, buildRequest], { operations, owners }) => {
      const operation = getOperation(operations, operationId);
      const request = await buildRequest(owners);
      const earlierRows = await listProductRows(owners.server);
      // The operation may change or delete its caller, so these outsiders are not shared.
      const outsiders = Object.values(await createOutsiders(owners));

      const anonymousResponse = await sendRequest(owners.server.anonymous, operation, request);
      const responses = await Promise.all(
        outsiders.map((outsider) => sendRequest(outsider, operation, request)),
      );

      const laterRows = new Set(await listProductRows(owners.server));
      const shownText = responses.map(({ text }) => text).join('\n');
      expect(anonymousResponse.status).toBe(401);
      expect(responses).toContainEqual(
        expect.objectContaining({ status: expect.toBeOneOf(SUCCESS_STATUSES) }),
      );
      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      expect(owners.secrets.filter((secret) => shownText.includes(secret))).toEqual([]);
      expect(earlierRows.filter((row) => !laterRows.has(row))).toEqual([]);
    },
  );
});

describe("somebody else's record in the path is not found", () => {
  test.for(Object.entries(PATH_RECORD_REQUESTS))(
    '%s',
    async ([operationId, buildRequest], { operations, owners, outsiders }) => {
      const operation = getOperation(operations, operationId);
      const request = await buildRequest(owners);
      const expectStatus = createStatusAssertion(owners, operation, request);

      await expectStatus({ anonymous: owners.server.anonymous }, [
        operation.security.length > 0 ? 401 : 404,
      ]);
      await expectStatus(outsiders, [404]);
      await expectSuccess(request.owner, operation, request);
    },
  );
});

describe("somebody else's record in the body is refused", () => {
  test.for(Object.entries(BODY_RECORD_REQUESTS))(
    '%s',
    async ([operationId, buildRequest], { operations, owners, outsiders }) => {
      const operation = getOperation(operations, operationId);
      const request = await buildRequest(owners);
      const expectStatus = createStatusAssertion(owners, operation, request);

      await expectStatus({ anonymous: owners.server.anonymous }, [401]);
      await expectStatus(outsiders, [400, 404, 409]);
      await expectSuccess(request.owner, operation, request);
    },
  );
});

describe("an operator's operation is forbidden to everyone else, the parties included", () => {
  test.for(Object.entries(OPERATOR_REQUESTS))(
    '%s',
    async ([operationId, buildRequest], { operations, owners, outsiders }) => {
      const { server, customer, chef, courier, operator } = owners;
      const operation = getOperation(operations, operationId);
      const request = await buildRequest(owners);
      const expectStatus = createStatusAssertion(owners, operation, request);

      await expectStatus({ anonymous: server.anonymous }, [401]);
      await expectStatus({ ...outsiders, customer, chef, courier }, [403]);
      await expectSuccess(operator, operation, request);
    },
  );
});

test.for<SampleRequest & { operationId: string }>([
  { operationId: 'listEngagements', query: { role: 'chef', state: 'active' } },
  { operationId: 'listInboxSection', query: { section: 'new' } },
])(
  "$operationId as a chef lists nobody else's work",
  async ({ operationId, ...request }, { operations, owners, outsiders }) => {
    const expectStatus = createStatusAssertion(
      owners,
      getOperation(operations, operationId),
      request,
    );

    await expectStatus(outsiders, [200]);
  },
);

test.for([
  { path: '/api/orders', saveDraft: saveOrderDraft, buildDraft: buildOrderDraft },
  { path: '/api/bookings', saveDraft: saveBookingDraft, buildDraft: buildBookingDraft },
])(
  "a customer cannot save their own draft over somebody else's in $path",
  async ({ path, saveDraft, buildDraft }, { owners, outsiders }) => {
    const { otherCustomer } = outsiders;
    const fields = { startDate: '2027-02-24' };
    const { id } = await saveDraft(owners, fields);
    const ownDraft = buildDraft({ customer: otherCustomer, kitchen: owners.kitchen }, fields);

    expect(await otherCustomer.send('PUT', `${path}/${id}`, ownDraft)).toMatchObject({
      status: 404,
    });
  },
);
