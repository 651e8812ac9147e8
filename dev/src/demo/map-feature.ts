import { readFile } from 'node:fs/promises';
import type { Context } from '@chef-hire/server/platform/context';
import type { Feature } from '@chef-hire/server/platform/feature';
import type { Api } from '@chef-hire/server/platform/http/api';

const MAP_PATH = '/dev/map';
export const MAP_STYLE_PATH = `${MAP_PATH}/style.json`;

const MAP_DIRECTORY = new URL('../../assets/map/', import.meta.url);

function registerMapRoutes(api: Api, { settings }: Context): void {
  api.get(MAP_STYLE_PATH, { config: { access: 'public' } }, async (_request, reply) => {
    const style = await readFile(new URL('style.json', MAP_DIRECTORY), 'utf8');
    return reply
      .type('application/json')
      .send(style.replace('BASE', settings.publicUrl + MAP_PATH));
  });

  api.get(
    `${MAP_PATH}/chicago.geojson`,
    { config: { access: 'public' } },
    async (_request, reply) =>
      reply
        .headers({
          'content-type': 'application/geo+json',
          'content-encoding': 'gzip',
          'cache-control': 'max-age=86400',
        })
        .send(await readFile(new URL('chicago.geojson.gz', MAP_DIRECTORY))),
  );
}

/** Serves a street map of Chicago. */
export const chicagoMapFeature: Feature = { routes: [registerMapRoutes] };
