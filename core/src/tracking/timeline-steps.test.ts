import { expect, test } from 'vitest';
import type { EngagementKind, Status } from '../engagements/statuses';
import { listTimelineSteps } from './timeline-steps';

function summarizeSteps(kind: EngagementKind, earlierStatuses: Status[], status: Status) {
  const timeline = [...earlierStatuses, status].map((eventStatus, index) => ({
    sequence: index + 1,
    status: eventStatus,
    actor: 'chef' as const,
    reason: '',
    at: '2027-02-13T00:00:00.000Z',
  }));
  return listTimelineSteps({ kind, status, timeline, viewerRole: 'customer' }).map(
    (step) => `${step.label}: ${step.state}`,
  );
}

test('an order in progress shows its past, current and upcoming steps', () => {
  expect(summarizeSteps('order', ['paid', 'accepted'], 'preparing')).toEqual([
    'Paid: done',
    'Accepted: done',
    'Preparing: current',
    'Out for delivery: upcoming',
    'Delivered: upcoming',
  ]);
});

test('a delivered order ends with a finished step', () => {
  expect(summarizeSteps('order', ['out_for_delivery'], 'delivered').at(-1)).toBe('Delivered: done');
});

test('a cancelled order has no upcoming steps', () => {
  expect(summarizeSteps('order', ['paid'], 'cancelled')).toEqual([
    'Paid: done',
    'Cancelled: failed',
  ]);
});

test('a series that returns to confirmed shows the finished visit and the next one', () => {
  const earlierStatuses: Status[] = ['requested', 'confirmed', 'chef_en_route', 'in_service'];

  expect(summarizeSteps('booking', earlierStatuses, 'confirmed').slice(4, 6)).toEqual([
    'Visit finished: current',
    'Chef on the way: upcoming',
  ]);
});
