// npm's `prepare` is the only script that runs for both `npm pack` and an install from git. It also
// runs after every install inside the checkout, where there is nothing to build.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const { INIT_CWD = '.', npm_command: command, npm_execpath: npm } = process.env;
const isCalledInCheckout = (realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep);

if (command === 'pack' || command === 'publish' || !isCalledInCheckout) {
  // The build's progress goes to standard error, so that `npm pack` prints only the file's name.
  const build = spawnSync(process.execPath, [npm, 'run', '--global=false', 'build'], {
    stdio: ['ignore', 2, 2],
  });
  process.exitCode = build.status ?? 1;
}
