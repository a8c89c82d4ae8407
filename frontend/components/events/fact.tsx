import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-large-text';
import type { Tone } from '@/lib/theme';

interface FactProps {
  icon: IconSource;
  tone: Tone;
  text: string;
  detail?: string | null;
  children?: ReactNode;
}

/** A row of a `RowGroup` that only tells something. */
export function Fact({ icon, tone, text, detail, children }: FactProps): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View className="flex-row items-center gap-3 py-3">
      {!isLargeText && <IconTile icon={icon} tone={tone} size={40} />}
      <View className="flex-1">
        <Text variant="label">{text}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
      </View>
    </View>
  );
}
