import type { PostalAddress } from '@chef-hire/core/places/address';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { DB } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import {
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  NotFoundError,
} from '../../platform/errors';
import { selectOwnAddress } from '../accounts';
import { matchBlock } from '../blocks';
import { CHEF_TERMS_COLUMNS, type ChefTerms } from '../chefs';
import { createEngagementNotFoundError } from './engagement-record';

/** A chef, as one customer finds them. */
interface RequestedChef extends ChefTerms {
  isBlocked: boolean;
}

interface DraftPartyIds {
  chefId: string;
  addressId: string;
}

function selectRequestedChefs(
  db: Database,
  customerId: RawBuilder<string>,
): SelectQueryBuilder<DB, 'chefs', RequestedChef> {
  return db
    .selectFrom('chefs')
    .select(CHEF_TERMS_COLUMNS)
    .select(matchBlock(customerId, sql.ref('chefs.userId')).as('isBlocked'));
}

const selectChefAndAddress = precompileQuery(
  (db, { customerId, chefId, addressId }: Placeholders<DraftPartyIds & { customerId: string }>) =>
    selectRequestedChefs(db, customerId)
      .select(jsonObjectFrom(selectOwnAddress(db, customerId, addressId)).as('address'))
      .where('id', '=', chefId),
);

const lockChefByEngagement = precompileQuery(
  (db, { customerId, engagementId }: Placeholders<{ customerId: string; engagementId: string }>) =>
    selectRequestedChefs(db, customerId)
      .where(
        'id',
        '=',
        db
          .selectFrom('engagements')
          .select('chefId')
          .where('id', '=', engagementId)
          .where('customerId', '=', customerId),
      )
      .forNoKeyUpdate(),
);

export function assertCanRequest(customerId: string, chef: RequestedChef): void {
  if (!chef.active) throw new ConflictError('chef_unavailable', "This chef isn't taking requests.");
  if (chef.userId === customerId) {
    throw new ForbiddenError("You can't order from your own kitchen.", 'own_kitchen');
  }
  // The message does not say who made the block.
  if (chef.isBlocked)
    throw new ForbiddenError("You can't order from or book this chef.", 'blocked');
}

export async function getDraftParties(
  db: Database,
  customerId: string,
  { chefId, addressId }: DraftPartyIds,
): Promise<{ chef: ChefTerms; address: PostalAddress }> {
  const [row] = await selectChefAndAddress(db, { customerId, chefId, addressId });
  if (!row?.active) throw new NotFoundError('chef');

  const { address, ...chef } = row;
  if (!address) throw new InvalidFieldError('addressId', 'Choose one of your saved addresses.');
  assertCanRequest(customerId, chef);
  return { chef, address };
}

/** The caller holds the customer's lock. Editing a draft takes it too, so its chef cannot change. */
export async function lockRequestedChef(
  tx: Transaction,
  customerId: string,
  engagementId: string,
): Promise<RequestedChef> {
  const [chef] = await lockChefByEngagement(tx.db, { customerId, engagementId });
  if (!chef) throw createEngagementNotFoundError();
  return chef;
}
