import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { Row } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { CourierButton } from './courier-button';
import { DelayButton } from './delay-button';

/** Renders nothing unless the chef can still change the order's delay or courier. */
export function OrderControls({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, order } = engagement;
  if (!order?.canReportDelay && !order?.canAssignCourier) return null;
  return (
    <Row wrap>
      {order.canReportDelay && <DelayButton orderId={id} delayMinutes={order.delayMinutes} />}
      {order.canAssignCourier && <CourierButton orderId={id} courier={order.courier} />}
    </Row>
  );
}
