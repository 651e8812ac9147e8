import type { EngagementCase } from '@chef-hire/core/operations/engagement-cases';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { Viewer } from '../../platform/viewer';
import { viewEngagementAs } from '../engagements';
import { findSettlement } from '../payments';
import { getEngagementForOperator } from './conflict-of-interest';
import { listProblemReports } from './list-problem-reports';
import { getRefundBasis } from './get-refund-basis';

async function getCustomer(db: Database, customerId: string): Promise<EngagementCase['customer']> {
  const { name, authId, phone } = await db
    .selectFrom('users')
    .select(['name', 'authId', 'phone'])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  return { name, contacts: [...new Set([authId ?? '', phone])].filter(Boolean) };
}

async function listMealIdsOnMenu(db: Database, engagementId: string): Promise<string[]> {
  const meals = await db
    .selectFrom('orderLines')
    .innerJoin('meals', 'meals.id', 'orderLines.mealId')
    .select('meals.id')
    .distinct()
    .where('engagementId', '=', engagementId)
    .where('meals.containsAllergens', 'is not', null)
    .execute();
  return meals.map(({ id }) => id);
}

async function findSettlementFailure(
  db: Database,
  engagementId: string,
): Promise<EngagementCase['settlementFailure']> {
  const settlement = await findSettlement(db, engagementId);
  if (!settlement || settlement.failureCount === 0) return null;
  return {
    reason: settlement.failureReason,
    attemptCount: settlement.failureCount,
    retryAt: settlement.dueAt.toISOString(),
  };
}

export async function getEngagementCase(
  context: Context,
  operator: Viewer,
  engagementId: string,
): Promise<EngagementCase> {
  const { db } = context;
  const { customerId } = await getEngagementForOperator(context, engagementId, operator);

  const [engagement, customer, problems, refundBasis, listedMealIds, settlementFailure] =
    await Promise.all([
      viewEngagementAs(context, 'operator', engagementId),
      getCustomer(db, customerId),
      listProblemReports(db, { engagementId }),
      getRefundBasis(db, engagementId),
      listMealIdsOnMenu(db, engagementId),
      findSettlementFailure(db, engagementId),
    ]);
  return { engagement, customer, problems, refundBasis, listedMealIds, settlementFailure };
}
