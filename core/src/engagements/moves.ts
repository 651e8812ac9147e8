import * as z from 'zod';
import { createSingleLineSchema } from '../common/text';
import type { MoveFacts } from './move-guards';
import { actionSchema, MOVES_BY_KIND, type Action, type Move } from './move-tables';
import type { Actor, EngagementKind, Status } from './statuses';

const ACTION_LABELS: Record<Action, string> = {
  pay: 'Pay',
  accept: 'Accept',
  decline: 'Decline',
  cancel: 'Cancel',
  prepare: 'Start cooking',
  pick_up: 'Picked up',
  deliver: 'Delivered',
  set_out: 'Set out',
  start_visit: 'Start cooking',
  finish_visit: 'Finish visit',
  abort_visit: 'Skip visit',
};

export const reasonSchema = createSingleLineSchema(300);

export const moveRequestSchema = z.object({
  action: actionSchema,
  reason: reasonSchema.default('').describe('Shown to both parties. Required of an operator'),
  allergiesConfirmed: z.boolean().default(false),
});
export type MoveRequest = z.infer<typeof moveRequestSchema>;

export const allowedMoveSchema = z.object({
  action: actionSchema,
  label: z.string(),
  disabledReason: z.string().nullable(),
  endsEarly: z.boolean().describe('True for decline and cancel, which refund what was not served'),
  needsReason: z.boolean(),
  needsAllergyConfirmation: z.boolean(),
});
export type AllowedMove = z.infer<typeof allowedMoveSchema>;

interface MoveSubject {
  kind: EngagementKind;
  status: Status;
}

export function listMoves({ kind, status }: MoveSubject, actor: Actor): Move[] {
  return MOVES_BY_KIND[kind].filter(
    (move) => move.from.includes(status) && move.actors.includes(actor),
  );
}

export function findMove(subject: MoveSubject, actor: Actor, action: Action): Move | undefined {
  return listMoves(subject, actor).find((move) => move.action === action);
}

export function isEarlyEnd(action: Action): boolean {
  return action === 'decline' || action === 'cancel';
}

/** The status that a move leads to. It differs from `move.to` only within a series of visits. */
export function getResultingStatus(move: Move, facts: MoveFacts): Status {
  if (move.action === 'finish_visit' && facts.plannedVisitStarts.length > 1) return 'confirmed';
  if (isEarlyEnd(move.action) && facts.hasDoneVisit) return 'completed';
  return move.to;
}

/** What a move asks of `actor`. Replies show this description, and the server enforces the same one. */
export function describeMove(
  move: Move,
  kind: EngagementKind,
  actor: Actor,
  facts: MoveFacts,
): AllowedMove {
  const { action, guards = [] } = move;
  return {
    action,
    label: action === 'cancel' ? `${ACTION_LABELS.cancel} ${kind}` : ACTION_LABELS[action],
    disabledReason:
      guards.map((checkGuard) => checkGuard(facts)).find((reason) => reason !== null) ?? null,
    endsEarly: isEarlyEnd(action),
    needsReason: actor === 'operator',
    needsAllergyConfirmation: action === 'accept' && facts.hasAllergies,
  };
}
