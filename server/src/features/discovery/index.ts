import type { Feature } from '../../platform/feature';

export const discoveryFeature: Feature = {};
