import * as z from 'zod';
import { HOUR_MS, MINUTE_MS } from '../common/durations';
import {
  requireCapture,
  requireFreeCancellation,
  requireImminentVisit,
  type MoveGuard,
} from './move-guards';
import type { Actor, EngagementKind, Status } from './statuses';

export const actionSchema = z.enum([
  'pay',
  'accept',
  'decline',
  'cancel',
  'prepare',
  'pick_up',
  'deliver',
  'set_out',
  'start_visit',
  'finish_visit',
  'abort_visit',
]);
export type Action = z.infer<typeof actionSchema>;

export interface Move {
  action: Action;
  from: readonly Status[];
  to: Status;
  actors: readonly Actor[];
  guards?: readonly MoveGuard[];
  /** The time that the chef then has to answer. */
  deadlineMs?: number;
}

// prettier-ignore
const ORDER_MOVES: readonly Move[] = [
  { action: 'pay',     from: ['draft'],            to: 'paid',             actors: ['system'], deadlineMs: 15 * MINUTE_MS },
  { action: 'accept',  from: ['paid'],             to: 'accepted',         actors: ['chef'] },
  { action: 'prepare', from: ['accepted'],         to: 'preparing',        actors: ['chef', 'operator'], guards: [requireCapture] },
  { action: 'pick_up', from: ['preparing'],        to: 'out_for_delivery', actors: ['chef', 'courier', 'operator'] },
  { action: 'deliver', from: ['out_for_delivery'], to: 'delivered',        actors: ['chef', 'courier', 'operator'] },
  { action: 'decline', from: ['paid'],             to: 'declined',         actors: ['chef', 'system'] },
  { action: 'decline', from: ['accepted'],         to: 'declined',         actors: ['chef', 'operator'] },
  { action: 'cancel',  from: ['paid'],             to: 'cancelled',        actors: ['customer', 'operator'] },
  { action: 'cancel',  from: ['accepted'],         to: 'cancelled',        actors: ['system', 'operator'] },
  { action: 'cancel',  from: ['preparing', 'out_for_delivery'], to: 'cancelled', actors: ['operator'] },
];

// prettier-ignore
const BOOKING_MOVES: readonly Move[] = [
  { action: 'pay',          from: ['draft'],         to: 'requested',     actors: ['system'], deadlineMs: 24 * HOUR_MS },
  { action: 'accept',       from: ['requested'],     to: 'confirmed',     actors: ['chef'] },
  { action: 'set_out',      from: ['confirmed'],     to: 'chef_en_route', actors: ['chef', 'operator'], guards: [requireCapture, requireImminentVisit] },
  { action: 'start_visit',  from: ['chef_en_route'], to: 'in_service',    actors: ['chef', 'operator'] },
  { action: 'finish_visit', from: ['in_service'],    to: 'completed',     actors: ['chef', 'operator'] },
  { action: 'decline',      from: ['requested'],     to: 'declined',      actors: ['chef', 'system'] },
  { action: 'cancel',       from: ['requested'],     to: 'cancelled',     actors: ['customer', 'operator'] },
  { action: 'cancel',       from: ['confirmed'],     to: 'cancelled',     actors: ['customer'], guards: [requireFreeCancellation] },
  { action: 'decline',      from: ['confirmed', 'chef_en_route'],               to: 'declined',  actors: ['chef', 'operator'] },
  { action: 'cancel',       from: ['confirmed', 'chef_en_route', 'in_service'], to: 'cancelled', actors: ['system', 'operator'] },
  { action: 'abort_visit',  from: ['chef_en_route', 'in_service'],              to: 'confirmed', actors: ['system'] },
];

export const MOVES_BY_KIND: Record<EngagementKind, readonly Move[]> = {
  order: ORDER_MOVES,
  booking: BOOKING_MOVES,
};
