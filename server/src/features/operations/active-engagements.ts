import type { Database } from '../../platform/database/connection';
import { IS_ACTIVE_ENGAGEMENT } from '../engagements';

export async function listActiveEngagementIds(db: Database, chefId: string): Promise<string[]> {
  const engagements = await db
    .selectFrom('engagements')
    .select('id')
    .where('chefId', '=', chefId)
    .where(IS_ACTIVE_ENGAGEMENT)
    .orderBy('id')
    .execute();
  return engagements.map(({ id }) => id);
}
