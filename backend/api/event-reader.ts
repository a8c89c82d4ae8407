import type { FastifyRequest } from 'fastify';
import type { Context } from '../core/context.ts';
import type { Reader } from '../services/events/detail.ts';
import { publicUrl } from './route.ts';

export function readerOf(ctx: Context, request: FastifyRequest): Reader {
  return { resident: request.resident, origin: publicUrl(ctx, request) };
}
