import { addMilliseconds } from '@chef-hire/core/common/durations';
import type { MoveFacts } from '@chef-hire/core/engagements/move-guards';
import type { Action, Move } from '@chef-hire/core/engagements/move-tables';
import {
  describeMove,
  findMove,
  getResultingStatus,
  isEarlyEnd,
} from '@chef-hire/core/engagements/moves';
import { STATUS_LABELS, type Actor } from '@chef-hire/core/engagements/statuses';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError } from '../../platform/errors';
import type { VisitRecord } from '../bookings';
import { collectMoveFacts, recordStatus, type EngagementRecord } from '../engagements';
import { requestSettlement } from './jobs';
import { OPERATIONS_BY_KIND } from './kinds';
import { notifyOfMove } from './move-notices';
import { refundUnserved } from './refund-engagement';

interface MoveCommand {
  action: Action;
  actor: Actor;
  /** The person whose action caused a move of the system. The timeline names them. */
  onBehalfOf?: Actor;
  reason?: string;
  allergiesConfirmed?: boolean;
  /** For a move that sets a deadline. The default is now. */
  answerPeriodStart?: Date;
}

export function assertReasonGiven(reason: string | undefined): void {
  if (!reason) throw new InvalidFieldError('reason', 'Give a reason.');
}

function authorizeMove(engagement: EngagementRecord, command: MoveCommand, facts: MoveFacts): Move {
  const { kind, status } = engagement;
  const move = findMove(engagement, command.actor, command.action);
  if (!move) {
    throw new ConflictError(
      'move_not_allowed',
      `You can't do that now. The status of this ${kind} is “${STATUS_LABELS[status]}”.`,
    );
  }

  const { disabledReason, needsReason, needsAllergyConfirmation } = describeMove(
    move,
    kind,
    command.actor,
    facts,
  );
  if (disabledReason) throw new ConflictError('move_not_ready', disabledReason);
  if (needsReason) assertReasonGiven(command.reason);
  if (needsAllergyConfirmation && !command.allergiesConfirmed) {
    throw new InvalidFieldError(
      'allergiesConfirmed',
      "Confirm that you have read the customer's allergies.",
      'allergies_not_confirmed',
    );
  }
  return move;
}

/** The total, less the visits that were served or have been refunded. An order has no visits. */
function getUnservedPrice(engagement: EngagementRecord, visits: VisitRecord[]): number {
  const closedVisits = visits.filter(({ status }) => status !== 'planned');
  return closedVisits.reduce((price, { visitPrice }) => price - visitPrice, engagement.total);
}

/** The only function that changes a status. The caller holds the engagement's lock. */
export async function applyMove(
  tx: Transaction,
  engagement: EngagementRecord,
  command: MoveCommand,
): Promise<EngagementRecord> {
  const { action, reason = '', answerPeriodStart = tx.now } = command;
  const actor = command.onBehalfOf ?? command.actor;
  const engagementId = engagement.id;
  const operations = OPERATIONS_BY_KIND[engagement.kind];

  const visits = await operations.listVisits(tx.db, engagementId);
  const facts = collectMoveFacts(engagement, visits, tx.now);
  const move = authorizeMove(engagement, command, facts);

  const deadlineAt =
    move.deadlineMs === undefined ? null : addMilliseconds(answerPeriodStart, move.deadlineMs);
  const status = getResultingStatus(move, facts);
  const movedEngagement = await recordStatus(tx, engagement, {
    status,
    actor,
    reason,
    deadlineAt,
    isAcceptance: action === 'accept',
  });
  await operations.followMove(tx, engagementId, action);
  notifyOfMove(tx, movedEngagement, action, actor);

  if (action === 'accept') await requestSettlement(tx, engagementId);
  if (!isEarlyEnd(action)) return movedEngagement;
  return refundUnserved(
    tx,
    movedEngagement,
    getUnservedPrice(engagement, visits),
    STATUS_LABELS[move.to],
  );
}
