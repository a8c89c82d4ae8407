import { line } from '@buurtbaken/schemas/text';
import { decodeBuffer } from 'encoding-sniffer';
import { readFeedDate } from './feed-dates.ts';
import { feedEntries } from './feed-entries.ts';
import type { FeedEntry } from './feed-entries.ts';

const headline = line({ min: 1, max: 300 });
const MAX_URL_LENGTH = 2000;

export interface Article {
  /** Stays the same when the publisher rewrites the headline. */
  key: string;
  title: string;
  url: string;
  publishedAt: Date;
  images: URL[];
}

export interface Feed {
  articles: Article[];
  /** Why each of the other items was left out. */
  leftOut: string[];
}

function webAddress(text: string | undefined, base: string): URL | undefined {
  const url = text ? URL.parse(text, base) : null;
  const isUsable = url && /^https?:$/.test(url.protocol) && !url.username && !url.password;
  return isUsable && url.href.length <= MAX_URL_LENGTH ? url : undefined;
}

/** Campaign tags would make one article look like several. */
function withoutTracking(url: URL): string {
  for (const name of [...url.searchParams.keys()]) {
    if (name.startsWith('utm_')) url.searchParams.delete(name);
  }
  return url.href;
}

function toArticle(entry: FeedEntry, feedUrl: string): Article | string {
  const title = headline.safeParse(entry.title).data;
  const link = webAddress(entry.link, feedUrl);
  const publishedAt = readFeedDate(entry.date ?? '');
  if (!title) return 'no readable title';
  // The decoder puts this character in place of bytes that are not in the declared encoding.
  if (title.includes('\ufffd')) return 'the title is not in the declared encoding';
  if (!link) return 'no web link';
  if (!publishedAt) return `no readable date: "${entry.date?.slice(0, 60) ?? ''}"`;
  const url = withoutTracking(link);
  const images = entry.images.flatMap((image) => webAddress(image, feedUrl) ?? []);
  return { key: entry.id ?? url, title, url, publishedAt, images };
}

export function readFeed(bytes: Buffer, feedUrl: string, contentType?: string | null): Feed {
  const xml = decodeBuffer(bytes, {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1],
    defaultEncoding: 'utf-8',
  });
  const results = feedEntries(xml).map((entry) => toArticle(entry, feedUrl));
  return {
    articles: results.filter((result) => typeof result !== 'string'),
    leftOut: results.filter((result) => typeof result === 'string'),
  };
}
