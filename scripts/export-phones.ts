/** Makes the Android and iOS bundles, which catches imports that only the web accepts. */
import { globSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './expo.ts';

const MAX_ANDROID_MEGABYTES = 8.4;
const requested = process.argv.slice(2);
const platforms = requested.length > 0 ? requested : ['android', 'ios'];
// Hermes's compiler is not published for Linux on Arm.
const hasHermes = !(process.platform === 'linux' && process.arch === 'arm64');

// Without a DSN the bundles would leave Sentry out, and a store build has it.
const settings = {
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN || 'https://key@sentry.invalid/1',
};

// One after the other, since two exports at once break NativeWind's cache.
for (const platform of platforms) {
  const folder = mkdtempSync(path.join(tmpdir(), 'buurtbaken-export-'));
  await runExpo(
    [
      'export',
      '--platform',
      platform,
      '--output-dir',
      folder,
      ...(hasHermes ? [] : ['--no-bytecode']),
    ],
    settings,
  );
  const bundles = globSync(path.join(folder, '_expo/static/js/**/*.{hbc,js}'));
  const megabytes = bundles.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6;
  rmSync(folder, { recursive: true });

  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of ${hasHermes ? 'Hermes bytecode' : 'script'}`,
  );
  if (platform === 'android' && megabytes > MAX_ANDROID_MEGABYTES) {
    console.error(`That is over the budget of ${MAX_ANDROID_MEGABYTES} MB.`);
    process.exitCode = 1;
  }
}
