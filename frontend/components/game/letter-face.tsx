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
  /** A pale fill in place of the full colour. */
  faded?: boolean;
  className?: string;
}

/** A letter in the colours of its mark, as on a tile or a key. It fills its parent. */
export function LetterFace({
  letter,
  mark,
  fontSize,
  faded,
  className,
}: LetterFaceProps): ReactNode {
  const { tones } = useTheme();
  const look = mark && MARK_LOOKS[mark];
  const ink = look && faded ? look.tone : 'onSolid';
  return (
    <View
      className={cn('flex-1 items-center justify-center rounded-lg bg-card', className)}
      style={
        look && { backgroundColor: tones[look.tone][faded ? 'tint' : 'solid'], borderWidth: 0 }
      }
    >
      <Text
        tone={look ? ink : 'foreground'}
        allowFontScaling={false}
        className="font-extrabold"
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {letter.toUpperCase()}
      </Text>
      {look && (
        <View className="absolute right-[5%] top-[5%]">
          <Icon icon={look.icon} size={Math.max(9, Math.round(fontSize * 0.45))} tone={ink} />
        </View>
      )}
    </View>
  );
}
