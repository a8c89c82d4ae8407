import { leaderboardScope, type LeaderboardScope, type Standing } from '@buurtbaken/schemas/game';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { Text } from '@/components/ui/text';
import { useLeaderboard } from '@/hooks/use-game';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';

function StandingRow({ standing, isMine }: { standing: Standing; isMine?: boolean }): ReactNode {
  const t = useT();
  const isLargeText = useLargeText();
  const { rank, player, score } = standing;
  const name = isMine ? t('game.leaderboard.me') : (player?.displayName ?? '');
  return (
    <Card
      accessible
      role="group"
      aria-label={t('game.leaderboard.standing', { rank, name, score })}
      className={cn(
        'flex-row items-center px-3 py-2.5',
        isMine && 'border-primary/40 bg-primary-tint',
      )}
    >
      <Text tone={rank <= 3 ? 'primary' : 'muted'} className="min-w-6 text-center font-extrabold">
        {rank}
      </Text>
      {!isLargeText && <Avatar person={player} size={36} />}
      <View className="flex-1">
        <PersonName person={player} numberOfLines={isMine ? 1 : 2} />
        <Text variant="meta" numberOfLines={1}>
          {isMine ? name : player?.neighborhoodName}
        </Text>
      </View>
      <Text variant="subheading">{score}</Text>
    </Card>
  );
}

export function Leaderboard({ onPlay }: { onPlay(): void }): ReactNode {
  const t = useT();
  const [scope, setScope] = useState<LeaderboardScope>('today');
  const query = useLeaderboard(scope);
  const { items = [], me } = query.data ?? {};

  return (
    <>
      <ChipRow label={t('game.leaderboard.scope')}>
        {leaderboardScope.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`game.leaderboard.${option}`)}
            selected={option === scope}
            onPress={() => setScope(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={scope}
        query={query}
        items={items}
        keyOf={({ player, rank }) => player?.id ?? String(rank)}
        renderItem={(standing) => <StandingRow standing={standing} />}
        header={
          scope === 'neighborhood' && (
            <Text variant="caption" className="px-1">
              {t('game.leaderboard.neighborhoodHint')}
            </Text>
          )
        }
        empty={<EmptyState icon="award" text={t('game.leaderboard.empty')} />}
      />
      {me !== undefined && (
        <View className="border-t border-border px-3 py-2">
          {me ? (
            <StandingRow isMine standing={me} />
          ) : (
            <Notice
              pinned
              icon="award"
              text={t('game.leaderboard.unranked')}
              action={{ label: t('game.play'), onPress: onPlay }}
            />
          )}
        </View>
      )}
    </>
  );
}
