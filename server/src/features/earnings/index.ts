import type { Feature } from '../../platform/feature';

export const earningsFeature: Feature = {};
