import { feedback, newFeedback } from '@buurtbaken/schemas/feedback';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import { sendFeedback } from '../services/feedback/feedback.ts';
import type { Routes } from './route.ts';

export const feedbackRoutes: Routes = (api, ctx) => {
  api.post(
    '/feedback',
    {
      config: { access: 'account', rate: { max: 20, windowMs: HOUR_MS } },
      schema: {
        summary: 'Send feedback to the operator',
        body: newFeedback,
        response: { 201: feedback },
      },
    },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await sendFeedback(ctx, viewer.id, body)),
  );
};
