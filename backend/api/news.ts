import { idParams } from '@buurtbaken/schemas/common';
import { newsPage, newsQuery } from '@buurtbaken/schemas/news';
import { listNews } from '../services/news/list.ts';
import { readThumbnail } from '../services/news/thumbnails.ts';
import type { Routes } from './route.ts';

export const newsRoutes: Routes = (api, ctx) => {
  api.get(
    '/news',
    {
      config: { access: 'resident' },
      schema: {
        summary: "A province's local and police news, newest first",
        querystring: newsQuery,
        response: { 200: newsPage },
      },
    },
    ({ resident, query }) => listNews(ctx, resident, query),
  );

  api.get(
    '/news/:id/thumbnail',
    {
      config: { access: 'public' },
      schema: { summary: "A news item's thumbnail", params: idParams, produces: ['image/jpeg'] },
    },
    async ({ params }, reply) => {
      const bytes = await readThumbnail(ctx, params.id);
      return reply.type('image/jpeg').header('cache-control', 'public, max-age=86400').send(bytes);
    },
  );
};
