import { idParams } from '@buurtbaken/schemas/common';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import type { Language } from '@buurtbaken/schemas/users';
import type { FastifyRequest } from 'fastify';
import { publicCalendar, publicImage, publicPage } from '../services/events/page/public-event.ts';
import { sendCalendar } from './event-calendars.ts';
import { publicUrl } from './route.ts';
import type { Routes } from './route.ts';

const config = { access: 'public' } as const;

/** Dutch, unless the browser prefers another language. */
function languageOf({ headers }: FastifyRequest): Language {
  return /^(?!nl|fy)[a-z]{2}/i.test(headers['accept-language'] ?? '') ? 'en' : 'nl';
}

// Nothing here may be cached: switching the page off, or hiding the event, works at once.
export const eventPageRoutes: Routes = (api, ctx) => {
  api.get(
    '/e/:id',
    {
      config,
      schema: { summary: 'The page of a public event', params: idParams, produces: ['text/html'] },
    },
    async (request, reply) => {
      const origin = publicUrl(ctx, request);
      const { found, html } = await publicPage(ctx, origin, request.params.id, languageOf(request));
      return reply
        .code(found ? 200 : 404)
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(html);
    },
  );

  api.get(
    '/e/:id/image.jpg',
    {
      config: { ...config, rate: { max: 60, windowMs: MINUTE_MS } },
      schema: {
        summary: 'The image of a public event',
        params: idParams,
        produces: ['image/jpeg'],
      },
    },
    async ({ params }, reply) => {
      const bytes = await publicImage(ctx, params.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'no-store')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(bytes);
    },
  );

  api.get(
    '/e/:id/event.ics',
    {
      config,
      schema: {
        summary: 'A public event as a calendar file',
        params: idParams,
        produces: ['text/calendar'],
      },
    },
    async (request, reply) =>
      sendCalendar(reply, await publicCalendar(ctx, publicUrl(ctx, request), request.params.id)),
  );
};
