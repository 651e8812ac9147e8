import { getStatusLabel } from '@chef-hire/core/tracking/timeline-steps';
import type { Role, Status } from '@chef-hire/core/engagements/statuses';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../ui';

const STATUS_TONES: Record<Status, Tone> = {
  draft: 'neutral',
  paid: 'caution',
  requested: 'caution',
  accepted: 'good',
  preparing: 'good',
  out_for_delivery: 'good',
  confirmed: 'good',
  chef_en_route: 'good',
  in_service: 'good',
  delivered: 'neutral',
  completed: 'neutral',
  declined: 'danger',
  cancelled: 'danger',
};

interface StatusBadgeProps {
  status: Status;
  viewerRole?: Role;
}

export function StatusBadge({ status, viewerRole = 'customer' }: StatusBadgeProps): ReactNode {
  return <Badge label={getStatusLabel(status, viewerRole)} tone={STATUS_TONES[status]} />;
}
