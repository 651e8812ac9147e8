import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { findOwnChef } from '@chef-hire/server/features/chefs/index';
import { attachPhotos, storePhoto } from '@chef-hire/server/features/photos/index';
import type { Context } from '@chef-hire/server/platform/context';
import { runTransaction, type Transaction } from '@chef-hire/server/platform/database/transaction';
import { BOT_COURIER_EMAIL, CHEF_EMAIL, COURIER_EMAIL } from './accounts';
import { upsertUser } from './demo-client';
import { DEMO_DISHES, type DemoDish } from './dishes';
import { ALWAYS_OPEN, createWeeklyHours, type DemoKitchen } from './kitchens';

const PHOTOS_DIRECTORY = new URL('../../assets/photos/', import.meta.url);

type PhotoIdsByPath = Map<string, string>;

async function storeKitchenPhotos(
  context: Context,
  userId: string,
  kitchen: DemoKitchen,
): Promise<PhotoIdsByPath> {
  const dishPaths = Object.values(kitchen.menu)
    .flat()
    .map((dishKey) => `dishes/${dishKey}`);
  const photoIds: PhotoIdsByPath = new Map();
  for (const path of new Set([kitchen.portrait, ...kitchen.photos, ...dishPaths])) {
    const fileUrl = new URL(`${path}.webp`, PHOTOS_DIRECTORY);
    if (existsSync(fileUrl)) {
      photoIds.set(path, await storePhoto(context, userId, await readFile(fileUrl)));
    }
  }
  return photoIds;
}

async function insertChef(
  { db, now }: Transaction,
  userId: string,
  kitchen: DemoKitchen,
  photoIds: PhotoIdsByPath,
): Promise<string> {
  const { displayName, specialties, dietaryTags, address, hourlyRate } = kitchen;
  const isRunByPerson = kitchen.email === CHEF_EMAIL;
  const demoNote = isRunByPerson
    ? 'This demo kitchen waits for you to answer in the partner tool.'
    : 'This demo kitchen answers by itself.';

  const { id } = await db
    .insertInto('chefs')
    .values({
      userId,
      displayName,
      bio: `${kitchen.bio} ${demoNote}`,
      specialties,
      dietaryTags,
      portraitPhotoId: photoIds.get(kitchen.portrait),
      photoIds: kitchen.photos.flatMap((path) => photoIds.get(path) ?? []),
      serviceRegions: [address.region],
      kitchenAddress: address,
      baseLat: Number(address.lat.toFixed(2)),
      baseLng: Number(address.lng.toFixed(2)),
      timeZone: address.timeZone,
      permitNumber: `DEMO-${address.postcode}`,
      deliveryRadiusMeters: 15_000,
      openingHours: JSON.stringify(kitchen.openingHours),
      offersBooking: hourlyRate !== undefined,
      hourlyRate,
      minHours: isRunByPerson ? 3 : 2,
      bookingHours: JSON.stringify(
        isRunByPerson ? ALWAYS_OPEN : createWeeklyHours(9, 24, [2, 3, 4, 5, 6, 7]),
      ),
      active: true,
      verifiedAt: kitchen.isUnverified ? null : now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const courierEmail = isRunByPerson ? COURIER_EMAIL : BOT_COURIER_EMAIL;
  await db
    .insertInto('couriers')
    .values({ chefId: id, authId: courierEmail, name: 'Demo Courier' })
    .execute();
  return id;
}

async function insertMenu(
  { db }: Transaction,
  chefId: string,
  kitchen: DemoKitchen,
  photoIds: PhotoIdsByPath,
): Promise<void> {
  for (const [categoryIndex, [name, dishKeys]] of Object.entries(kitchen.menu).entries()) {
    const category = await db
      .insertInto('categories')
      .values({ chefId, name, sort: categoryIndex })
      .returning('id')
      .executeTakeFirstOrThrow();
    const meals = dishKeys.map((dishKey, sort) => {
      const { tags, contains, mayContain, ...dish }: DemoDish = DEMO_DISHES[dishKey];
      return {
        ...dish,
        chefId,
        categoryId: category.id,
        dietaryTags: tags,
        containsAllergens: contains,
        mayContainAllergens: mayContain,
        photoId: photoIds.get(`dishes/${dishKey}`),
        available: true,
        sort,
      };
    });
    await db.insertInto('meals').values(meals).execute();
  }
}

/** Puts a kitchen in the operator's verification queue. Its portrait stands in for the ID and the selfie. */
async function submitForVerification(
  context: Context,
  userId: string,
  kitchen: DemoKitchen,
): Promise<void> {
  const portrait = await readFile(new URL(`${kitchen.portrait}.webp`, PHOTOS_DIRECTORY));
  const idPhotoId = await storePhoto(context, userId, portrait);
  const selfiePhotoId = await storePhoto(context, userId, portrait);
  await runTransaction(context, async (tx) => {
    await attachPhotos(tx, userId, [idPhotoId, selfiePhotoId], 'operators', 'photoIds');
    await tx.db
      .updateTable('chefs')
      .set({ idPhotoId, selfiePhotoId, submittedAt: tx.now })
      .where('userId', '=', userId)
      .execute();
  });
}

export async function seedKitchen(context: Context, kitchen: DemoKitchen): Promise<void> {
  const userId = await upsertUser(context, kitchen.email, 'Demo Chef');
  if (await findOwnChef(context.db, userId)) return;

  const photoIds = await storeKitchenPhotos(context, userId, kitchen);
  await runTransaction(context, async (tx) => {
    await attachPhotos(tx, userId, [...photoIds.values()], 'public', 'photoIds');
    await insertMenu(tx, await insertChef(tx, userId, kitchen, photoIds), kitchen, photoIds);
  });
  if (kitchen.isUnverified) await submitForVerification(context, userId, kitchen);
}
