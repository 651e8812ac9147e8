import type { Feature } from '../../platform/feature';

export const messagesFeature: Feature = {};
