import { HOUR_MS, MINUTE_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();
const email = 'anna@example.nl';

async function askCode(address = email) {
  expect((await app.client().post('/auth/code', { email: address })).status).toBe(204);
  return app.mails.at(-1).text.match(/\d{6}/)[0];
}
const verify = (code, address = email) =>
  app.client().post('/auth/verify', { email: address, code });
const signIn = async () => app.client((await verify(await askCode())).body.token);

async function guessWrong(code, times) {
  for (let guess = 0; guess < times; guess += 1) {
    expect((await verify(code === '000000' ? '111111' : '000000')).body.code).toBe('invalid_code');
  }
}

test('an address and a code as people paste them reach the same account', async () => {
  const first = await verify(await askCode());
  const code = await askCode(' Anna@Example.nl ');
  const second = await verify(`${code.slice(0, 3)} ${code.slice(3)}`, ' Anna@Example.nl ');
  expect(second.body.user).toMatchObject({ id: first.body.user.id, email, neighborhood: null });
});

test('a code works once, also when it is sent twice at once', async () => {
  const code = await askCode();
  const replies = await Promise.all([verify(code), verify(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code lasts ten minutes', async () => {
  const code = await askCode();
  app.clock.advance(10 * MINUTE_MS);
  expect((await verify(code)).body.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const code = await askCode();
  await guessWrong(code, tries);
  expect((await verify(code)).status).toBe(status);
});

test('asking for new codes does not reset the budget of guesses', async () => {
  await guessWrong(await askCode(), 5);
  await guessWrong(await askCode(), 5);
  const refused = await verify(await askCode());
  expect(refused).toMatchObject({
    status: 429,
    body: { code: 'rate_limit' },
    headers: { 'retry-after': '3600' },
  });
  app.clock.advance(HOUR_MS);
  expect((await verify(await askCode())).status).toBe(200);
});

const backupCode = (mail = app.mails.at(-1)) => /^\d{4}( \d{4}){4}$/m.exec(mail.text)?.[0];

test('whoever spends the guesses and the mails of an address does not lock its owner out', async () => {
  await guessWrong(await askCode(), 10);
  expect(backupCode()).toBeUndefined();
  await askCode();
  const ownersMail = app.mails.at(-1);
  for (let round = 0; round < 3; round += 1) await askCode();
  app.clock.advance(10 * MINUTE_MS - 1);
  expect((await app.client().post('/auth/code', { email })).status).toBe(429);
  expect((await verify('000000')).status).toBe(429);
  expect((await verify('0'.repeat(20))).body.code).toBe('invalid_code');

  expect((await verify(backupCode(ownersMail))).body.user.email).toBe(email);
  expect((await verify('000000')).status).toBe(429);
});

test('a backup code works once, for its own address, and for ten minutes', async () => {
  for (let round = 0; round < 3; round += 1) await askCode();
  const [earlier, last] = app.mails.slice(1).map((mail) => backupCode(mail));
  expect((await verify(last, 'bram@example.nl')).status).toBe(400);
  const replies = await Promise.all([verify(last), verify(last)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await verify(earlier)).status).toBe(400);

  for (let round = 0; round < 2; round += 1) await askCode();
  app.clock.advance(10 * MINUTE_MS);
  expect((await verify(backupCode())).body.code).toBe('invalid_code');
});

test('one address gets five unused codes, while signing in often is fine', async () => {
  for (let round = 0; round < 12; round += 1)
    expect((await verify(await askCode())).status).toBe(200);
  for (let round = 0; round < 5; round += 1) await askCode();
  expect((await app.client().post('/auth/code', { email })).status).toBe(429);
});

test('after a refused mail and a sign-in, a second device can ask for a code', async () => {
  for (let round = 0; round < 4; round += 1) await askCode();
  const code = await askCode();
  expect((await app.client().post('/auth/code', { email })).status).toBe(429);
  await verify(code);

  expect((await verify(await askCode())).status).toBe(200);
});

test('replies are the same for a known and an unknown address', async () => {
  await signIn();
  expect((await verify('000000')).body).toEqual((await verify('000000', 'nobody@example.nl')).body);
});

test('a malformed address is refused beside its field', async () => {
  const { status, body } = await app.client().post('/auth/code', { email: 'anna@\r\nbcc:x@y.nl' });
  expect([status, body.fields]).toEqual([400, { email: { code: 'email_format' } }]);
});

test('neither tokens nor codes are stored or logged as they are', async () => {
  const { token } = await signIn();
  const code = await askCode();
  const tables = ['sessions', 'signInCodes', 'rateLimits'].map((table) =>
    app.ctx.db.selectFrom(table).selectAll().execute(),
  );
  const kept = JSON.stringify(await Promise.all(tables)) + app.logLines.join();
  for (const secret of [token, `"${code}"`, email]) expect(kept).not.toContain(secret);
});

test('signing out revokes that token and closes its socket, and no other', async () => {
  const [phone, laptop] = [await signIn(), await signIn()];
  const socket = await phone.connect();
  await phone.post('/auth/sign-out');
  expect((await phone.get('/me')).status).toBe(401);
  expect((await laptop.get('/me')).status).toBe(200);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(phone.connect()).rejects.toThrow('unauthorized');
});

test('signing out everywhere revokes every token', async () => {
  const [phone, laptop] = [await signIn(), await signIn()];
  await phone.post('/auth/sign-out-everywhere');
  expect((await laptop.get('/me')).status).toBe(401);
});
