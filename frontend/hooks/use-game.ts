import {
  game,
  leaderboard,
  type Game,
  type Leaderboard,
  type LeaderboardScope,
  type NewGuess,
} from '@buurtbaken/schemas/game';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasCode } from '@/lib/api-error';
import { api } from '@/services/api';

const gameKeys = {
  today: ['game', 'today'],
  leaderboards: ['game', 'leaderboard'],
  leaderboard: (scope: LeaderboardScope) => [...gameKeys.leaderboards, scope],
} as const;

function untilNextPuzzle(today: Game | undefined): number | false {
  return today ? Math.max(MINUTE_MS, Date.parse(today.nextPuzzleAt) - Date.now()) : false;
}

export function useTodaysGame(): UseQueryResult<Game> {
  return useQuery({
    queryKey: gameKeys.today,
    queryFn: ({ signal }) => api.get('/game/today', game, { signal }),
    refetchInterval: ({ state }) => untilNextPuzzle(state.data),
  });
}

function useMove<Body>(path: string): UseMutationResult<Game, Error, Body> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => api.post(path, game, body),
    async onSuccess(today) {
      // A read that began before this move would take it back.
      await client.cancelQueries({ queryKey: gameKeys.today });
      client.setQueryData(gameKeys.today, today);
      if (today.score !== null) client.removeQueries({ queryKey: gameKeys.leaderboards });
    },
    onError(error) {
      // Midnight has passed, or the game ended on another device.
      if (hasCode(error, 'game_not_started', 'game_over')) {
        void client.invalidateQueries({ queryKey: gameKeys.today });
      }
    },
  });
}

export function useStartGame(): UseMutationResult<Game, Error, void> {
  return useMove('/game/start');
}

export function useSubmitGuess(): UseMutationResult<Game, Error, NewGuess> {
  return useMove('/game/guesses');
}

export function useLeaderboard(scope: LeaderboardScope): UseQueryResult<Leaderboard> {
  return useQuery({
    queryKey: gameKeys.leaderboard(scope),
    queryFn: ({ signal }) =>
      api.get('/game/leaderboard', leaderboard, { query: { scope }, signal }),
  });
}
