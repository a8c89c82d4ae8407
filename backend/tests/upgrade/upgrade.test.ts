import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrate } from '../../core/migrate.ts';
import { migrations } from '../../migrations/index.ts';
import { allJobs } from '../../services/jobs.ts';
import { loadRegion } from '../../services/regions/load.ts';
import { placeEverythingAgain } from '../../services/regions/replace.ts';
import { readTile } from '../regions/support/tiles.ts';
import { accepted } from '../support/replies.ts';
import { temporaryFolder } from '../support/temporary-folder.ts';
import { useTestApp } from '../support/test-app.ts';

const released = (name) => readFileSync(join(import.meta.dirname, '0.1.0', name), 'utf8');
const RELEASED_MIGRATIONS = Object.fromEntries(Object.entries(migrations).slice(0, 12));
const INSERTS = released('rows.sql').trimEnd().split(/;$/m).filter(Boolean);
/** What that release answered to one of its residents, as `[path, body]`. */
const ANSWERS = released('answers.jsonl').trimEnd().split('\n').map(JSON.parse);

const TOKEN = 'na6TFtd3qdwAfzg6DQ8dV1GBesPg9pq1rO3B_bcQGHo';
const REPORT_ID = 'afb90e7e-a866-47ca-97bf-982510ac33cc';
const PHOTO_ID = '2daeeb10-a5d4-4730-8480-2405f0d748a4';
const NEWS_ID = '84869d0e-b99f-4d67-b2af-b6daa8d444e8';
const FILES = {
  [`files/photos/2d/${PHOTO_ID}-full.jpg`]: 'photo',
  [`files/photos/2d/${PHOTO_ID}-thumbnail.jpg`]: 'thumbnail',
  [`files/news/${NEWS_ID}.jpg`]: 'news',
};

function create(dataDir, path) {
  mkdirSync(dirname(join(dataDir, path)), { recursive: true });
  return join(dataDir, path);
}

const app = useTestApp({
  async restore(db, dataDir) {
    await migrate(db, RELEASED_MIGRATIONS);
    await db.transaction().execute(async (tx) => {
      // As pg_restore does: the counts that triggers keep are in the rows already.
      await sql`set local session_replication_role = replica`.execute(tx);
      for (const insert of INSERTS) await sql.raw(insert).execute(tx);
    });
    for (const [path, text] of Object.entries(FILES)) writeFileSync(create(dataDir, path), text);
  },
});

test('the released migrations are unchanged', () => {
  expect(hash('sha256', JSON.stringify(RELEASED_MIGRATIONS))).toBe(
    'e548d07260b9147ee147032a787fa73afbb0991d16a286103fe3da4fe39a98c7',
  );
});

test('every row of 0.1.0 is still there', async () => {
  await placeEverythingAgain(app.ctx);
  for (const insert of INSERTS) {
    const [, table] = /insert into (\w+)/.exec(insert);
    const { rows } = await sql`select from ${sql.table(table)}`.execute(app.ctx.db);
    expect(rows.length, table).toBeGreaterThanOrEqual(insert.match(/^ {2}\(/gm).length);
  }
});

test('a session of 0.1.0 gets at least the answers that it got then', async () => {
  for (const [path, body] of ANSWERS)
    expect(await accepted(app.client(TOKEN).get(path)), path).toMatchObject(body);
});

test('its files, its signed links and a code that it mailed still work', async () => {
  const { photos } = await accepted(app.client(TOKEN).get(`/reports/${REPORT_ID}`));
  const read = (path) => accepted(app.client().get(path));
  expect(await read(photos[0].url)).toBe('photo');
  expect(await read(photos[0].thumbnailUrl)).toBe('thumbnail');
  expect(await read(`/news/${NEWS_ID}/thumbnail`)).toBe('news');
  expect(
    await read(
      '/calendars/feeds/da927040-17aa-4e60-bdb7-bd74ae7f726f/xrogPbV7zSkwgx6OmB_a7DgmBo96wsuXRAFF5_CZub0/events.ics',
    ),
  ).toContain('BEGIN:VEVENT');
  const verification = { email: 'nieuw@example.test', code: '794044' };
  expect((await app.client().post('/auth/verify', verification)).status).toBe(200);
});

test.each([
  ['alert-neighbors', { reportId: REPORT_ID }],
  ['alert-witnesses', { type: 'report_resolved', reportId: REPORT_ID }],
  [
    'event-notice',
    { type: 'event_changed', eventIds: ['b6e83efb-b857-41b4-9bce-1029ead72ceb'], key: 'a' },
  ],
  ['remove-photo-files', { ids: ['00000000-0000-4000-8000-000000000000'] }],
])('a waiting %s job of 0.1.0 still runs', async (name, payload) => {
  const job = allJobs.find((known) => known.name === name);
  await expect(job.run(app.ctx, payload)).resolves.toBeUndefined();
});

test('a region that 0.1.0 installed opens whole', async () => {
  const dataDir = temporaryFolder();
  const file = new DatabaseSync(create(dataDir, 'region/region.sqlite'));
  file.exec(released('region.sql'));
  file.close();

  const region = await loadRegion(dataDir);
  const centrum = { id: 'BU05180000', name: 'Centrum', municipality: 'Proefdorp' };
  expect(region.locate({ lat: 52.019, lng: 5.001 })).toMatchObject(centrum);
  expect(region.postcode('2511 AA')).toMatchObject({ neighborhood: centrum, approximate: false });
  expect(Buffer.from(await region.tile(0, 0, 0)).toString()).toBe('stored tile');
  expect(readTile(await region.tile(1, 1, 0)).places).toMatchObject([{ name: 'Proefdorp' }]);
});
