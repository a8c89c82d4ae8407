import { idParams, pageQuery } from '@buurtbaken/schemas/common';
import {
  newReport,
  newReportUpdate,
  pinQuery,
  report,
  reportChange,
  reportPins,
  reportResolution,
  reportSummaries,
  summaryQuery,
} from '@buurtbaken/schemas/reports';
import { deleteReport, editReport } from '../services/reports/editing.ts';
import { addReportUpdate, confirmReport, resolveReport } from '../services/reports/follow-up.ts';
import { listPins } from '../services/reports/pins.ts';
import { postReport } from '../services/reports/posting.ts';
import { listOwnReports, listSummaries, readReport } from '../services/reports/reading.ts';
import { sendJson } from './route.ts';
import type { Routes } from './route.ts';

const oneReport = { params: idParams, response: { 200: report } };

export const reportRoutes: Routes = (api, ctx) => {
  api.get(
    '/reports',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'The pins in my area, newest first',
        querystring: pinQuery,
        response: { 200: reportPins },
      },
    },
    async ({ resident, query }, reply) => sendJson(reply, await listPins(ctx, resident, query)),
  );

  api.get(
    '/reports/summaries',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'The list rows of some reports',
        querystring: summaryQuery,
        response: { 200: reportSummaries },
      },
    },
    ({ resident, query }) => listSummaries(ctx, resident, query.ids),
  );

  api.get(
    '/reports/mine',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'My reports, also those that have left the map',
        querystring: pageQuery,
        response: { 200: reportSummaries },
      },
    },
    ({ resident, query }) => listOwnReports(ctx, resident, query),
  );

  api.post(
    '/reports',
    {
      config: { access: 'poster' },
      schema: { summary: 'Post a report', body: newReport, response: { 201: report } },
    },
    async ({ resident, body }, reply) =>
      reply.code(201).send(await postReport(ctx, resident, body)),
  );

  api.get(
    '/reports/:id',
    { config: { access: 'resident' }, schema: { summary: 'One report', ...oneReport } },
    ({ resident, params }) => readReport(ctx, resident, params.id),
  );

  api.patch(
    '/reports/:id',
    {
      config: { access: 'poster' },
      schema: { summary: 'Edit my report', body: reportChange, ...oneReport },
    },
    ({ resident, params, body }) => editReport(ctx, resident, params.id, body),
  );

  api.delete(
    '/reports/:id',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'Delete my report and its photos',
        params: idParams,
      },
    },
    async ({ resident, params }, reply) => {
      await deleteReport(ctx, resident, params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/reports/:id/confirmations',
    { config: { access: 'poster' }, schema: { summary: 'Say "Seen too"', ...oneReport } },
    ({ resident, params }) => confirmReport(ctx, resident, params.id),
  );

  api.post(
    '/reports/:id/updates',
    {
      config: { access: 'poster' },
      schema: { summary: 'Add an update to my report', body: newReportUpdate, ...oneReport },
    },
    ({ resident, params, body }) => addReportUpdate(ctx, resident, params.id, body),
  );

  api.post(
    '/reports/:id/resolve',
    {
      config: { access: 'poster' },
      schema: { summary: 'Resolve my report', body: reportResolution, ...oneReport },
    },
    ({ resident, params, body }) => resolveReport(ctx, resident, params.id, body),
  );
};
