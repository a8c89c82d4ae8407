import { LEADERBOARD_SIZE } from '@buurtbaken/schemas/game';
import type { Leaderboard, LeaderboardScope, Standing } from '@buurtbaken/schemas/game';
import { dayOf, mondayOf } from '@buurtbaken/schemas/time';
import type { Day } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Tables } from '../../core/tables/index.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import type { Resident } from '../accounts/viewer.ts';

type Standings = SelectQueryBuilder<Tables, 'gameStandings', object>;

export async function addToStandings(
  tx: Context,
  userId: string,
  day: Day,
  score: number,
): Promise<void> {
  const result = { userId, score, reachedAt: tx.clock.now() };
  await tx.db
    .insertInto('gameStandings')
    .values([
      { ...result, period: 'day', startsOn: day },
      { ...result, period: 'week', startsOn: mondayOf(day) },
    ])
    .onConflict((conflict) =>
      conflict.columns(['userId', 'period', 'startsOn']).doUpdateSet({
        score: sql`game_standings.score + excluded.score`,
        reachedAt: result.reachedAt,
      }),
    )
    .execute();
}

function periodOf(ctx: Context, scope: LeaderboardScope): RawBuilder<boolean> {
  const today = dayOf(ctx.clock.now());
  const [period, startsOn] = scope === 'today' ? ['day', today] : ['week', mondayOf(today)];
  return sql`period = ${period} and starts_on = ${startsOn}`;
}

/** Everyone whom this resident competes with. Those they have blocked take up no rank. */
function standingsIn(ctx: Context, resident: Resident, scope: LeaderboardScope): Standings {
  const everyone = ctx.db
    .selectFrom('gameStandings')
    .where(periodOf(ctx, scope))
    .where(sql<boolean>`user_id <> all(${resident.blockedIds}::uuid[])`);
  if (scope !== 'neighborhood') return everyone;
  const neighbors = ctx.db
    .selectFrom('users')
    .select('id')
    .where('neighborhoodId', '=', resident.neighborhood.id);
  // As an array, so that the planner starts from the neighbours and not from the country's scores.
  return everyone.where(sql<boolean>`user_id = any(array${neighbors})`);
}

async function bestOf(ctx: Context, standings: Standings): Promise<Standing[]> {
  const rows = await standings
    .select(['score', selectPerson(ctx, 'gameStandings.userId').as('player')])
    .orderBy('score', 'desc')
    .orderBy('reachedAt')
    .orderBy('userId')
    .limit(sql.lit(LEADERBOARD_SIZE))
    .execute();
  return rows.map(({ score, player }) => ({
    rank: rows.findIndex((row) => row.score === score) + 1,
    score,
    player: presentPerson(ctx, player),
  }));
}

/** In the whole country, less those whom the resident has blocked. */
async function countAhead(
  ctx: Context,
  resident: Resident,
  scope: LeaderboardScope,
  score: number,
): Promise<number> {
  const inPeriod = periodOf(ctx, scope);
  const { rows } = await sql<{ ahead: number }>`select
    (select coalesce(sum(players), 0) from game_score_counts where ${inPeriod} and score > ${score})
    - (select count(*) filter (where score > ${score}) from game_standings
      where ${inPeriod} and user_id = any(${resident.blockedIds}::uuid[])) as ahead`.execute(
    ctx.db,
  );
  return rows[0]?.ahead ?? 0;
}

async function placeOf(
  ctx: Context,
  resident: Resident,
  scope: LeaderboardScope,
): Promise<Standing | null> {
  const standings = standingsIn(ctx, resident, scope);
  const [own] = await bestOf(ctx, standings.where('userId', '=', resident.id));
  if (!own) return null;
  const ahead =
    scope === 'neighborhood'
      ? (await standings.select('score').where('score', '>', own.score).execute()).length
      : await countAhead(ctx, resident, scope, own.score);
  return { ...own, rank: ahead + 1 };
}

export async function readLeaderboard(
  ctx: Context,
  resident: Resident,
  scope: LeaderboardScope,
): Promise<Leaderboard> {
  const items = await bestOf(ctx, standingsIn(ctx, resident, scope));
  const listed = items.find(({ player }) => player?.id === resident.id);
  return { items, nextCursor: null, me: listed ?? (await placeOf(ctx, resident, scope)) };
}
