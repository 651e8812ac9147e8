import { getApplicationStatus } from '@chef-hire/core/chefs/application';
import type { ChefCase, ChefListing } from '@chef-hire/core/operations/chef-cases';
import type { Database } from '../../platform/database/connection';
import { NotFoundError } from '../../platform/errors';
import type { Chef } from '../chefs';
import { getBalance } from '../earnings';
import { listRegionsByCode } from '../places';
import { listActiveEngagementIds } from './active-engagements';

export function presentChefListing(chef: Chef & Pick<ChefListing, 'contact'>): ChefListing {
  return {
    id: chef.id,
    displayName: chef.displayName,
    portraitPhotoId: chef.portraitPhotoId,
    contact: chef.contact,
    status: getApplicationStatus(chef),
    submittedAt: chef.submittedAt?.toISOString() ?? null,
    verifiedAt: chef.verifiedAt?.toISOString() ?? null,
  };
}

export async function getChefCase(db: Database, chefId: string): Promise<ChefCase> {
  const [chef, balance, activeEngagementIds] = await Promise.all([
    db
      .selectFrom('chefs')
      .innerJoin('users', 'users.id', 'chefs.userId')
      .selectAll('chefs')
      .select(['users.authId as contact', 'users.name as ownerName'])
      .where('chefs.id', '=', chefId)
      .executeTakeFirstOrThrow(() => new NotFoundError('chef')),
    getBalance(db, chefId),
    listActiveEngagementIds(db, chefId),
  ]);
  const regions = await listRegionsByCode(db, chef.serviceRegions);
  return {
    ...chef,
    ...presentChefListing(chef),
    regionNames: regions.map(({ name }) => name),
    activeEngagementCount: activeEngagementIds.length,
    balance: { ...balance, chefId, displayName: chef.displayName },
  };
}
