import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from '../api/route.ts';
import { Refusal } from '../core/errors.ts';
import { WEB_APP_DIR } from '../core/installation.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(api: Api): Promise<void> {
  await api.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  for (const path of ['/', '/app']) api.get(path, (_request, reply) => reply.redirect('/app/'));

  api.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (extname(path) !== '') return reply.sendFile(path);
    if (!existsSync(WEB_APP_DIR))
      throw new Refusal('not_found', 'The web app is not built. Run npm start.');
    // Every screen has a link, and the app reads it once loaded.
    return reply.sendFile('index.html');
  });
}
