import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Icon, type IconSource } from '@/components/ui/icon';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/lib/theme';

export interface PinLook {
  tone: Tone;
  icon: IconSource;
  /** A `strong` pin is larger and has a halo; a `faint` one is smaller. */
  emphasis?: 'strong' | 'faint';
}

const BOX = { width: 56, height: 58 };
const HEAD = { x: 28, y: 28 };
const DROP = 'M28 55c-1.6 0-3.6-5.2-8-9.8A19 19 0 1 1 36 45.2C31.6 49.8 29.6 55 28 55Z';
const SCALES = { strong: 1.1, normal: 0.92, faint: 0.79 };

/** Its tip is at the middle of its bottom edge. */
export function Pin({ tone, icon, emphasis }: PinLook): ReactNode {
  const { tones, colors } = useTheme();
  const { solid } = tones[tone];
  const scale = SCALES[emphasis ?? 'normal'];
  return (
    <View style={{ width: BOX.width * scale, height: BOX.height * scale }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
        {emphasis === 'strong' && (
          <>
            <Circle cx={HEAD.x} cy={HEAD.y} r={28} fill={solid} opacity={0.16} />
            <Circle cx={HEAD.x} cy={HEAD.y} r={24} fill={solid} opacity={0.24} />
          </>
        )}
        <Ellipse cx={HEAD.x} cy={55.5} rx={7} ry={2.5} fill={colors.scrim} opacity={0.22} />
        <Path d={DROP} fill="none" stroke={colors.scrim} strokeWidth={4.5} opacity={0.1} />
        <Path
          d={DROP}
          fill={solid}
          stroke={colors.onSolid}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View
        className="absolute inset-x-0 top-0 items-center justify-center"
        style={{ height: HEAD.y * 2 * scale }}
      >
        <Icon icon={icon} size={Math.round(21 * scale)} tone="onSolid" />
      </View>
    </View>
  );
}
