import type { Feature } from '../../platform/feature';

export const engagementsFeature: Feature = {};
