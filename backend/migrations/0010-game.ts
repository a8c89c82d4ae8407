export const game: readonly string[] = [
  `create table daily_puzzles (puzzle_date date primary key, word text not null)`,
  `create table games (
    user_id uuid not null references users on delete cascade,
    puzzle_date date not null references daily_puzzles,
    words text[] not null default '{}' check (cardinality(words) <= 6),
    started_at timestamptz not null,
    score integer,
    duration_sec integer,
    streak integer,
    primary key (user_id, puzzle_date)
  )`,
  // Totals are kept as games end, so that a leaderboard reads an index instead of adding up games.
  `create table game_standings (
    user_id uuid not null references users on delete cascade,
    period text not null check (period in ('day', 'week')),
    starts_on date not null,
    score integer not null,
    reached_at timestamptz not null,
    primary key (user_id, period, starts_on)
  )`,
  `create index game_standings_by_score
    on game_standings (period, starts_on, score desc, reached_at, user_id)`,
];
