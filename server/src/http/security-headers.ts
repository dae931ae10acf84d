import helmet from 'helmet';

import type { Settings } from '../settings';
import type { Api } from './api';

/** Helmet itself, set up once: its Fastify plugin sets it up again for every request. */
export function addSecurityHeaders(app: Api, { publicUrl }: Settings): void {
  const isHttps = publicUrl?.startsWith('https:') ?? false;
  const setHeaders = helmet({
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web and the printed statement write their styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        ...(isHttps && { upgradeInsecureRequests: [] }),
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
