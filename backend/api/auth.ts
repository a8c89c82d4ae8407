import { HOUR_MS } from '@buurtbaken/schemas/time';
import { codeRequest, codeVerification, session } from '@buurtbaken/schemas/users';
import { signOut, signOutEverywhere } from '../services/accounts/sessions.ts';
import { sendCode, verifyCode } from '../services/accounts/sign-in.ts';
import type { Rate, Routes } from './route.ts';

/** Generous, since a mobile network puts many phones behind one address. */
const PER_IP: Rate = { max: 1000, windowMs: HOUR_MS };

export const authRoutes: Routes = (api, ctx) => {
  api.post(
    '/auth/code',
    {
      config: { access: 'public', rate: PER_IP },
      schema: { summary: 'Mail a sign-in code', body: codeRequest },
    },
    async ({ body }, reply) => {
      await sendCode(ctx, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public', rate: PER_IP },
      schema: {
        summary: 'Trade a code for a session',
        body: codeVerification,
        response: { 200: session },
      },
    },
    ({ body }) => verifyCode(ctx, body),
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'account' }, schema: { summary: 'End this session' } },
    async ({ viewer }, reply) => {
      await signOut(ctx, viewer);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/sign-out-everywhere',
    { config: { access: 'account' }, schema: { summary: 'End all my sessions' } },
    async ({ viewer }, reply) => {
      await signOutEverywhere(ctx, viewer.id);
      return reply.code(204).send();
    },
  );
};
