import type { Role } from '@chef-hire/core/engagements/statuses';
import { sql, type RawBuilder } from 'kysely';

/** A condition on `engagements` that holds where the user has `role`. */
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
      return sql`engagements.id in (
        select engagement_id from orders join couriers on couriers.id = orders.courier_id
        where couriers.auth_id = (select auth_id from users where id = ${userId})
      )`;
  }
}
