import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { temporaryFolder } from '../support/temporary-folder.ts';

/** Runs the real launcher on a program that prints how it was started. */
function launch(env) {
  const folder = temporaryFolder();
  cpSync('bin', join(folder, 'bin'), { recursive: true });
  mkdirSync(join(folder, 'dist/cli'), { recursive: true });
  writeFileSync(join(folder, 'package.json'), '{"type":"module"}');
  writeFileSync(
    join(folder, 'dist/cli/main.js'),
    'console.log(JSON.stringify({ ...process.env, pid: process.pid, args: process.argv.slice(2) }))',
  );
  const args = ['bin/buurtbaken.js', 'start', 'two words'];
  const { pid, stdout, stderr } = spawnSync(process.execPath, args, { cwd: folder, env });
  expect(String(stderr)).toBe('');
  const started = JSON.parse(String(stdout));
  expect(started).toMatchObject({ pid, args: ['start', 'two words'] });
  return started;
}

describe.runIf(process.platform === 'linux')('the command', () => {
  test('sets what saves memory by itself, in the same process', () => {
    expect(launch({ PORT: '8080', NODE_OPTIONS: '--no-deprecation' })).toMatchObject({
      PORT: '8080',
      NODE_OPTIONS: '--max-semi-space-size=8 --no-deprecation',
      MALLOC_MMAP_THRESHOLD_: '131072',
      MALLOC_ARENA_MAX: '2',
    });
  });

  test("lets the operator's own values win, and still sets the other", () => {
    expect(launch({ NODE_OPTIONS: '--max-semi-space-size=64' })).toMatchObject({
      NODE_OPTIONS: expect.stringMatching(/=64$/),
      MALLOC_MMAP_THRESHOLD_: '131072',
    });
    expect(launch({ MALLOC_MMAP_THRESHOLD_: '262144' })).toMatchObject({
      NODE_OPTIONS: expect.stringContaining('--max-semi-space-size=8'),
      MALLOC_MMAP_THRESHOLD_: '262144',
    });
  });
});
