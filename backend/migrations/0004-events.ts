export const events: readonly string[] = [
  `create extension if not exists pg_trgm`,
  `create table event_series (
    id uuid primary key,
    author_id uuid references users on delete cascade,
    visibility visibility not null default 'visible',
    title text not null,
    description text not null,
    place text not null,
    search_text text not null,
    category text not null,
    scope text not null check (scope in ('local', 'regional')),
    municipality_id text not null,
    province text not null,
    lat double precision not null,
    lng double precision not null,
    has_pin boolean not null,
    price text,
    is_free boolean not null,
    capacity integer check (capacity > 0),
    is_public boolean not null default false,
    all_day boolean not null default false,
    repeat_every text,
    repeat_until date,
    repeat_from date,
    source_id text,
    source_uid text,
    source_name text,
    source_url text,
    created_at timestamptz not null,
    edited_at timestamptz,
    unique (id, scope, municipality_id, province)
  )`,
  `create index event_series_by_author on event_series (author_id)`,
  `create index event_series_by_source on event_series (source_id) where source_id is not null`,
  `create index event_series_by_text on event_series using gin (search_text gin_trgm_ops)`,
  // The area is copied to each date, for the indexes. The foreign key keeps the copies true.
  `create table events (
    id uuid primary key,
    series_id uuid not null,
    scope text not null,
    municipality_id text not null,
    province text not null,
    pin_lat double precision,
    pin_lng double precision,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    is_long boolean not null generated always as (ends_at - starts_at > interval '24 hours') stored,
    state text not null default 'scheduled'
      check (state in ('scheduled', 'past', 'cancelled', 'skipped')),
    going_count integer not null default 0,
    revision integer not null default 0,
    check (ends_at > starts_at),
    foreign key (series_id, scope, municipality_id, province)
      references event_series (id, scope, municipality_id, province)
      on update cascade on delete cascade
  )`,
  `create index events_by_series on events (series_id, starts_at)`,
  `create index events_local on events (municipality_id, is_long, starts_at, id, ends_at)
    include (series_id, state, going_count, pin_lat, pin_lng)
    where state = 'scheduled'`,
  `create index events_regional on events (province, is_long, starts_at, id, ends_at)
    include (series_id, state, going_count, pin_lat, pin_lng)
    where state = 'scheduled' and scope = 'regional'`,
  `create index events_to_remind on events (starts_at) where state = 'scheduled' and going_count > 0`,
  `create table event_attendances (
    event_id uuid not null references events on delete cascade,
    user_id uuid not null references users on delete cascade,
    neighborhood_id text,
    reminded boolean not null default false,
    created_at timestamptz not null,
    primary key (event_id, user_id)
  )`,
  `create index event_attendances_by_user on event_attendances (user_id, event_id)`,
  `create index event_attendances_by_neighborhood
    on event_attendances (neighborhood_id, event_id, user_id) where neighborhood_id is not null`,
  // A trigger, so that the count also follows when an account is erased.
  `create function count_attendance() returns trigger language plpgsql as $$
    begin
      update events set going_count = going_count + case tg_op when 'INSERT' then 1 else -1 end
      where id = coalesce(new.event_id, old.event_id);
      return null;
    end $$`,
  `create trigger count_attendance after insert or delete on event_attendances
    for each row execute function count_attendance()`,
  `create table event_count_changes (
    id bigserial primary key,
    event_id uuid not null references events on delete cascade,
    change smallint not null,
    created_at timestamptz not null
  )`,
  `create index event_count_changes_by_event on event_count_changes (event_id, id)`,
  `create table calendar_feeds (
    user_id uuid primary key references users on delete cascade,
    id uuid not null unique default gen_random_uuid()
  )`,
];
