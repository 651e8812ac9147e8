import fastifyHelmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { Api } from './api';

export async function registerSecurityHeaders(http: Api, settings: Settings): Promise<void> {
  const { publicUrl, mapStyleUrl, allowedOrigins } = settings;
  const socketOrigin = new URL(publicUrl).origin.replace(/^http/, 'ws');
  const mapOrigins = mapStyleUrl ? [new URL(mapStyleUrl).origin, ...settings.mapOrigins] : [];

  await http.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        // A picked photo is a blob: or data: URL until it is uploaded.
        imgSrc: ["'self'", 'blob:', 'data:', ...mapOrigins],
        connectSrc: ["'self'", 'blob:', 'data:', socketOrigin, ...mapOrigins],
      },
    },
    xFrameOptions: { action: 'deny' },
    crossOriginResourcePolicy: {
      policy: allowedOrigins.length > 0 ? 'cross-origin' : 'same-origin',
    },
  });
}
