import type { Feature } from '../../platform/feature';

export { authenticateToken, createSession } from './sessions';

export const authFeature: Feature = {};
