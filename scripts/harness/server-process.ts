import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export const CLI: string = resolve(import.meta.dirname, '../../backend/cli/main.ts');
const WAIT_LIMIT_MS = 120_000;

export interface ServerProcess {
  address: string;
  pid: number | undefined;
  /** All that it has printed, on both streams. */
  output(): string;
  /** Waits for a match in what it prints from position `from` on. */
  waitFor(pattern: RegExp, from?: number): Promise<RegExpExecArray>;
  /** Resolves to the exit code, which is null after a kill. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the real server on a free port, with these settings and none of the caller's. */
export async function spawnServer(
  settings: Record<string, string | undefined>,
  [program, ...args]: [string, ...string[]] = [process.execPath, CLI],
  cwd?: string,
): Promise<ServerProcess> {
  // Reads are counted, so that their cost is measured, but one caller may load the whole server.
  const env = { PATH: process.env.PATH, PORT: '0', READS_PER_MINUTE: '100000000', ...settings };
  const child = spawn(program, [...args, 'start'], { env, cwd });
  let output = '';
  let isClosed = false;
  const closed = once(child, 'close').finally(() => (isClosed = true));
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));

  async function waitFor(pattern: RegExp, from = 0): Promise<RegExpExecArray> {
    for (const deadline = Date.now() + WAIT_LIMIT_MS; ; await delay(10)) {
      const match = pattern.exec(output.slice(from));
      if (match) return match;
      if (isClosed || Date.now() > deadline) {
        child.kill('SIGKILL');
        throw new Error(output);
      }
    }
  }

  const [address] = await waitFor(/(?<=running at |"address":")http:\/\/[\d.]+:\d+/);
  return {
    address,
    pid: child.pid,
    output: () => output,
    waitFor,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
