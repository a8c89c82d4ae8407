import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { startSession } from '../../services/accounts/sessions.ts';
import { prepareDemo } from '../../services/demo/jobs.ts';
import { demoId } from '../../services/demo/residents.ts';
import { chatList } from '../chat/factories.ts';
import { decide, queueOf } from '../moderation/factories.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();
const signedInAs = async (name) => app.client(await startSession(app.ctx, demoId(name)));

test('a refresh keeps the sample posts open, doubles nothing and undoes no decision', async () => {
  await prepareDemo(app.ctx);
  const [resident, moderator] = [await signedInAs('resident'), await signedInAs('moderator')];
  const statuses = async () =>
    (await resident.get('/help-posts')).body.items.map(({ status }) => status);
  const before = await statuses();
  expect(before).toContain('open');

  app.clock.advance(30 * DAY_MS);
  await prepareDemo(app.ctx);
  expect(await statuses()).toEqual(before);
  expect(await chatList(resident)).toMatchObject([{ unreadCount: 1 }]);
  expect(await queueOf(moderator)).toMatchObject([{ state: 'under_review' }]);

  await decide(moderator, 'dismiss');
  await prepareDemo(app.ctx);
  expect(await queueOf(moderator)).toEqual([]);
});
