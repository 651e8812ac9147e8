import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import * as z from 'zod';
import type { Api } from '../../platform/http/api';

const tags = ['Map'];

const CACHE_CONTROL = 'public, max-age=86400';

/** Metro cannot bundle a web worker. The apps add MapLibre's version to the URL as a cache key. */
const WORKER_FILE_PATH = createRequire(import.meta.url).resolve(
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
);

const styleSchema = z.looseObject({ version: z.int() });

const BACKGROUND_COLORS = { light: '#F1EADF', dark: '#2F2722' };

/** A background alone, so that pins still show in a deployment without MAP_STYLE_URL. */
function createPlainStyle(backgroundColor: string): z.infer<typeof styleSchema> {
  return {
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
    ],
  };
}

export function registerMapRoutes(api: Api): void {
  api.get(
    '/api/map/style.json',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getMapStyle',
        summary: 'Get the plain MapLibre style that is used when no other is configured',
        tags,
        querystring: z.object({ theme: z.enum(['light', 'dark']).default('light') }),
        response: { 200: styleSchema },
      },
    },
    (request, reply) => {
      reply.header('cache-control', CACHE_CONTROL);
      return createPlainStyle(BACKGROUND_COLORS[request.query.theme]);
    },
  );

  api.get(
    '/api/map/worker.mjs',
    { config: { access: 'public' }, schema: { hide: true } },
    (_request, reply) =>
      reply
        .header('cache-control', CACHE_CONTROL)
        .type('text/javascript; charset=utf-8')
        .send(createReadStream(WORKER_FILE_PATH)),
  );
}
