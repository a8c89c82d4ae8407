import { subscription } from '@buurtbaken/schemas/subscription';
import { presentSubscription, subscribe, unsubscribe } from '../services/subscription/billing.ts';
import type { Routes } from './route.ts';

const config = { access: 'account' } as const;
const response = { 200: subscription };

export const subscriptionRoutes: Routes = (api, ctx) => {
  api.get(
    '/subscription',
    { config, schema: { summary: 'My subscription', response } },
    async ({ viewer }) => presentSubscription(ctx, viewer),
  );

  api.post(
    '/subscription',
    { config, schema: { summary: 'Subscribe through local billing', response } },
    ({ viewer }) => subscribe(ctx, viewer),
  );

  api.delete(
    '/subscription',
    { config, schema: { summary: 'End a subscription through local billing', response } },
    ({ viewer }) => unsubscribe(ctx, viewer),
  );
};
