export const alerts: readonly string[] = [
  // All recipients of one notice share its id, so the key is what makes delivery happen once.
  `create table alerts (
    id uuid not null,
    user_id uuid not null references users on delete cascade,
    type text not null,
    report_id uuid references reports on delete cascade,
    event_id uuid references events on delete cascade,
    update_id uuid,
    silent boolean not null,
    read_at timestamptz,
    created_at timestamptz not null,
    primary key (id, user_id),
    check (num_nonnulls(report_id, event_id) = 1)
  )`,
  `create index alerts_by_user on alerts (user_id, created_at, id)`,
  `create index alerts_by_report on alerts (report_id) where report_id is not null`,
  `create index alerts_by_event on alerts (event_id) where event_id is not null`,
  `create index alerts_by_age on alerts (created_at)`,
  `create table notification_settings (
    user_id uuid primary key references users on delete cascade,
    settings jsonb not null
  )`,
  `create index users_by_home on users (home_lat, home_lng)`,
];
