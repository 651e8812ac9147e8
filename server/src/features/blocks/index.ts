import type { Feature } from '../../platform/feature';

export const blocksFeature: Feature = {};
