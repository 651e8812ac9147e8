import type { ChefCard, DestinationQuery } from '@chef-hire/core/discovery/schemas';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError } from '../../platform/errors';
import { lockUser } from '../accounts';
import { getActiveChef } from '../chefs';
import { presentChefCards, selectCardColumns, type CardRow } from './chef-cards';

const MAX_FAVOURITE_COUNT = 100;

export async function listFavourites(
  context: Context,
  userId: string,
  destination: DestinationQuery,
): Promise<ChefCard[]> {
  const { rows } = await sql<CardRow>`
    select ${selectCardColumns(userId)}
    from favourites join chef_search using (chef_id)
    where user_id = ${userId} and active
    order by created_at desc, chef_id
  `.execute(context.db);
  return presentChefCards(context, rows, destination);
}

export async function addFavourite(tx: Transaction, userId: string, chefId: string): Promise<void> {
  await lockUser(tx, userId);
  await getActiveChef(tx.db, chefId);

  // A hidden chef is not counted, because the customer cannot see that favourite to remove it.
  const { otherCount } = await tx.db
    .selectFrom('favourites')
    .innerJoin('chefs', 'chefs.id', 'favourites.chefId')
    .select((builder) => builder.fn.countAll<number>().as('otherCount'))
    .where('favourites.userId', '=', userId)
    .where('chefs.id', '<>', chefId)
    .where('chefs.active', '=', true)
    .executeTakeFirstOrThrow();
  if (otherCount >= MAX_FAVOURITE_COUNT) {
    throw new ConflictError(
      'too_many_favourites',
      `You can keep ${MAX_FAVOURITE_COUNT} favourites. Remove one to add another.`,
    );
  }

  await tx.db
    .insertInto('favourites')
    .values({ userId, chefId, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFavourite(db: Database, userId: string, chefId: string): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('chefId', '=', chefId)
    .execute();
}
