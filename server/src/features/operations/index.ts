import type { Feature } from '../../platform/feature';

export const operationsFeature: Feature = {};
