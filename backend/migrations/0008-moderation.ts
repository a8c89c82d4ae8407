export const moderation: readonly string[] = [
  `create table evidence (
    id uuid primary key default gen_random_uuid(),
    target_type text not null,
    target_id uuid not null,
    revision text not null,
    author_id uuid references users on delete cascade,
    title text,
    text text not null,
    created_at timestamptz not null,
    unique (target_id, target_type, revision)
  )`,
  `create index evidence_by_author on evidence (author_id)`,
  `create table flags (
    id uuid primary key default gen_random_uuid(),
    target_type text not null check (target_type in ('report', 'help', 'event', 'message')),
    target_id uuid not null,
    evidence_id uuid not null references evidence on delete cascade,
    reporter_id uuid references users on delete set null,
    reason text not null,
    status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
    created_at timestamptz not null,
    decided_at timestamptz,
    unique (target_id, target_type, reporter_id)
  )`,
  `create index open_flags on flags (created_at) where status = 'open'`,
  `create index flags_by_evidence on flags (evidence_id)`,
  `create index flags_by_reporter on flags (reporter_id)`,
  `create table decisions (
    id uuid primary key default gen_random_uuid(),
    target_type text not null,
    target_id uuid not null,
    revision text not null,
    action text not null check (action in ('hide', 'dismiss', 'suspend')),
    moderator_id uuid references users on delete set null,
    author_id uuid references users on delete set null,
    created_at timestamptz not null
  )`,
  `create index decisions_by_target on decisions (target_id)`,
];
