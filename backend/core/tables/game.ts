import type { Day } from '@buurtbaken/schemas/time';
import type { Generated } from 'kysely';

export interface GamesTable {
  userId: string;
  puzzleDate: Day;
  words: Generated<string[]>;
  startedAt: Date;
  /** These three are set when the game ends. */
  score: number | null;
  durationSec: number | null;
  streak: number | null;
}

export interface GameTables {
  dailyPuzzles: { puzzleDate: Day; word: string };
  games: GamesTable;
  gameStandings: {
    userId: string;
    period: 'day' | 'week';
    startsOn: Day;
    score: number;
    reachedAt: Date;
  };
  gameScoreCounts: { period: 'day' | 'week'; startsOn: Day; score: number; players: number };
}
