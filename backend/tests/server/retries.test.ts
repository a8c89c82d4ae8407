import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { transaction } from '../../core/context.ts';
import { unavailable } from '../../core/errors.ts';
import { lockUser } from '../../services/accounts/viewer.ts';
import { eventInput } from '../events/factories.ts';
import { helpDraft, postHelp } from '../help/factories.ts';
import { decide, flagTimes, queueOf } from '../moderation/factories.ts';
import { draft, postReport } from '../reports/factories.ts';
import { POSTGRES_URL } from '../support/databases.ts';
import { blankImage } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();

async function photoForm(id, width = 8) {
  const form = new FormData();
  form.set('file', new Blob([await blankImage(width, 8).jpeg().toBuffer()]), 'foto.jpg');
  form.set('id', id);
  return form;
}

const othersPost = async () => (await postHelp(await app.resident())).id;

/** For each create: its table, and its body with a given id. */
const CREATES = {
  '/photos': ['photos', photoForm],
  '/reports': ['reports', (id) => draft({ id })],
  '/events': ['events', (id) => eventInput({ id })],
  '/help-posts': ['help_posts', (id) => helpDraft({ id })],
  '/feedback': ['feedback', (id) => ({ id, text: 'Fijne app' })],
  '/conversations': [
    'conversations',
    async (id) => ({ id, contextType: 'help', contextId: await othersPost() }),
  ],
  '/flags': [
    'flags',
    async (id) => ({ id, targetType: 'help', targetId: await othersPost(), reason: 'Spam' }),
  ],
};

test.each(Object.keys(CREATES))('POST %s with one id creates one, for its sender', async (path) => {
  const [table, bodyWith] = CREATES[path];
  const [anna, bram, id] = [await app.resident(), await app.resident(), randomUUID()];
  const body = await bodyWith(id);

  const [first, atOnce] = await Promise.all([anna.post(path, body), anna.post(path, body)]);
  expect(first).toMatchObject({ status: 201, body: { id } });
  expect([atOnce.body, (await anna.post(path, body)).body]).toEqual([first.body, first.body]);
  expect((await bram.post(path, body)).body.code).toBe('conflict');
  expect((await sql`select from ${sql.table(table)}`.execute(app.ctx.db)).rows).toHaveLength(1);
});

test('another image under the id of a posted photo does not replace it', async () => {
  const [anna, id] = [await app.resident(), randomUUID()];
  await anna.post('/photos', await photoForm(id));
  const { photoUrls } = await postReport(anna, { photoIds: [id] });
  const { raw: posted } = await anna.get(photoUrls[0]);
  await anna.post('/photos', await photoForm(id, 64));
  expect((await anna.get(photoUrls[0])).raw).toEqual(posted);
});

test('an upload that met an outage is completed by its retry', async () => {
  const [anna, form] = [await app.resident(), await photoForm(randomUUID())];
  const put = vi.spyOn(app.ctx.files, 'put').mockRejectedValue(unavailable('photo store', null));
  expect((await anna.post('/photos', form)).status).toBe(503);
  put.mockRestore();
  const { url, thumbnailUrl } = (await anna.post('/photos', form)).body;
  expect([(await anna.get(url)).status, (await anna.get(thumbnailUrl)).status]).toEqual([200, 200]);
});

test('a decision that is sent again does not settle flags that came since', async () => {
  const [moderator, id] = [await app.resident({ role: 'moderator' }), randomUUID()];
  const post = await postHelp(await app.resident());
  await flagTimes(app, 1, 'help', post);
  const first = await decide(moderator, 'dismiss', { id });
  await flagTimes(app, 1, 'help', post);
  expect((await decide(moderator, 'dismiss', { id })).body).toEqual(first.body);
  expect(await queueOf(moderator)).toHaveLength(1);
});

test.runIf(POSTGRES_URL)('two transactions that deadlock both commit, each once', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  const holds = new Map([anna, bram].map((user) => [user, Promise.withResolvers()]));
  const committed = [];
  const lockBoth = (first, second) =>
    transaction(app.ctx, async (tx) => {
      tx.afterCommit(() => committed.push(first.id));
      await lockUser(tx, first.id);
      holds.get(first).resolve();
      await holds.get(second).promise;
      await lockUser(tx, second.id);
    });
  await Promise.all([lockBoth(anna, bram), lockBoth(bram, anna)]);
  expect(committed.sort()).toEqual([anna.id, bram.id].sort());
});
