import type { Database } from '../../platform/database/connection';

export async function listActiveEngagementIds(db: Database, chefId: string): Promise<string[]> {
  const engagements = await db
    .selectFrom('engagements')
    .select('id')
    .where('chefId', '=', chefId)
    .where('paidAt', 'is not', null)
    .where('endedAt', 'is', null)
    .orderBy('id')
    .execute();
  return engagements.map(({ id }) => id);
}
