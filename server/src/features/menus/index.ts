import type { Feature } from '../../platform/feature';

export const menusFeature: Feature = {};
