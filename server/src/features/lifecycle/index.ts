import type { Feature } from '../../platform/feature';

export const lifecycleFeature: Feature = {};
