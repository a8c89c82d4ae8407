import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium at `CHROMIUM_PATH` or on `PATH`, able to draw maps without a graphics card. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((folder) => PROGRAMS.map((name) => path.join(folder, name)))
      .find((file) => existsSync(file));
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  return { executablePath, args: ['--disable-quic', '--enable-unsafe-swiftshader'] };
}
