import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { INBOX_PAGE_SIZE } from '@chef-hire/core/engagements/inbox';
import { describe, expect } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { test } from '../../support/api-test';
import {
  createParties,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
  saveOrderDraft,
} from '../../support/engagements';
import { createCourier } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import {
  createConfirmedBooking,
  FIRST_START_AT,
  sendSkip,
  THREE_WEEKS,
} from '../bookings/booking-fixtures';

const WINDOW_START_AT = new Date('2027-02-15T18:00:00.000Z');

async function listEntries(client: ApiClient) {
  return (await client.get('/api/engagements/inbox/entries')).items;
}

function listIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

async function listSectionIds(client: ApiClient, section: string) {
  return listIds((await client.get(`/api/engagements/inbox?section=${section}`)).items);
}

/** An order that is being prepared, and is assigned to a courier. */
async function createAssignedOrder(server: TestServer) {
  const parties = await createParties(server);
  const courier = await createCourier(server, parties.kitchen.id);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare']);
  await parties.chef.put(`/api/orders/${order.id}/courier`, { courierId: courier.courierId });
  return { ...parties, courier, order };
}

describe('sections', () => {
  test('drafts and ended work are left out', async ({ server }) => {
    const parties = await createParties(server);
    await placeDeliveredOrder(server, parties);
    await saveOrderDraft(parties);

    expect(await listEntries(parties.chef)).toEqual([]);
  });

  test.for([
    { actions: [], section: 'new' },
    { actions: ['accept'], section: 'later' },
    { actions: ['accept', 'prepare'], section: 'cooking' },
  ])(
    'an order placed ahead is under $section after $actions',
    async ({ actions, section }, { server }) => {
      const parties = await createParties(server);
      const { id } = await placeOrder(parties, { windowStartAt: WINDOW_START_AT });

      await makeMoves(server, parties.chef, id, actions);

      expect(await listEntries(parties.chef)).toMatchObject([{ id, section }]);
    },
  );

  test.for([
    { minutes: 30, section: 'cooking' },
    { minutes: 31, section: 'later' },
  ])(
    'an order to start in $minutes minutes is under $section',
    async ({ minutes, section }, { server }) => {
      const parties = await createParties(server);
      const { id } = await placeOrder(parties, { windowStartAt: WINDOW_START_AT });
      const { order } = await makeMoves(server, parties.chef, id, ['accept']);

      const leadMinutes = order.prepMinutes + order.travelMinutes + minutes;
      server.clock.setTime(addMilliseconds(WINDOW_START_AT, -leadMinutes * MINUTE_MS));

      expect(await listSectionIds(parties.chef, section)).toEqual([id]);
    },
  );

  test.for([
    { when: 'in 12 hours', leadMs: 12 * HOUR_MS, section: 'cooking' },
    { when: 'in over 12 hours', leadMs: 12 * HOUR_MS + 1, section: 'later' },
  ])('a visit $when is under $section', async ({ leadMs, section }, { server }) => {
    const { chef, booking } = await createConfirmedBooking(server);

    server.clock.setTime(addMilliseconds(FIRST_START_AT, -leadMs));

    expect(await listSectionIds(chef, section)).toEqual([booking.id]);
  });

  test('a skipped visit does not make its series due', async ({ server }) => {
    const { chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    await sendSkip(chef, booking.id, [1]);

    server.clock.setTime(FIRST_START_AT);

    expect(await listSectionIds(chef, 'later')).toEqual([booking.id]);
  });

  test('a delivery is listed only for its own courier', async ({ server }) => {
    const { kitchen, courier, order } = await createAssignedOrder(server);
    const otherCourier = await createCourier(server, kitchen.id);

    expect(await listSectionIds(courier, 'deliveries')).toEqual([order.id]);
    expect(await listSectionIds(otherCourier, 'deliveries')).toEqual([]);
  });

  test("a courier's deliveries hold no dietary data", async ({ server }) => {
    const { courier } = await createAssignedOrder(server);

    const { items } = await courier.get('/api/engagements/inbox?section=deliveries');

    expect(items).toMatchObject([{ viewerRole: 'courier', dietary: null }]);
  });
});

describe('order', () => {
  test('the request with the nearest deadline comes first', async ({ server }) => {
    const parties = await createParties(server);
    const booking = await placeBooking(parties);
    const order = await placeOrder(parties);

    expect(await listSectionIds(parties.chef, 'new')).toEqual([order.id, booking.id]);
  });

  test('orders and bookings are sorted together by due time', async ({ server }) => {
    const { booking, ...parties } = await createConfirmedBooking(server);
    const order = await placeOrder(parties, { windowStartAt: WINDOW_START_AT });
    await makeMoves(server, parties.chef, order.id, ['accept']);

    expect(await listSectionIds(parties.chef, 'later')).toEqual([order.id, booking.id]);
  });

  test('an order moves to the end of Cooking once a courier has taken it', async ({ server }) => {
    const { courier, order, ...parties } = await createAssignedOrder(server);
    server.clock.advanceBy(MINUTE_MS);
    const nextOrder = await placeOrder(parties);
    await makeMoves(server, parties.chef, nextOrder.id, ['accept']);
    expect(await listSectionIds(parties.chef, 'cooking')).toEqual([order.id, nextOrder.id]);

    await makeMoves(server, courier, order.id, ['pick_up']);

    expect(await listSectionIds(parties.chef, 'cooking')).toEqual([nextOrder.id, order.id]);
  });
});

describe('who is delivering', () => {
  test('a chef without a courier is delivering after the pickup', async ({ server }) => {
    const parties = await createParties(server);
    const { id } = await placeOrder(parties);

    await makeMoves(server, parties.chef, id, ['accept', 'prepare', 'pick_up']);

    expect(await listEntries(parties.chef)).toMatchObject([{ isViewerDelivering: true }]);
  });

  test('an assigned courier is delivering, and the chef is not', async ({ server }) => {
    const { chef, courier, order } = await createAssignedOrder(server);

    await makeMoves(server, courier, order.id, ['pick_up']);

    expect(await listEntries(courier)).toMatchObject([{ isViewerDelivering: true }]);
    expect(await listEntries(chef)).toMatchObject([{ isViewerDelivering: false }]);
  });
});

describe('more requests than fit a page', () => {
  async function createBusyChef(server: TestServer) {
    const parties = await createParties(server);
    const orderIds: string[] = [];
    while (orderIds.length <= INBOX_PAGE_SIZE) orderIds.push((await placeOrder(parties)).id);
    return { chef: parties.chef, orderIds: orderIds.sort() };
  }

  test('each one has an entry', async ({ server }) => {
    const { chef, orderIds } = await createBusyChef(server);

    expect(listIds(await listEntries(chef))).toEqual(orderIds);
  });

  test('the pages hold each one once, although their deadlines are equal', async ({ server }) => {
    const { chef, orderIds } = await createBusyChef(server);

    const firstPage = await chef.get('/api/engagements/inbox?section=new');
    const lastPage = await chef.get(
      `/api/engagements/inbox?section=new&cursor=${firstPage.nextCursor}`,
    );

    expect(listIds([...firstPage.items, ...lastPage.items])).toEqual(orderIds);
    expect(lastPage.nextCursor).toBeNull();
  });
});
