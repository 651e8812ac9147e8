import { MINUTE_MS } from '@chef-hire/core/common/durations';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { ForbiddenError, UnauthorizedError } from '../errors';
import type { RateLimit } from '../rate-limiter';
import type { Viewer } from '../viewer';
import type { Api } from './api';
import { getClientNetwork } from './client-network';

/** `public` ignores a token, and `optional` reads it if one is sent. */
type Access = 'public' | 'optional' | 'user' | 'operator';

/** A route that declares no access requires a token. */
export const DEFAULT_ACCESS: Access = 'user';

export type Authenticator = (token: string) => Promise<Viewer | null>;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export function getViewer(request: Pick<FastifyRequest, 'viewer'>): Viewer {
  if (!request.viewer) throw new UnauthorizedError();
  return request.viewer;
}

export function registerAccessControl(
  api: Api,
  context: Context,
  authenticateToken: Authenticator,
): void {
  const requestLimit: RateLimit = {
    name: 'requests',
    maxCount: context.settings.requestsPerMinute,
    windowMs: MINUTE_MS,
    message: 'Too many requests. Wait a minute and try again.',
    isPerServer: true,
  };

  api.decorateRequest('viewer', null);
  api.addHook('onRequest', async (request, reply) => {
    // A route that serves something cacheable overrides this header.
    reply.header('cache-control', 'no-store');
    await context.rateLimiter.consumeQuota(requestLimit, getClientNetwork(request.ip));

    const access = request.routeOptions.config.access ?? DEFAULT_ACCESS;
    if (access === 'public' || request.is404) return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined && access === 'optional') return;

    request.viewer = token === undefined ? null : await authenticateToken(token);
    if (!request.viewer) throw new UnauthorizedError();
    if (access === 'operator' && !request.viewer.isOperator) {
      throw new ForbiddenError('Only an operator can do this.');
    }
  });
}
