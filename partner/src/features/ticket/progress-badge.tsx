import { MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { StatusBadge } from '@chef-hire/kit/engagements';
import { formatCountdown, useNow } from '@chef-hire/kit/format';
import { Badge } from '@chef-hire/kit/ui';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

const URGENT_THRESHOLD_MS = 3 * MINUTE_MS;

function Countdown({ deadlineAt }: { deadlineAt: string }): ReactNode {
  const remainingMs = Date.parse(deadlineAt) - useNow(SECOND_MS).getTime();
  return (
    <Badge
      icon={Timer}
      tone={remainingMs < URGENT_THRESHOLD_MS ? 'danger' : 'caution'}
      label={`${formatCountdown(remainingMs)} to answer`}
    />
  );
}

/** The time left to answer a request, and afterwards its status. */
export function ProgressBadge({
  engagement: { deadlineAt, status, viewerRole },
}: {
  engagement: Engagement;
}): ReactNode {
  return deadlineAt ? (
    <Countdown deadlineAt={deadlineAt} />
  ) : (
    <StatusBadge status={status} viewerRole={viewerRole} />
  );
}
