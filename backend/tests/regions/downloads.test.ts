import { gunzipSync, zstdCompressSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { areaPage, breakOff, rangeOf, serve } from './support/source-server.ts';
import { ARCHIVE, collection, LEVELS, POSTCODE_TABLE, useInstaller } from './support/sources.ts';
import { tileAddress } from './support/tiles.ts';

const { install } = useInstaller();
const { region: fromFiles } = await install();

describe('paged areas', () => {
  const installFrom = ({ origin }) =>
    install({
      areas: [`${origin}/ogc/v1/collections/buurt_niet_gegeneraliseerd/items?f=json&jaarcode=2025`],
    });

  test('are followed to the last page, at every level', async () => {
    const server = await serve(({ url, response }) => response.end(areaPage(url)));
    expect((await installFrom(server)).region.id).toBe(fromFiles.id);
    expect(new Set(server.requests.map(({ url }) => url.pathname.split('/')[4]))).toEqual(
      new Set([
        'buurt_niet_gegeneraliseerd',
        'wijk_niet_gegeneraliseerd',
        'gemeente_niet_gegeneraliseerd',
        'provincie_gegeneraliseerd',
      ]),
    );
  });

  test('survive throttling, an outage and a broken transfer on every page', async () => {
    const server = await serve(({ url, attempt, response }) => {
      if (attempt === 1) response.writeHead(429, { 'retry-after': '0' }).end();
      else if (attempt === 2) response.writeHead(503).end();
      else if (attempt === 3) breakOff(response, areaPage(url));
      else response.end(areaPage(url));
    });
    const { region, lines } = await installFrom(server);
    expect(region.id).toBe(fromFiles.id);
    expect(lines).toContainEqual(expect.stringMatching(/answered 429. Trying again/));
  });

  test('wait as long as the server asks', async () => {
    let closedUntil;
    const server = await serve(({ url, response }) => {
      closedUntil ??= Date.now() + 900;
      if (Date.now() < closedUntil) response.writeHead(429, { 'retry-after': '1' }).end();
      else response.end(areaPage(url));
    });
    const { lines } = await installFrom(server);
    expect(lines.filter((line) => line.includes('answered 429'))).toHaveLength(1);
  });

  test('do without a level that the server lacks', async () => {
    const server = await serve(({ url, response }) =>
      url.pathname.includes('wijk_') ? response.writeHead(404).end() : response.end(areaPage(url)),
    );
    const { region, lines } = await installFrom(server);
    expect(region.neighborhood('BU05180000').districtName).toBe("'s-Gravenhage");
    expect(lines).toContainEqual(expect.stringContaining('going on without'));
  });

  const firstPage = (more) => collection(LEVELS.buurt, more);
  test.each([
    [/answered 500/, 6, ({ response }) => response.writeHead(500).end()],
    [/answered 403/, 1, ({ response }) => response.writeHead(403).end()],
    [/broke off/, 6, ({ url, response }) => breakOff(response, areaPage(url))],
    [/a web page/, 1, ({ response }) => response.end('<html>Onderhoud</html>')],
    [
      /in a circle/,
      1,
      ({ url, response }) => response.end(firstPage({ links: [{ rel: 'next', href: url.href }] })),
    ],
    [
      /on another server/,
      1,
      ({ response }) => response.end(firstPage({ links: [{ rel: 'next', href: 'data:,' }] })),
    ],
    [/only 7 of its 20 areas/, 1, ({ response }) => response.end(firstPage({ numberMatched: 20 }))],
  ])('fail with %s after %i requests', async (message, count, answer) => {
    const server = await serve(answer);
    await expect(installFrom(server)).rejects.toThrow(message);
    expect(server.requests).toHaveLength(count);
  });
});

test('postcodes are downloaded again after a broken transfer, through a redirect', async () => {
  const body = zstdCompressSync(POSTCODE_TABLE);
  const { origin } = await serve(({ url, attempt, response }) => {
    if (url.pathname === '/latest')
      response.writeHead(302, { location: '/postcodes.csv.zst' }).end();
    else if (attempt === 1) breakOff(response, body);
    else response.end(body);
  });
  const { region } = await install({ postcodes: [`${origin}/latest`] });
  expect(region.postcode('2511 AA')).toEqual(fromFiles.postcode('2511 AA'));
});

describe('streets', () => {
  const serveArchive = (call) => call.response.end(rangeOf(ARCHIVE, call));

  test('are copied for the chosen area only, in a few range requests', async () => {
    const { origin, requests } = await serve(serveArchive);
    const { region, summary } = await install({
      tiles: `${origin}/planet.pmtiles`,
      municipalities: ['GM0893'],
    });

    for (let zoom = 0; zoom <= 13; zoom++) {
      const address = tileAddress({ lat: 52.01, lng: 5.31 }, zoom);
      expect(
        gunzipSync(await region.tile(...address))
          .toString()
          .trim(),
      ).toBe(address.join('/'));
    }
    expect(summary.tileBytes).toBeLessThan(ARCHIVE.length / 5);
    expect(requests.length).toBeLessThan(summary.tiles);
  });

  test('come from the newest daily build', async () => {
    const { origin, requests } = await serve((call) =>
      call.url.pathname > '/20270308.pmtiles'
        ? call.response.writeHead(404).end()
        : serveArchive(call),
    );
    const { region } = await install({ tiles: `${origin}/{date}.pmtiles` });
    expect(region.basemap).toEqual(fromFiles.basemap);
    expect(requests.at(-1).url.pathname).toBe('/20270308.pmtiles');
  });

  test('survive throttling and a broken transfer on every range', async () => {
    const { origin } = await serve((call) => {
      if (call.attempt === 1) call.response.writeHead(429).end();
      else if (call.attempt === 2) breakOff(call.response, rangeOf(ARCHIVE, call));
      else serveArchive(call);
    });
    expect((await install({ tiles: `${origin}/planet.pmtiles` })).region.basemap).toEqual(
      fromFiles.basemap,
    );
  });

  test.each([
    [/does not answer range requests/, ({ response }) => response.end(ARCHIVE)],
    [
      /replaced during the download/,
      (call) => call.response.end(rangeOf(ARCHIVE, call, `"${call.range}"`)),
    ],
    [/no build from the last 8 days/, ({ response }) => response.writeHead(404).end()],
  ])('fail with %s', async (message, answer) => {
    const { origin } = await serve(answer);
    await expect(install({ tiles: `${origin}/{date}.pmtiles` })).rejects.toThrow(message);
  });
});
