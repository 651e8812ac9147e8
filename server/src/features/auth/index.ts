import type { Feature } from '../../platform/feature';
import { registerAuthRoutes } from './routes';
import { closeSocketsOfEndedSessions, deleteExpiredSessions } from './sessions';
import { deleteExpiredChallenges } from './verify-code';

export { eraseAuthData, exportAuthData } from './personal-data';
export { createAuthenticator, createSession } from './sessions';

export const authFeature: Feature = {
  routes: [registerAuthRoutes],
  sweeps: [deleteExpiredChallenges, deleteExpiredSessions, closeSocketsOfEndedSessions],
};
