import { parseFeed } from 'feedsmith';
import type { AtomFeed, MediaNs, RssFeed } from 'feedsmith';
import { DomUtils, parseDocument } from 'htmlparser2';

const MAX_ITEMS_PER_FEED = 200;

/** An item as the feed gives it, in one shape for RSS and Atom. */
export interface FeedEntry {
  id?: string;
  title?: string;
  link?: string;
  date?: string;
  images: (string | undefined)[];
}

function withoutMarkup(html = ''): string {
  return DomUtils.innerText(parseDocument(html.replace(/<br\s*\/?>/gi, ' ')).children);
}

function mayBeImage({ type, medium }: { type?: string; medium?: string }): boolean {
  return (medium ?? type ?? 'image').startsWith('image');
}

function mediaImages(media?: MediaNs.ItemOrFeed): (string | undefined)[] {
  return [media, ...(media?.groups ?? [])]
    .flatMap((group) => [
      ...(group?.thumbnails ?? []),
      ...(group?.contents?.filter(mayBeImage) ?? []),
    ])
    .map(({ url }) => url);
}

function fromRss(item: RssFeed.Item<string>): FeedEntry {
  const { guid, enclosures = [] } = item;
  const isPermalink = guid?.isPermaLink !== false && URL.canParse(guid?.value ?? '');
  return {
    id: guid?.value,
    title: withoutMarkup(item.title),
    link: item.link ?? (isPermalink ? guid?.value : undefined),
    date: item.pubDate ?? item.dc?.dates?.[0],
    images: [...mediaImages(item.media), ...enclosures.filter(mayBeImage).map(({ url }) => url)],
  };
}

function fromAtom(entry: AtomFeed.Entry<string>): FeedEntry {
  const { title, links = [] } = entry;
  const enclosures = links.filter((link) => link.rel === 'enclosure' && mayBeImage(link));
  return {
    id: entry.id,
    title: title?.type?.includes('html') ? withoutMarkup(title.value) : title?.value,
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    date: entry.published ?? entry.updated,
    images: [...mediaImages(entry.media), ...enclosures.map(({ href }) => href)],
  };
}

function parse(xml: string) {
  if (xml.trim() === '') throw new Error('It is empty.');
  try {
    return parseFeed(xml, { maxItems: MAX_ITEMS_PER_FEED });
  } catch (cause) {
    throw new Error('It is not a whole RSS or Atom feed: perhaps a web page, or cut off.', {
      cause,
    });
  }
}

export function feedEntries(xml: string): FeedEntry[] {
  const parsed = parse(xml);
  if (parsed.format === 'rss') return parsed.feed.items?.map(fromRss) ?? [];
  if (parsed.format === 'atom') return parsed.feed.entries?.map(fromAtom) ?? [];
  throw new Error(`This is a feed of type ${parsed.format}. Only RSS 2.0 and Atom are read.`);
}
