import type { RefundBasis } from '@chef-hire/core/operations/refunds';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';

const REFUNDED_CHEF_SHARE = sql<number>`(
  select coalesce(sum(chef_share), 0) from refunds where refunds.engagement_id = engagements.id
)`;

const REFUNDED_QUANTITY = sql<number>`(
  select coalesce(sum(line_refunds.quantity), 0) from line_refunds where line_id = order_lines.id
)`;

export async function getRefundBasis(db: Database, engagementId: string): Promise<RefundBasis> {
  const { total, refundTotal, serviceFee, refundedChefShare, lines } = await db
    .selectFrom('engagements')
    .leftJoin('orders', 'orders.engagementId', 'engagements.id')
    .select((builder) => [
      'total',
      'refundTotal',
      // A booking has no service fee.
      sql<number>`coalesce(orders.service_fee, 0)`.as('serviceFee'),
      REFUNDED_CHEF_SHARE.as('refundedChefShare'),
      jsonArrayFrom(
        builder
          .selectFrom('orderLines')
          .select(['orderLines.id', 'name', 'unitPrice', 'quantity'])
          .select(REFUNDED_QUANTITY.as('refundedQuantity'))
          .whereRef('orderLines.engagementId', '=', 'engagements.id')
          .orderBy('sort'),
      ).as('lines'),
    ])
    .where('engagements.id', '=', engagementId)
    .executeTakeFirstOrThrow();

  const keptAmount = total - refundTotal;
  // A skipped visit lowers keptAmount without a chef's share, because it was never earned.
  const chefAmount = Math.min(total - serviceFee - refundedChefShare, keptAmount);
  return { keptAmount, chefAmount, serviceFee, lines };
}
