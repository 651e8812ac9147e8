import type { ApplicationStatus } from '@chef-hire/core/chefs/application';
import type { ChefListing } from '@chef-hire/core/operations/chef-cases';
import { Badge } from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ComponentProps, ReactNode } from 'react';

const STATUS_BADGES: Record<ApplicationStatus, ComponentProps<typeof Badge>> = {
  draft: { label: 'Application not sent' },
  submitted: { label: 'New application', tone: 'caution' },
  rejected: { label: 'Rejected', tone: 'danger' },
  admitted: { label: 'Admitted, no badge' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

export function ChefStatusBadge({ chef }: { chef: ChefListing }): ReactNode {
  const isAdmitted = chef.status === 'admitted';
  if (chef.contact === null) return <Badge label="Account deleted" />;
  if (isAdmitted && chef.submittedAt) return <Badge label="Portrait to check" tone="caution" />;
  if (isAdmitted && chef.verifiedAt) {
    return <Badge label="Verified" tone="good" icon={BadgeCheck} />;
  }
  return <Badge {...STATUS_BADGES[chef.status]} />;
}
