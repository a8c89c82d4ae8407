export const reports: readonly string[] = [
  // `to_char` in general depends on settings. With this format and zone it does not.
  `create function iso_instant(instant timestamptz) returns text
    language sql immutable strict parallel safe
    return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  `create table reports (
    id uuid primary key default gen_random_uuid(),
    author_id uuid references users on delete cascade,
    neighborhood_id text,
    category text not null check (category ~ '^[a-z_]+$'),
    kind text,
    title text not null,
    description text not null default '',
    lat double precision not null,
    lng double precision not null,
    approximate boolean not null default false,
    emergency_called boolean not null default false,
    happened_at timestamptz,
    visibility visibility not null default 'visible',
    resolution_note text,
    resolved_at timestamptz,
    edited_at timestamptz,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    cell integer not null generated always as (floor(lat * 50) * 100000 + floor(lng * 32)) stored,
    pin text not null generated always as (
      '{"id":"' || id::text || '","category":"' || category || '","status":"' ||
      case when visibility <> 'visible' then 'hidden'
        when resolved_at is null then 'active' else 'resolved' end ||
      '","lat":' || lat::text || ',"lng":' || lng::text ||
      ',"createdAt":"' || iso_instant(created_at) ||
      '","resolvedAt":' || coalesce('"' || iso_instant(resolved_at) || '"', 'null') || '}'
    ) stored
  )`,
  // Holds all that the map asks, so that the table itself is not read.
  `create index reports_on_map on reports (cell, created_at, lat, lng)
    include (resolved_at, author_id, category, neighborhood_id, pin)
    where visibility = 'visible'`,
  `create index reports_by_author on reports (author_id, created_at, id)`,
  `create table report_confirmations (
    report_id uuid not null references reports on delete cascade,
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (report_id, user_id)
  )`,
  `create index report_confirmations_by_user on report_confirmations (user_id)`,
  `create table report_updates (
    id uuid primary key default gen_random_uuid(),
    report_id uuid not null references reports on delete cascade,
    position smallint not null,
    text text not null,
    created_at timestamptz not null,
    unique (report_id, position)
  )`,
];
