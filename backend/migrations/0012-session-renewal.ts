export const sessionRenewal: readonly string[] = [
  `alter table sessions add column started_at timestamptz not null default now()`,
];
