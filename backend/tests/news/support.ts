import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach } from 'vitest';

function rssItem({
  title = 'Brug dicht',
  link = `https://omroep.example/${encodeURIComponent(title)}`,
  date = 'Wed, 10 Mar 2027 09:00:00 +0100',
  more = '',
} = {}) {
  return `<item><title>${title}</title><link>${link}</link><pubDate>${date}</pubDate>${more}</item>`;
}

export function rss(items, encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?>
    <rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/">
    <channel><title>Omroep</title>${items.map(rssItem).join('')}</channel></rss>`;
}

/** A publisher on this machine. `serve(path, body or handler)` returns the address. */
export function usePublisher() {
  const pages = new Map();
  const server = createServer((request, response) => {
    publisher.requests.push(request.url);
    const page = pages.get(request.url) ?? (() => response.writeHead(404).end());
    if (typeof page === 'function') page(request, response);
    else response.end(page);
  });
  const publisher = {
    requests: [],
    host: '',
    serve(path, page) {
      pages.set(path, page);
      return `http://${publisher.host}${path}`;
    },
  };
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    publisher.host = `127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    pages.clear();
    publisher.requests.length = 0;
  });
  afterAll(() => void server.close().closeAllConnections());
  return publisher;
}

export function writeSources(path, sources) {
  const defaults = { name: 'Omroep', kind: 'local', province: 'Flevoland' };
  const entries = sources.map((source, index) => ({ id: `s${index}`, ...defaults, ...source }));
  writeFileSync(path, JSON.stringify(entries));
}
