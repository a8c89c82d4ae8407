import { id } from '@buurtbaken/schemas/common';
import { PHOTO_MAX_BYTES } from '@buurtbaken/schemas/limits';
import { photo } from '@buurtbaken/schemas/photos';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { parseOrRefuse, Refusal } from '../core/errors.ts';
import { readLinkedPhoto } from '../services/photos/links.ts';
import { storePhoto } from '../services/photos/uploads.ts';
import type { Routes } from './route.ts';

const UPLOAD_LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 };

const upload = z.object({
  id: id.optional(),
  file: z
    .instanceof(Buffer, { error: 'send one photo as the multipart field "file"' })
    .meta({ type: 'string', format: 'binary' }),
});

/** The form's fields by name. One that cannot be read has none. */
async function readForm(request: FastifyRequest): Promise<object> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: UPLOAD_LIMITS })) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
    return Object.fromEntries(fields);
  } catch (error) {
    if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) return {};
    throw new Refusal('photo_too_large', `A photo can be ${PHOTO_MAX_BYTES / 2 ** 20} MB at most.`);
  }
}

export const photoRoutes: Routes = (api, ctx) => {
  api.post(
    '/photos',
    {
      // Not `poster`: feedback takes a screenshot, and nobody sees a photo until it is attached.
      config: { access: 'resident', rate: { max: 60, windowMs: HOUR_MS }, form: upload },
      schema: {
        summary: 'Upload a photo as the field "file", with an optional "id"',
        response: { 201: photo },
      },
    },
    async (request, reply) => {
      const form = parseOrRefuse(upload, await readForm(request));
      return reply.code(201).send(await storePhoto(ctx, request.resident.id, form.file, form.id));
    },
  );

  api.get(
    '/photos/:id/:size',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A photo, by its signed link',
        produces: ['image/jpeg'],
        params: z.object({ id, size: z.enum(['full', 'thumbnail']) }),
        querystring: z.object({
          expires: z.coerce.number().default(0),
          signature: z.string().default(''),
        }),
      },
    },
    async ({ params, query }, reply) => {
      const bytes = await readLinkedPhoto(ctx, { ...params, ...query });
      return reply
        .type('image/jpeg')
        .header('content-disposition', `inline; filename="${params.id}.jpg"`)
        .header('cache-control', 'private, max-age=86400')
        .send(bytes);
    },
  );
};
