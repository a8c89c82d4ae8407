import { deletionRequest, personalData } from '@buurtbaken/schemas/privacy';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import { user } from '@buurtbaken/schemas/users';
import { cancelDeletion, requestDeletion } from '../services/privacy/deletion.ts';
import { collectPersonalData } from '../services/privacy/download.ts';
import { publicUrl } from './route.ts';
import type { Routes } from './route.ts';

export const privacyRoutes: Routes = (api, ctx) => {
  api.get(
    '/me/data',
    {
      config: { access: 'account', rate: { max: 10, windowMs: HOUR_MS } },
      schema: { summary: 'A copy of my data', response: { 200: personalData } },
    },
    (request) => collectPersonalData(ctx, request.viewer, publicUrl(ctx, request)),
  );

  api.post(
    '/deletion-requests',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Have my data erased, and sign me out everywhere',
        response: { 201: deletionRequest },
      },
    },
    async ({ viewer }, reply) => reply.code(201).send(await requestDeletion(ctx, viewer)),
  );

  api.delete(
    '/deletion-requests',
    {
      config: { access: 'account' },
      schema: { summary: 'Keep my account after all', response: { 200: user } },
    },
    ({ viewer }) => cancelDeletion(ctx, viewer.id),
  );
};
