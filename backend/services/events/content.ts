import { isFreeEntry } from '@buurtbaken/schemas/event-rules';
import type { EventChange } from '@buurtbaken/schemas/events';
import type { Context } from '../../core/context.ts';
import { invalidField } from '../../core/errors.ts';
import { locateOrRefuse } from '../regions/lookup.ts';
import type { Resident } from '../accounts/viewer.ts';
import { attachPhotos } from '../photos/attachments.ts';
import { copyPhoto } from '../photos/uploads.ts';
import type { EventRow } from './access.ts';

export type Placement = Pick<EventRow, 'municipalityId' | 'province' | 'lat' | 'lng' | 'hasPin'>;

/** By the pin, or without one by the organiser's neighbourhood: never by their home. */
export function placeEvent(
  ctx: Context,
  organizer: Pick<Resident, 'neighborhood'>,
  { lat, lng }: EventChange,
): Placement {
  const pin = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
  const { municipalityId, province, center } = pin
    ? locateOrRefuse(ctx, pin)
    : organizer.neighborhood;
  return { municipalityId, province, ...(pin ?? center), hasPin: pin !== undefined };
}

export function priceColumns(price: string | null): Pick<EventRow, 'price' | 'isFree'> {
  return { price: price || null, isFree: isFreeEntry(price) };
}

export function refuseIfPast(ctx: Context, field: 'startsAt' | 'endsAt', instant: Date): void {
  if (instant < ctx.clock.now()) throw invalidField(field, 'in_past', `${field} is in the past.`);
}

/** A duplicated event gets its own copy of the image, so that changing one leaves the other. */
async function copyIfInUse(
  tx: Context,
  ownerId: string,
  seriesId: string,
  imageId: string,
): Promise<string> {
  const inUse = await tx.db
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ id: imageId, ownerId, holderType: 'event', withheld: false }))
    .where('holderId', '<>', seriesId)
    .executeTakeFirst();
  return (inUse && (await copyPhoto(tx, ownerId, imageId))) ?? imageId;
}

export async function setImage(
  tx: Context,
  ownerId: string,
  seriesId: string,
  imageId: string | null,
): Promise<void> {
  const photoIds = imageId ? [await copyIfInUse(tx, ownerId, seriesId, imageId)] : [];
  await attachPhotos(tx, { type: 'event', id: seriesId }, { ownerId, photoIds, field: 'imageId' });
}
