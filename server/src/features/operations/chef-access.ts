import type { Transaction } from '../../platform/database/transaction';
import { ForbiddenError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { findOwnChef } from '../chefs';

/** A deployment's only operator is exempt, because nobody else could admit or pay their kitchen. */
export async function assertNotOwnKitchen(
  { db, settings }: Transaction,
  operator: Viewer,
  chefId: string,
): Promise<void> {
  const isOnlyOperator = settings.operatorEmails.every((email) => email === operator.authId);
  if (isOnlyOperator) return;

  const ownChef = await findOwnChef(db, operator.userId);
  if (ownChef?.id === chefId) {
    throw new ForbiddenError(
      'This is your own kitchen, so another operator must handle it.',
      'own_kitchen',
    );
  }
}
