import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };

export const VERSION: string = manifest.version;
export const WEB_APP_DIR: string = fileURLToPath(new URL('../../frontend/dist', import.meta.url));
