import type { FastifyError, FastifyReply } from 'fastify';
import type { Context } from '../core/context.ts';
import { isDeadlock, Refusal, unavailable } from '../core/errors.ts';

const OUTAGE_RETRY_SECONDS = 5;

/** What the caller is told of any error. Outages and bugs go to the log. */
export function toRefusal(ctx: Context, error: unknown, where: string | undefined): Refusal {
  if (error instanceof Refusal) {
    if (error.code === 'unavailable') ctx.log.warn({ err: error, where }, 'outage');
    return error;
  }
  if (isDeadlock(error)) return toRefusal(ctx, unavailable('database', error), where);
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large', message);
  if (statusCode < 500) return new Refusal('invalid_input', message);
  ctx.log.error({ err: error, where }, 'unexpected error');
  return new Refusal('internal', 'Something went wrong on the server.');
}

export function sendRefusal(ctx: Context, reply: FastifyReply, refusal: Refusal): void {
  const { retryAt } = refusal.details;
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  if (refusal.status === 503) reply.header('retry-after', OUTAGE_RETRY_SECONDS);
  if (refusal.status === 429 && retryAt) {
    reply.header('retry-after', Math.ceil((retryAt.getTime() - ctx.clock.now().getTime()) / 1000));
  }
  reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(refusal.body);
}
