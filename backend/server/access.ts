import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { DEFAULT_WRITE_RATE } from '../api/route.ts';
import type { Api } from '../api/route.ts';
import type { Context } from '../core/context.ts';
import { spend } from '../core/rate-limit.ts';
import { authenticate } from '../services/accounts/sessions.ts';
import { admitResident } from '../services/accounts/viewer.ts';
import type { ReadLimit } from './read-limit.ts';

const READS = new Set(['GET', 'HEAD']);

function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** The caller's IPv4 address, or the first half of an IPv6 one: a household picks the rest freely. */
function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Holds every route to the access and the rate that it declares, before its body is read. */
export function guardRoutes(api: Api, ctx: Context, readLimit: ReadLimit): void {
  api.decorateRequest('viewer');
  api.decorateRequest('resident');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not declare its access`);
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access, rate, url } = request.routeOptions.config;
    const isPublic = access === 'public';
    if (!isPublic) {
      reply.header('cache-control', 'no-store');
      request.viewer = await authenticate(ctx, bearerToken(request));
      if (access && access !== 'account')
        request.resident = admitResident(ctx, request.viewer, access);
    }

    if (rate === 'unlimited') return;
    const caller = isPublic ? networkOf(request) : request.viewer.id;
    if (rate || !READS.has(request.method)) {
      const name = `${request.method} ${url}`;
      await spend(ctx, { ...(rate ?? DEFAULT_WRITE_RATE), name }, caller);
    } else if (isPublic) readLimit.byNetwork(caller);
    else readLimit.byAccount(caller);
  });
}
