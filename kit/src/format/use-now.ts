import { addMilliseconds, SECOND_MS } from '@chef-hire/core/common/durations';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';

/** How far the server's clock is ahead of the device's. */
const useClockStore = create(() => ({ offsetMs: 0 }));

export function setServerTime(serverTime: string): void {
  useClockStore.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
}

/** Returns the server's time, or the device's until that is known. It renders again every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): Date {
  const [deviceTime, setDeviceTime] = useState(() => new Date());
  const offsetMs = useClockStore((state) => state.offsetMs);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return useMemo(() => addMilliseconds(deviceTime, offsetMs), [deviceTime, offsetMs]);
}
