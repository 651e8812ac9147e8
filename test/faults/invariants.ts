import { sql } from 'kysely';
import type { Cluster } from './cluster';
import type { LiveClient } from './live-client';

/** Written out here, so that a mistake in the product's own tables cannot excuse itself. */
const LEGAL_NEXT_STATUSES = {
  draft: ['paid', 'requested'],
  paid: ['accepted', 'declined', 'cancelled'],
  accepted: ['preparing', 'declined', 'cancelled'],
  preparing: ['out_for_delivery', 'cancelled'],
  out_for_delivery: ['delivered', 'cancelled'],
  requested: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['chef_en_route', 'completed', 'declined', 'cancelled'],
  chef_en_route: ['in_service', 'confirmed', 'completed', 'declined', 'cancelled'],
  in_service: ['confirmed', 'completed', 'cancelled'],
};

/** Each query returns the ids that break its invariant. */
const VIOLATION_QUERIES = {
  'illegal move or gap in the events': sql`
    select engagement_id as id from (
      select *, lag(status, 1, 'draft') over history as previous_status, row_number() over history as position
      from status_events window history as (partition by engagement_id order by sequence)
    ) as events
    where sequence <> position
      or not coalesce(${JSON.stringify(LEGAL_NEXT_STATUSES)}::jsonb -> previous_status::text ? status::text, false)`,
  'status differs from the latest event': sql`
    select id from engagements
    where status <> coalesce((select status from status_events where engagement_id = id order by sequence desc limit 1), 'draft')`,
  'overlapping visits': sql`
    select earlier.engagement_id as id from visits as earlier join visits as later using (chef_id)
    where earlier.id <> later.id and 'skipped' not in (earlier.status, later.status)
      and later.start_at >= earlier.start_at and later.start_at < earlier.busy_until`,
  'oversold meal': sql`
    select meals.id from meals
    join order_lines on meal_id = meals.id
    join engagements on engagements.id = order_lines.engagement_id and status not in ('declined', 'cancelled')
    join payment_attempts on payment_attempts.engagement_id = engagements.id and state = 'succeeded'
    group by meals.id, (started_at at time zone 'America/Chicago')::date
    having sum(quantity) > daily_portions`,
  'active engagement of a deleted account': sql`
    select engagements.id from engagements join users on users.id = customer_id
    where deleted_at is not null and paid_at is not null and ended_at is null`,
};

/** The ledger is read first, so that the database is at least as new. */
async function loadAccounts(cluster: Cluster) {
  const ledger = await cluster.fetchLedger();
  const paymentsById = new Map(ledger.map(({ payment }) => [payment.id, payment]));
  const { rows } = await sql`
    select id, status, total, refund_total, returned_total,
      array(select provider_payment_id from payment_attempts where engagement_id = engagements.id) as payment_ids,
      (select count(*) * max(visit_price) from visits join bookings using (engagement_id)
        where engagement_id = engagements.id and visits.status = 'skipped') as skipped_price
    from engagements
  `.execute(cluster.db);

  const accounts = rows.map((row) => ({
    ...row,
    payments: row.paymentIds.flatMap((id) => paymentsById.get(id) ?? []),
  }));
  for (const id of rows.flatMap(({ paymentIds }) => paymentIds)) paymentsById.delete(id);
  return { accounts, unknownPayments: [...paymentsById.values()] };
}

function findUnsafeMoney({ total, refundTotal, payments }) {
  const captures = payments.filter(({ status }) => status === 'captured');
  if (captures.length > 1) return 'more than one capture';
  if (captures.some(({ amount }) => amount !== total)) return 'capture differs from the total';
  return captures.some(
    ({ amount, refundedAmount }) => refundedAmount > Math.min(amount, refundTotal),
  )
    ? 'refunded too much'
    : null;
}

function findUnsettledMoney({ status, total, refundTotal, returnedTotal, skippedPrice, payments }) {
  const isAwaitingAnswer = status === 'paid' || status === 'requested';
  const holdCount = payments.filter((payment) => payment.status === 'held').length;
  if (holdCount !== (isAwaitingAnswer ? 1 : 0)) return `${holdCount} holds while ${status}`;

  const isFree = isAwaitingAnswer || ['draft', 'declined', 'cancelled'].includes(status);
  const expectedAmount = isFree ? 0 : total - refundTotal;
  const capture = payments.find((payment) => payment.status === 'captured');
  const keptAmount = capture ? capture.amount - capture.refundedAmount : 0;
  if (keptAmount !== expectedAmount) {
    return `provider keeps ${keptAmount}, expected ${expectedAmount} while ${status}`;
  }
  if (refundTotal < skippedPrice) return 'skipped visit not refunded';
  return returnedTotal === refundTotal ? null : 'refund still shown as pending';
}

function describeViolations(accounts, findViolation) {
  return accounts
    .filter(findViolation)
    .map((account) => `${findViolation(account)}: ${account.id}`);
}

/** What must hold at every moment. */
export async function findSafetyViolations(cluster: Cluster): Promise<string[]> {
  const { accounts } = await loadAccounts(cluster);
  const violations = describeViolations(accounts, findUnsafeMoney);
  for (const [name, query] of Object.entries(VIOLATION_QUERIES)) {
    violations.push(...(await query.execute(cluster.db)).rows.map(({ id }) => `${name}: ${id}`));
  }
  if (cluster.counts.crashes > 0) violations.push('a server exited without being killed');
  return violations;
}

/** What must hold once the faults have stopped. */
export async function findConvergenceViolations(
  cluster: Cluster,
  liveClients: LiveClient[],
): Promise<string[]> {
  const { accounts, unknownPayments } = await loadAccounts(cluster);
  const shownEngagements = new Map(liveClients.flatMap((client) => [...client.shownEngagements]));
  const findStaleClient = ({ id, status }) => {
    const shownStatus = shownEngagements.get(id)?.status ?? status;
    return shownStatus === status ? null : `client shows ${shownStatus} instead of ${status}`;
  };
  const findOrphan = ({ status }) =>
    status === 'held' || status === 'captured' ? `orphan ${status} payment` : null;

  return [
    ...describeViolations(accounts, findUnsettledMoney),
    ...describeViolations(accounts, findStaleClient),
    ...describeViolations(unknownPayments, findOrphan),
  ];
}
