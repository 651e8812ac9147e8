import type { Feature } from '../../platform/feature';

export { assertNotBlocked } from './assert-not-blocked';

export const blocksFeature: Feature = {};
