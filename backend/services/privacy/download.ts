import type { PersonalData } from '@buurtbaken/schemas/privacy';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { presentUser } from '../accounts/profile.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { presentPhoto } from '../photos/links.ts';

type Queries = Record<string, { execute(): Promise<object[]> }>;

function postQueries({ db }: Context, userId: string): Queries {
  const reports = db
    .selectFrom('reports')
    .where('authorId', '=', userId)
    .where('visibility', '<>', 'deleted');
  const series = db
    .selectFrom('eventSeries')
    .where('authorId', '=', userId)
    .where('visibility', '<>', 'deleted');
  return {
    reports: reports
      .select(['id', 'category', 'kind', 'title', 'description', 'lat', 'lng', 'approximate'])
      .select(['emergencyCalled', 'happenedAt', 'resolutionNote', 'resolvedAt', 'visibility'])
      .select('createdAt')
      .orderBy('createdAt'),
    reportUpdates: db
      .selectFrom('reportUpdates')
      .select(['reportId', 'text', 'createdAt'])
      .where('reportId', 'in', reports.select('id'))
      .orderBy('createdAt'),
    helpPosts: db
      .selectFrom('helpPosts')
      .select(['id', 'type', 'category', 'title', 'description', 'needBy', 'status', 'lat', 'lng'])
      .select(['visibility', 'createdAt'])
      .where('authorId', '=', userId)
      .where('visibility', '<>', 'deleted')
      .orderBy('createdAt'),
    events: series
      .select(['id', 'title', 'description', 'place', 'category', 'scope', 'price', 'capacity'])
      .select(['isPublic', 'visibility', 'createdAt'])
      .select(sql`case when has_pin then json_build_object('lat', lat, 'lng', lng) end`.as('pin'))
      .orderBy('createdAt'),
    eventDates: db
      .selectFrom('events')
      .select(['id', 'seriesId', 'startsAt', 'endsAt', 'state'])
      .where('seriesId', 'in', series.select('id'))
      .orderBy('startsAt'),
  };
}

/** Only what the user wrote or did: what others wrote to or about them is those people's data. */
function activityQueries({ db }: Context, userId: string): Queries {
  return {
    confirmations: db
      .selectFrom('reportConfirmations')
      .select(['reportId', 'createdAt'])
      .where('userId', '=', userId),
    attendance: db
      .selectFrom('eventAttendances')
      .select(['eventId', 'createdAt'])
      .where('userId', '=', userId),
    conversations: db
      .selectFrom('conversations')
      .innerJoin('participants', 'conversationId', 'conversations.id')
      .select(['conversations.id', 'contextType', 'contextId'])
      .where('participants.userId', '=', userId),
    messages: db
      .selectFrom('messages')
      .select(['conversationId', 'text', 'createdAt'])
      .where('authorId', '=', userId)
      .orderBy('createdAt'),
    blocks: db
      .selectFrom('blocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', userId),
    flags: db
      .selectFrom('flags')
      .select(['targetType', 'targetId', 'reason', 'status', 'createdAt'])
      .where('reporterId', '=', userId),
    moderationDecisions: db
      .selectFrom('decisions')
      .select(['targetType', 'targetId', 'action', 'createdAt'])
      .where('authorId', '=', userId),
    alerts: db
      .selectFrom('alerts')
      .select(['type', 'reportId', 'eventId', 'readAt', 'createdAt'])
      .where('userId', '=', userId),
    notificationSettings: db
      .selectFrom('notificationSettings')
      .select('settings')
      .where('userId', '=', userId),
    games: db
      .selectFrom('games')
      .select(['puzzleDate', 'words', 'startedAt', 'durationSec', 'score'])
      .where('userId', '=', userId)
      .orderBy('puzzleDate'),
    feedback: db
      .selectFrom('feedback')
      .select(['id', 'text', 'createdAt'])
      .where('userId', '=', userId),
  };
}

/** Leaves out the copies that moderators hold, which would tell that a post was flagged. */
async function photoLinks(ctx: Context, userId: string, origin: string): Promise<object[]> {
  const photos = await ctx.db
    .selectFrom('photos')
    .select(['id', 'withheld', 'holderType', 'holderId', 'createdAt'])
    .where('ownerId', '=', userId)
    .where('holderType', 'is distinct from', 'flag')
    .execute();
  return photos.map(({ withheld, ...photo }) => ({
    ...photo,
    url: origin + presentPhoto(ctx, { id: photo.id, withheld }).url,
  }));
}

/** `origin` starts the links to their photos. */
export async function collectPersonalData(
  ctx: Context,
  viewer: Viewer,
  origin: string,
): Promise<PersonalData> {
  const data: PersonalData = {
    exportedAt: ctx.clock.now().toISOString(),
    account: presentUser(ctx, viewer),
    photos: await photoLinks(ctx, viewer.id, origin),
  };
  const queries = { ...postQueries(ctx, viewer.id), ...activityQueries(ctx, viewer.id) };
  for (const [kind, query] of Object.entries(queries)) data[kind] = await query.execute();
  return data;
}
