// The contract of a PaymentProvider. docs/payment-provider.md says how to run it against your own module.
import { randomUUID } from 'node:crypto';
import {
  APPROVED_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
} from '@chef-hire/dev/stand-ins/fake-payment-provider';
import { loadPaymentProvider } from '@chef-hire/server/adapters/load-payment-provider';
import { expect, test } from 'vitest';

const {
  PROVIDER_TEST_MODULE = 'test/conformance/fake-provider-module.ts',
  PROVIDER_TEST_APPROVED_CARD = APPROVED_CARD_NUMBER,
  PROVIDER_TEST_DECLINED_CARD = DECLINED_CARD_NUMBER,
  PROVIDER_TEST_CURRENCY = 'USD',
} = process.env;

const TOTAL = 4630;
const APPROVED = { status: 'approved' };

const provider = await loadPaymentProvider(PROVIDER_TEST_MODULE);

function createWriteOptions(fields = {}) {
  return { idempotencyKey: randomUUID(), ...fields };
}

function createConfirmOptions(number = PROVIDER_TEST_APPROVED_CARD) {
  return createWriteOptions({
    card: { number, expiryMonth: 12, expiryYear: new Date().getFullYear() + 2, cvc: '123' },
  });
}

async function createPayment(options = createWriteOptions()) {
  return (await provider.createPayment(TOTAL, PROVIDER_TEST_CURRENCY, options)).id;
}

async function createHeldPayment() {
  const id = await createPayment();
  expect(await provider.confirm(id, createConfirmOptions())).toEqual(APPROVED);
  return id;
}

async function createCapturedPayment() {
  const id = await createHeldPayment();
  expect(await provider.capture(id, createWriteOptions())).toEqual(APPROVED);
  return id;
}

test('createPayment moves no money', async () => {
  const id = await createPayment();

  expect(await provider.getPayment(id)).toMatchObject({
    id,
    status: 'created',
    amount: TOTAL,
    refundedAmount: 0,
  });
});

test('createPayment with a repeated key returns the same payment', async () => {
  const options = createWriteOptions();

  expect(await createPayment(options)).toBe(await createPayment(options));
});

test('confirm places a hold', async () => {
  const id = await createHeldPayment();

  expect(await provider.getPayment(id)).toMatchObject({ status: 'held', amount: TOTAL });
});

test('confirm with a repeated key returns the first outcome', async () => {
  const id = await createPayment();
  const options = createConfirmOptions();
  await provider.confirm(id, options);

  expect(await provider.confirm(id, options)).toEqual(APPROVED);
});

test('a declined card is a return value with a reason, and holds nothing', async () => {
  const id = await createPayment();

  const outcome = await provider.confirm(id, createConfirmOptions(PROVIDER_TEST_DECLINED_CARD));

  expect(outcome).toEqual({ status: 'declined', reason: expect.stringMatching(/\w/) });
  expect(await provider.getPayment(id)).toMatchObject({ status: 'declined' });
});

test('no result quotes the card number', async () => {
  const id = await createPayment();

  const outcome = await provider.confirm(id, createConfirmOptions(PROVIDER_TEST_DECLINED_CARD));

  expect(JSON.stringify([outcome, await provider.getPayment(id)])).not.toContain(
    PROVIDER_TEST_DECLINED_CARD,
  );
});

test('capture takes the whole hold', async () => {
  const id = await createCapturedPayment();

  expect(await provider.getPayment(id)).toMatchObject({
    status: 'captured',
    amount: TOTAL,
    refundedAmount: 0,
  });
});

test('capture with a repeated key returns the first outcome', async () => {
  const id = await createHeldPayment();
  const options = createWriteOptions();
  await provider.capture(id, options);

  expect(await provider.capture(id, options)).toEqual(APPROVED);
});

test('refund releases a hold that was never captured', async () => {
  const id = await createHeldPayment();

  expect(await provider.refund(id, createWriteOptions())).toEqual(APPROVED);
  expect(await provider.getPayment(id)).toMatchObject({ status: 'released', refundedAmount: 0 });
});

test('capture of a released hold is declined', async () => {
  const id = await createHeldPayment();
  await provider.refund(id, createWriteOptions());

  expect(await provider.capture(id, createWriteOptions())).toMatchObject({ status: 'declined' });
});

test('partial refunds add up', async () => {
  const id = await createCapturedPayment();

  await provider.refund(id, createWriteOptions({ amount: 840 }));
  await provider.refund(id, createWriteOptions({ amount: 100 }));

  expect(await provider.getPayment(id)).toMatchObject({ status: 'captured', refundedAmount: 940 });
});

test('refund without an amount returns all that remains, and the status stays captured', async () => {
  const id = await createCapturedPayment();
  await provider.refund(id, createWriteOptions({ amount: 840 }));

  await provider.refund(id, createWriteOptions());

  expect(await provider.getPayment(id)).toMatchObject({
    status: 'captured',
    refundedAmount: TOTAL,
  });
});

test('simultaneous refunds with one key move the money once', async () => {
  const id = await createCapturedPayment();
  const options = createWriteOptions({ amount: 840 });

  await Promise.allSettled([provider.refund(id, options), provider.refund(id, options)]);

  expect(await provider.getPayment(id)).toMatchObject({ refundedAmount: 840 });
});

test('a refund above the capture is declined', async () => {
  const id = await createCapturedPayment();

  expect(await provider.refund(id, createWriteOptions({ amount: TOTAL + 1 }))).toMatchObject({
    status: 'declined',
  });
});
