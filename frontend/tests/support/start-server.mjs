import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { uploadPhoto } from '../../../backend/tests/support/images.ts';
import { printedCode, remoteClient } from '../../../backend/tests/support/remote-client.ts';
import { createSession, emptyTowns } from '../../../backend/tests/support/remote-residents.ts';
import { spawnServer } from '../../../scripts/harness/server-process.ts';

/**
 * The app's tests run against the real routes on an in-memory database. Only this process sees
 * what the server prints, so it also answers the tests' requests for codes and accounts.
 */
export default async function startServer() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'buurtbaken-app-tests-'));
  const server = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: 'memory:' });
  const towns = emptyTowns(server);
  let moderator;
  const services = {
    // Signed in once, since a second code for the same address ends the first.
    '/moderator': () => (moderator ??= createSession(server, { email: 'moderator@example.test' })),
    '/town': async () => (await towns.next()).value,
    '/session': (options) => createSession(server, options),
    '/code': ({ email }) => printedCode(server, email),
    '/photo': ({ token }) => uploadPhoto(remoteClient(server.address, token)),
  };

  const desk = createServer(async (request, response) => {
    const answer = await services[request.url](await json(request)).then(
      (result) => ({ result }),
      (error) => ({ failure: error.message }),
    );
    // A worker that is busy compiling would not notice that an idle connection has timed out.
    response.setHeader('connection', 'close').end(JSON.stringify(answer));
  });
  await once(desk.listen(0, '127.0.0.1'), 'listening');

  process.env.EXPO_PUBLIC_SERVER_URL = server.address;
  process.env.TEST_DESK_URL = `http://127.0.0.1:${desk.address().port}`;
  globalThis.stopTestServer = async () => {
    desk.close();
    await server.stop();
    rmSync(dataDir, { recursive: true, force: true });
  };
}
