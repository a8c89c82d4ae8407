import type { Point } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { Selectable } from 'kysely';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import type { UsersTable } from '../../core/tables/accounts.ts';

export type UserRow = Selectable<UsersTable>;

/** A signed-in user as of this request. */
export interface Viewer extends UserRow {
  sessionId: string;
  /** The users whom this one has blocked. */
  blockedIds: string[];
}

/** A viewer who has finished onboarding. */
export interface Resident extends Viewer {
  displayName: string;
  neighborhood: Neighborhood;
  home: Point;
}

/**
 * Who may call: anyone; anyone signed in; a resident; a resident who is not suspended, for all
 * that others get to see; or a moderator who is not suspended.
 */
export type Access = 'public' | 'account' | 'resident' | 'poster' | 'moderator';

export function isSubscriber(ctx: Context, user: Pick<UserRow, 'subscriptionExpiresAt'>): boolean {
  return user.subscriptionExpiresAt !== null && user.subscriptionExpiresAt > ctx.clock.now();
}

export function suspensionEnd(ctx: Context, { suspendedUntil }: UserRow): Date | undefined {
  return suspendedUntil && suspendedUntil > ctx.clock.now() ? suspendedUntil : undefined;
}

export function homeOf({ homeLat: lat, homeLng: lng }: UserRow): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function neighborhoodOf(ctx: Context, id: string | null): Neighborhood | null {
  return (id && ctx.region.neighborhood(id)) || null;
}

/** Returns the viewer as a resident, or refuses if they fall short of `access`. */
export function admitResident(
  ctx: Context,
  viewer: Viewer,
  access: Exclude<Access, 'public' | 'account'>,
): Resident {
  const { displayName } = viewer;
  const neighborhood = neighborhoodOf(ctx, viewer.neighborhoodId);
  const home = homeOf(viewer);
  if (!displayName || !neighborhood || !home) {
    throw new Refusal(
      'onboarding_required',
      'Set a display name and a home first, with PATCH /me.',
    );
  }
  if (access === 'moderator' && viewer.role !== 'moderator') {
    throw new Refusal('forbidden', 'Only moderators can do this.');
  }
  if (access !== 'resident') refuseIfSuspended(ctx, viewer);
  return { ...viewer, displayName, neighborhood, home };
}

export function refuseIfSuspended(ctx: Context, user: UserRow): void {
  const retryAt = suspensionEnd(ctx, user);
  if (retryAt) {
    throw new Refusal(
      'suspended',
      'Your account is suspended. You can read, but not post or chat.',
      { retryAt },
    );
  }
}

/** Makes one user's transactions take turns, so that a count stays true until the commit. */
export async function lockUser(tx: Context, userId: string): Promise<void> {
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}
