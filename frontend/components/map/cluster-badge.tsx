import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/lib/theme';
import type { PinLook } from './pin';

const RING_WIDTH = 5;
const HALO_WIDTH = 5;
const GAP = 2;

interface Arc {
  tone: Tone;
  /** Shares of the ring. */
  start: number;
  length: number;
}

function arcsOf(looks: readonly PinLook[]): Arc[] {
  const counts = new Map<Tone, number>();
  for (const { tone } of looks) counts.set(tone, (counts.get(tone) ?? 0) + 1);
  let start = 0;
  return [...counts]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([tone, count]) => {
      const arc = { tone, start, length: count / looks.length };
      start += arc.length;
      return arc;
    });
}

/** The number of pins, in a ring that shows the share of each colour among them. */
export function ClusterBadge({ looks }: { looks: readonly PinLook[] }): ReactNode {
  const { tones, colors, scheme } = useTheme();
  const radius = 12 + 3 * String(looks.length).length + RING_WIDTH / 2;
  const disc = radius + RING_WIDTH / 2 + 2;
  const middle = disc + HALO_WIDTH;
  const around = 2 * Math.PI * radius;
  const arcs = arcsOf(looks);
  const gap = arcs.length > 1 ? GAP : 0;
  const strong = looks.find(({ emphasis }) => emphasis === 'strong');
  const ink = (tone: Tone): string => tones[tone][scheme === 'dark' ? 'text' : 'solid'];
  const center = { cx: middle, cy: middle };

  return (
    <View style={{ width: middle * 2, height: middle * 2 }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${middle * 2} ${middle * 2}`}>
        {strong && <Circle {...center} r={middle} fill={ink(strong.tone)} opacity={0.3} />}
        <Circle cx={middle} cy={middle + 1} r={disc + 1} fill={colors.scrim} opacity={0.14} />
        <Circle {...center} r={disc} fill={colors.card} />
        {arcs.map(({ tone, start, length }) => (
          <Circle
            key={tone}
            {...center}
            r={radius}
            fill="none"
            stroke={ink(tone)}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[Math.max(length * around - gap, 1), around]}
            transform={`rotate(${start * 360 - 90} ${middle} ${middle})`}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text tone="foreground" allowFontScaling={false} className="font-extrabold text-[15px]">
          {looks.length}
        </Text>
      </View>
    </View>
  );
}
