import { errorBody } from '@buurtbaken/schemas/errors';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from '../api/route.ts';
import { VERSION } from '../core/installation.ts';
import * as z from 'zod';

export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Buurtbaken', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const access = input.route.config?.access;
      const responses = input.schema?.response ?? { '2xx': z.unknown().describe('Success') };
      const schema = {
        ...input.schema,
        hide: access === undefined,
        tags: [input.url.split('/')[1] ?? ''],
        description: `Access: ${access}`,
        security: access === 'public' ? [] : [{ session: [] }],
        response: { ...responses, default: errorBody },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  api.get('/openapi.json', async () => api.swagger());
}
