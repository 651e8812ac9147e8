import type { Transaction } from '../../platform/database/transaction';
import { ForbiddenError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { lockChef } from '../chefs';
import { getEngagement, lockEngagement, type EngagementRecord } from '../engagements';

type Scope = Pick<Transaction, 'db' | 'settings'>;

const REFUSAL_MESSAGES = {
  own_kitchen: 'This is your own kitchen, so another operator must handle it.',
  own_engagement: "You're part of this order or booking, so another operator must handle it.",
};

/** An operator who is a party to a case may handle it only if every operator is, because nobody else could. */
async function assertNoConflictOfInterest(
  { db, settings }: Scope,
  operator: Viewer,
  partyUserIds: string[],
  code: keyof typeof REFUSAL_MESSAGES,
): Promise<void> {
  if (!partyUserIds.includes(operator.userId)) return;

  const parties = await db
    .selectFrom('users')
    .select('authId')
    .where('id', 'in', partyUserIds)
    .execute();
  const partyContacts = parties.map(({ authId }) => authId);
  if (settings.operatorEmails.every((email) => partyContacts.includes(email))) return;
  throw new ForbiddenError(REFUSAL_MESSAGES[code], code);
}

/** A courier does not count, because a chef can make anybody their courier. */
function assertCanHandleEngagement(
  scope: Scope,
  operator: Viewer,
  { customerId, chefUserId }: EngagementRecord,
): Promise<void> {
  return assertNoConflictOfInterest(scope, operator, [customerId, chefUserId], 'own_engagement');
}

export async function lockChefForOperator(
  tx: Transaction,
  chefId: string,
  operator: Viewer,
): Promise<void> {
  const { userId } = await lockChef(tx, chefId);
  await assertNoConflictOfInterest(tx, operator, [userId], 'own_kitchen');
}

export async function getEngagementForOperator(
  scope: Scope,
  engagementId: string,
  operator: Viewer,
): Promise<EngagementRecord> {
  const engagement = await getEngagement(scope.db, engagementId);
  await assertCanHandleEngagement(scope, operator, engagement);
  return engagement;
}

export async function lockEngagementForOperator(
  tx: Transaction,
  engagementId: string,
  operator: Viewer,
): Promise<EngagementRecord> {
  const engagement = await lockEngagement(tx, engagementId);
  await assertCanHandleEngagement(tx, operator, engagement);
  return engagement;
}
