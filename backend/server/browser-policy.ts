import cors from '@fastify/cors';
import helmet from 'helmet';
import type { Api } from '../api/route.ts';
import type { Settings } from '../core/settings.ts';

/** Security headers and CORS. The web app needs nothing but its own origin. */
export async function setBrowserPolicy(api: Api, settings: Settings): Promise<void> {
  const { corsOrigins, sentryOrigin, publicUrl } = settings;
  // Made once: Fastify's plugin would build the policy again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for Web and MapLibre write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", 'data:', 'blob:', ...(sentryOrigin ? [sentryOrigin] : [])],
        workerSrc: ["'self'", 'blob:'],
        mediaSrc: ['blob:'],
        manifestSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Photos and tiles are shown by the development server's pages too.
    crossOriginResourcePolicy: { policy: corsOrigins.length > 0 ? 'cross-origin' : 'same-origin' },
    strictTransportSecurity: publicUrl?.startsWith('https:') ?? false,
    xFrameOptions: { action: 'deny' },
  });
  api.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  if (corsOrigins.length > 0) {
    await api.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 3600,
    });
  }
}
