import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { CLI } from '../../../scripts/harness/server-process.ts';
import { temporaryFolder } from '../support/temporary-folder.ts';
import { calendarOf, entry } from './files.ts';

test('the operator previews a file in the folder where npm was called', { timeout: 60_000 }, () => {
  const env = { INIT_CWD: temporaryFolder() };
  writeFileSync(join(env.INIT_CWD, 'bieb.ics'), calendarOf(entry()));
  const args = [CLI, 'calendar', 'bieb.ics', '--from', '2027-03-01'];
  expect(spawnSync(process.execPath, args, { env, encoding: 'utf8' }).stdout).toBe(
    '2027-03-13 10:00 to 2027-03-13 12:00  Taalcafé\nDates to import: 1\n',
  );
});
