import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createParties, makeMoves, placeBooking } from '../support/engagements';
import { createAddress, createCustomer, createUser } from '../support/users';
import { createKitchen } from '../support/kitchens';
import { getVisitRow, selectMorningTime, selectOption, setStepper } from './steps/booking-steps';
import { expectPriceLine, goToCheckout, payByCard } from './steps/customer-steps';
import { confirmAllergies, openTicket, pressMoveButtons } from './steps/partner-steps';
import { expectStatus } from './steps/tracking-steps';
import { expect, test } from './support/journey-test';

async function expectRefusal(page: Page, message: string) {
  await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go to checkout' })).toBeDisabled();
}

test('check 7: 2 hours for 6 guests are estimated as 3 hours and 2 guest fees, and a start 10 hours ahead is refused', async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  await page.getByRole('tab', { name: 'Book this chef' }).click();
  await page.getByRole('link', { name: 'Request a booking' }).click();

  await setStepper(page, 'Hours', 2);
  await setStepper(page, 'Guests', 6);

  await expectPriceLine(page, '3 h × $40.00', '$120.00');
  await expectPriceLine(page, '2 extra guests × $5.00', '$10.00');
  await expectPriceLine(page, 'Total', '$130.00');

  await selectOption(page, 'Saturday, February 13');
  await selectMorningTime(page, '4:00 AM, unavailable');

  await expectRefusal(page, 'A booking must start at least 24 hours from now.');
});

test('series: 8 weeks are booked, the chef confirms, the customer skips one and the first is completed', async ({
  server,
  openCustomerApp,
  openPartnerApp,
  advanceClock,
}) => {
  const { customer, kitchen, chef } = await createParties(server, {
    customer: { allergens: ['peanuts'] },
  });
  const page = await openCustomerApp(customer, `/book/${kitchen.id}`);
  const chefPage = await openPartnerApp(chef, '/orders');

  await test.step('the customer books 8 Sundays', async () => {
    await selectOption(page, 'Meal prep');
    await selectOption(page, 'Sunday, February 21');
    await selectMorningTime(page, '10:00 AM');
    await setStepper(page, 'Guests', 6);
    await setStepper(page, 'Weeks', 8);
    await expectPriceLine(page, '8 visits × $130.00', '$1,040.00');
    await goToCheckout(page);
    await payByCard(page);
    await expectStatus(page, 'Requested');
  });

  await test.step('the chef confirms', async () => {
    await openTicket(chefPage);
    await confirmAllergies(chefPage);
    await pressMoveButtons(chefPage, ['Accept']);
    await expectStatus(page, 'Confirmed');
    await expect(getVisitRow(page, 'Sun, Mar 14')).toContainText(
      'Free to skip before Fri, Mar 12, 9:00 AM',
    );
  });

  await test.step('the customer skips week 5', async () => {
    await page.getByRole('button', { name: 'Skip Sun, Mar 21' }).click();
    await expectPriceLine(page, 'Your refund', '$130.00');
    await page.getByRole('button', { name: 'Skip this visit' }).click();
    await expect(page.getByRole('main').getByText('Refunded $130.00')).toBeVisible();
    await expect(getVisitRow(chefPage, 'Sun, Mar 21')).toContainText('Skipped');
  });

  await test.step('the chef completes the first visit', async () => {
    await advanceClock(Date.parse('2027-02-21T09:30-06:00') - server.clock.now().getTime());
    await chefPage.reload();
    await pressMoveButtons(chefPage, ['Set out', 'Start cooking', 'Finish visit']);
    await expect(getVisitRow(page, 'Sun, Feb 21')).toContainText('Done');
    await expect(getVisitRow(page, 'Sun, Feb 28')).toContainText('Next visit');
  });
});

