import compress from '@fastify/compress';
import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { allRoutes } from '../api/index.ts';
import type { Api } from '../api/route.ts';
import type { Context } from '../core/context.ts';
import { Refusal } from '../core/errors.ts';
import { guardRoutes } from './access.ts';
import { setBrowserPolicy } from './browser-policy.ts';
import { MAX_BODY_BYTES, readInput } from './input.ts';
import { logRequests, serveMetrics } from './monitoring.ts';
import { describeApi } from './openapi.ts';
import { createReadLimit } from './read-limit.ts';
import { sendRefusal, toRefusal } from './refusals.ts';
import { serveSockets } from './sockets.ts';
import { serveWebApp } from './web-app.ts';

/** Long enough for a 10 MB photo on a poor connection. */
const REQUEST_TIMEOUT_MS = 120_000;

/** A city's pins take hundreds of kilobytes. On a smaller reply, gzip saves a phone little time. */
const COMPRESS_FROM_BYTES = 32 * 1024;

export async function buildApi(ctx: Context): Promise<Api> {
  const api = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: ctx.settings.trustedProxies.length > 0 && ctx.settings.trustedProxies,
    // While draining, a request on an open connection is still answered, and then closes it.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) =>
      sendRefusal(ctx, reply, toRefusal(ctx, error, undefined)),
  }).withTypeProvider<ZodTypeProvider>();

  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler((error, request, reply) =>
    sendRefusal(ctx, reply, toRefusal(ctx, error, request.routeOptions.url)),
  );
  api.setNotFoundHandler((_request, reply) =>
    sendRefusal(ctx, reply, new Refusal('not_found', 'There is no such route.')),
  );

  logRequests(api, ctx);
  await serveMetrics(api, ctx);
  await setBrowserPolicy(api, ctx.settings);
  await readInput(api);
  await describeApi(api);
  await api.register(serveWebApp);
  const readLimit = createReadLimit(ctx);
  await api.register(async (guarded: Api) => {
    await guarded.register(compress, {
      encodings: ['gzip'],
      threshold: COMPRESS_FROM_BYTES,
      zlibOptions: { level: 1 },
      globalDecompression: false,
    });
    guardRoutes(guarded, ctx, readLimit);
    for (const routes of allRoutes) routes(guarded, ctx);
  });
  serveSockets(api, ctx, readLimit);
  return api;
}
