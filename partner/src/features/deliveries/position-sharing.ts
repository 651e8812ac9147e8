import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { Point } from '@chef-hire/core/places/geometry';
import { createPersistedStore } from '@chef-hire/kit/data';
import { watchPosition } from '@chef-hire/kit/device/location';
import { useEffect, useEffectEvent } from 'react';
import { useCarriedOrderIds } from '../inbox/inbox-queries';
import { sendPosition } from './delivery-queries';

const SEND_INTERVAL_MS = 4 * SECOND_MS;

export const usePositionSharingStore = createPersistedStore('position-sharing', {
  isEnabled: true,
  isUnavailable: false,
});

/** Sends the device's position for each order that the user is on the way with. */
export function usePositionSharing(): void {
  const orderIds = useCarriedOrderIds();
  const isSharing = usePositionSharingStore((state) => state.isEnabled) && orderIds.length > 0;

  // A failed request is not retried, because the next position replaces it.
  const sharePosition = useEffectEvent((position: Point) => {
    void Promise.allSettled(orderIds.map((id) => sendPosition(id, position)));
  });

  useEffect(() => {
    if (!isSharing) return;
    let latestPosition: Point | undefined;

    const stopWatching = watchPosition({
      onPosition(position) {
        if (!latestPosition) {
          usePositionSharingStore.setState({ isUnavailable: false });
          sharePosition(position);
        }
        latestPosition = position;
      },
      onUnavailable() {
        latestPosition = undefined;
        usePositionSharingStore.setState({ isUnavailable: true });
      },
    });
    const timer = setInterval(() => {
      if (latestPosition) sharePosition(latestPosition);
    }, SEND_INTERVAL_MS);

    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [isSharing]);
}
