export const help: readonly string[] = [
  `create table help_posts (
    id uuid primary key default gen_random_uuid(),
    author_id uuid references users on delete cascade,
    neighborhood_id text,
    lat double precision not null,
    lng double precision not null,
    type text not null check (type in ('request', 'offer')),
    category text not null,
    title text not null,
    description text not null,
    need_by date,
    status text not null default 'open' check (status in ('open', 'fulfilled', 'closed')),
    visibility visibility not null default 'visible',
    edited_at timestamptz,
    created_at timestamptz not null
  )`,
  `create index help_posts_by_neighborhood on help_posts (neighborhood_id, created_at)`,
  `create index help_posts_by_author on help_posts (author_id, created_at)`,
];
