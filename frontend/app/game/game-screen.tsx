import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { TabScreen } from '@/components/frame/tab-header';
import { GameIntro } from '@/components/game/game-intro';
import { GameRound } from '@/components/game/game-round';
import { Leaderboard } from '@/components/game/leaderboard';
import { QueryView } from '@/components/ui/query-view';
import { Segmented } from '@/components/ui/segmented';
import { useTodaysGame } from '@/hooks/use-game';
import { useT } from '@/hooks/use-t';

export function GameScreen(): ReactNode {
  const t = useT();
  const [view, setView] = useState<'play' | 'leaderboard'>('play');
  const today = useTodaysGame();
  const streak = today.data?.streak;

  return (
    <TabScreen
      title={t('tabs.Game')}
      count={streak ? t('game.streak', { count: streak }) : undefined}
    >
      <Segmented
        label={t('game.view')}
        options={[
          { value: 'play', label: t('game.play'), icon: 'grid' },
          { value: 'leaderboard', label: t('game.leaderboard.title'), icon: 'award' },
        ]}
        value={view}
        onChange={setView}
        className="mx-3 mb-1 mt-2"
      />
      {view === 'leaderboard' ? (
        <Leaderboard onPlay={() => setView('play')} />
      ) : (
        <ScrollView contentContainerClassName="grow gap-1.5 px-3 py-1.5">
          <QueryView query={today}>
            {(game) =>
              game.status === 'ready' ? (
                <GameIntro />
              ) : (
                <GameRound key={game.puzzleDate} game={game} />
              )
            }
          </QueryView>
        </ScrollView>
      )}
    </TabScreen>
  );
}
