import { findAllergenMatches, formatAllergens } from '@chef-hire/core/diet/allergen-matches';
import { formatMoney } from '@chef-hire/core/money/format-money';
import type { PaymentRequest } from '@chef-hire/core/payments/card';
import type { Transaction } from '../../platform/database/transaction';
import { InvalidFieldError } from '../../platform/errors';
import type { Card } from '../../ports/payment-provider';
import { lockUser } from '../accounts';
import {
  assertCanRequest,
  createEngagementNotFoundError,
  createPaymentPendingError,
  lockDraftAndChef,
  reviseDraft,
  type DraftRecheck,
  type EngagementRecord,
} from '../engagements';
import { insertAttempt, listAttempts, type HoldRequest } from '../payments';
import { OPERATIONS_BY_KIND } from './kinds';

export interface PaymentCommand extends Omit<PaymentRequest, 'card'> {
  customerId: string;
  engagementId: string;
  card: Card;
}

export interface StartedPayment extends HoldRequest {
  status: 'started';
  /** It cannot change while the attempt is pending. */
  draft: EngagementRecord;
  answerPeriodStart: Date;
}

type PaymentStart =
  | StartedPayment
  | { status: 'already_paid' }
  | { status: 'changed'; changes: DraftRecheck['changes'] };

type Allergies = Pick<EngagementRecord, 'allergens' | 'allergies'>;

function listChanges(
  draft: EngagementRecord,
  recheck: DraftRecheck,
  profile: Allergies,
): DraftRecheck['changes'] {
  const changes = { ...recheck.changes };
  if (recheck.total !== draft.total) {
    changes.total = `The total is now ${formatMoney(recheck.total, draft.currency)} (was ${formatMoney(draft.total, draft.currency)}).`;
  }
  if (
    profile.allergies !== draft.allergies ||
    formatAllergens(profile.allergens) !== formatAllergens(draft.allergens)
  ) {
    changes.allergies = 'The allergies in your profile have changed.';
  }
  return changes;
}

function assertMatchesConfirmed(
  draft: EngagementRecord,
  recheck: DraftRecheck,
  command: PaymentCommand,
): void {
  const hasMatch = recheck.allergenDeclarations.some(
    (declaration) => findAllergenMatches(declaration, draft.allergens).length > 0,
  );
  if (hasMatch && !command.allergenMatchesConfirmed) {
    throw new InvalidFieldError(
      'allergenMatchesConfirmed',
      'This order matches your allergies. Confirm that you still want it.',
      'allergen_match_not_confirmed',
    );
  }
}

/** Rechecks the draft, reserves its portions or slots, and records the attempt. No money moves. */
export async function startPayment(
  tx: Transaction,
  command: PaymentCommand,
): Promise<PaymentStart> {
  const { customerId, engagementId } = command;
  const { allergens, allergies } = await lockUser(tx, customerId);
  const { draft, chef, hasPaymentAttempts } = await lockDraftAndChef(tx, customerId, engagementId);
  const { address } = draft;
  if (!address) throw createEngagementNotFoundError();
  if (draft.status !== 'draft') return { status: 'already_paid' };

  const earlierAttempts = hasPaymentAttempts ? await listAttempts(tx.db, engagementId) : [];
  if (earlierAttempts.some(({ state }) => state === 'pending')) throw createPaymentPendingError();
  if (command.revision !== draft.revision) return { status: 'changed', changes: {} };
  assertCanRequest(customerId, chef);

  const operations = OPERATIONS_BY_KIND[draft.kind];
  const recheck = await operations.recheckDraft(tx, { ...draft, address }, chef);
  const changes = listChanges(draft, recheck, { allergens, allergies });
  if (Object.keys(changes).length > 0) {
    await reviseDraft(tx, engagementId, { total: recheck.total, allergens, allergies });
    await recheck.saveChanges();
    return { status: 'changed', changes };
  }

  assertMatchesConfirmed(draft, recheck, command);
  await recheck.reserveCapacity();
  return {
    status: 'started',
    attempt: await insertAttempt(tx, draft, command.card),
    earlierAttempts,
    total: draft.total,
    currency: draft.currency,
    draft,
    answerPeriodStart: operations.getAnswerPeriodStart(chef, tx.now),
  };
}
