import { readFile } from 'node:fs/promises';
import type { Context } from '@chef-hire/server/platform/context';
import type { Feature } from '@chef-hire/server/platform/feature';
import type { Api } from '@chef-hire/server/platform/http/api';

const MAP_PATH = '/dev/map';
export const MAP_STYLE_PATH = `${MAP_PATH}/style.json`;
export const MAP_DARK_STYLE_PATH = `${MAP_PATH}/dark-style.json`;

const MAP_DIRECTORY = new URL('../../assets/map/', import.meta.url);

interface MapStyle {
  layers: { id: string; paint: object }[];
}

/** What the dark theme overrides in each layer of style.json. */
const DARK_PAINT: Record<string, object> = {
  bg: { 'background-color': '#2a2420' },
  park: { 'fill-color': '#263527' },
  water: { 'fill-color': '#1a2f3d' },
  building: { 'fill-color': '#342d28' },
  street: { 'line-color': '#413831' },
  main: { 'line-color': '#554a41' },
  motorway: { 'line-color': '#75603f' },
  'road-name': { 'text-color': '#b5a89b', 'text-halo-color': '#171310' },
  place: { 'text-color': '#e3d9cd', 'text-halo-color': '#171310' },
};

async function readStyle(publicUrl: string): Promise<MapStyle> {
  const json = await readFile(new URL('style.json', MAP_DIRECTORY), 'utf8');
  return JSON.parse(json.replace('BASE', publicUrl + MAP_PATH)) as MapStyle;
}

function applyDarkPaint(style: MapStyle): MapStyle {
  const layers = style.layers.map((layer) => ({
    ...layer,
    paint: { ...layer.paint, ...DARK_PAINT[layer.id] },
  }));
  return { ...style, layers };
}

function registerMapRoutes(api: Api, { settings }: Context): void {
  api.get(MAP_STYLE_PATH, { config: { access: 'public' } }, () => readStyle(settings.publicUrl));

  api.get(MAP_DARK_STYLE_PATH, { config: { access: 'public' } }, async () =>
    applyDarkPaint(await readStyle(settings.publicUrl)),
  );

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
