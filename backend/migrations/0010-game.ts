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
  // How many players have each score, so that finding a rank takes no longer with more players.
  `create table game_score_counts (
    period text not null,
    starts_on date not null,
    score integer not null,
    players integer not null,
    primary key (period, starts_on, score)
  )`,
  // A trigger, so that the counts also follow when an account is erased.
  `create function count_score() returns trigger language plpgsql as $$
    begin
      update game_score_counts set players = players - 1
      where (period, starts_on, score) = (old.period, old.starts_on, old.score);
      if tg_op <> 'DELETE' then
        insert into game_score_counts values (new.period, new.starts_on, new.score, 1)
        on conflict (period, starts_on, score) do update set players = game_score_counts.players + 1;
      end if;
      return null;
    end $$`,
  `create trigger count_score after insert or update or delete on game_standings
    for each row execute function count_score()`,
];
