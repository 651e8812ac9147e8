import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@chef-hire/core/common/durations';
import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { NotFoundError } from '../errors';
import type { Api } from './api';
import { handleError } from './error-handler';
import { computeSecurityHeaders } from './security-headers';
import { compileSerializer } from './serializer';

const MAX_BODY_BYTES = 128 * 1024;

/** Long enough to upload the largest photo over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function createHttpServer({ settings, logger }: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = logger;
  const http = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(compileSerializer);
  http.setErrorHandler(handleError);
  http.setNotFoundHandler(() => {
    throw new NotFoundError('page');
  });

  // The route's pattern is logged instead of the URL, whose query can hold a position or allergies.
  http.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });

  const securityHeaders = computeSecurityHeaders(settings);
  http.addHook('onRequest', (request, reply, done) => {
    reply.headers(securityHeaders).header('x-request-id', request.id);
    done();
  });

  await http.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  if (settings.allowedOrigins.length > 0) {
    await http.register(fastifyCors, {
      origin: settings.allowedOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  return http;
}
