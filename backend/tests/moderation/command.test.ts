import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { CLI, spawnServer } from '../../../scripts/harness/server-process.ts';
import { temporaryFolder } from '../support/temporary-folder.ts';

test('the operator grants and removes the moderator role', { timeout: 180_000 }, async () => {
  const env = { DATA_DIR: temporaryFolder() };
  // The first start makes the demo accounts.
  await (await spawnServer(env)).stop();
  const run = (...args) =>
    spawnSync(process.execPath, [CLI, 'moderator', ...args], { env, encoding: 'utf8' });

  expect(run('grant', ' Resident@Example.test ').status).toBe(0);
  expect(run('remove', 'moderator@example.test').status).toBe(0);
  expect(run('list').stdout).toBe('resident@example.test\n');
  expect(run('grant', 'nobody@example.test')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('has no account'),
  });
  expect(run('grant', 'nobody').stderr).toContain('not an e-mail address');
});
