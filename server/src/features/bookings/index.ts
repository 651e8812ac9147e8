import type { Feature } from '../../platform/feature';

export const bookingsFeature: Feature = {};
