import type { Mark } from '@buurtbaken/schemas/game';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { LetterFace } from './letter-face';

// Ten keys share a phone's width, so every row runs from edge to edge, and the gaps between the
// keys count towards each target.
const KEY = 'h-[52px] min-w-0 flex-1 rounded-lg p-0.5';
const EDGE = 'border border-input/40';

interface WideKeyProps {
  label: string;
  icon: IconSource;
  isMain?: boolean;
  onPress(): void;
}

function WideKey({ label, icon, isMain, onPress }: WideKeyProps): ReactNode {
  return (
    <Tap aria-label={label} onPress={onPress} className={cn(KEY, 'min-w-11 flex-[1.15]')}>
      <View
        className={cn(
          'flex-1 items-center justify-center rounded-lg',
          isMain ? 'bg-primary' : [EDGE, 'bg-card'],
        )}
      >
        <Icon icon={icon} tone={isMain ? 'onPrimary' : 'foreground'} />
      </View>
    </Tap>
  );
}

interface KeyboardProps {
  marks: Record<string, Mark>;
  onKey(key: string): void;
}

export function Keyboard({ marks, onKey }: KeyboardProps): ReactNode {
  const t = useT();
  const keysOf = (letters: string): ReactNode =>
    [...letters].map((letter) => {
      const mark = marks[letter];
      const label = letter.toUpperCase() + (mark ? `, ${t(`game.marks.${mark}`)}` : '');
      return (
        <Tap key={letter} aria-label={label} onPress={() => onKey(letter)} className={KEY}>
          <LetterFace
            letter={letter}
            mark={mark}
            fontSize={19}
            faded={mark === 'absent'}
            className={EDGE}
          />
        </Tap>
      );
    });

  return (
    <View role="group" aria-label={t('game.keyboard')} className="-mx-3">
      <View className="flex-row">{keysOf('qwertyuiop')}</View>
      <View className="flex-row">{keysOf('asdfghjkl')}</View>
      <View className="flex-row">
        <WideKey label={t('game.erase')} icon="delete" onPress={() => onKey('Backspace')} />
        {keysOf('zxcvbnm')}
        <WideKey
          isMain
          label={t('game.guess')}
          icon="corner-down-left"
          onPress={() => onKey('Enter')}
        />
      </View>
    </View>
  );
}
