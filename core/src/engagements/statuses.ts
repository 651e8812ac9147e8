import * as z from 'zod';

export const engagementKindSchema = z.enum(['order', 'booking']);
export type EngagementKind = z.infer<typeof engagementKindSchema>;

export const statusSchema = z.enum([
  'draft',
  'paid',
  'accepted',
  'preparing',
  'out_for_delivery',
  'delivered',
  'requested',
  'confirmed',
  'chef_en_route',
  'in_service',
  'completed',
  'declined',
  'cancelled',
]);
export type Status = z.infer<typeof statusSchema>;

export const STATUS_LABELS: Record<Status, string> = {
  draft: 'Draft',
  paid: 'Paid',
  accepted: 'Accepted',
  preparing: 'Preparing',
  out_for_delivery: 'Out for delivery',
  delivered: 'Delivered',
  requested: 'Requested',
  confirmed: 'Confirmed',
  chef_en_route: 'Chef on the way',
  in_service: 'Cooking at your place',
  completed: 'Completed',
  declined: 'Declined',
  cancelled: 'Cancelled',
};

export function isServedStatus(status: Status): boolean {
  return status === 'delivered' || status === 'completed';
}

export function isFinalStatus(status: Status): boolean {
  return isServedStatus(status) || status === 'declined' || status === 'cancelled';
}

/** How a person relates to an engagement. */
export const roleSchema = z.enum(['customer', 'chef', 'courier', 'operator']);
export type Role = z.infer<typeof roleSchema>;

export const actorSchema = z.enum([...roleSchema.options, 'system']);
export type Actor = z.infer<typeof actorSchema>;
