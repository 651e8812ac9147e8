export {
  api,
  fetchClient,
  getAuthorizationHeaders,
  PAGING_OPTIONS,
  readData,
  type Schemas,
} from './api-client';
export { ApiError, getErrorMessage } from './api-error';
export type { operations, paths } from './api.gen';
export { useConfig, useMoneyFormatter } from './config-queries';
export { randomUUID as createId } from 'expo-crypto';
export { DataProvider } from './data-provider';
export { useLiveEvents } from './live-events';
export { useMe, type Me } from './me-queries';
export { OFFLINE_REASON, useIsOnline, useOfflineReason } from './online-state';
export { PagedList } from './paged-list';
export { createPersistedStore, useHasHydrated } from './persisted-store';
export { invalidatePaths, queryClient } from './query-client';
export { QueryScreen, QueryView } from './query-view';
export { getPhotoUrl, SERVER_URL } from './server-url';
export { endSession, startSession, useIsSignedIn } from './session';
export { signOut } from './sign-out';
