import type { Language } from '@buurtbaken/schemas/users';
import { sql } from 'kysely';
import sharp from 'sharp';
import type { Context } from '../../../core/context.ts';
import { notFound } from '../../../core/errors.ts';
import { fileKey } from '../../photos/links.ts';
import { findEvents, isUpcoming, whereUpcoming } from '../access.ts';
import type { EventRow } from '../access.ts';
import { appLink, shareLink } from '../detail.ts';
import { writeCalendar } from '../icalendar.ts';
import { municipalityOf } from '../municipalities.ts';
import { renderEventPage, renderMissingPage } from './render.ts';

/** Open Graph's usual size. Chat apps pass over an image of more than a few hundred kilobytes. */
const PREVIEW = { width: 1200, height: 630, quality: 70 };

async function findPublicEvent(ctx: Context, id: string): Promise<EventRow | undefined> {
  const isShown = sql`s.is_public and s.visibility = 'visible'`;
  return (await findEvents(ctx, sql`e.id = ${id} and ${isShown}`))[0];
}

async function imageIdOf(ctx: Context, { seriesId }: EventRow): Promise<string | undefined> {
  const photo = await ctx.db
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ holderType: 'event', holderId: seriesId }))
    .executeTakeFirst();
  return photo?.id;
}

/** An event that is not public gets the same page as one that does not exist. */
export async function publicPage(
  ctx: Context,
  origin: string,
  id: string,
  language: Language,
): Promise<{ found: boolean; html: string }> {
  const event = await findPublicEvent(ctx, id);
  const appUrl = appLink(origin, id);
  if (!event) return { found: false, html: renderMissingPage(language, appUrl) };
  const url = shareLink(origin, event);
  const imageId = await imageIdOf(ctx, event);
  const [next] = await findEvents(ctx, sql`s.id = ${event.seriesId} and ${whereUpcoming(ctx)}`);
  const html = renderEventPage(event, {
    language,
    url,
    appUrl,
    // A preview may be fetched long after, so this link is not signed: it lasts as the page does.
    imageUrl: imageId && `${url}/image.jpg?v=${imageId.slice(0, 8)}`,
    municipality: municipalityOf(ctx, event.municipalityId)?.municipality ?? event.province,
    isUpcoming: isUpcoming(ctx, event),
    next: next && { ...next, url: shareLink(origin, next) },
  });
  return { found: true, html };
}

export async function publicImage(ctx: Context, id: string): Promise<Buffer> {
  const event = await findPublicEvent(ctx, id);
  const imageId = event && (await imageIdOf(ctx, event));
  const bytes = imageId && (await ctx.files.get(fileKey(imageId, 'full')));
  if (!bytes) throw notFound('image');
  const { width, height, quality } = PREVIEW;
  return sharp(bytes).resize(width, height).jpeg({ quality }).toBuffer();
}

export async function publicCalendar(ctx: Context, origin: string, id: string): Promise<string> {
  const event = await findPublicEvent(ctx, id);
  if (!event) throw notFound('event');
  return writeCalendar(origin, [event]);
}
