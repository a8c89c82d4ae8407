export const platform: readonly string[] = [
  `create table server_state (key text primary key, value text not null)`,
  `create table rate_limits (
    key text primary key,
    uses integer not null,
    resets_at timestamptz not null
  )`,
  `create domain visibility as text
    check (value in ('visible', 'under_review', 'hidden', 'deleted'))`,
  `create table photos (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid references users on delete set null,
    holder_type text,
    holder_id uuid,
    position smallint not null default 0,
    withheld boolean not null default false,
    created_at timestamptz not null
  )`,
  `create index photos_by_holder on photos (holder_id, position)`,
  `create index photos_by_owner on photos (owner_id)`,
  // Socket.IO's adapter passes events that are too large for NOTIFY through this table.
  `create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea
  )`,
];