test('a phone in London books Saturday 7 PM in Los Angeles with a Saturday-only chef', async ({
  server,
  openCustomerApp,
}) => {
  const timeZone = 'America/Los_Angeles';
  const bookingHours = [{ weekday: 6, startMinute: 12 * 60, endMinute: 24 * 60 }];
  const kitchen = await createKitchen(server, {
    timeZone,
    bookingHours,
    serviceRegions: ['US-CA'],
  });
  const customer = await createUser(server);
  await createAddress(server, customer.id, { isDefault: true, region: 'US-CA', timeZone });
  const page = await openCustomerApp(customer, `/book/${kitchen.id}`, {
    timezoneId: 'Europe/London',
  });

  await page.getByRole('button', { name: 'More dates' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(page.getByRole('radio', { name: 'Sunday, March 21, unavailable' })).toBeVisible();
  await selectOption(page, 'Saturday, March 20');
  await expect(page.getByText('Times are Los Angeles time.')).toBeVisible();
  await selectOption(page, '7:00 PM');
  await goToCheckout(page);
  const bookingId = await payByCard(page);

  await expect(getVisitRow(page, 'Sat, Mar 20')).toContainText(
    '7:00 PM – 10:00 PM Los Angeles time',
  );
  const { booking } = await customer.get(`/api/engagements/${bookingId}`);
  expect(booking.visits).toMatchObject([{ startAt: '2027-03-21T02:00:00.000Z' }]);
});

test('the booking form names each thing that it refuses', async ({ server, openCustomerApp }) => {
  const { customer, kitchen } = await createParties(server, {
    kitchen: { daysOff: ['2027-02-22'], minHours: 12 },
  });
  await placeBooking(
    { customer: await createCustomer(server), kitchen },
    { startDate: '2027-02-28' },
  );
  await createAddress(server, customer.id, { label: 'Cabin', region: 'US-WI' });
  const page = await openCustomerApp(customer, `/book/${kitchen.id}?date=2027-02-21`);

  await test.step('no start time', async () => {
    await page.getByRole('button', { name: 'Go to checkout' }).click();
    await expect(page.getByRole('alert').filter({ hasText: 'Choose a start time.' })).toBeVisible();
  });

  await test.step('hours, guests and weeks out of range', async () => {
    await selectOption(page, 'Meal prep');
    await setStepper(page, 'Guests', 1);
    for (const name of ['Increase Hours', 'Decrease Guests', 'Decrease Weeks']) {
      await expect(page.getByRole('button', { name })).toBeDisabled();
    }
  });

  await test.step('a time that is taken', async () => {
    await selectOption(page, 'Sunday, February 28');
    await selectMorningTime(page, '10:00 AM, unavailable');
    await expectRefusal(page, 'The chef is already booked at this time on Sun, Feb 28.');
  });

  await test.step('a day off', async () => {
    await selectOption(page, 'Monday, February 22, unavailable');
    await expectRefusal(page, 'The chef has the day off on Mon, Feb 22.');
  });

  await test.step('a later week that is taken', async () => {
    await selectOption(page, 'Sunday, February 21');
    await expect(page.getByRole('button', { name: 'Go to checkout' })).toBeEnabled();
    await setStepper(page, 'Weeks', 2);
    await expectRefusal(page, 'The chef is already booked at this time on Sun, Feb 28.');
  });

  await test.step('a time that was taken while the form was open', async () => {
    await selectOption(page, 'Dinner');
    await placeBooking({ customer: await createCustomer(server), kitchen });
    await page.getByRole('button', { name: 'Go to checkout' }).click();
    await expectRefusal(page, 'The chef is already booked at this time on Sun, Feb 21.');
  });

  await test.step("a venue outside the chef's regions", async () => {
    await page.getByRole('button', { name: 'Home' }).click();
    await page.getByRole('radio', { name: 'Cabin' }).click();
    await expectRefusal(page, "This address is outside the chef's regions.");
  });
});

test("the date of Discover's filter is selected in the booking form", async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer);
  await page.getByRole('tab', { name: 'Book a chef' }).click();
  await page.getByRole('button', { name: 'Date' }).click();
  await selectOption(page, 'Saturday, February 27');

  await page.getByRole('link', { name: kitchen.displayName }).click();
  await page.getByRole('link', { name: 'Request a booking' }).click();

  await expect(page.getByRole('radio', { name: 'Saturday, February 27' })).toBeChecked();
});

test('the booking form keeps its text and its draft through checkout, Back and a reload', async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer, `/book/${kitchen.id}`);
  const dietaryNote = page.getByRole('textbox', { name: 'Diet and allergies' });
  const menuWish = page.getByRole('textbox', { name: 'Menu wish' });
  await selectOption(page, '8:00 PM');
  await dietaryNote.fill('One guest is vegan');
  await menuWish.fill('Dumplings, please');
  const draftId = await goToCheckout(page);

  await page.goBack();
  await page.reload();

  await expect(dietaryNote).toHaveValue('One guest is vegan');
  await expect(menuWish).toHaveValue('Dumplings, please');
  expect(await goToCheckout(page)).toBe(draftId);
});

test('"Cancel the rest" keeps a visit under 48 hours away, and the calendar file follows', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const { id } = await placeBooking(parties, { startDate: '2027-02-14', repeatWeeks: 3 });
  await makeMoves(server, parties.chef, id, ['accept']);
  const page = await openCustomerApp(parties.customer, `/orders/${id}`);

  await page.getByRole('button', { name: 'Cancel the rest' }).click();
  await page.getByRole('button', { name: 'Cancel 2 visits' }).click();

  await expect(page.getByText('Refunded $260.00')).toBeVisible();
  await expect(getVisitRow(page, 'Sun, Feb 14')).toContainText(
    "Can't be cancelled in the last 48 hours",
  );

  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const download = await pendingDownload;

  const calendar = await readFile(await download.path(), 'utf8');
  expect(calendar.match(/^STATUS:\w+/gm)).toEqual([
    'STATUS:CONFIRMED',
    'STATUS:CANCELLED',
    'STATUS:CANCELLED',
  ]);
});
