import type { Feature } from '../../platform/feature';

export const chefsFeature: Feature = {};
