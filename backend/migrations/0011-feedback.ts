export const feedback: readonly string[] = [
  `create table feedback (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    text text not null,
    created_at timestamptz not null
  )`,
  `create index feedback_by_user on feedback (user_id)`,
];
