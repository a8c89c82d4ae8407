import { setTimeout as delay } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { createPool } from './postgres.ts';
import type { SocketServer } from './realtime.ts';

/** The adapter takes up to three seconds to listen again after losing its connection. */
const RELISTEN_MS = 3500;
/** A listener that was still connecting is never released, and would hold up the shutdown. */
const CLOSE_MS = 1000;

/** Carries socket events between the servers of one PostgreSQL. Returns a function to stop. */
export function joinCluster(sockets: SocketServer, url: string, log: Logger): () => Promise<void> {
  // One connection listens and one publishes: with more, a burst arrives out of order.
  const pool = createPool(url, 2);
  let wasCutOff = false;
  let catchUp: NodeJS.Timeout | undefined;

  pool.on('connect', (client) => {
    client.once('end', () => {
      if (client.listenerCount('notification') === 0 || pool.ending) return;
      // The adapter drops its dead listener without giving it back to the pool.
      client.release(true);
      wasCutOff = true;
    });
  });

  // Events in the gap are lost. Clients fetch what they missed when they reconnect, so make them.
  pool.on('acquire', () => {
    if (!wasCutOff) return;
    wasCutOff = false;
    catchUp = setTimeout(() => {
      for (const socket of sockets.of('/').sockets.values()) socket.conn.close();
    }, RELISTEN_MS);
  });

  const errorHandler = (err: Error): void => log.warn({ err }, 'socket event not relayed');
  sockets.adapter(createAdapter(pool, { errorHandler }));

  return async () => {
    clearTimeout(catchUp);
    // Waits for the listener to connect and for events that are still being published.
    await pool.query('select 1').catch(() => undefined);
    await sockets.of('/').adapter.close();
    await Promise.race([pool.end(), delay(CLOSE_MS, undefined, { ref: false })]);
  };
}
