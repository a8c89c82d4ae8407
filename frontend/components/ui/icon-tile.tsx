import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/lib/theme';
import { Icon, type IconSource } from './icon';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
  /** A white icon on the full colour, as on a pin. */
  solid?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 46, solid }: IconTileProps): ReactNode {
  const colors = useTheme().tones[tone];
  const backgroundColor = solid ? colors.solid : colors.tint;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} tone={solid ? 'onSolid' : tone} />
    </View>
  );
}
