import type { Game } from '@buurtbaken/schemas/game';
import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { CountTile } from '@/components/ui/count-tile';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';

/** A game can be left open for most of the day, so it may need hours. */
function asClock(seconds: number): string {
  return Duration.fromObject({ seconds }).toFormat(seconds < 3600 ? 'm:ss' : 'h:mm:ss');
}

export function GameResult({ game }: { game: Game }): ReactNode {
  const t = useT();
  const { status, guesses, word, score, streak, durationSec } = game;
  return (
    <Card role="status">
      <View>
        <Text variant="heading">
          {status === 'won'
            ? t('game.result.won', { count: guesses.length })
            : t('game.result.lost')}
        </Text>
        <Text className="text-sm">
          {t('game.result.word', { word: word?.toUpperCase() ?? '' })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <CountTile className="min-w-20 grow" count={score ?? 0} label={t('game.result.score')} />
        <CountTile
          className="min-w-20 grow"
          count={asClock(durationSec ?? 0)}
          label={t('game.result.time')}
        />
        <CountTile
          className="min-w-20 grow"
          count={streak}
          label={t('game.result.streak')}
          tone="warning"
          icon="zap"
        />
      </View>
    </Card>
  );
}
