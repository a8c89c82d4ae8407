import { MINUTE_MS } from '@buurtbaken/schemas/time';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import type { Context } from '../core/context.ts';
import type { RateLimit } from '../core/rate-limit.ts';
import type { Access, Resident, Viewer } from '../services/accounts/viewer.ts';

export type Rate = Pick<RateLimit, 'max' | 'windowMs'>;

/** Per user and route, or per IP address on a public route. */
export const DEFAULT_WRITE_RATE: Rate = { max: 120, windowMs: MINUTE_MS };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route must say who may call it; the server refuses to start otherwise. */
    access?: Access;
    /** Replaces the default rate of a write, or the rate that all reads share. */
    rate?: Rate | 'unlimited';
    /** The multipart form that the handler reads, for the API's description. */
    form?: z.ZodType;
  }

  interface FastifyRequest {
    /** Set unless the route is public. */
    viewer: Viewer;
    /** Set on `resident`, `poster` and `moderator` routes. */
    resident: Resident;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, ctx: Context) => void;

/** Sends JSON that is already text, as when the database has built it. */
export function sendJson(reply: FastifyReply, json: string): FastifyReply {
  // As a string, Node would copy it twice more on the way out.
  return reply.type('application/json; charset=utf-8').send(Buffer.from(json));
}

/** The start of links that leave the app. Production always has a public address. */
export function publicUrl(ctx: Context, request: FastifyRequest): string {
  return ctx.settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
