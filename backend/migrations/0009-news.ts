export const news: readonly string[] = [
  `create table news_items (
    id uuid primary key default gen_random_uuid(),
    source_id text not null,
    feed_key text not null,
    source text not null,
    kind text not null check (kind in ('local', 'police')),
    province text not null,
    title text not null,
    url text not null,
    has_thumbnail boolean not null default false,
    is_sample boolean not null default false,
    published_at timestamptz not null,
    unique (source_id, feed_key),
    unique (province, url)
  )`,
  `create index news_items_by_province on news_items (province, published_at desc, id desc)`,
  `create table news_fetches (
    source_id text primary key,
    settings text not null,
    etag text,
    last_modified text
  )`,
];
