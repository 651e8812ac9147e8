import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';

/** "25 min", "3 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "13:20" under an hour, otherwise "23 h 5 min". It stops at "0:00". */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= HOUR_MS) return formatDuration(Math.floor(remainingMs / MINUTE_MS));
  const totalSeconds = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
