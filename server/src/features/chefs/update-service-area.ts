import type { ServiceArea } from '@chef-hire/core/chefs/kitchen-settings';
import type { Transaction } from '../../platform/database/transaction';
import { InvalidFieldError } from '../../platform/errors';
import { listRegionsByCode } from '../places';
import { updateChef, type Chef } from './chef-rows';

export async function updateServiceArea(
  tx: Transaction,
  chef: Chef,
  serviceArea: ServiceArea,
): Promise<Chef> {
  const regions = await listRegionsByCode(tx.db, serviceArea.serviceRegions);
  if (regions.length < serviceArea.serviceRegions.length) {
    throw new InvalidFieldError('serviceRegions', 'Choose regions from the list.');
  }
  return updateChef(tx, chef.id, serviceArea);
}
