import { join } from 'node:path';
import { test } from 'vitest';

/** Real files from outside are not in the repository; without their folder, these tests skip. */
export const realDataTest = test.skipIf(!process.env.REAL_DATA_DIR);

export function realDataPath(...parts: string[]) {
  return join(process.env.REAL_DATA_DIR ?? '', ...parts);
}
