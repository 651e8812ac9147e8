import type { EngagementSummary } from '@chef-hire/core/engagements/schemas';
import { Button, type ButtonProps } from '@chef-hire/kit/ui';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { OrderAgainButton } from './order-again-button';

interface RepeatButtonProps extends Pick<ButtonProps, 'size'> {
  engagement: Pick<EngagementSummary, 'id' | 'kind' | 'chef'>;
}

/** "Order again" or "Book again". Takes the free space of a Row. */
export function RepeatButton({ engagement, size }: RepeatButtonProps): ReactNode {
  const { id, kind, chef } = engagement;
  const buttonProps = { size, variant: 'secondary', grow: true } as const;
  if (kind === 'booking') {
    return (
      <Button {...buttonProps} icon={CalendarPlus} label="Book again" href={`/book/${chef.id}`} />
    );
  }
  return (
    <OrderAgainButton
      {...buttonProps}
      orderId={id}
      accessibilityLabel={`Order again from ${chef.displayName}`}
    />
  );
}
