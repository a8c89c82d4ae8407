import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { collection, LEVELS } from './sources.ts';

const PAGE_SIZE = 2;

/** A local server for one test. `answer` gets the URL, the response, and which try this is. */
export async function serve(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    const { range } = request.headers;
    requests.push({ url, range });
    const attempt = requests.filter(
      (each) => each.url.href === url.href && each.range === range,
    ).length;
    answer({ url, range, attempt, response });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

/** OGC API Features as PDOK serves it: short pages, linked by an opaque cursor. */
export function areaPage(url) {
  const features = LEVELS[/collections\/([a-z]+)_/.exec(url.pathname)[1]];
  const start = Number(url.searchParams.get('cursor') ?? 0);
  const next = new URL(url);
  next.searchParams.set('cursor', start + PAGE_SIZE);
  const links = [
    { rel: 'self', href: url.href },
    ...(start + PAGE_SIZE < features.length ? [{ rel: 'next', href: next.href }] : []),
  ];
  return collection(features.slice(start, start + PAGE_SIZE), { links });
}

/** Promises the whole body, and drops the connection halfway through it. */
export function breakOff(response, body) {
  response.setHeader('content-length', Buffer.byteLength(body));
  response.write(body.slice(0, body.length / 2), () => response.destroy());
}

/** Sets the status and headers of a range request, and returns the bytes to send. */
export function rangeOf(file, { range, response }, etag = '"one"') {
  const [start, wantedEnd] = range.slice('bytes='.length).split('-').map(Number);
  const end = Math.min(wantedEnd, file.length - 1);
  response.statusCode = 206;
  response
    .setHeader('content-range', `bytes ${start}-${end}/${file.length}`)
    .setHeader('etag', etag);
  return file.subarray(start, end + 1);
}
