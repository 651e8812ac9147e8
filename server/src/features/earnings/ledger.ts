import { sql, type Expression, type RawBuilder } from 'kysely';

/** Amounts are in minor units. */
export interface LedgerEntry {
  kind: 'order' | 'visit' | 'refund' | 'payout';
  /** The id of the engagement or the payout. */
  sourceId: string;
  /** The engagement's short code, or the payout's reference. */
  reference: string;
  at: Date;
  sales: number;
  deliveryFee: number;
  tip: number;
  refund: number;
  /** sales + deliveryFee + tip - refund */
  earned: number;
  paid: number;
}

/**
 * A subquery with every movement of one chef's money. Balances, weeks and the export all read it.
 * A refund counts only once its engagement has earned something, and deducts no more than it earned.
 */
export function selectLedger(chefId: Expression<string>): RawBuilder<LedgerEntry> {
  return sql`(
    with income as (
      select 'order' as kind, engagement_id, short_code, ended_at as at,
        subtotal as sales, delivery_fee, tip
      from engagements join orders on engagement_id = engagements.id
      where engagements.chef_id = ${chefId} and status = 'delivered'
      union all
      select 'visit', engagement_id, short_code, done_at, visit_price, 0, 0
      from visits
      join bookings using (engagement_id)
      join engagements on engagements.id = engagement_id
      where visits.chef_id = ${chefId} and visits.status = 'done'
    ),
    engagement_income as (
      select engagement_id, short_code, min(at) as first_at, sum(sales + delivery_fee + tip) as total
      from income group by engagement_id, short_code
    ),
    deductions as (
      select engagement_id, short_code, greatest(refunds.created_at, first_at) as at,
        least(chef_share, total - coalesce(sum(chef_share) over earlier_refunds, 0))::integer as refund
      from refunds join engagement_income using (engagement_id)
      window earlier_refunds as (
        partition by engagement_id order by refunds.created_at, refunds.id
        rows between unbounded preceding and 1 preceding
      )
    )
    select kind, engagement_id as source_id, short_code as reference, at, sales, delivery_fee, tip,
      0 as refund, sales + delivery_fee + tip as earned, 0 as paid
    from income
    union all
    select 'refund', engagement_id, short_code, at, 0, 0, 0, refund, -refund, 0
    from deductions where refund > 0
    union all
    select 'payout', payouts.id, reference, payouts.created_at, 0, 0, 0, 0, 0, amount
    from payouts where payouts.chef_id = ${chefId}
  )`;
}
