import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();

test.each([
  ['/alerts'],
  ['/reports/mine'],
  ['/events'],
  ['/events', { sort: 'popular' }, 0, 0],
  ['/events/mine'],
  ['/help-posts'],
  ['/conversations'],
  ['/moderation/queue'],
  ['/news'],
])('%s refuses a cursor with a time that it never writes', async (path, query = {}, ...rest) => {
  const moderator = await app.resident({ role: 'moderator' });
  for (const time of ['2027-03-10T10:00:00+23:00', `2027-03-10T10:00:00.${'1'.repeat(140)}Z`]) {
    const cursor = Buffer.from(JSON.stringify([time, randomUUID(), ...rest])).toString('base64url');
    expect((await moderator.get(path, { ...query, cursor })).body.fields).toHaveProperty('cursor');
  }
});
