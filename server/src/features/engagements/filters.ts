// Conditions on the `engagements` table.
import type { Role } from '@chef-hire/core/engagements/statuses';
import { sql, type RawBuilder } from 'kysely';

/** Written as in the partial index engagements_active, so that it is used. */
export const IS_ACTIVE_ENGAGEMENT = sql<boolean>`(engagements.paid_at is not null and engagements.ended_at is null)`;

export const HAS_PAYMENT_ATTEMPTS = sql<boolean>`exists (
  select from payment_attempts where engagement_id = engagements.id
)`;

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
      // Matching the chef too lets an index find the active deliveries without reading past ones.
      return sql`engagements.customer_id <> ${userId} and (
        engagements.chef_id, (select courier_id from orders where engagement_id = engagements.id)
      ) in (
        select chef_id, id from couriers where auth_id = (select auth_id from users where id = ${userId})
      )`;
  }
}
