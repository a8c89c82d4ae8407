import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const FRONTEND = path.join(ROOT, 'frontend');

/** Starts Expo's command line for the app, with no calls to Expo's own services. */
export function spawnExpo(args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  const cli = createRequire(path.join(FRONTEND, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: FRONTEND,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpo(args: string[], env?: NodeJS.ProcessEnv): Promise<void> {
  const [code] = await once(spawnExpo(args, env), 'exit');
  if (code === 0) return;
  console.error(`"expo ${args[0]}" failed; the cause is above.`);
  process.exit(1);
}
