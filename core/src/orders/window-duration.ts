import { MINUTE_MS } from '../common/durations';

/** Apart from delivery-windows.ts, so that the first screen can use it without importing Temporal. */
export const WINDOW_DURATION_MS = 30 * MINUTE_MS;
