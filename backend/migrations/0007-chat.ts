export const chat: readonly string[] = [
  // The post is not a foreign key: it is in one of two tables, and the conversation outlives it.
  `create table conversations (
    id uuid primary key default gen_random_uuid(),
    context_type text not null check (context_type in ('report', 'help')),
    context_id uuid not null,
    starter_id uuid references users on delete set null,
    last_position integer not null default 0,
    last_message_at timestamptz not null,
    unique (starter_id, context_type, context_id)
  )`,
  `create table participants (
    conversation_id uuid not null references conversations on delete cascade,
    user_id uuid not null references users on delete cascade,
    delivered_position integer not null default 0,
    read_position integer not null default 0,
    primary key (conversation_id, user_id)
  )`,
  `create index participants_by_user on participants (user_id)`,
  `create table messages (
    id uuid primary key default gen_random_uuid(),
    conversation_id uuid not null references conversations on delete cascade,
    author_id uuid not null references users on delete cascade,
    position integer not null,
    text text not null,
    visibility visibility not null default 'visible',
    created_at timestamptz not null,
    unique (conversation_id, position)
  )`,
  `create index messages_by_author on messages (author_id)`,
];
