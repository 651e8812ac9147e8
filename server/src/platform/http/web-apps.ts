import { relative, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { NotFoundError } from '../errors';
import type { Feature } from '../feature';
import type { Api } from './api';

/** Expo puts a content hash in the name of every file under these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];
const FILE_OR_API_PATH_PATTERN = /^\/api\/|\.\w+$/;

interface WebAppDirectories {
  customerDirectory: string;
  partnerDirectory: string;
}

function getCacheControl(root: string, filePath: string): string {
  const [topDirectory = ''] = relative(root, filePath).split(sep);
  return HASHED_DIRECTORIES.includes(topDirectory)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

async function registerWebApp(scope: Api, root: string): Promise<void> {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
  await scope.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      reply.header('cache-control', getCacheControl(root, filePath));
    },
  });
  // Every screen has an address, which the app's router resolves.
  scope.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (!['GET', 'HEAD'].includes(request.method) || FILE_OR_API_PATH_PATTERN.test(path)) {
      throw new NotFoundError('page');
    }
    return reply.status(200).sendFile('index.html');
  });
}

/** Serves the exported customer app at `/` and the partner tool at `/partner`. */
export function createWebAppsFeature({
  customerDirectory,
  partnerDirectory,
}: WebAppDirectories): Feature {
  function registerWebApps(api: Api): void {
    api.get('/partner', { config: { access: 'public' } }, (_request, reply) =>
      reply.redirect('/partner/'),
    );
    api.register((scope: Api) => registerWebApp(scope, customerDirectory), { prefix: '/' });
    api.register((scope: Api) => registerWebApp(scope, partnerDirectory), { prefix: '/partner' });
  }
  return { routes: [registerWebApps] };
}
