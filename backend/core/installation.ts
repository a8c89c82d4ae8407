import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };

const inPackage = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const VERSION: string = manifest.version;
export const WEB_APP_DIR: string = inPackage('frontend/dist');
/** Beside the code, and not in a temporary folder that other users of the machine can write to. */
export const COMPILE_CACHE_DIR: string = inPackage('node_modules/.cache/compiled');
