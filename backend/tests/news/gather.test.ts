import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@buurtbaken/schemas/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { FEED_LIMITS } from '../../services/news/gather.ts';
import { NEWS_DAYS } from '../../services/news/items.ts';
import { expireNewsJob, gatherNewsJob } from '../../services/news/jobs.ts';
import { loadNewsSources } from '../../services/news/sources.ts';
import { blankImage } from '../support/images.ts';
import { realDataPath, realDataTest } from '../support/real-data.ts';
import { START, useTestApp } from '../support/test-app.ts';
import { rss, usePublisher, writeSources } from './support.ts';

const app = useTestApp();
const publisher = usePublisher();
const stranger = usePublisher();

async function gather(sources, newsGathering = true) {
  const newsSourcesFile = join(app.dataDir, 'sources.json');
  writeSources(newsSourcesFile, sources);
  const settings = { ...app.ctx.settings, newsGathering, newsSourcesFile };
  await gatherNewsJob.run({ ...app.ctx, settings });
}

const feed = (items, path = '/rss') => publisher.serve(path, rss(items));
const news = async (query?) => (await (await app.resident()).get('/news', query)).body;
const titles = async (query?) => (await news(query)).items.map(({ title }) => title);
const withImage = (title, url) => ({ title, more: `<enclosure type="image/png" url="${url}"/>` });
const picture = () => blankImage(1200, 800).png().toBuffer();
const storedThumbnails = () => app.storedFiles().filter((path) => path.endsWith('.jpg'));
const logged = (message) =>
  app.logLines.map((line) => JSON.parse(line)).filter(({ msg }) => msg === message);

test('local and police news merge, newest first, and filter by kind and province', async () => {
  const at = (hour) => `2027-03-10T0${hour}:00:00Z`;
  await gather([
    {
      url: feed([
        { title: 'Oud', date: at(1) },
        { title: 'Nieuw', date: at(3) },
      ]),
    },
    { url: feed([{ title: 'Politie', date: at(2) }], '/politie'), kind: 'police' },
    { url: feed([{ title: 'Elders' }], '/fryslan'), province: 'Fryslân' },
  ]);
  expect(await titles()).toEqual(['Nieuw', 'Politie', 'Oud']);
  expect(await titles({ kind: 'police' })).toEqual(['Politie']);
  expect(await titles({ province: 'friesland' })).toEqual(['Elders']);
  expect(await titles({ cursor: (await news({ limit: 2 })).nextCursor })).toEqual(['Oud']);
});

test('an article shows once, also after its headline and link change', async () => {
  const more = '<guid isPermaLink="false">42</guid>';
  const again = { title: 'Eerst', link: 'https://omroep.example/Eerst?utm_medium=rss' };
  const sources = [{ url: feed([{ title: 'Eerst', more }, again]) }, { url: feed([again], '/b') }];
  await gather(sources);
  expect(await titles()).toEqual(['Eerst']);
  feed([{ title: 'Verbeterd', more }]);
  await gather(sources);
  expect(await titles()).toEqual(['Verbeterd']);
});

test('an unchanged feed is not sent again', async () => {
  const asked = [];
  const url = publisher.serve('/rss', ({ headers }, response) => {
    asked.push(headers['if-none-match']);
    if (headers['if-none-match']) response.writeHead(304).end();
    else response.writeHead(200, { etag: '"v1"' }).end(rss([{}]));
  });
  await gather([{ url }]);
  await gather([{ url }]);
  expect(asked).toEqual([undefined, '"v1"']);
  expect(await titles()).toEqual(['Brug dicht']);
});

test('failing sources harm no other, keep their earlier items and show in the log', async () => {
  const sources = ['/403', '/html', '/huge', '/cut', '/good'].map((path) => ({
    url: feed(path === '/403' ? [{ title: 'Eerder' }] : [], path),
  }));
  await gather(sources);
  publisher.serve('/403', (_, response) => response.writeHead(403).end());
  publisher.serve('/html', '<html><body>Onderhoud</body></html>');
  publisher.serve('/huge', Buffer.alloc(FEED_LIMITS.maxBytes + 1));
  publisher.serve('/cut', (request) => request.socket.destroy());
  feed([{ title: 'Goed' }], '/good');
  await gather(sources);
  expect((await titles()).sort()).toEqual(['Eerder', 'Goed']);
  expect(logged('news source failed').map(({ source, cause }) => `${source} ${cause}`)).toEqual([
    expect.stringMatching(/^s0 .*403/),
    expect.stringMatching(/^s1 .*not a whole RSS or Atom feed/),
    expect.stringMatching(/^s2 .*larger/),
    expect.stringMatching(/^s3 .*cannot be reached/),
  ]);
});

