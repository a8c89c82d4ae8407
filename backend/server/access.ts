import type { FastifyRequest } from 'fastify';
import { DEFAULT_WRITE_RATE } from '../api/route.ts';
import type { Api } from '../api/route.ts';
import type { Context } from '../core/context.ts';
import { spend } from '../core/rate-limit.ts';
import { authenticate } from '../services/accounts/sessions.ts';
import { admitResident } from '../services/accounts/viewer.ts';

const READS = new Set(['GET', 'HEAD']);

function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** Holds every route to the access and the rate that it declares, before its body is read. */
export function guardRoutes(api: Api, ctx: Context): void {
  api.decorateRequest('viewer');
  api.decorateRequest('resident');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not declare its access`);
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access, rate: declaredRate, url } = request.routeOptions.config;
    if (access !== 'public') {
      reply.header('cache-control', 'no-store');
      request.viewer = await authenticate(ctx, bearerToken(request));
      if (access && access !== 'account')
        request.resident = admitResident(ctx, request.viewer, access);
    }

    const rate = declaredRate ?? (READS.has(request.method) ? undefined : DEFAULT_WRITE_RATE);
    if (rate) {
      const caller = access === 'public' ? request.ip : request.viewer.id;
      await spend(ctx, { ...rate, name: `${request.method} ${url}` }, caller);
    }
  });
}
