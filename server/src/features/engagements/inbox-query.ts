import { SET_OUT_LEAD_HOURS } from '@chef-hire/core/bookings/time-limits';
import type { InboxEntry } from '@chef-hire/core/engagements/inbox';
import { sql, type RawBuilder } from 'kysely';
import type { Placeholders } from '../../platform/database/precompile-query';
import { IS_ACTIVE_ENGAGEMENT, matchParty } from './filters';

/** How long before its cooking must start an order placed ahead joins the chef's current work. */
const COOKING_NOTICE_MINUTES = 30;

/** An active engagement. A section is sorted by `isWithCourier`, `dueAt` and `id`. */
export interface InboxRow extends InboxEntry {
  /** True for the chef once a courier has taken the order. */
  isWithCourier: boolean;
  /** The deadline to answer, or else an order's ETA or a booking's next visit. */
  dueAt: Date;
}

export interface InboxOwner {
  userId: string;
  now: Date;
}

export function selectChefInbox({ userId, now }: Placeholders<InboxOwner>): RawBuilder<InboxRow> {
  return sql`(
    select
      engagements.id,
      short_code,
      case
        when deadline_at is not null then 'new'
        when status = 'accepted' and window_start_at - ${now}::timestamptz > make_interval(
          mins => prep_minutes + travel_minutes + ${sql.lit(COOKING_NOTICE_MINUTES)}
        ) then 'later'
        when status = 'confirmed' and next_visit.start_at - ${now}::timestamptz > make_interval(
          hours => ${sql.lit(SET_OUT_LEAD_HOURS)}
        ) then 'later'
        else 'cooking'
      end as section,
      status = 'out_for_delivery' and courier_id is null as is_viewer_delivering,
      status = 'out_for_delivery' and courier_id is not null as is_with_courier,
      coalesce(deadline_at, eta_at, next_visit.start_at, paid_at) as due_at
    from engagements
    left join orders on orders.engagement_id = engagements.id
    left join lateral (
      select start_at from visits
      where engagement_id = engagements.id and visits.status = 'planned'
      order by week_number limit 1
    ) as next_visit on true
    where ${matchParty(userId, 'chef')} and ${IS_ACTIVE_ENGAGEMENT}
  )`;
}

export function selectCourierInbox({ userId }: Placeholders<InboxOwner>): RawBuilder<InboxRow> {
  return sql`(
    select
      engagements.id,
      short_code,
      'deliveries' as section,
      status = 'out_for_delivery' as is_viewer_delivering,
      false as is_with_courier,
      coalesce((select eta_at from orders where engagement_id = engagements.id), paid_at) as due_at
    from engagements
    where ${matchParty(userId, 'courier')} and ${IS_ACTIVE_ENGAGEMENT} and kind = 'order'
  )`;
}
