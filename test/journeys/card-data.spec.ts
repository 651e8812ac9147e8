import { dumpDatabase } from '../api/accounts/dump-database';
import { APPROVED_CARD, createParties, DECLINED_CARD, makeMoves } from '../support/engagements';
import {
  addMeal,
  fillCard,
  getPayButton,
  goToCheckout,
  openCart,
  payByCard,
  readBrowserStorage,
} from './steps/customer-steps';
import { expectStatus } from './steps/tracking-steps';
import { expect, test } from './support/journey-test';

const logLines: string[] = [];

test.use({
  serverOptions: {
    variables: { LOG_LEVEL: 'debug' },
    logDestination: { write: (line) => logLines.push(line) },
  },
});

test("after a paid order, the database, the logs and the browser's storage hold no card number", async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen, chef } = await createParties(server);
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  await addMeal(page, 'Mapo tofu');
  await openCart(page);
  await goToCheckout(page);
  await fillCard(page, DECLINED_CARD);
  await getPayButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  const orderId = await payByCard(page);
  await makeMoves(server, chef, orderId, ['accept', 'prepare', 'pick_up', 'deliver']);
  await expectStatus(page, 'Delivered');

  // Each source must hold a trace of the payment, or finding no number in it would prove nothing.
  await expect.poll(() => readBrowserStorage(page)).toContain('cardLastDigits');
  const databaseDump = (await dumpDatabase(server)).join('\n');
  expect(databaseDump).toContain('card_last_digits');
  const log = logLines.join('');
  expect(log).toContain('/payment');

  for (const text of [await readBrowserStorage(page), databaseDump, log]) {
    const textWithoutSeparators = text.replaceAll(/[ -]/g, '');
    expect(textWithoutSeparators).not.toContain(APPROVED_CARD.number);
    expect(textWithoutSeparators).not.toContain(DECLINED_CARD.number);
  }
});
