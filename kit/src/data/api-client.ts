import { MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import { createNetworkError, parseErrorResponse } from './api-error';
import type { paths } from './api.gen';
import { checkReachability } from './online-state';
import { SERVER_URL } from './server-url';
import { endSession, useSessionStore } from './session';

const READ_TIMEOUT_MS = 15 * SECOND_MS;
/** A payment waits for the card gateway. */
const WRITE_TIMEOUT_MS = 45 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export function getAuthorizationHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token === null ? {} : { authorization: `Bearer ${token}` };
}

function getTimeoutMs(request: Request): number {
  if (request.method === 'GET') return READ_TIMEOUT_MS;
  return request.url === `${SERVER_URL}/api/photos` ? UPLOAD_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(getTimeoutMs(request))]);
  try {
    return await fetch(request, { signal });
  } catch (error) {
    if (!request.signal.aborted) checkReachability();
    throw createNetworkError(error);
  }
}

async function sendRequest(request: Request): Promise<Response> {
  const { authorization } = getAuthorizationHeaders();
  if (authorization && !request.headers.has('authorization')) {
    request.headers.set('authorization', authorization);
  }

  const response = await fetchWithTimeout(request);
  if (response.ok) return response;

  // A late 401 for an earlier token must not end the current session.
  const hasCurrentToken =
    request.headers.get('authorization') === getAuthorizationHeaders().authorization;
  if (response.status === 401 && hasCurrentToken) await endSession();
  throw await parseErrorResponse(response);
}

/** For requests outside a hook. A failure throws ApiError. */
export const fetchClient = createFetchClient<paths>({ baseUrl: SERVER_URL, fetch: sendRequest });

/** Typed TanStack Query hooks. A query's key is `[method, path, init]`. */
export const api = createQueryHooks(fetchClient);

/** Returns the body of a `fetchClient` response. */
export async function readData<Data>(pendingResult: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await pendingResult;
  if (data === undefined) throw new TypeError('readData requires a response with a body');
  return data;
}

/** Options for `api.useInfiniteQuery` on a route that returns `{items, nextCursor}`. */
export const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
