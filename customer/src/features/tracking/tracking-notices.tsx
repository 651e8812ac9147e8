import { formatAllergies, hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isFinalStatus } from '@chef-hire/core/engagements/statuses';
import { formatTimestamp } from '@chef-hire/kit/engagements';
import { formatDate, formatDuration, useNow } from '@chef-hire/kit/format';
import { Notice } from '@chef-hire/kit/ui';
import Clock from 'lucide-react-native/icons/clock';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

export function AllergyNotice({ engagement }: { engagement: Engagement }): ReactNode {
  const { dietary, status } = engagement;
  const now = useNow();
  if (!dietary || !hasAllergies(dietary)) return null;

  const allergies = `your allergies (${formatAllergies(dietary)})`;
  if (dietary.confirmedAt) {
    const preposition = formatDate(dietary.confirmedAt) === formatDate(now) ? 'at' : 'on';
    const confirmedAt = formatTimestamp(dietary.confirmedAt, now);
    return (
      <Notice
        tone="good"
        icon={ShieldCheck}
        message={`The chef confirmed ${allergies} ${preposition} ${confirmedAt}.`}
      />
    );
  }
  if (isFinalStatus(status)) return null;
  return <Notice icon={Shield} message={`The chef must confirm ${allergies} before accepting.`} />;
}

export function DelayNotice({ engagement }: { engagement: Engagement }): ReactNode {
  const { order, status } = engagement;
  if (!order?.delayMinutes || isFinalStatus(status)) return null;
  return (
    <Notice
      tone="caution"
      icon={Clock}
      message={`The chef is running ${formatDuration(order.delayMinutes)} late. The arrival time includes this.`}
    />
  );
}
