import { LOCAL_SUBSCRIPTION_DAYS } from '@buurtbaken/schemas/subscription';
import type { Subscription } from '@buurtbaken/schemas/subscription';
import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import { announceAccountChange } from '../accounts/profile.ts';
import { isSubscriber } from '../accounts/viewer.ts';
import type { UserRow } from '../accounts/viewer.ts';

export function presentSubscription(ctx: Context, user: UserRow): Subscription {
  return {
    isSubscriber: isSubscriber(ctx, user),
    expiresAt: user.subscriptionExpiresAt?.toISOString() ?? null,
    onSale: ctx.settings.localBilling,
  };
}

async function setExpiry(ctx: Context, user: UserRow, expiry: Date | null): Promise<Subscription> {
  await ctx.db
    .updateTable('users')
    .set({ subscriptionExpiresAt: expiry })
    .where('id', '=', user.id)
    .execute();
  announceAccountChange(ctx, user.id);
  return presentSubscription(ctx, { ...user, subscriptionExpiresAt: expiry });
}

function refuseWithoutBilling({ settings }: Context): void {
  if (!settings.localBilling) {
    throw new Refusal('billing_unavailable', 'Subscriptions are not on sale on this server.');
  }
}

/** Local billing takes no money. Buying again while subscribed changes nothing. */
export async function subscribe(ctx: Context, user: UserRow): Promise<Subscription> {
  refuseWithoutBilling(ctx);
  if (isSubscriber(ctx, user)) return presentSubscription(ctx, user);
  return setExpiry(ctx, user, addMs(ctx.clock.now(), LOCAL_SUBSCRIPTION_DAYS * DAY_MS));
}

export async function unsubscribe(ctx: Context, user: UserRow): Promise<Subscription> {
  refuseWithoutBilling(ctx);
  return setExpiry(ctx, user, null);
}
