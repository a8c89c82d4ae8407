import { afterAll, expect, test } from 'vitest';
import { startMailServer } from '../support/mail-server.ts';
import { useTestApp } from '../support/test-app.ts';

const mailServer = await startMailServer();
const app = useTestApp({ env: { SMTP_URL: mailServer.url } });
afterAll(mailServer.stop);

const email = 'anna@example.nl';

test('the code arrives over SMTP, in the language that was asked for, and signs in', async () => {
  await app.client().post('/auth/code', { email, language: 'en' });
  expect(mailServer.messages.at(-1).source).toContain('Subject: Your Buurtbaken sign-in code');
  const { body } = await app
    .client()
    .post('/auth/verify', { email, code: mailServer.codeFor(email) });
  expect(body.user).toMatchObject({ email, language: 'en' });
});

test('an address that the mail server refuses is an error beside the field', async () => {
  const { body } = await app.client().post('/auth/code', { email: 'unknown@example.nl' });
  expect(body.fields).toEqual({ email: { code: 'email_format' } });
});

test('while the mail server is down callers get a 503, which uses none of their codes', async () => {
  await mailServer.stop();
  for (let attempt = 0; attempt < 6; attempt += 1) {
    expect(await app.client().post('/auth/code', { email })).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
  }
  expect(app.logLines.join()).toContain('outage');
  expect(app.logLines.join()).not.toContain(email);
  await mailServer.start();
  expect((await app.client().post('/auth/code', { email })).status).toBe(204);
});
