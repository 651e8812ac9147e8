import type { Role } from '@chef-hire/core/engagements/statuses';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { DB, Engagements } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';

/** The `engagements` row, with the accounts of its other parties. */
export interface EngagementRecord extends Selectable<Engagements> {
  chefUserId: string;
  chefName: string;
  courierUserId: string | null;
}

export const ENGAGEMENT_DATE_KEYS = {
  allergiesConfirmedAt: true,
  deadlineAt: true,
  createdAt: true,
  updatedAt: true,
  paidAt: true,
  acceptedAt: true,
  capturedAt: true,
  endedAt: true,
} as const;

export interface EngagementAccess {
  engagement: EngagementRecord;
  role: Role;
}

export function selectEngagementRecords(
  db: Database,
): SelectQueryBuilder<DB, 'engagements' | 'chefs', EngagementRecord> {
  return db
    .selectFrom('engagements')
    .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
    .selectAll('engagements')
    .select((builder) => [
      'chefs.userId as chefUserId',
      'chefs.displayName as chefName',
      builder
        .selectFrom('orders')
        .innerJoin('couriers', 'couriers.id', 'orders.courierId')
        .innerJoin('users', 'users.authId', 'couriers.authId')
        .select('users.id')
        .whereRef('orders.engagementId', '=', 'engagements.id')
        .whereRef('users.id', '<>', 'engagements.customerId')
        .as('courierUserId'),
    ]);
}

export function createEngagementNotFoundError(): NotFoundError {
  return new NotFoundError('order or booking');
}

type EngagementKey = Placeholders<{ engagementId: string }>;

const selectById = precompileQuery((db, { engagementId }: EngagementKey) =>
  selectEngagementRecords(db).where('engagements.id', '=', engagementId),
);
const lockById = precompileQuery((db, { engagementId }: EngagementKey) =>
  selectEngagementRecords(db)
    .where('engagements.id', '=', engagementId)
    .forNoKeyUpdate('engagements'),
);

export async function getEngagement(db: Database, engagementId: string): Promise<EngagementRecord> {
  const [engagement] = await selectById(db, { engagementId });
  if (!engagement) throw createEngagementNotFoundError();
  return engagement;
}

export async function lockEngagement(
  tx: Transaction,
  engagementId: string,
): Promise<EngagementRecord> {
  const [engagement] = await lockById(tx.db, { engagementId });
  if (!engagement) throw createEngagementNotFoundError();
  return engagement;
}

/** Throws `NotFoundError` for a stranger. An operator who is also a party acts as that party. */
export function getViewerRole(engagement: EngagementRecord, viewer: Viewer): Role {
  if (engagement.customerId === viewer.userId) return 'customer';
  if (engagement.status !== 'draft') {
    if (engagement.chefUserId === viewer.userId) return 'chef';
    if (engagement.courierUserId === viewer.userId) return 'courier';
  }
  // A draft reaches the operator's queue when its hold cannot be released.
  if (viewer.isOperator) return 'operator';
  throw createEngagementNotFoundError();
}

export async function getEngagementForViewer(
  db: Database,
  engagementId: string,
  viewer: Viewer,
): Promise<EngagementAccess> {
  const engagement = await getEngagement(db, engagementId);
  return { engagement, role: getViewerRole(engagement, viewer) };
}

export async function lockEngagementForViewer(
  tx: Transaction,
  engagementId: string,
  viewer: Viewer,
): Promise<EngagementAccess> {
  const engagement = await lockEngagement(tx, engagementId);
  return { engagement, role: getViewerRole(engagement, viewer) };
}
