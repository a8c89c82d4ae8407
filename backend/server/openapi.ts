import { conversation } from '@buurtbaken/schemas/chat';
import { ERROR_STATUS, errorBody } from '@buurtbaken/schemas/errors';
import { eventDetail } from '@buurtbaken/schemas/events';
import { game } from '@buurtbaken/schemas/game';
import { helpPost } from '@buurtbaken/schemas/help';
import { neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { photo } from '@buurtbaken/schemas/photos';
import { report, reportPin, reportSummary } from '@buurtbaken/schemas/reports';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { person, user } from '@buurtbaken/schemas/users';
import swagger from '@fastify/swagger';
import type { FastifyContextConfig, FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Api } from '../api/route.ts';
import { VERSION } from '../core/installation.ts';
import type { Access } from '../services/accounts/viewer.ts';

/** The types that a generated client gets by name. */
const NAMED_SCHEMAS = {
  Conversation: conversation,
  Error: errorBody,
  Event: eventDetail,
  Game: game,
  HelpPost: helpPost,
  Neighborhood: neighborhood,
  Person: person,
  Photo: photo,
  Report: report,
  ReportPin: reportPin,
  ReportSummary: reportSummary,
  User: user,
};
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });

const INTRODUCTION = `Get a token with \`POST /auth/code\` and \`POST /auth/verify\`.

- Instants are ISO 8601 with an offset. Days are \`YYYY-MM-DD\` in Europe/Amsterdam.
- Pass a list's \`nextCursor\` as \`cursor\` for its next page.
- A create may carry a client-made UUID as \`id\`. Sending it again returns the first result.
- Messages are sent over Socket.IO, which docs/api.md describes.

| Error code | Status |
| --- | --- |
${Object.entries(ERROR_STATUS)
  .map(([code, status]) => `| ${code} | ${status} |`)
  .join('\n')}`;

const CALLERS: Record<Access, string> = {
  public: 'anyone',
  account: 'anyone who is signed in',
  resident: 'users with a name and a home',
  poster: 'users with a name and a home who are not suspended',
  moderator: 'moderators who are not suspended',
};

function describeCallers(access: Access, rate: FastifyContextConfig['rate']): string {
  const limit =
    typeof rate === 'object' ? `, ${rate.max} times in ${rate.windowMs / MINUTE_MS} min` : '';
  return `For ${CALLERS[access]}${limit}.`;
}

function reply(description: string, types: readonly string[], schema: z.ZodType): object {
  return { description, content: Object.fromEntries(types.map((type) => [type, { schema }])) };
}

/** A route declares the JSON that it answers, or the type of its file, or else answers nothing. */
function describeReplies({ response, produces }: FastifySchema): object {
  const file = produces && { 200: reply('The file', produces, z.unknown()) };
  return {
    ...(response ?? file ?? { 204: z.null().describe('Done') }),
    default: reply('A refusal', ['application/json'], errorBody),
  };
}

/** Describes the routes that are added after it. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Buurtbaken', version: VERSION, description: INTRODUCTION },
      servers: [{ url: '/' }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema = {}, url, route } = input;
      const { access, rate, form } = route.config ?? {};
      if (!access) return { url, schema: { hide: true } };
      const described = {
        ...schema,
        ...(form && { body: form, consumes: ['multipart/form-data'] }),
        operationId:
          String(route.method).toLowerCase() +
          url.replace(/\W+(\w)/g, (_, letter: string) => letter.toUpperCase()),
        tags: [url.split('/')[1] ?? ''],
        description: describeCallers(access, rate),
        security: access === 'public' ? [] : [{ session: [] }],
        response: describeReplies(schema),
      };
      return jsonSchemaTransform({ ...input, schema: described });
    },
    transformObject(input) {
      const document = jsonSchemaTransformObject(input);
      const schemas = 'components' in document ? document.components?.schemas : undefined;
      // The library adds each type as an input too, and no request takes one.
      for (const id of Object.keys(NAMED_SCHEMAS)) delete schemas?.[`${id}Input`];
      return document;
    },
  });
}
