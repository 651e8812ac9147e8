import type { Feature } from '../../platform/feature';

export const accountClosureFeature: Feature = {};
