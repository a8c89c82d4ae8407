import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { room } from '../../core/realtime.ts';
import { sweepExpiredJob } from '../../services/accounts/jobs.ts';
import { SESSION_DAYS, startSession } from '../../services/accounts/sessions.ts';
import { UTRECHT } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();
const signedIn = async () => app.client(await startSession(app.ctx, (await app.resident()).id));

/** Does something after the next socket has shown its token, and before it is connected. */
function duringNextHandshake(action) {
  const actions = [action];
  app.ctx.sockets.use(async (_socket, next) => {
    await actions.pop()?.();
    next();
  });
}

test('the socket of a session that has run out is closed', async () => {
  const socket = await (await signedIn()).connect();
  app.clock.advance(SESSION_DAYS * DAY_MS);
  await sweepExpiredJob.run(app.ctx);
  await expect.poll(() => socket.connected).toBe(false);
});

test.each([
  ['a sign-out', (anna) => anna.post('/auth/sign-out')],
  ['a move', (anna) => anna.patch('/me', { home: UTRECHT })],
])('a socket that was still connecting during %s does not stay as it was', async (_name, act) => {
  const anna = await app.resident();
  duringNextHandshake(() => act(anna));
  const { id } = await anna.connect();
  const oldHome = room.neighborhood(anna.neighborhoodId);
  await expect.poll(() => app.ctx.sockets.of('/').sockets.get(id)?.rooms.has(oldHome)).toBeFalsy();
});
