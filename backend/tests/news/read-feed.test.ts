import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFeedDate } from '../../services/news/feed-dates.ts';
import { readFeed } from '../../services/news/read-feed.ts';
import { realDataPath, realDataTest } from '../support/real-data.ts';
import { rss } from './support.ts';

const FEED_URL = 'https://omroep.example/rss';
const seeded = { seed: 7, numRuns: 200 };
const read = (xml, contentType?) => readFeed(Buffer.from(xml), FEED_URL, contentType);
const readOne = (item) => read(rss([item])).articles[0];

test.each([
  'Tue, 14 Jul 26 10:00:00 +0200',
  'Tue, 14 Jul 2026 10:00:00 CEST',
  'Tue, 14 Jul 2026 09:00 CET',
  'Mon, 14 Jul 2026 08:00:00 GMT',
  '14 Jul 2026 10:00:00 +02:00',
  '2026-07-14T08:00:00Z',
  '2026-07-14 10:00:00',
  '2026-07-14 09:00:00 +0100',
  'Tuesday, 14 Jul 2026 9:00:00 GMT+0100',
])('the date "%s" is 08:00 UTC on 14 July 2026', (date) => {
  expect(readOne({ date }).publishedAt).toEqual(new Date('2026-07-14T08:00:00Z'));
});

test('any instant reads back from both date formats', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1e9, max: 4e9 }), (seconds) => {
      const date = new Date(seconds * 1000);
      expect([date.toUTCString(), date.toISOString()].map(readFeedDate)).toEqual([date, date]);
    }),
    seeded,
  );
});

test.each([
  ['Brand &amp; rook', 'Brand & rook'],
  ['Brand &amp;amp; rook', 'Brand & rook'],
  ['<![CDATA[<b>Brand</b> in&nbsp;caf&eacute;<script>x()</script>]]>', 'Brand in café'],
  ['&lt;i&gt;Brand&lt;/i&gt;&lt;br&gt;geblust', 'Brand geblust'],
  ['Water &lt; 3 meter,\n  dijk &gt; 4', 'Water < 3 meter, dijk > 4'],
])('the title %j is plain text', (title, expected) => {
  expect(readOne({ title }).title).toBe(expected);
});

test('the encoding comes from the declaration, the header or the byte order mark', () => {
  const items = [{ title: 'Fryslân' }];
  const feeds = [
    read(Buffer.from(rss(items, 'ISO-8859-1'), 'latin1'), 'text/xml'),
    read(Buffer.from(rss(items), 'latin1'), 'text/xml; charset=ISO-8859-1'),
    read(Buffer.from(`\ufeff${rss(items, 'UTF-16')}`, 'utf16le')),
    read(rss(items).replace(/<\?xml.*/, '')),
  ];
  for (const { articles } of feeds) expect(articles[0].title).toBe('Fryslân');
});

test('a title that is not in the declared encoding is left out, and never shown garbled', () => {
  expect(read(Buffer.from(rss([{ title: 'Fryslân' }, { title: 'Goed' }]), 'latin1'))).toMatchObject(
    {
      articles: [{ title: 'Goed' }],
      leftOut: ['the title is not in the declared encoding'],
    },
  );
});

test.each([
  ['', 'It is empty.'],
  ['<!doctype html><p>Cookies?</p>', 'perhaps a web page'],
  [rss([{ title: '<![CDATA[Brand' }]), 'or cut off'],
])('an answer that is no feed is refused with its cause %#', (answer, cause) => {
  expect(() => read(answer)).toThrow(cause);
});

test.each([
  [{ link: 'javascript:alert(1)' }, 'no web link'],
  [{ link: ' JaVa\tScript:alert(1)' }, 'no web link'],
  [{ link: 'https://omroep.example@elders.example/' }, 'no web link'],
  [{ link: '' }, 'no web link'],
  [{ title: '<![CDATA[<img src="x">]]>' }, 'no readable title'],
  [{ title: 'nul\0' }, 'no readable title'],
  [{ date: '01/02/2027' }, 'no readable date: "01/02/2027"'],
])('the item %j is left out, and the next one stays', (item, cause) => {
  expect(read(rss([item, { title: 'Goed' }]))).toMatchObject({
    articles: [{ title: 'Goed' }],
    leftOut: [cause],
  });
});

test('whatever an item holds, what comes out is a web link and one line of text', async () => {
  const text = fc.string({ unit: 'binary' }).map((value) => `<![CDATA[${value}]]>`);
  await fc.assert(
    fc.property(text, text, (title, link) => {
      const { articles, leftOut } = read(rss([{ title, link }]));
      expect(articles.length + leftOut.length).toBe(1);
      for (const article of articles) {
        expect(article.url).toMatch(/^https?:\/\//);
        expect(article.title).toMatch(/^\P{Cc}+$/u);
      }
    }),
    seeded,
  );
});

test('Atom is read too', () => {
  const { articles } = read(`<feed xmlns="http://www.w3.org/2005/Atom"><title>Omroep</title>
    <entry><id>urn:1</id><title type="html">&lt;b&gt;Brug&lt;/b&gt; dicht</title>
      <link rel="enclosure" type="audio/mpeg" href="/brug.mp3"/>
      <link rel="enclosure" type="image/jpeg" href="/brug.jpg"/>
      <link href="/brug?id=1&amp;utm_source=rss"/><updated>2027-03-10T09:00:00+01:00</updated>
    </entry></feed>`);
  expect(articles).toEqual([
    {
      key: 'urn:1',
      title: 'Brug dicht',
      url: 'https://omroep.example/brug?id=1',
      publishedAt: new Date('2027-03-10T08:00:00Z'),
      images: [new URL('https://omroep.example/brug.jpg')],
    },
  ]);
});

realDataTest('real Dutch feeds are read whole', () => {
  const nu = readFileSync(realDataPath('feeds', 'nu_nl.xml'));
  const { articles, leftOut } = read(nu);
  expect(leftOut).toEqual([]);
  expect(articles).toHaveLength(nu.toString().match(/<item>/g).length);
  expect(articles[0].images[0].host).toBe('media.nu.nl');

  const [weather] = read(readFileSync(realDataPath('feeds', 'buienradar_nl.xml'))).articles;
  expect(weather.publishedAt).toEqual(new Date('2024-02-23T17:45:00Z'));
});
