import type { Feature } from '../../platform/feature';

export const mapFeature: Feature = {};
