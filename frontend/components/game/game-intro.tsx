import type { Mark } from '@buurtbaken/schemas/game';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useStartGame } from '@/hooks/use-game';
import { useT } from '@/hooks/use-t';
import { showError } from '@/store/toast';
import { LetterFace } from './letter-face';

const EXAMPLES: [letter: string, mark: Mark][] = [
  ['b', 'correct'],
  ['u', 'present'],
  ['r', 'absent'],
];

export function GameIntro(): ReactNode {
  const t = useT();
  const start = useStartGame();
  return (
    <Card className="gap-4">
      <View className="gap-1">
        <Text variant="heading">{t('game.intro.title')}</Text>
        <Text>{t('game.intro.rules')}</Text>
      </View>
      <View className="gap-2">
        {EXAMPLES.map(([letter, mark]) => (
          <View key={mark} className="flex-row items-center gap-3">
            <View aria-hidden className="h-11 w-11">
              <LetterFace letter={letter} mark={mark} fontSize={22} />
            </View>
            <Text className="flex-1">{t(`game.intro.${mark}`)}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{t('game.intro.scoring')}</Text>
      <Button
        icon="play"
        label={t('game.intro.start')}
        loading={start.isPending}
        onPress={() => start.mutate(undefined, { onError: showError })}
      />
    </Card>
  );
}
