import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** The headers are the same for every reply, so helmet runs once, on a response that is never sent. */
export function computeSecurityHeaders(settings: Settings): OutgoingHttpHeaders {
  const { publicUrl, mapStyleUrl, mapDarkStyleUrl, allowedOrigins } = settings;
  const socketOrigin = new URL(publicUrl).origin.replace(/^http/, 'ws');
  const styleOrigins = [mapStyleUrl, mapDarkStyleUrl].flatMap((url) =>
    url ? [new URL(url).origin] : [],
  );
  const mapOrigins = new Set([...styleOrigins, ...settings.mapOrigins]);

  const setHeaders = helmet({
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
    // These three address Internet Explorer, Flash and XSS filters that browsers have removed.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xFrameOptions: { action: 'deny' },
    crossOriginResourcePolicy: {
      policy: allowedOrigins.length > 0 ? 'cross-origin' : 'same-origin',
    },
  });
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(response.req, response, () => undefined);
  return response.getHeaders();
}
