import type { Clock } from '../platform/context';

export const systemClock: Clock = { now: () => new Date() };
