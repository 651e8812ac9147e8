import { formatTimestamp } from '@chef-hire/kit/engagements';
import { formatOpenState, useNow } from '@chef-hire/kit/format';
import { Button, Notice, Row } from '@chef-hire/kit/ui';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useMenu } from '../menu/menu-queries';
import { useKitchen } from './kitchen-queries';

/** Says why customers cannot order now. Renders nothing while they can. */
export function ClosedNotice(): ReactNode {
  const kitchen = useKitchen().data;
  const menu = useMenu().data;
  const now = useNow();
  if (!kitchen?.offersDelivery) return null;

  if (kitchen.openingHours.length === 0) {
    return (
      <Notice tone="caution" title="Customers can't order yet">
        <Row>
          <Button variant="outline" size="small" label="Set your hours" href="/kitchen/hours" />
        </Row>
      </Notice>
    );
  }
  if (menu?.categories.flatMap(({ meals }) => meals).every((meal) => !meal.available)) {
    return (
      <Notice tone="caution" title="You have no meal on sale">
        <Row>
          <Button variant="outline" size="small" label="Open your menu" href="/menu" />
        </Row>
      </Notice>
    );
  }
  if (kitchen.pausedUntil !== null) {
    const endTime = formatTimestamp(kitchen.pausedUntil, now, kitchen.timeZone);
    return <Notice tone="caution" icon={Pause} title={`Paused until ${endTime}`} />;
  }
  if (kitchen.openState.isOpen) return null;
  return <Notice icon={Moon} title={formatOpenState(kitchen.openState)} />;
}
