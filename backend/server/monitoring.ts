import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Api } from '../api/route.ts';
import type { Context } from '../core/context.ts';

/** Logs the route's pattern and never its URL, which can hold coordinates and signatures. */
export function logRequests(api: Api, { log }: Context): void {
  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const status = reply.statusCode;
    const isRoutineRead = method === 'GET' && status < 400;
    const entry = { method, route: routeOptions.url, status, ms: Math.round(reply.elapsedTime) };
    log[isRoutineRead ? 'debug' : 'info'](entry, 'request');
    done();
  });
}

/** Prometheus metrics on a port of their own, which the public proxy never reaches. */
export async function serveMetrics(api: Api, ctx: Context): Promise<void> {
  if (!ctx.settings.metrics) return;
  const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
  new Gauge({
    name: 'sockets_connected',
    help: 'Open sockets on this server',
    registers,
    collect() {
      this.set(ctx.sockets.of('/').sockets.size);
    },
  });
  new Gauge({
    name: 'jobs_waiting',
    help: 'Jobs that are ready to run, on all servers',
    labelNames: ['queue'],
    registers,
    async collect() {
      const queues = await ctx.queue.getQueues().catch(() => []);
      for (const { name, readyCount } of queues) this.set({ queue: name }, readyCount);
    },
  });

  const server = createServer(async (_request, response) => {
    response.setHeader('content-type', register.contentType).end(await register.metrics());
  });
  await once(server.listen(ctx.settings.metrics), 'listening');
  api.addHook('onClose', async () => void server.close());
}
