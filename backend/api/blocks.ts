import { blockedPeople } from '@buurtbaken/schemas/blocks';
import { idParams } from '@buurtbaken/schemas/common';
import { block, listBlocked, unblock } from '../services/blocks/blocks.ts';
import type { Routes } from './route.ts';

export const blockRoutes: Routes = (api, ctx) => {
  api.get(
    '/blocks',
    {
      config: { access: 'resident' },
      schema: { summary: 'The people whom I have blocked', response: { 200: blockedPeople } },
    },
    ({ resident }) => listBlocked(ctx, resident),
  );

  api.put(
    '/blocks/:id',
    { config: { access: 'resident' }, schema: { summary: 'Block a user', params: idParams } },
    async ({ resident, params }, reply) =>
      reply.code(204).send(await block(ctx, resident, params.id)),
  );

  api.delete(
    '/blocks/:id',
    { config: { access: 'resident' }, schema: { summary: 'Unblock a user', params: idParams } },
    async ({ resident, params }, reply) =>
      reply.code(204).send(await unblock(ctx, resident, params.id)),
  );
};
