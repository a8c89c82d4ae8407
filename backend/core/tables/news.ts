import type { Province } from '@buurtbaken/schemas/neighborhoods';
import type { NewsKind } from '@buurtbaken/schemas/news';
import type { Generated } from 'kysely';

export interface NewsItemsTable {
  id: Generated<string>;
  sourceId: string;
  /** A hash of the id that the feed gives the item, which outlasts a new headline and link. */
  feedKey: string;
  source: string;
  kind: NewsKind;
  province: Province;
  title: string;
  url: string;
  hasThumbnail: Generated<boolean>;
  isSample: Generated<boolean>;
  publishedAt: Date;
}

export interface NewsTables {
  newsItems: NewsItemsTable;
  /** What each source said of its last answer, and the source's settings at that time. */
  newsFetches: {
    sourceId: string;
    settings: string;
    etag: string | null;
    lastModified: string | null;
  };
}
