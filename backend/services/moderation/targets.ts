import type { ModerationState } from '@buurtbaken/schemas/common';
import type { Target, TargetType } from '@buurtbaken/schemas/moderation';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../core/context.ts';
import { sign } from '../../core/secrets.ts';
import type { Visibility } from '../../core/tables/platform.ts';
import type { Resident } from '../accounts/viewer.ts';
import { openMessage } from '../chat/messages.ts';
import { announceConversation, participantsOf } from '../chat/participants.ts';
import { openEvent } from '../events/access.ts';
import { setEventVisibility } from '../events/moderation.ts';
import { openHelpPost } from '../help/posts.ts';
import { setHelpVisibility } from '../help/withdrawal.ts';
import { selectPhotos, withholdPhotos } from '../photos/attachments.ts';
import type { PhotoRef } from '../photos/links.ts';
import { openReport } from '../reports/access.ts';
import { announceReport } from '../reports/live.ts';

/** What a moderator judges, in one shape for every kind of content. */
export interface Content {
  authorId: string | null;
  visibility: Visibility;
  title: string | null;
  /** All else that the author wrote. */
  text: string;
  photos: PhotoRef[];
  /** Differs after any edit. */
  revision: string;
}

interface Flaggable {
  table: 'reports' | 'helpPosts' | 'eventSeries' | 'messages';
  title: RawBuilder<string | null>;
  texts: RawBuilder<(string | null)[]>;
  editedAt: RawBuilder<Date | null>;
  photos: RawBuilder<PhotoRef[]>;
  /** The id that its flags are filed under, or a 404 if the resident cannot see it. */
  open(ctx: Context, resident: Resident, id: string): Promise<string>;
  setVisibility(tx: Context, id: string, visibility: ModerationState): Promise<void>;
}

const POST = { title: sql<string>`title`, editedAt: sql<Date | null>`edited_at` };
const NO_PHOTOS = sql<PhotoRef[]>`'[]'::json`;

export const FLAGGABLE: Record<TargetType, Flaggable> = {
  report: {
    ...POST,
    table: 'reports',
    texts: sql`description
      || array(select text from report_updates where report_id = reports.id order by position)
      || resolution_note`,
    photos: selectPhotos('report', 'reports.id'),
    open: async (ctx, resident, id) => (await openReport(ctx, resident, id)).id,
    async setVisibility(tx, id, visibility) {
      await tx.db.updateTable('reports').set({ visibility }).where('id', '=', id).execute();
      await withholdPhotos(tx, { type: 'report', id }, visibility !== 'visible');
      await announceReport(tx, id);
    },
  },
  help: {
    ...POST,
    table: 'helpPosts',
    texts: sql`array[description]`,
    photos: NO_PHOTOS,
    open: async (ctx, resident, id) => (await openHelpPost(ctx, resident, id)).id,
    setVisibility: setHelpVisibility,
  },
  event: {
    ...POST,
    table: 'eventSeries',
    texts: sql`array[description, place, price]`,
    photos: selectPhotos('event', 'eventSeries.id'),
    // The dates of a repeating event share their text, and so their flags.
    open: async (ctx, resident, id) => (await openEvent(ctx, resident, id)).seriesId,
    setVisibility: setEventVisibility,
  },
  message: {
    table: 'messages',
    title: sql`null`,
    texts: sql`array[text]`,
    editedAt: sql`null`,
    photos: NO_PHOTOS,
    open: async (ctx, resident, id) => (await openMessage(ctx, resident, id)).id,
    async setVisibility(tx, id, visibility) {
      const { conversationId } = await tx.db
        .updateTable('messages')
        .set({ visibility })
        .where('id', '=', id)
        .returning('conversationId')
        .executeTakeFirstOrThrow();
      const userIds = await participantsOf(tx, conversationId);
      announceConversation(tx, userIds, conversationId, { historyChanged: true });
    },
  },
};

/** Undefined once deleted. In a transaction it is locked, so flags and decisions take turns. */
export async function readContent(ctx: Context, target: Target): Promise<Content | undefined> {
  const source = FLAGGABLE[target.targetType];
  const row = await ctx.db
    .selectFrom(source.table)
    .select(['authorId', 'visibility'])
    .select([
      source.title.as('title'),
      source.texts.as('texts'),
      source.editedAt.as('editedAt'),
      source.photos.as('photos'),
    ])
    .where('id', '=', target.targetId)
    .where('visibility', '<>', 'deleted')
    .$if(ctx.db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!row) return undefined;

  const { texts, editedAt, ...content } = row;
  const text = texts.filter(Boolean).join('\n\n');
  const version = [content.title, text, editedAt, content.photos.map(({ id }) => id)];
  return { ...content, text, revision: sign(ctx, 'revision', JSON.stringify(version)) };
}
