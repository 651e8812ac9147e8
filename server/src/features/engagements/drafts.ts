import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import type { AllergenDeclaration } from '@chef-hire/core/diet/allergen-matches';
import type { DraftProblem } from '@chef-hire/core/engagements/draft';
import { MAX_TOTAL } from '@chef-hire/core/money/amounts';
import type { PostalAddress } from '@chef-hire/core/places/address';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError, type ApiError } from '../../platform/errors';
import { lockUser } from '../accounts';
import {
  createEngagementNotFoundError,
  getEngagement,
  type EngagementRecord,
} from './engagement-record';
import { HAS_PENDING_PAYMENT } from './filters';

/** Omits the characters that are confused when read aloud or handwritten, and the vowels, which could spell words. */
const SHORT_CODE_ALPHABET = '23456789BCDFGHJKMNPQRTVWXY';
const SHORT_CODE_LENGTH = 5;
const DRAFT_LIFETIME_MS = 7 * DAY_MS;

type DraftFields = Pick<
  EngagementRecord,
  'id' | 'kind' | 'customerId' | 'chefId' | 'description' | 'total' | 'address' | 'dietaryNote'
>;

/** The result of pricing a draft again at payment. */
export interface DraftRecheck {
  total: number;
  /** A sentence for each difference from what the customer saw, keyed by field. */
  changes: Record<string, string>;
  allergenDeclarations: AllergenDeclaration[];
  /** Replaces the draft's snapshots with the current values. */
  saveChanges(): Promise<void>;
  /** Holds the portions or the chef's time. */
  reserveCapacity(): Promise<void>;
}

export type PayableDraft = EngagementRecord & { address: PostalAddress };

function generateShortCode(): string {
  return Array.from({ length: SHORT_CODE_LENGTH }, () =>
    SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length)),
  ).join('');
}

export function createPaymentPendingError(): ConflictError {
  return new ConflictError(
    'payment_pending',
    'Your payment is still being processed. This takes two minutes at most.',
  );
}

export function assertNoProblems(problems: DraftProblem[]): void {
  const [firstProblem] = problems;
  if (!firstProblem) return;

  const fields: Record<string, string> = {};
  for (const { field, message } of problems) {
    fields[field] = [fields[field], message].join(' ').trim();
  }
  throw new ConflictError(firstProblem.code, firstProblem.message, fields);
}

function assertPayableTotal(total: number): void {
  if (total > MAX_TOTAL) {
    throw new InvalidFieldError('total', 'The total is too large for one payment.');
  }
}

async function explainUneditableDraft(db: Database, draft: DraftFields): Promise<ApiError> {
  const engagement = await getEngagement(db, draft.id);
  if (engagement.customerId !== draft.customerId || engagement.kind !== draft.kind) {
    return createEngagementNotFoundError();
  }
  if (engagement.status === 'draft') return createPaymentPendingError();
  return new ConflictError('already_paid', `This ${draft.kind} has already been paid.`);
}

type DraftRow = DraftFields &
  Pick<EngagementRecord, 'shortCode' | 'allergens' | 'allergies' | 'currency' | 'updatedAt'>;

const upsertDraft = precompileQuery((db, row: Placeholders<DraftRow>) => {
  const { id, kind, customerId, shortCode, ...editableColumns } = row;
  return db
    .insertInto('engagements')
    .values({ ...row, createdAt: row.updatedAt })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...editableColumns, revision: sql`engagements.revision + 1` })
        .where('engagements.customerId', '=', customerId)
        .where('engagements.kind', '=', kind)
        .where('engagements.status', '=', 'draft')
        .where((builder) => builder.not(HAS_PENDING_PAYMENT)),
    )
    .returning('revision');
});

/** Creates the draft, or replaces the customer's own unpaid one with the same id. */
export async function saveDraft(tx: Transaction, draft: DraftFields): Promise<{ isNew: boolean }> {
  assertPayableTotal(draft.total);
  // Payment starts under the same lock, so no attempt can begin while the draft changes.
  const { allergens, allergies } = await lockUser(tx, draft.customerId);

  const [savedDraft] = await upsertDraft(tx.db, {
    allergens,
    allergies,
    shortCode: generateShortCode(),
    currency: tx.settings.currency,
    updatedAt: tx.now,
    ...draft,
  });
  if (!savedDraft) throw await explainUneditableDraft(tx.db, draft);
  return { isNew: savedDraft.revision === 1 };
}

/** Stores what a recheck found, as a new revision that the customer has yet to see. */
export async function reviseDraft(
  tx: Transaction,
  engagementId: string,
  columns: Pick<EngagementRecord, 'total' | 'allergens' | 'allergies'>,
): Promise<void> {
  assertPayableTotal(columns.total);
  await tx.db
    .updateTable('engagements')
    .set({ ...columns, revision: sql`revision + 1`, updatedAt: tx.now })
    .where('id', '=', engagementId)
    .execute();
}

export async function deleteExpiredDrafts({ db, clock }: Context): Promise<void> {
  const expiredDraftIds = db
    .selectFrom('engagements')
    .select('id')
    .where('paidAt', 'is', null)
    .where('updatedAt', '<', addMilliseconds(clock.now(), -DRAFT_LIFETIME_MS))
    .forUpdate()
    .skipLocked();

  await db.transaction().execute(async (transaction) => {
    // Locking first lets the second statement see any attempt that started in the meantime.
    const { rows } = await transaction.executeQuery(expiredDraftIds);
    await transaction
      .deleteFrom('engagements')
      .where('id', '=', sql<string>`any(${rows.map(({ id }) => id)})`)
      .where((builder) => builder.not(HAS_PENDING_PAYMENT))
      .where(
        sql<boolean>`not exists (select from settlements where engagement_id = engagements.id)`,
      )
      .where(
        sql<boolean>`not exists (select from operator_actions where engagement_id = engagements.id)`,
      )
      .execute();
  });
}
