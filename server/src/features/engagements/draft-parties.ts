import type { PostalAddress } from '@chef-hire/core/places/address';
import { sql, type Expression, type SelectQueryBuilder, type ShallowDehydrateObject } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import { reviveDates } from '../../platform/database/revive-dates';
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
import {
  createEngagementNotFoundError,
  ENGAGEMENT_DATE_KEYS,
  selectEngagementRecords,
  type EngagementRecord,
} from './engagement-record';
import { HAS_PAYMENT_ATTEMPTS } from './filters';

/** A chef, as one customer finds them. */
interface RequestedChef extends ChefTerms {
  isBlocked: boolean;
}

export interface DraftPartyIds {
  customerId: string;
  chefId: string;
  addressId: string;
}

interface DraftPartiesRow {
  chef: ShallowDehydrateObject<RequestedChef> | null;
  address: PostalAddress | null;
}

interface DraftParties {
  chef: ChefTerms;
  address: PostalAddress;
}

function selectRequestedChef(
  db: Database,
  customerId: Expression<string>,
  chefId: Expression<string>,
): SelectQueryBuilder<DB, 'chefs', RequestedChef> {
  return db
    .selectFrom('chefs')
    .select(CHEF_TERMS_COLUMNS)
    .select(matchBlock(customerId, sql.ref('chefs.userId')).as('isBlocked'))
    .where('chefs.id', '=', chefId);
}

function parseChef(chef: ShallowDehydrateObject<RequestedChef>): RequestedChef {
  return reviveDates<RequestedChef>(chef, { pausedUntil: true });
}

/** A caller can add columns of its own, and passes the row to `checkDraftParties`. */
export function selectDraftParties(
  db: Database,
  { customerId, chefId, addressId }: Placeholders<DraftPartyIds>,
): SelectQueryBuilder<DB, never, DraftPartiesRow> {
  return db.selectNoFrom([
    jsonObjectFrom(selectRequestedChef(db, customerId, chefId)).as('chef'),
    jsonObjectFrom(selectOwnAddress(db, customerId, addressId)).as('address'),
  ]);
}

const selectPartiesAlone = precompileQuery(selectDraftParties);

/** The subquery runs before the outer row is locked, which keeps the lock order: chef, then engagement. */
const lockChefAndEngagement = precompileQuery(
  (
    db,
    { customerId, engagementId }: Placeholders<{ customerId: string; engagementId: string }>,
  ) => {
    const chef = selectRequestedChef(db, customerId, sql.ref('engagements.chefId'));
    const draft = selectEngagementRecords(db)
      .select([
        jsonObjectFrom(chef.forNoKeyUpdate()).$notNull().as('chef'),
        HAS_PAYMENT_ATTEMPTS.as('hasPaymentAttempts'),
      ])
      .where('engagements.id', '=', engagementId)
      .where('customerId', '=', customerId)
      .forNoKeyUpdate('engagements');
    return db.selectNoFrom(jsonObjectFrom(draft).as('draft'));
  },
);

export function assertCanRequest(customerId: string, chef: RequestedChef): void {
  if (!chef.active) throw new ConflictError('chef_unavailable', "This chef isn't taking requests.");
  if (chef.userId === customerId) {
    throw new ForbiddenError("You can't order from your own kitchen.", 'own_kitchen');
  }
  // The message does not say who made the block.
  if (chef.isBlocked) {
    throw new ForbiddenError("You can't order from or book this chef.", 'blocked');
  }
}

export function checkDraftParties(
  customerId: string,
  row: DraftPartiesRow | undefined,
): DraftParties {
  if (!row?.chef?.active) throw new NotFoundError('chef');
  if (!row.address) throw new InvalidFieldError('addressId', 'Choose one of your saved addresses.');

  const chef = parseChef(row.chef);
  assertCanRequest(customerId, chef);
  return { chef, address: row.address };
}

export async function getDraftParties(db: Database, ids: DraftPartyIds): Promise<DraftParties> {
  const [row] = await selectPartiesAlone(db, ids);
  return checkDraftParties(ids.customerId, row);
}

/**
 * Locks the customer's own engagement and its chef. The caller holds the customer's lock, which
 * editing a draft and starting an attempt both take.
 */
export async function lockDraftAndChef(
  tx: Transaction,
  customerId: string,
  engagementId: string,
): Promise<{ draft: EngagementRecord; chef: RequestedChef; hasPaymentAttempts: boolean }> {
  const [row] = await lockChefAndEngagement(tx.db, { customerId, engagementId });
  if (!row?.draft) throw createEngagementNotFoundError();
  return {
    draft: reviveDates<EngagementRecord>(row.draft, ENGAGEMENT_DATE_KEYS),
    chef: parseChef(row.draft.chef),
    hasPaymentAttempts: row.draft.hasPaymentAttempts,
  };
}
