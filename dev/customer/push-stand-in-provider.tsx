import { STATUS_LABELS, type Status } from '@chef-hire/core/engagements/statuses';
import { useLiveEvents } from '@chef-hire/kit/data';
import type { ReactNode } from 'react';
import { raiseNotification } from './raise-notification';

const TITLES = { order: 'Order update', booking: 'Booking update' };

/** The customer causes these by paying, and is already looking at the result. */
const SILENT_STATUSES: Status[] = ['draft', 'paid', 'requested'];

/** Stands in for remote push, which needs an Expo account, with one notification per status change. */
export function PushStandInProvider({ children }: { children: ReactNode }): ReactNode {
  useLiveEvents((event) => {
    if (event.type !== 'status') return;
    const { parentType, parentId, status, courierLat } = event;
    const isPositionUpdate = courierLat !== undefined;
    if (isPositionUpdate || SILENT_STATUSES.includes(status)) return;

    void raiseNotification(TITLES[parentType], `New status: ${STATUS_LABELS[status]}`, {
      parentType,
      parentId,
      status,
    });
  });
  return children;
}
