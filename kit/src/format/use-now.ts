import { SECOND_MS } from '@chef-hire/core/common/durations';
import { useEffect, useState } from 'react';

/** Returns the device's time, and renders again every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
