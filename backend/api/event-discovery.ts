import {
  eventDays,
  eventList,
  eventMonthQuery,
  eventPinQuery,
  eventPins,
  eventQuery,
  myEventsQuery,
  popularEvents,
} from '@buurtbaken/schemas/events';
import { listEventDays } from '../services/events/days.ts';
import { listEvents } from '../services/events/lists.ts';
import { listMyEvents } from '../services/events/mine.ts';
import { listEventPins } from '../services/events/pins.ts';
import { listPopularEvents } from '../services/events/popular.ts';
import { sendJson } from './route.ts';
import type { Routes } from './route.ts';

const config = { access: 'resident' } as const;

export const eventDiscoveryRoutes: Routes = (api, ctx) => {
  api.get(
    '/events',
    {
      config,
      schema: {
        summary: 'Events that have not ended, one item per date',
        querystring: eventQuery,
        response: { 200: eventList },
      },
    },
    async ({ resident, query }, reply) => sendJson(reply, await listEvents(ctx, resident, query)),
  );

  api.get(
    '/events/pins',
    {
      config,
      schema: {
        summary: 'The same events for a map',
        querystring: eventPinQuery,
        response: { 200: eventPins },
      },
    },
    async ({ resident, query }, reply) =>
      sendJson(reply, await listEventPins(ctx, resident, query)),
  );

  api.get(
    '/events/days',
    {
      config,
      schema: {
        summary: 'The days of a month that have events',
        querystring: eventMonthQuery,
        response: { 200: eventDays },
      },
    },
    ({ resident, query }) => listEventDays(ctx, resident, query),
  );

  api.get(
    '/events/popular',
    { config, schema: { summary: 'Popular with my neighbours', response: { 200: popularEvents } } },
    ({ resident }) => listPopularEvents(ctx, resident),
  );

  api.get(
    '/events/mine',
    {
      config,
      schema: {
        summary: 'Events that I am going to, organise or had',
        querystring: myEventsQuery,
        response: { 200: eventList },
      },
    },
    async ({ resident, query }, reply) => sendJson(reply, await listMyEvents(ctx, resident, query)),
  );
};
