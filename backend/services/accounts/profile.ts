import { DAY_MS } from '@buurtbaken/schemas/time';
import { HOME_CHANGES_PER_DAY } from '@buurtbaken/schemas/users';
import type { ProfileChange, User } from '@buurtbaken/schemas/users';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import { spend } from '../../core/rate-limit.ts';
import type { RateLimit } from '../../core/rate-limit.ts';
import { publish, room } from '../../core/realtime.ts';
import { resolveHome } from './home.ts';
import type { HomeColumns } from './home.ts';
import {
  homeOf,
  isSubscriber,
  neighborhoodOf,
  refuseIfSuspended,
  suspensionEnd,
} from './viewer.ts';
import type { UserRow } from './viewer.ts';

/** Without it, one account could tour the country and read every neighbourhood. */
const HOME_CHANGES: RateLimit = {
  name: 'home',
  max: HOME_CHANGES_PER_DAY,
  windowMs: DAY_MS,
  code: 'home_limit',
};

export function presentUser(ctx: Context, user: UserRow): User {
  const subscribed = isSubscriber(ctx, user);
  const neighborhood = neighborhoodOf(ctx, user.neighborhoodId);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    role: user.role,
    language: user.language,
    neighborhoodId: neighborhood?.id ?? null,
    neighborhood,
    home: homeOf(user),
    postcode: user.postcode,
    badge: subscribed ? user.badge : null,
    isSubscriber: subscribed,
    subscriptionExpiresAt: user.subscriptionExpiresAt?.toISOString() ?? null,
    suspendedUntil: suspensionEnd(ctx, user)?.toISOString() ?? null,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

/** Tells the user's open apps to read their account again. */
export function announceAccountChange(ctx: Context, userId: string): void {
  publish(ctx, { to: [room.user(userId)] }, 'account:changed');
}

async function moveHouse(tx: Context, user: UserRow, home: HomeColumns): Promise<void> {
  const { neighborhoodId: from } = user;
  if (
    from === home.neighborhoodId &&
    user.homeLat === home.homeLat &&
    user.homeLng === home.homeLng
  )
    return;
  if (from !== null) await spend(tx, HOME_CHANGES, user.id);
  tx.afterCommit(() => {
    const sockets = tx.sockets.in(room.user(user.id));
    if (from !== null) sockets.socketsLeave(room.neighborhood(from));
    sockets.socketsJoin(room.neighborhood(home.neighborhoodId));
  });
}

export function updateProfile(ctx: Context, userId: string, change: ProfileChange): Promise<User> {
  const { home: homeChoice, ...fields } = change;
  const home = homeChoice && resolveHome(ctx, homeChoice);

  return transaction(ctx, async (tx) => {
    const before = await tx.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (fields.badge && !isSubscriber(tx, before))
      throw new Refusal('forbidden', 'Badges are for subscribers.');
    // Neighbours read the name beside old posts, so changing it is a way of posting.
    if (fields.displayName && fields.displayName !== before.displayName)
      refuseIfSuspended(tx, before);
    if (home) await moveHouse(tx, before, home);

    const after = await tx.db
      .updateTable('users')
      .set({ language: before.language, ...fields, ...home })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    announceAccountChange(tx, userId);
    return presentUser(tx, after);
  });
}
