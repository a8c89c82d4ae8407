/**
 * Builds the web app into frontend/dist.
 *
 * --if-stale       Skip the build when its sources have not changed.
 * WEB_BUILD=quick  A larger build that is made sooner, for trying things out.
 */
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { FRONTEND, ROOT, runExpo } from './expo.ts';

const DIST = path.join(FRONTEND, 'dist');
const STAMP = path.join(DIST, '.built-from');
const SOURCES = ['package-lock.json', 'scripts/build-web.ts', '{frontend,schemas}/**/*.*'];
const NOT_SOURCES = [
  '**/{node_modules,tests}',
  'frontend/{dist,android,ios}',
  '**/*.{tsbuildinfo,mjs}',
];

const { values: options } = parseArgs({ options: { 'if-stale': { type: 'boolean' } } });
const isQuick = process.env.WEB_BUILD === 'quick';

function fingerprint(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify([isQuick, settings.sort()]));
  for (const file of globSync(SOURCES, { cwd: ROOT, exclude: NOT_SOURCES }).sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Puts the style sheet in the page, so that the shell is painted without a second request. */
function inlineStyles(): void {
  const page = path.join(DIST, 'index.html');
  const html = readFileSync(page, 'utf8')
    .replaceAll(/<link rel="preload" href="[^"]+" as="style">/g, '')
    .replaceAll(
      /<link rel="stylesheet" href="\/app\/([^"]+)">/g,
      (_, file: string) => `<style>${readFileSync(path.join(DIST, file), 'utf8')}</style>`,
    );
  writeFileSync(page, html);
}

/** The server sends these in place of the plain files. */
function writeCompressedCopies(): void {
  for (const name of globSync('**/*.{html,js,mjs,ttf}', { cwd: DIST })) {
    const file = path.join(DIST, name);
    const content = readFileSync(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  }
}

const sources = fingerprint();
const isFresh = existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;

if (!(isFresh && options['if-stale'])) {
  console.log('Building the web app. The first time takes a minute or two.');
  await runExpo([
    'export',
    '--platform',
    'web',
    '--output-dir',
    DIST,
    ...(isQuick ? ['--no-minify'] : []),
  ]);
  inlineStyles();
  if (!isQuick) writeCompressedCopies();
  writeFileSync(STAMP, sources);
}
