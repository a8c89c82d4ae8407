import { list } from '@buurtbaken/schemas/common';
import { neighborhood } from '@buurtbaken/schemas/neighborhoods';
import {
  lookupQuery,
  lookupResult,
  neighborhoodDetail,
  neighborhoodParams,
  placeSearchQuery,
  regionInfo,
  tileParams,
} from '@buurtbaken/schemas/places';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import * as z from 'zod';
import { describeRegion, offlineStyle } from '../services/regions/basemap.ts';
import { describeNeighborhood, lookUp } from '../services/regions/lookup.ts';
import { searchPlaces } from '../services/regions/search.ts';
import { publicUrl } from './route.ts';
import type { Rate, Routes } from './route.ts';

const TYPING_RATE: Rate = { max: 300, windowMs: MINUTE_MS };
const TILE_TYPE = 'application/vnd.mapbox-vector-tile';
const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';
const CACHE_FOR_A_DAY = 'public, max-age=86400';

export const regionRoutes: Routes = (api, ctx) => {
  api.get(
    '/neighborhoods/lookup',
    {
      config: { access: 'account', rate: TYPING_RATE },
      schema: {
        summary: 'The neighbourhood at a point or a postcode',
        querystring: lookupQuery,
        response: { 200: lookupResult },
      },
    },
    async ({ query }) => lookUp(ctx, query),
  );

  api.get(
    '/neighborhoods/search',
    {
      config: { access: 'account', rate: TYPING_RATE },
      schema: {
        summary: 'Find neighbourhoods by their name, district, municipality or province',
        querystring: placeSearchQuery,
        response: { 200: list(neighborhood) },
      },
    },
    async ({ query }) => searchPlaces(ctx.region, query),
  );

  api.get(
    '/neighborhoods/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'A neighbourhood with its outline',
        params: neighborhoodParams,
        response: { 200: neighborhoodDetail },
      },
    },
    async ({ params }) => describeNeighborhood(ctx, params.id),
  );

  api.get(
    '/region',
    {
      config: { access: 'public' },
      schema: { summary: "The server's geography and its map", response: { 200: regionInfo } },
    },
    async (_request, reply) =>
      reply.header('cache-control', 'no-cache').send(describeRegion(ctx.region)),
  );

  api.get(
    '/tiles/style.json',
    {
      config: { access: 'public' },
      schema: { summary: 'A MapLibre style for offline downloads', produces: ['application/json'] },
    },
    async (request, reply) =>
      reply
        .header('cache-control', 'no-cache')
        .send(offlineStyle(ctx.region, publicUrl(ctx, request))),
  );

  api.get(
    '/tiles/:z/:x/:y',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A gzipped vector tile in the Protomaps schema, or 204 where there is nothing',
        params: tileParams,
        produces: [TILE_TYPE],
        querystring: z.object({ v: z.string().optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const tile = await ctx.region.tile(params.z, params.x, params.y);
      // During a change of region, a server may be asked for a version that it does not have.
      const versioned = query.v === ctx.region.basemap.version ? CACHE_FOR_GOOD : 'no-store';
      reply.header('cache-control', query.v === undefined ? CACHE_FOR_A_DAY : versioned);
      if (!tile) return reply.code(204).send();
      return reply.type(TILE_TYPE).header('content-encoding', 'gzip').send(tile);
    },
  );
};
