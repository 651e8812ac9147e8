import { isEarlyEnd, listMoves } from '../engagements/moves';
import type { Engagement } from '../engagements/schemas';
import {
  isFinalStatus,
  isServedStatus,
  STATUS_LABELS,
  type EngagementKind,
  type Role,
  type Status,
} from '../engagements/statuses';

export interface TimelineStep {
  label: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
  /** Null for an upcoming step. */
  at: string | null;
  reason: string;
}

export function getStatusLabel(status: Status, viewerRole: Role): string {
  // The usual label, "Cooking at your place", addresses the customer.
  if (status === 'in_service' && viewerRole !== 'customer') return 'Cooking on site';
  return STATUS_LABELS[status];
}

/** The statuses that follow `status` if the chef serves the engagement. */
function listUpcomingStatuses(kind: EngagementKind, status: Status): Status[] {
  const nextMove = listMoves({ kind, status }, 'chef').find(({ action }) => !isEarlyEnd(action));
  return nextMove ? [nextMove.to, ...listUpcomingStatuses(kind, nextMove.to)] : [];
}

function getLatestStepState(status: Status): TimelineStep['state'] {
  if (isServedStatus(status)) return 'done';
  return isFinalStatus(status) ? 'failed' : 'current';
}

/** What has happened, oldest first, followed by what is still to come. */
export function listTimelineSteps({
  kind,
  status,
  timeline,
  viewerRole,
}: Pick<Engagement, 'kind' | 'status' | 'timeline' | 'viewerRole'>): TimelineStep[] {
  const pastSteps = timeline.map((event, index): TimelineStep => {
    const isBetweenVisits =
      event.status === 'confirmed' && timeline[index - 1]?.status !== 'requested';
    const visitLabel = event.actor === 'system' ? 'Visit skipped' : 'Visit finished';
    return {
      label: isBetweenVisits ? visitLabel : getStatusLabel(event.status, viewerRole),
      state: index === timeline.length - 1 ? getLatestStepState(status) : 'done',
      at: event.at,
      reason: event.reason,
    };
  });

  const upcomingSteps = listUpcomingStatuses(kind, status).map((upcomingStatus): TimelineStep => ({
    label: getStatusLabel(upcomingStatus, viewerRole),
    state: 'upcoming',
    at: null,
    reason: '',
  }));
  return [...pastSteps, ...upcomingSteps];
}
