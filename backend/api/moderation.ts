import { pageQuery } from '@buurtbaken/schemas/common';
import { decision, flag, newDecision, newFlag, queue } from '@buurtbaken/schemas/moderation';
import { decide } from '../services/moderation/decisions.ts';
import { raiseFlag } from '../services/moderation/flags.ts';
import { listQueue } from '../services/moderation/queue.ts';
import type { Routes } from './route.ts';

export const moderationRoutes: Routes = (api, ctx) => {
  api.post(
    '/flags',
    {
      config: { access: 'poster' },
      schema: {
        summary: 'Flag a report, help post, event or message',
        body: newFlag,
        response: { 201: flag },
      },
    },
    async ({ resident, body }, reply) => reply.code(201).send(await raiseFlag(ctx, resident, body)),
  );

  api.get(
    '/moderation/queue',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'The items with open flags, longest waiting first',
        querystring: pageQuery,
        response: { 200: queue },
      },
    },
    ({ resident, query }) => listQueue(ctx, resident, query),
  );

  api.post(
    '/moderation/decisions',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Hide an item, dismiss its flags, or hide it and suspend its author',
        body: newDecision,
        response: { 201: decision },
      },
    },
    async ({ resident, body }, reply) => reply.code(201).send(await decide(ctx, resident, body)),
  );
};
