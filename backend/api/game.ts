import { game, leaderboard, leaderboardQuery, newGuess } from '@buurtbaken/schemas/game';
import { readLeaderboard } from '../services/game/leaderboard.ts';
import { startGame, submitGuess, todaysGame } from '../services/game/play.ts';
import type { Routes } from './route.ts';

export const gameRoutes: Routes = (api, ctx) => {
  const config = { access: 'resident' } as const;
  const response = { 200: game };

  api.get(
    '/game/today',
    { config, schema: { summary: "Today's game", response } },
    ({ resident }) => todaysGame(ctx, resident.id),
  );

  api.post(
    '/game/start',
    { config, schema: { summary: "Start today's game and its clock", response } },
    ({ resident }) => startGame(ctx, resident.id),
  );

  api.post(
    '/game/guesses',
    { config, schema: { summary: 'Guess a word', body: newGuess, response } },
    ({ resident, body }) => submitGuess(ctx, resident.id, body),
  );

  api.get(
    '/game/leaderboard',
    {
      config,
      schema: {
        summary: 'The best scores, and my own rank',
        querystring: leaderboardQuery,
        response: { 200: leaderboard },
      },
    },
    ({ resident, query }) => readLeaderboard(ctx, resident, query.scope),
  );
};
