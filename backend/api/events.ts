import { idParams } from '@buurtbaken/schemas/common';
import { eventChange, eventDetail, eventQuota, newEvent } from '@buurtbaken/schemas/events';
import { attendEvent, leaveEvent } from '../services/events/attendance.ts';
import { cancelEvent, restoreDate, skipDate } from '../services/events/cancelling.ts';
import { createEvent } from '../services/events/creation.ts';
import { getEvent, presentEvent } from '../services/events/detail.ts';
import { editEvent } from '../services/events/editing.ts';
import { getQuota } from '../services/events/quota.ts';
import { eventCalendarRoutes } from './event-calendars.ts';
import { eventDiscoveryRoutes } from './event-discovery.ts';
import { eventPageRoutes } from './event-page.ts';
import { readerOf } from './event-reader.ts';
import type { Routes } from './route.ts';

const oneEvent = { params: idParams, response: { 200: eventDetail } };

/** Writes without a body. Taking something back is open to a suspended resident too. */
const ACTIONS = [
  ['PUT', 'attendance', 'poster', 'Say that I am going', attendEvent],
  ['DELETE', 'attendance', 'resident', 'Say that I am no longer going', leaveEvent],
  ['POST', 'cancel', 'resident', 'Cancel my event, with all its dates to come', cancelEvent],
  ['PUT', 'skip', 'resident', 'Skip one date of my repeating event', skipDate],
  ['DELETE', 'skip', 'poster', 'Put a skipped date back', restoreDate],
] as const;

export const eventRoutes: Routes = (api, ctx) => {
  eventDiscoveryRoutes(api, ctx);
  eventCalendarRoutes(api, ctx);
  eventPageRoutes(api, ctx);

  api.get(
    '/events/quota',
    {
      config: { access: 'resident' },
      schema: { summary: 'How many events I have and may have', response: { 200: eventQuota } },
    },
    ({ resident }) => getQuota(ctx, resident),
  );

  api.post(
    '/events',
    {
      config: { access: 'poster' },
      schema: { summary: 'Create an event', body: newEvent, response: { 201: eventDetail } },
    },
    async (request, reply) => {
      const id = await createEvent(ctx, request.resident, request.body);
      return reply.code(201).send(await presentEvent(ctx, readerOf(ctx, request), id));
    },
  );

  api.get(
    '/events/:id',
    { config: { access: 'resident' }, schema: { summary: 'One date of an event', ...oneEvent } },
    (request) => getEvent(ctx, readerOf(ctx, request), request.params.id),
  );

  api.patch(
    '/events/:id',
    {
      config: { access: 'poster' },
      schema: { summary: 'Change my event', body: eventChange, ...oneEvent },
    },
    async (request) => {
      await editEvent(ctx, request.resident, request.params.id, request.body);
      return presentEvent(ctx, readerOf(ctx, request), request.params.id);
    },
  );

  for (const [method, path, access, summary, act] of ACTIONS) {
    api.route({
      method,
      url: `/events/:id/${path}`,
      config: { access },
      schema: { summary, ...oneEvent },
      async handler(request) {
        await act(ctx, request.resident, request.params.id);
        return presentEvent(ctx, readerOf(ctx, request), request.params.id);
      },
    });
  }
};
