// Node runs the server's TypeScript in a checkout, but refuses to inside node_modules.
import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['backend/cli/main.ts'],
  // As deep as backend/core, from where the web app's folder is found.
  outdir: 'dist/cli',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node24',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
