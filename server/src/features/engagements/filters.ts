// Conditions on the `engagements` table.
import type { Role } from '@chef-hire/core/engagements/statuses';
import { sql, type RawBuilder } from 'kysely';

/** Written as in the partial index engagements_active, so that it is used. */
export const IS_ACTIVE_ENGAGEMENT = sql<boolean>`(engagements.paid_at is not null and engagements.ended_at is null)`;

export const HAS_PENDING_PAYMENT = sql<boolean>`exists (
  select from payment_attempts where engagement_id = engagements.id and state = 'pending'
)`;

/** Holds where the user has `role`. */
export function matchParty(
  userId: string | RawBuilder<string>,
  role: Exclude<Role, 'operator'>,
): RawBuilder<boolean> {
  switch (role) {
    case 'customer':
      return sql`engagements.customer_id = ${userId}`;
    case 'chef':
      return sql`engagements.chef_id = (select id from chefs where user_id = ${userId})`;
    case 'courier':
      return sql`engagements.customer_id <> ${userId} and engagements.id in (
        select engagement_id from orders join couriers on couriers.id = orders.courier_id
        where couriers.auth_id = (select auth_id from users where id = ${userId})
      )`;
  }
}
