export const accounts: readonly string[] = [
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text,
    role text not null default 'resident' check (role in ('resident', 'moderator')),
    language text not null default 'nl',
    neighborhood_id text,
    home_lat double precision,
    home_lng double precision,
    postcode text,
    badge text,
    subscription_expires_at timestamptz,
    suspended_until timestamptz,
    deletion_requested_at timestamptz,
    created_at timestamptz not null
  )`,
  `create index users_by_neighborhood on users (neighborhood_id)`,
  `create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  )`,
  `create index sessions_by_user on sessions (user_id)`,
  `create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    language text not null,
    tries integer not null,
    expires_at timestamptz not null
  )`,
  `create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  )`,
  `create index blocks_by_blocked on blocks (blocked_id)`,
];
