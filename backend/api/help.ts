import { idParams, pageQuery } from '@buurtbaken/schemas/common';
import { helpEnding, helpPost, helpPosts, helpQuery, newHelpPost } from '@buurtbaken/schemas/help';
import { createHelpPost, endHelpPost } from '../services/help/posting.ts';
import { listHelpPosts, listOwnHelpPosts, openHelpPost } from '../services/help/posts.ts';
import { deleteHelpPost } from '../services/help/withdrawal.ts';
import type { Routes } from './route.ts';

export const helpRoutes: Routes = (api, ctx) => {
  api.get(
    '/help-posts',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'Requests and offers in my own and the adjacent neighbourhoods',
        querystring: helpQuery,
        response: { 200: helpPosts },
      },
    },
    ({ resident, query }) => listHelpPosts(ctx, resident, query),
  );

  api.get(
    '/help-posts/mine',
    {
      config: { access: 'resident' },
      schema: { summary: 'My help posts', querystring: pageQuery, response: { 200: helpPosts } },
    },
    ({ resident, query }) => listOwnHelpPosts(ctx, resident, query),
  );

  api.post(
    '/help-posts',
    {
      config: { access: 'poster' },
      schema: { summary: 'Ask for or offer help', body: newHelpPost, response: { 201: helpPost } },
    },
    async ({ resident, body }, reply) =>
      reply.code(201).send(await createHelpPost(ctx, resident, body)),
  );

  api.get(
    '/help-posts/:id',
    {
      config: { access: 'resident' },
      schema: { summary: 'A help post', params: idParams, response: { 200: helpPost } },
    },
    ({ resident, params }) => openHelpPost(ctx, resident, params.id),
  );

  api.patch(
    '/help-posts/:id',
    {
      config: { access: 'poster' },
      schema: {
        summary: 'Mark my help post fulfilled or closed',
        params: idParams,
        body: helpEnding,
        response: { 200: helpPost },
      },
    },
    ({ resident, params, body }) => endHelpPost(ctx, resident, params.id, body.status),
  );

  api.delete(
    '/help-posts/:id',
    {
      config: { access: 'resident' },
      schema: { summary: 'Delete my help post; its conversations go on', params: idParams },
    },
    async ({ resident, params }, reply) =>
      reply.code(204).send(await deleteHelpPost(ctx, resident, params.id)),
  );
};
