import type { Feature } from '../../platform/feature';

export const paymentsFeature: Feature = {};
