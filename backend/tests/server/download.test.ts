import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { download } from '../../core/download.ts';

const LIMITS = { maxBytes: 1000, timeoutMs: 20_000 };

async function serve(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/`;
}

const redirectTo = (location) => (_request, response) =>
  response.writeHead(302, { location }).end();

test('asks again only for what has changed', async () => {
  const url = await serve(({ headers }, response) =>
    response.writeHead(headers['if-none-match'] === '"1"' ? 304 : 200, { etag: '"1"' }).end('hoi'),
  );
  const { bytes, validators } = await download(url, LIMITS);
  expect(String(bytes)).toBe('hoi');
  expect(await download(url, { ...LIMITS, validators })).toBeUndefined();
});

test('follows a redirect to another server only where that is allowed', async () => {
  let requests = 0;
  const other = await serve((_request, response) => response.end(String(++requests)));
  const url = await serve(redirectTo(other));
  await expect(download(url, LIMITS)).rejects.toThrow('redirects to another host');
  const allowed = await download(url, { ...LIMITS, mayRedirectTo: ({ href }) => href === other });
  expect(String(allowed.bytes)).toBe('1');
});

test('stops at a redirect loop', async () => {
  await expect(download(await serve(redirectTo('/')), LIMITS)).rejects.toThrow('more than 5 times');
});

test('counts the size after unpacking', async () => {
  const url = await serve((_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(100_000))),
  );
  await expect(download(url, LIMITS)).rejects.toThrow('larger than 1000 bytes');
});

test('gives up on a body that never ends', async () => {
  const url = await serve((_request, response) => response.write('ho'));
  await expect(download(url, { ...LIMITS, timeoutMs: 200 })).rejects.toThrow('took longer');
});
