import Feather from '@expo/vector-icons/Feather';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { inkColor, type Ink } from '@/lib/theme';

/** A Feather name, or a single Lucide import such as `lucide-react-native/icons/flame`. */
export type IconSource = keyof typeof Feather.glyphMap | LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  tone?: Ink;
}

/** Decoration only: the text or the control around it carries the meaning. */
export function Icon({ icon: Source, size = 20, tone = 'foreground' }: IconProps): ReactNode {
  const color = inkColor(useTheme(), tone);
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {typeof Source === 'string' ? (
        <Feather name={Source} size={size} color={color} />
      ) : (
        <Source size={size} color={color} />
      )}
    </View>
  );
}
