import { id } from '@buurtbaken/schemas/common';
import { PHOTO_MAX_BYTES } from '@buurtbaken/schemas/limits';
import { photo } from '@buurtbaken/schemas/photos';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { invalidField, Refusal } from '../core/errors.ts';
import { readLinkedPhoto } from '../services/photos/links.ts';
import { storePhoto } from '../services/photos/uploads.ts';
import type { Routes } from './route.ts';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({
      limits: { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 },
    });
    if (part) return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(
        'photo_too_large',
        `A photo can be ${PHOTO_MAX_BYTES / 2 ** 20} MB at most.`,
      );
    }
  }
  throw invalidField('file', 'required', 'Send one photo as the multipart field "file".');
}

export const photoRoutes: Routes = (api, ctx) => {
  api.post(
    '/photos',
    {
      // Not `poster`: feedback takes a screenshot, and nobody sees a photo until it is attached.
      config: { access: 'resident', rate: { max: 60, windowMs: HOUR_MS } },
      schema: {
        summary: 'Upload a photo as the field "file"',
        consumes: ['multipart/form-data'],
        response: { 201: photo },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await storePhoto(ctx, request.resident.id, await readUpload(request))),
  );

  api.get(
    '/photos/:id/:size',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A photo, by its signed link',
        params: z.object({ id, size: z.enum(['full', 'thumbnail']) }),
        querystring: z.object({
          expires: z.coerce.number().default(0),
          signature: z.string().default(''),
        }),
      },
    },
    async ({ params, query }, reply) => {
      const bytes = await readLinkedPhoto(ctx, { ...params, ...query });
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(bytes);
    },
  );
};
