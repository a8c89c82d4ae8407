import { execFile } from 'node:child_process';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.ts';

const run = promisify(execFile);

export interface PostgresCluster {
  /** The address of the `postgres` database, without a password. */
  url: string;
  start(): Promise<void>;
  /** Stops without a checkpoint, as a crash would. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

/** Debian keeps PostgreSQL's programs off the PATH. */
export function postgresProgram(name: string): string {
  return globSync(`/usr/lib/postgresql/*/bin/${name}`).sort().at(-1) ?? name;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throwaway PostgreSQL on loopback. `settings` are its own, such as `shared_buffers`. */
export async function startPostgres(
  settings: Record<string, string | number> = {},
): Promise<PostgresCluster> {
  const folder = mkdtempSync(join(tmpdir(), 'buurtbaken-postgres-'));
  const user = await unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');

  async function control(program: string, ...args: string[]): Promise<void> {
    await run(postgresProgram(program), ['-D', 'data', ...args], { cwd: folder, ...user });
  }
  const start = (): Promise<void> => control('pg_ctl', '-l', 'log', '-o', options, 'start');
  const crash = (): Promise<void> => control('pg_ctl', '-m', 'immediate', 'stop');

  await control(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
