import type { TestServer } from './test-server';
import { createUser } from './users';

export const ALWAYS_OPEN = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  startMinute: 0,
  endMinute: 1440,
}));

export const KITCHEN_ADDRESS = {
  line1: '500 W Armitage Ave',
  line2: '',
  city: 'Chicago',
  region: 'US-IL',
  postcode: '60614',
  instructions: '',
  lat: 41.9183,
  lng: -87.6415,
  timeZone: 'America/Chicago',
};

/** `columns` override those of the `meals` row. The category is created when `categoryName` is new. */
export async function createMeal(
  server: TestServer,
  chefId: string,
  { categoryName = 'Mains', ...columns }: Record<string, unknown> = {},
) {
  const { db } = server;
  const categories = await db
    .selectFrom('categories')
    .selectAll()
    .where('chefId', '=', chefId)
    .execute();
  const category =
    categories.find(({ name }) => name === categoryName) ??
    (await db
      .insertInto('categories')
      .values({ chefId, name: String(categoryName), sort: categories.length })
      .returningAll()
      .executeTakeFirstOrThrow());

  return db
    .insertInto('meals')
    .values({
      chefId,
      categoryId: category.id,
      name: 'Test meal',
      price: 1000,
      containsAllergens: [],
      prepMinutes: 20,
      available: true,
      sort: 0,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * An admitted, verified, always-open Chicago kitchen that delivers to `HOME_ADDRESS`. It sells `main` at 1,500
 * and `side` at 800, and takes bookings at 4,000 an hour for at least 3. `columns` override those of the `chefs` row.
 */
export async function createKitchen(
  server: TestServer,
  {
    openingHours = ALWAYS_OPEN,
    bookingHours = ALWAYS_OPEN,
    ...columns
  }: Record<string, unknown> = {},
) {
  const chef = await createUser(server, { name: 'Test Chef' });
  const now = server.clock.now();
  const { id, displayName } = await server.db
    .insertInto('chefs')
    .values({
      userId: chef.id,
      displayName: 'Test Kitchen',
      specialties: ['Sichuan'],
      serviceRegions: ['US-IL'],
      kitchenAddress: KITCHEN_ADDRESS,
      baseLat: 41.92,
      baseLng: -87.64,
      timeZone: KITCHEN_ADDRESS.timeZone,
      permitNumber: 'TEST-1',
      deliveryRadiusMeters: 10_000,
      openingHours: JSON.stringify(openingHours),
      offersBooking: true,
      hourlyRate: 4000,
      minHours: 3,
      bookingHours: JSON.stringify(bookingHours),
      active: true,
      verifiedAt: now,
      createdAt: now,
      ...columns,
    })
    .returning(['id', 'displayName'])
    .executeTakeFirstOrThrow();

  const main = await createMeal(server, id, {
    name: 'Mapo tofu',
    price: 1500,
    dietaryTags: ['meat'],
    containsAllergens: ['soy'],
    prepMinutes: 25,
  });
  const side = await createMeal(server, id, {
    categoryName: 'Vegetables',
    name: 'Garlic water spinach',
    price: 800,
    dietaryTags: ['vegan'],
    prepMinutes: 10,
  });
  return { id, displayName, chef, main, side };
}
export type TestKitchen = Awaited<ReturnType<typeof createKitchen>>;

export async function createCourier(server: TestServer, chefId: string) {
  const user = await createUser(server, { name: 'Test Courier' });
  const { id } = await server.db
    .insertInto('couriers')
    .values({ chefId, authId: user.contact, name: 'Test Courier' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...user, courierId: id };
}
