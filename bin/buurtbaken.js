#!/usr/bin/env node
// Plain JavaScript that Node 20 can run: an older host hands over to the Node that the package brings.
import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';

const NEEDED_MAJOR = 24;
const YOUNG_HEAP_FLAG = '--max-semi-space-size';

/**
 * Settings that save about 160 MB, and that only count when a process starts. Without them,
 * Node sizes its young heap to the machine, and glibc keeps what photos have used, in a pool for
 * each thread. The operator's own values win.
 */
const leanEnvironment = {
  MALLOC_MMAP_THRESHOLD_: '131072',
  MALLOC_ARENA_MAX: '2',
  ...process.env,
  NODE_OPTIONS: `${YOUNG_HEAP_FLAG}=8 ${process.env.NODE_OPTIONS ?? ''}`,
};

function handOver() {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve('node/package.json');
  const execPath = join(dirname(manifest), require(manifest).bin.node);
  if (!existsSync(execPath)) {
    console.error(
      `Buurtbaken needs Node ${NEEDED_MAJOR}. Use that, or allow the install script of the "node" package and install again.`,
    );
    process.exit(1);
  }
  const child = fork(import.meta.filename, process.argv.slice(2), {
    execPath,
    env: leanEnvironment,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}

/** A restart in place keeps the process id, but would cut a process manager's channel. */
function needsRestart() {
  const { NODE_OPTIONS = '', MALLOC_MMAP_THRESHOLD_ } = process.env;
  const isLean = NODE_OPTIONS.includes(YOUNG_HEAP_FLAG) && MALLOC_MMAP_THRESHOLD_ !== undefined;
  return process.platform === 'linux' && !process.channel && !isLean;
}

if (parseInt(process.versions.node) < NEEDED_MAJOR) {
  handOver();
} else if (needsRestart()) {
  const args = [process.execPath, ...process.execArgv, ...process.argv.slice(1)];
  process.execve(process.execPath, args, leanEnvironment);
} else {
  // Should the launcher be killed outright, the server must not live on unseen.
  process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  process.channel?.unref();
  await import('../dist/cli/main.js');
}
