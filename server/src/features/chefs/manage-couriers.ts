import type { Courier } from '@chef-hire/core/chefs/couriers';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { canReachContact, parseContact } from '../accounts';
import { lockOwnChef } from './chef-rows';
import { SEND_COURIER_INVITATION_JOB } from './send-courier-invitation';

const MAX_COURIER_COUNT = 20;
const COURIER_COLUMNS = ['id', 'name', 'authId as contact'] as const;

export function listCouriers(db: Database, chefId: string): Promise<Courier[]> {
  return db
    .selectFrom('couriers')
    .select(COURIER_COLUMNS)
    .where('chefId', '=', chefId)
    .orderBy('name')
    .execute();
}

async function publishRoleChange(tx: Transaction, authId: string): Promise<void> {
  const user = await tx.db
    .selectFrom('users')
    .select('id')
    .where('authId', '=', authId)
    .executeTakeFirst();
  if (user) tx.publishEvent([user.id], { type: 'account' });
}

/** Refuses a contact that could receive neither the invitation nor a sign-in code. */
export function parseCourierContact(context: Context, text: string): string {
  const authId = parseContact(text, context.settings.countries);
  if (canReachContact(context, authId)) return authId;
  throw new InvalidFieldError(
    'contact',
    "We can't text this number. Use their e-mail address instead.",
  );
}

/** Inviting a contact again only updates the name. */
export async function inviteCourier(
  tx: Transaction,
  viewer: Viewer,
  { name, authId }: { name: string; authId: string },
): Promise<Courier> {
  const chef = await lockOwnChef(tx, viewer.userId);
  if (!chef.active) {
    throw new ConflictError('kitchen_inactive', 'Only an admitted kitchen can invite couriers.');
  }

  if (authId === viewer.authId) {
    throw new InvalidFieldError('contact', 'That is you. You can deliver without an invitation.');
  }

  const couriers = await listCouriers(tx.db, chef.id);
  const isNew = !couriers.some((courier) => courier.contact === authId);
  if (isNew && couriers.length >= MAX_COURIER_COUNT) {
    throw new ConflictError(
      'too_many_couriers',
      `A kitchen can have ${MAX_COURIER_COUNT} couriers. Remove one first.`,
    );
  }

  const courier = await tx.db
    .insertInto('couriers')
    .values({ chefId: chef.id, authId, name })
    .onConflict((conflict) => conflict.columns(['authId', 'chefId']).doUpdateSet({ name }))
    .returning(COURIER_COLUMNS)
    .executeTakeFirstOrThrow();
  if (isNew) tx.enqueueJob(SEND_COURIER_INVITATION_JOB, { courierId: courier.id });
  await publishRoleChange(tx, authId);
  return courier;
}

/** The foreign key of `orders.courier_id` unassigns the courier's deliveries. */
export async function removeCourier(
  tx: Transaction,
  viewer: Viewer,
  courierId: string,
): Promise<void> {
  const chef = await lockOwnChef(tx, viewer.userId);
  const { authId } = await tx.db
    .deleteFrom('couriers')
    .where('id', '=', courierId)
    .where('chefId', '=', chef.id)
    .returning('authId')
    .executeTakeFirstOrThrow(() => new NotFoundError('courier'));
  await publishRoleChange(tx, authId);
}
