import { serverInfo } from '@buurtbaken/schemas/server-info';
import * as z from 'zod';
import { VERSION } from '../core/installation.ts';
import { DEMO_RESIDENT_EMAIL } from '../services/demo/addresses.ts';
import { checkReady } from '../services/readiness.ts';
import { publicUrl } from './route.ts';
import type { Routes } from './route.ts';

const ok = z.object({ status: z.literal('ok') });

/** A load balancer takes any refusal for a dead server. */
const probe = { access: 'public', rate: 'unlimited' } as const;

export const statusRoutes: Routes = (api, ctx) => {
  api.get(
    '/health',
    {
      config: probe,
      schema: { summary: 'The server is up', response: { 200: ok } },
    },
    async () => ({ status: 'ok' }) as const,
  );

  api.get(
    '/ready',
    {
      config: probe,
      schema: { summary: 'The server can reach its database', response: { 200: ok } },
    },
    async () => {
      await checkReady(ctx);
      return { status: 'ok' } as const;
    },
  );

  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    api.swagger(),
  );

  api.get(
    '/server-info',
    {
      config: { access: 'public' },
      schema: {
        summary: 'What the app needs to know before sign-in',
        response: { 200: serverInfo },
      },
    },
    async (request) => ({
      version: VERSION,
      mode: ctx.settings.mode,
      publicUrl: publicUrl(ctx, request),
      printsCodes: ctx.settings.smtpUrl === undefined,
      demoEmail: ctx.settings.mode === 'local' ? DEMO_RESIDENT_EMAIL : null,
    }),
  );
};
