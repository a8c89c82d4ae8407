import { id, idParams } from '@buurtbaken/schemas/common';
import { calendarFeed, calendarLink } from '@buurtbaken/schemas/events';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import {
  createCalendarLink,
  exportEvent,
  exportFeed,
  exportLinkedEvent,
  getFeed,
  renewFeed,
  revokeFeed,
} from '../services/events/calendar-links.ts';
import { readerOf } from './event-reader.ts';
import { publicUrl } from './route.ts';
import type { Routes } from './route.ts';

const config = { access: 'resident' } as const;
const signedLink = z.object({ id, signature: z.string() });
const produces = ['text/calendar'];

export function sendCalendar(reply: FastifyReply, text: string): FastifyReply {
  return reply
    .type('text/calendar; charset=utf-8')
    .header('content-disposition', 'inline; filename="buurtbaken.ics"')
    .header('cache-control', 'no-store')
    .send(text);
}

export const eventCalendarRoutes: Routes = (api, ctx) => {
  api.get(
    '/events/:id/calendar.ics',
    { config, schema: { summary: 'One date as a calendar file', params: idParams, produces } },
    async (request, reply) =>
      sendCalendar(reply, await exportEvent(ctx, readerOf(ctx, request), request.params.id)),
  );

  api.post(
    '/events/:id/calendar-link',
    {
      config,
      schema: {
        summary: 'An address for the calendar file that works for ten minutes without a session',
        params: idParams,
        response: { 200: calendarLink },
      },
    },
    (request) => createCalendarLink(ctx, readerOf(ctx, request), request.params.id),
  );

  api.get(
    '/calendars/events/:id/:expires/:signature/event.ics',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A calendar file, by its signed link',
        params: signedLink.extend({ expires: z.coerce.number() }),
        produces,
      },
    },
    async (request, reply) =>
      sendCalendar(reply, await exportLinkedEvent(ctx, publicUrl(ctx, request), request.params)),
  );

  const response = { 200: calendarFeed };

  api.get(
    '/me/calendar-feed',
    { config, schema: { summary: 'The address of my calendar subscription', response } },
    (request) => getFeed(ctx, readerOf(ctx, request)),
  );

  api.post(
    '/me/calendar-feed',
    { config, schema: { summary: 'Give my calendar subscription a new address', response } },
    (request) => renewFeed(ctx, readerOf(ctx, request)),
  );

  api.delete(
    '/me/calendar-feed',
    { config, schema: { summary: 'Switch my calendar subscription off', response } },
    ({ resident }) => revokeFeed(ctx, resident.id),
  );

  api.get(
    '/calendars/feeds/:id/:signature/events.ics',
    {
      config: { access: 'public' },
      schema: { summary: 'A calendar subscription, by its address', params: signedLink, produces },
    },
    async (request, reply) =>
      sendCalendar(reply, await exportFeed(ctx, publicUrl(ctx, request), request.params)),
  );
};
