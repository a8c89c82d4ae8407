import { randomUUID } from 'node:crypto';
import { thumbnailKey } from '../../services/news/thumbnails.ts';
import { sendMessage } from '../../services/chat/sending.ts';
import { startChat } from '../chat/factories.ts';
import { createEvent, listed } from '../events/factories.ts';
import { postHelp } from '../help/factories.ts';
import { flag } from '../moderation/factories.ts';
import { postReport, UTRECHT } from '../reports/factories.ts';
import { uploadPhoto } from './images.ts';

export const POST_TITLE = 'Van de eigenaar zelf';
export const PRIVATE_MESSAGE = 'Alleen voor de eigenaar';

/** `blocker` has blocked the owner; `blocked` has been blocked by the owner. */
async function createCallers(app) {
  return {
    signedOut: app.client(),
    newcomer: await app.resident({
      displayName: null,
      neighborhoodId: null,
      homeLat: null,
      homeLng: null,
    }),
    outOfArea: await app.resident({ home: UTRECHT }),
    blocker: await app.resident(),
    blocked: await app.resident(),
    suspended: await app.resident(),
    stranger: await app.resident(),
    moderator: await app.resident({ role: 'moderator' }),
    owner: await app.resident(),
  };
}

/** One of everything, all the owner's, and one caller of each kind. The owner comes last. */
export async function createWorld(app) {
  const callers = await createCallers(app);
  const { owner, blocker, blocked, suspended } = callers;
  const title = POST_TITLE;
  const photo = await uploadPhoto(owner);
  const report = await postReport(owner, { title, photoIds: [photo.id] });
  const helpPost = await postHelp(owner, { title });
  const event = await createEvent(owner, {
    title,
    lat: report.lat,
    lng: report.lng,
    repeat: { every: 'week', until: '2027-03-27' },
  });
  const [, skippedDate] = await listed(owner);
  await owner.put(`/events/${skippedDate.id}/skip`);

  const neighbor = await app.resident();
  const conversation = await startChat(neighbor, 'report', report);
  const message = await sendMessage(app.ctx, neighbor, {
    conversationId: conversation.id,
    text: PRIVATE_MESSAGE,
  });
  await neighbor.put(`/events/${event.id}/attendance`);
  await flag(neighbor, 'help', helpPost);

  // These three were already talking to the owner.
  for (const caller of [blocker, blocked, suspended])
    caller.conversation = await startChat(caller, 'report', report);
  await app.runJobs();
  await blocker.put(`/blocks/${owner.id}`);
  await owner.put(`/blocks/${blocked.id}`);
  await app.ctx.db
    .updateTable('users')
    .set({ suspendedUntil: new Date('2099-01-01') })
    .where('id', '=', suspended.id)
    .execute();

  const newsId = randomUUID();
  await app.ctx.files.put(thumbnailKey(newsId), Buffer.from('thumbnail'));
  return {
    app,
    callers,
    neighbor,
    photo,
    report,
    helpPost,
    event,
    skippedDate,
    conversation,
    message,
    newsId,
  };
}