test('thumbnails come from our server, and are taken only from the named hosts', async () => {
  const elsewhere = stranger.serve('/a.png', await picture());
  const redirect = (_, response) => response.writeHead(302, { location: elsewhere }).end();
  const url = feed([
    withImage('Eigen', publisher.serve('/a.png', await picture())),
    withImage('Vreemd', elsewhere),
    withImage('Omweg', publisher.serve('/omweg.png', redirect)),
    withImage('Kapot', publisher.serve('/kapot.png', '<svg/>')),
  ]);
  await gather([{ url, imageHosts: [publisher.host] }]);

  const { items } = await news();
  const pictured = items.filter(({ imageUrl }) => imageUrl);
  expect([items.length, pictured.map(({ title }) => title)]).toEqual([4, ['Eigen']]);
  const { raw } = await app.client().get(pictured[0].imageUrl);
  expect(await sharp(raw).metadata()).toMatchObject({ format: 'jpeg', width: 400 });
  expect(stranger.requests).toEqual([]);
});

test('limiting a source to headlines, or switching it off, also covers earlier items', async () => {
  const url = feed([withImage('Brug', publisher.serve('/a.png', await picture()))]);
  const source = { url, imageHosts: [publisher.host] };
  await gather([source]);
  await gather([{ ...source, headlinesOnly: true }]);
  expect((await news()).items).toMatchObject([{ title: 'Brug', imageUrl: null }]);
  expect(storedThumbnails()).toEqual([]);
  await gather([{ ...source, enabled: false }]);
  expect(await titles()).toEqual([]);
  expect(publisher.requests).toEqual(['/rss', '/a.png', '/rss']);
});

test('old items expire with their thumbnails, and a future date counts as now', async () => {
  const item = withImage('Brug', publisher.serve('/a.png', await picture()));
  const url = feed([
    { ...item, date: '2030-01-01' },
    { title: 'Oud', date: '2027-01-01' },
  ]);
  await gather([{ url, imageHosts: [publisher.host] }]);
  expect((await news()).items).toMatchObject([{ publishedAt: START.toISOString() }]);
  expect(storedThumbnails()).toHaveLength(1);

  app.clock.advance(NEWS_DAYS * DAY_MS + 1);
  await expireNewsJob.run(app.ctx);
  app.clock.set(START);
  expect([await titles(), storedThumbnails()]).toEqual([[], []]);
});

test('in local mode nothing is fetched unless a setting says so', async () => {
  await gather([{ url: feed([{}]) }], app.ctx.settings.newsGathering);
  expect(publisher.requests).toEqual([]);
});

test('a mistake in the sources file is named, and nothing is fetched', async () => {
  await expect(gather([{ url: feed([{}]), enabeld: false }])).rejects.toThrow(/enabeld/);
  expect(publisher.requests).toEqual([]);
});

test('the built-in sources cover every province, and respect the reported terms', async () => {
  const sources = await loadNewsSources(undefined);
  const names = (test) => sources.filter(test).map(({ name }) => name);
  expect(names(({ kind }) => kind === 'police')).toHaveLength(12);
  expect(names(({ enabled }) => !enabled)).toEqual(['RTV Drenthe', 'Omroep Gelderland', 'L1']);
  expect(names(({ headlinesOnly }) => headlinesOnly)).toEqual(['Omroep West', 'Rijnmond']);
});

realDataTest('a real feed is gathered', async () => {
  app.clock.set('2023-07-30T12:00:00Z');
  const url = publisher.serve('/nu', readFileSync(realDataPath('feeds', 'nu_nl.xml')));
  await gather([{ url, name: 'NU.nl' }]);
  expect((await news()).items[0]).toMatchObject({
    source: 'NU.nl',
    publishedAt: '2023-07-30T11:46:54.000Z',
    imageUrl: null,
  });
});
