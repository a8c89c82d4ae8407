import type { Mark } from '@buurtbaken/schemas/game';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';

/** Each mark has a sign too, so that no result rests on colour alone. */
const MARK_LOOKS: Record<Mark, { tone: Tone; icon: IconSource }> = {
  correct: { tone: 'success', icon: 'check' },
  present: { tone: 'warning', icon: 'repeat' },
  absent: { tone: 'neutral', icon: 'x' },
};

interface LetterFaceProps {
  letter: string;
  mark?: Mark;
  fontSize: number;
  className?: string;
}

/** A letter in the colours of its mark, as on a tile or a key. It fills its parent. */
export function LetterFace({ letter, mark, fontSize, className }: LetterFaceProps): ReactNode {
  const { tones } = useTheme();
  const look = mark && MARK_LOOKS[mark];
  return (
    <View
      className={cn('flex-1 items-center justify-center rounded-lg bg-card', className)}
      style={look && { backgroundColor: tones[look.tone].solid, borderWidth: 0 }}
    >
      <Text
        tone={look ? 'onSolid' : 'foreground'}
        allowFontScaling={false}
        className="font-extrabold"
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {letter.toUpperCase()}
      </Text>
      {look && (
        <View className="absolute right-[3px] top-[3px]">
          <Icon icon={look.icon} size={Math.max(10, Math.round(fontSize * 0.45))} tone="onSolid" />
        </View>
      )}
    </View>
  );
}
