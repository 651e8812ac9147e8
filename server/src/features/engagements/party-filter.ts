import type { Role } from '@chef-hire/core/engagements/statuses';
import { sql, type RawBuilder } from 'kysely';
import type { Viewer } from '../../platform/viewer';

/** A condition on `engagements` that holds where the viewer has `role`. */
export function matchParty(viewer: Viewer, role: Exclude<Role, 'operator'>): RawBuilder<boolean> {
  switch (role) {
    case 'customer':
      return sql`engagements.customer_id = ${viewer.userId}`;
    case 'chef':
      return sql`engagements.chef_id = (select id from chefs where user_id = ${viewer.userId})`;
    case 'courier':
      return sql`engagements.id in (
        select engagement_id from orders join couriers on couriers.id = orders.courier_id
        where couriers.auth_id = ${viewer.authId}
      )`;
  }
}
