import { describe, expect } from 'vitest';
import { test } from '../../support/api-test';
import { placeBooking } from '../../support/engagements';
import { createMeal } from '../../support/kitchens';
import { createCustomer, createUser } from '../../support/users';
import { createSearchArea, listIds } from './search-area';

describe('area', () => {
  test('chefs within 25 km are listed nearest first, and those beyond are not', async ({
    server,
  }) => {
    const area = createSearchArea(server);
    await area.addKitchen({ baseLat: area.point.lat + 0.23 });
    const atEdge = await area.addKitchen({ baseLat: area.point.lat + 0.22 });
    const nearest = await area.addKitchen({ baseLat: area.point.lat - 0.01 });

    expect((await area.searchChefs()).items).toMatchObject([
      { id: nearest.id, distanceMeters: 1113 },
      { id: atEdge.id, distanceMeters: 24_490 },
    ]);
  });

  test('a region drops the radius and lists only the chefs who serve it', async ({ server }) => {
    const area = createSearchArea(server);
    await area.addKitchen();
    const distant = await area.addKitchen({
      baseLat: 30.27,
      baseLng: -97.74,
      serviceRegions: ['US-TX'],
    });

    expect(await area.searchIds({ region: 'US-TX' })).toEqual([distant.id]);
  });

  test('a region without a point gives no distance or fee', async ({ server }) => {
    const { id } = await createSearchArea(server).addKitchen({ serviceRegions: ['US-OR'] });

    expect((await server.anonymous.get('/api/chefs?region=US-OR')).items).toMatchObject([
      { id, distanceMeters: null, deliveryFee: null },
    ]);
  });

  test('pages hold each chef once, even when all share one public point', async ({ server }) => {
    const area = createSearchArea(server);
    const kitchens = await Promise.all(Array.from({ length: 23 }, () => area.addKitchen()));

    const firstPage = await area.searchChefs({ lng: '10.0123' });
    const lastPage = await area.searchChefs({ lng: '10.0123', cursor: firstPage.nextCursor });

    expect([...listIds(firstPage), ...listIds(lastPage)]).toEqual(
      listIds({ items: kitchens }).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  test.for([
    ['q=tofu', 'lat'],
    ['lat=41', 'lng'],
    ['lat=91&lng=0', 'lat'],
    ['lat=north&lng=0', 'lat'],
    ['lat=&lng=', 'lat'],
    ['region=Illinois', 'region'],
    ['region=US-IL&minRating=4.2', 'minRating'],
    ['region=US-IL&diet=paleo', 'diet'],
    ['region=US-IL&freeOn=2027-02-30', 'freeOn'],
    ['region=US-IL&cursor=abc', 'cursor'],
  ])('the query %s is refused, naming %s', async ([query, field], { server }) => {
    const { status, body } = await server.anonymous.send('GET', `/api/chefs?${query}`);

    expect(status).toBe(400);
    expect(body.fields).toHaveProperty(field);
  });
});

describe('filters', () => {
  test('a chef without the badge shows only when "verified only" is off', async ({ server }) => {
    const area = createSearchArea(server);
    const { id } = await area.addKitchen({ verifiedAt: null });

    expect(await area.searchIds()).toEqual([]);
    expect(await area.searchIds({ verifiedOnly: 'false' })).toEqual([id]);
  });

  test('a suspended chef disappears at once', async ({ server }) => {
    const area = createSearchArea(server);
    const { id } = await area.addKitchen();
    await server.db.updateTable('chefs').set({ active: false }).where('id', '=', id).execute();

    expect(await area.searchIds({ verifiedOnly: 'false' })).toEqual([]);
  });

  test('each mode lists the chefs who offer it', async ({ server }) => {
    const area = createSearchArea(server);
    const deliveryOnly = await area.addKitchen({ offersBooking: false });
    const bookingOnly = await area.addKitchen({ offersDelivery: false });

    expect(await area.searchIds({ mode: 'delivery' })).toEqual([deliveryOnly.id]);
    expect(await area.searchIds({ mode: 'booking' })).toEqual([bookingOnly.id]);
  });

  test('a diet lists the chefs who declare it', async ({ server }) => {
    const area = createSearchArea(server);
    await area.addKitchen();
    const { id } = await area.addKitchen({ dietaryTags: ['halal'] });

    expect(await area.searchIds({ diet: 'halal' })).toEqual([id]);
  });

  test('a vegan meal lists its chef for vegetarians', async ({ server }) => {
    const area = createSearchArea(server);
    const { id } = await area.addKitchen();

    expect(await area.searchIds({ diet: 'vegetarian' })).toEqual([id]);
  });

  test('the minimum rating follows the average as it is shown, and excludes new chefs', async ({
    server,
  }) => {
    const area = createSearchArea(server);
    const { id } = await area.addKitchen({ ratingAvg: 4.46, ratingCount: 50 });
    await area.addKitchen({ ratingAvg: 4.44, ratingCount: 50 });
    await area.addKitchen();

    expect(await area.searchIds({ minRating: '4.5' })).toEqual([id]);
  });

  test('a chef is not free on a day off', async ({ server }) => {
    const area = createSearchArea(server);
    const { id } = await area.addKitchen({ daysOff: ['2027-02-21'] });

    expect(await area.searchIds({ freeOn: '2027-02-21' })).toEqual([]);
    expect(await area.searchIds({ freeOn: '2027-02-22' })).toEqual([id]);
  });

  test('a chef is not free on a date that a visit fills', async ({ server }) => {
    const area = createSearchArea(server);
    const kitchen = await area.addKitchen({
      bookingHours: [{ weekday: 7, startMinute: 600, endMinute: 900 }],
    });
    await placeBooking(
      { kitchen, customer: await createCustomer(server) },
      { startDate: '2027-02-21' },
    );

    expect(await area.searchIds({ freeOn: '2027-02-21' })).toEqual([]);
    expect(await area.searchIds({ freeOn: '2027-02-28' })).toEqual([kitchen.id]);
  });
});

describe('cards', () => {
  test('the delivery fee is shown only inside the delivery radius', async ({ server }) => {
    const area = createSearchArea(server);
    await area.addKitchen({ baseLat: area.point.lat + 0.08 });
    await area.addKitchen({ baseLat: area.point.lat + 0.09 });

    // 8.906 km × 1.3 = 11.577 km by road, at 300 + 80 a km.
    expect((await area.searchChefs()).items).toMatchObject([
      { deliveryFee: 1226 },
      { deliveryFee: null },
    ]);
  });

  test("the fitting meals follow the viewer's diet and allergens", async ({ server }) => {
    const area = createSearchArea(server);
    const { id } = await area.addKitchen();
    await createMeal(server, id, { dietaryTags: ['vegan'], mayContainAllergens: ['peanuts'] });
    await createMeal(server, id, { dietaryTags: ['vegetarian'], containsAllergens: ['milk'] });
    const viewer = await createUser(server, {
      dietaryTags: ['vegetarian'],
      allergens: ['peanuts'],
    });

    expect(await area.getFirstCard({}, viewer)).toMatchObject({
      mealCount: 4,
      fittingMealCount: 2,
    });
  });

  test('a viewer without restrictions gets no count of fitting meals', async ({ server }) => {
    const area = createSearchArea(server);
    await area.addKitchen();

    expect((await area.getFirstCard({}, await createUser(server))).fittingMealCount).toBeNull();
  });

  test('a paused kitchen is closed until the pause ends', async ({ server }) => {
    const area = createSearchArea(server);
    const pausedUntil = '2027-02-13T00:30:20.000Z';
    await area.addKitchen({ pausedUntil });

    expect((await area.getFirstCard()).openState).toMatchObject({
      isOpen: false,
      opensAt: pausedUntil,
    });
    server.clock.setTime(pausedUntil);
    expect((await area.getFirstCard()).openState.isOpen).toBe(true);
  });
});

describe('favourites', () => {
  test('a chef added twice is listed once, and for that customer only', async ({ server }) => {
    const { id } = await createSearchArea(server).addKitchen();
    const [customer, stranger] = await Promise.all([createUser(server), createUser(server)]);
    await customer.put(`/api/me/favourites/${id}`);
    await customer.put(`/api/me/favourites/${id}`);

    expect(listIds(await customer.get('/api/me/favourites'))).toEqual([id]);
    expect(listIds(await stranger.get('/api/me/favourites'))).toEqual([]);
  });

  test('a removed favourite leaves the list', async ({ server }) => {
    const { id } = await createSearchArea(server).addKitchen();
    const customer = await createUser(server);
    await customer.put(`/api/me/favourites/${id}`);
    await customer.delete(`/api/me/favourites/${id}`);

    expect(listIds(await customer.get('/api/me/favourites'))).toEqual([]);
  });

  test('an applicant cannot be made a favourite', async ({ server }) => {
    const { id } = await createSearchArea(server).addKitchen({ active: false });
    const customer = await createUser(server);

    expect((await customer.send('PUT', `/api/me/favourites/${id}`)).status).toBe(404);
  });
});
