import type { RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { selectOwnChefId } from '../chefs';

const NO_REPLY = { reply: null, repliedAt: null };

/** The stars stay, anonymous. A reply to an erased review goes too, since it can name the customer. */
export async function eraseReviewData({ db }: Transaction, userId: string): Promise<void> {
  await db
    .updateTable('reviews')
    .set({ text: '', photoIds: [], ...NO_REPLY })
    .where('customerId', '=', userId)
    .execute();
  await db
    .updateTable('reviews')
    .set(NO_REPLY)
    .where('chefId', '=', selectOwnChefId(db, userId))
    .where('reply', 'is not', null)
    .execute();
}

/** What the user wrote. The single ratings that chefs gave them stay private. */
export function exportReviewData(db: Database, userId: string): RawBuilder<unknown> {
  const reviews = db.selectFrom('reviews').select('engagementId').orderBy('createdAt');
  const kitchenReviews = reviews.where('chefId', '=', selectOwnChefId(db, userId));

  const reviewsOfChefs = reviews
    .select(['stars', 'text', 'photoIds', 'createdAt', 'editedAt'])
    .where('authorRole', '=', 'customer')
    .where('customerId', '=', userId);
  const ratingsOfCustomers = kitchenReviews
    .select(['stars', 'createdAt', 'editedAt'])
    .where('authorRole', '=', 'chef');
  const replies = kitchenReviews.select(['reply', 'repliedAt']).where('reply', 'is not', null);
  return jsonObjectFrom(
    db.selectNoFrom([
      jsonArrayFrom(reviewsOfChefs).as('reviewsOfChefs'),
      jsonArrayFrom(ratingsOfCustomers).as('ratingsOfCustomers'),
      jsonArrayFrom(replies).as('replies'),
    ]),
  );
}
