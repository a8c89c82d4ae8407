import { sql } from 'kysely';
import { expect } from 'vitest';
import { inSampleTown } from '../../services/demo/residents.ts';
import { createEvent } from '../events/factories.ts';
import { play } from '../game/support.ts';
import { postReport } from '../reports/factories.ts';
import { uploadPhoto } from '../support/images.ts';
import { accepted } from '../support/replies.ts';

const FRONT_DOOR = inSampleTown(237, 181);

async function say(author, conversationId, text) {
  const socket = await author.connect();
  const reply = await socket.emitWithAck('message:send', { conversationId, text });
  expect(JSON.stringify(reply)).toContain(text);
}

/** Zoë has used every part of the app, with her neighbour Bo. All her private text says "geheim". */
export async function livedInAccount(app) {
  const zoe = await app.resident({
    email: 'zoe@geheim.example',
    displayName: 'Zoë Geheim',
    home: FRONT_DOOR,
    postcode: '1371 ZG',
    role: 'moderator',
    subscriber: true,
  });
  const bo = await app.resident({ displayName: 'Bo' });
  const [cas, moderator] = [await app.resident(), await app.resident({ role: 'moderator' })];
  const photoId = async (owner = zoe) => (await uploadPhoto(owner)).id;

  const report = await postReport(zoe, {
    category: 'burglary',
    approximate: false,
    ...FRONT_DOOR,
    photoIds: [await photoId()],
  });
  await accepted(zoe.post(`/reports/${report.id}/updates`, { text: 'De politie is geweest.' }));
  const helpPost = await accepted(
    zoe.post('/help-posts', { type: 'request', category: 'tools', title: 'Ladder gezocht' }),
  );
  const event = await createEvent(zoe, {
    place: 'Geheimstraat 5',
    ...FRONT_DOOR,
    imageId: await photoId(),
    startsAt: '2027-06-05T10:00:00Z',
    endsAt: '2027-06-05T12:00:00Z',
  });
  await accepted(bo.put(`/events/${event.id}/attendance`));

  const bosReport = await postReport(bo, { photoIds: [await photoId(bo)] });
  const bosEvent = await createEvent(bo);
  await accepted(zoe.post(`/reports/${bosReport.id}/confirmations`));
  await accepted(zoe.put(`/events/${bosEvent.id}/attendance`));

  const chat = await accepted(
    zoe.post('/conversations', { contextType: 'report', contextId: bosReport.id }),
  );
  await say(zoe, chat.id, 'Mijn geheime nummer');
  await say(bo, chat.id, 'Woorden van Bo');
  const { items } = await accepted(bo.get(`/conversations/${chat.id}/messages`));
  const message = items.find(({ text }) => text.includes('geheim'));

  const target = (targetType, { id }) => ({ targetType, targetId: id });
  await accepted(zoe.post('/flags', { ...target('report', bosReport), reason: 'Geheime reden' }));
  for (const flagged of [target('report', report), target('message', message)]) {
    await accepted(bo.post('/flags', { ...flagged, reason: 'Reden van Bo' }));
  }
  const dismiss = (by, post) =>
    accepted(by.post('/moderation/decisions', { ...target('report', post), action: 'dismiss' }));
  await dismiss(moderator, report);
  await accepted(cas.post('/flags', { ...target('report', bosReport), reason: 'Reden van Cas' }));
  await dismiss(zoe, bosReport);

  await accepted(zoe.put(`/blocks/${cas.id}`));
  await accepted(cas.put(`/blocks/${zoe.id}`));
  await accepted(zoe.patch('/me/notification-settings', { fireBreaksThrough: false }));
  await accepted(zoe.post('/me/calendar-feed'));
  await accepted(zoe.post('/feedback', { text: 'Geheime tip', screenshotId: await photoId() }));
  await photoId();
  await play(app, zoe);
  await app.runJobs();
  return { zoe, bo, frontDoor: FRONT_DOOR, report, helpPost, event, bosReport, bosEvent, chat };
}

/** Every table of the database, the job queue's too, that has a row with this text in it. */
export async function tablesHolding(app, text) {
  const { db } = app.ctx;
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(db);
  const holding = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} t
      where strpos(lower(t::text), lower(${text})) > 0`.execute(db);
    if (rows.length > 0) holding.push(tablename);
  }
  return holding.sort();
}

export async function tablesReferringToUsers(app) {
  const { rows } = await sql`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass`.execute(app.ctx.db);
  return rows.map(({ name }) => name);
}
