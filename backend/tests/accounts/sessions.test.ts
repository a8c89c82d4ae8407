import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { room } from '../../core/realtime.ts';
import { MAX_SOCKETS_PER_ACCOUNT } from '../../server/sockets.ts';
import { sweepExpiredJob } from '../../services/accounts/jobs.ts';
import { revokeSessions, SESSION_DAYS, startSession } from '../../services/accounts/sessions.ts';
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

const statusOf = async (client) => (await client.get('/me')).status;

test('a session that goes unused ends, and is then swept with its socket', async () => {
  const phone = await signedIn();
  const socket = await phone.connect();
  // Answered after the socket's own look at its session, which would count as use.
  await socket.emitWithAck('message:delivered', {});
  app.clock.advance(SESSION_DAYS.idle * DAY_MS);
  expect(await statusOf(phone)).toBe(401);
  await sweepExpiredJob.run(app.ctx);
  await expect.poll(() => socket.connected).toBe(false);
});

test('use keeps a session going, up to its longest life', async () => {
  const phone = await signedIn();
  for (let days = 30; days < SESSION_DAYS.max; days += 30) {
    app.clock.advance(30 * DAY_MS);
    expect(await statusOf(phone)).toBe(200);
  }
  app.clock.advance(30 * DAY_MS);
  expect(await statusOf(phone)).toBe(401);
});

test('an account has only so many sockets open at once', async () => {
  const anna = await app.resident();
  const [first] = await Promise.all(
    Array.from({ length: MAX_SOCKETS_PER_ACCOUNT }, () => anna.connect()),
  );
  await expect(anna.connect()).rejects.toThrow('rate_limit');
  first.disconnect();
  await expect.poll(() => anna.connect().then(({ connected }) => connected)).toBe(true);
});

test('the operator ends the sessions of one address, or of everyone', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  const socket = await anna.connect();
  await expect(revokeSessions(app.ctx, 'nobody@example.test')).rejects.toThrow('has no account');
  expect(await revokeSessions(app.ctx, anna.email)).toBe(1);
  expect([await statusOf(anna), await statusOf(bram)]).toEqual([401, 200]);
  await expect.poll(() => socket.connected).toBe(false);
  await revokeSessions(app.ctx);
  expect(await statusOf(bram)).toBe(401);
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
