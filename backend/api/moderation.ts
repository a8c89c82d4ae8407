import { idParams, pageQuery } from '@buurtbaken/schemas/common';
import {
  decision,
  flag,
  newDecision,
  newFlag,
  pastDecisions,
  queue,
  undoRequest,
} from '@buurtbaken/schemas/moderation';
import { decide } from '../services/moderation/decisions.ts';
import { raiseFlag } from '../services/moderation/flags.ts';
import { listQueue } from '../services/moderation/queue.ts';
import { listPastDecisions, undoDecision } from '../services/moderation/undoing.ts';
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

  api.get(
    '/moderation/decisions',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'The hides and suspensions whose evidence is still kept, newest first',
        querystring: pageQuery,
        response: { 200: pastDecisions },
      },
    },
    ({ resident, query }) => listPastDecisions(ctx, resident, query),
  );

  api.post(
    '/moderation/decisions/:id/undo',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Restore what a decision hid, or lift its suspension',
        params: idParams,
        body: undoRequest,
      },
    },
    async ({ resident, params, body }, reply) =>
      reply.code(204).send(await undoDecision(ctx, resident, params.id, body.action)),
  );
};
