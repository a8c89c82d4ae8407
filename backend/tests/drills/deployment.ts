import { renameSync, rmSync, writeFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/harness/free-port.ts';
import { startPostgres } from '../../../scripts/harness/postgres-cluster.ts';
import { spawnServer } from '../../../scripts/harness/server-process.ts';
import { installSmallRegion } from '../regions/small-region.ts';
import { startMailServer } from '../support/mail-server.ts';
import { signIn } from '../support/remote-client.ts';
import { SEAWEEDFS_PATH, startBucket } from '../support/seaweed.ts';
import { temporaryFolder } from '../support/temporary-folder.ts';

/** Photos on disk, which fails like an unmounted volume while a file stands in the folder's place. */
function diskStore(dataDir) {
  const files = join(dataDir, 'files');
  mkdirSync(files);
  return {
    settings: {},
    freeze() {
      renameSync(files, `${files}.away`);
      writeFileSync(files, '');
    },
    thaw() {
      rmSync(files);
      renameSync(`${files}.away`, files);
    },
  };
}

/** All that production mode needs, on loopback, until the current test ends. */
export async function startDeployment({ withBucket = false } = {}) {
  const dataDir = temporaryFolder();
  const { home } = await installSmallRegion(dataDir);
  const [postgres, mail] = await Promise.all([startPostgres(), startMailServer()]);
  onTestFinished(() => Promise.all([postgres.remove(), mail.stop()]));
  const photoStore = withBucket && SEAWEEDFS_PATH ? await startBucket() : diskStore(dataDir);
  const settings = {
    NODE_ENV: 'production',
    DATA_DIR: dataDir,
    DATABASE_URL: postgres.url,
    SMTP_URL: mail.url,
    PUBLIC_URL: 'https://buurt.example.nl',
    NEWS_GATHERING: 'off',
    ...photoStore.settings,
  };

  async function startServer(overrides = {}) {
    const server = await spawnServer({ ...settings, PORT: String(await freePort()), ...overrides });
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  }

  async function newResident(server, name) {
    const resident = await signIn(server, `${name}@example.nl`, mail);
    await resident.request('PATCH', '/me', { displayName: name, home });
    return resident;
  }

  return { settings, home, postgres, mail, photoStore, startServer, newResident };
}
