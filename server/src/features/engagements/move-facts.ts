import { hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import type { MoveFacts } from '@chef-hire/core/engagements/move-guards';
import type { VisitStatus } from '../../platform/database/tables.gen';
import type { EngagementRecord } from './engagement-record';

export function collectMoveFacts(
  engagement: EngagementRecord,
  visits: { status: VisitStatus; startAt: Date | string }[],
  now: Date,
): MoveFacts {
  return {
    now,
    isCaptured: engagement.capturedAt !== null,
    hasAllergies: hasAllergies(engagement),
    plannedVisitStarts: visits
      .filter(({ status }) => status === 'planned')
      .map(({ startAt }) => new Date(startAt)),
    hasDoneVisit: visits.some(({ status }) => status === 'done'),
  };
}
