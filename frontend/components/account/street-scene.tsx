import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/lib/theme';

const HEIGHT = 260;
const STREET = 246;
const HOUSE_WIDTH = 48;
const PITCH = HOUSE_WIDTH + 3;
/** Beside the outer houses, for a tree. */
const VERGE = 44;
/** Longer than any parent is wide. */
const STREET_LENGTH = 2000;

/** Each is drawn from the house's top left corner to its top right. */
const GABLES = {
  step: 'v-8h8v-9h8v-9h16v9h8v9h8v8',
  point: 'l24-26l24 26',
  bell: 'q12-2 13-16a11 11 0 0 1 22 0q1 14 13 16',
  neck: 'q13 0 13-12v-10l11-7l11 7v10q0 12 13 12',
};

const HOUSES: { gable: keyof typeof GABLES; floors: number; tone: Tone }[] = [
  { gable: 'step', floors: 2, tone: 'sky' },
  { gable: 'neck', floors: 3, tone: 'violet' },
  { gable: 'step', floors: 3, tone: 'teal' },
  { gable: 'bell', floors: 2, tone: 'warning' },
  { gable: 'point', floors: 1, tone: 'primary' },
  { gable: 'neck', floors: 2, tone: 'pink' },
  { gable: 'step', floors: 3, tone: 'sky' },
  { gable: 'bell', floors: 3, tone: 'olive' },
  { gable: 'point', floors: 2, tone: 'warning' },
];

function House({ gable, floors, tone, x }: (typeof HOUSES)[number] & { x: number }): ReactNode {
  const { tones, colors } = useTheme();
  const height = 32 + floors * 22;
  return (
    <G transform={`translate(${x} ${STREET - height})`}>
      <Path d={`M0 ${height}V0${GABLES[gable]}V${height}z`} fill={tones[tone].solid} />
      <G fill={colors.onSolid} opacity={0.9}>
        <Circle cx={24} cy={-8} r={3.5} />
        {Array.from({ length: floors * 3 }, (_, index) => (
          <Rect
            key={index}
            x={7 + (index % 3) * 13}
            y={6 + Math.floor(index / 3) * 22}
            width={8}
            height={14}
            rx={1.5}
          />
        ))}
        <Rect x={7} y={height - 24} width={17} height={15} rx={1.5} />
      </G>
      <Path d={`M30 ${height}v-19a5.5 5.5 0 0 1 11 0v19z`} fill={colors.scrim} opacity={0.55} />
    </G>
  );
}

function Tree({ x }: { x: number }): ReactNode {
  const { tones, colors } = useTheme();
  return (
    <G transform={`translate(${x} ${STREET})`}>
      <Rect x={-2} y={-24} width={4} height={24} fill={colors.input} />
      <Path
        d="M0-58c9 0 15 14 15 24a15 15 0 0 1-30 0c0-10 6-24 15-24z"
        fill={tones.success.solid}
      />
    </G>
  );
}

/** Canal houses under a beacon, standing whole at the bottom of their parent. */
export function StreetScene({ houses }: { houses: 5 | 9 }): ReactNode {
  const { tones, colors } = useTheme();
  const row = HOUSES.slice((HOUSES.length - houses) / 2).slice(0, houses);
  const half = (houses * PITCH) / 2 + VERGE;
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-half} 0 ${2 * half} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax meet"
      >
        {[64, 104, 150, 205].map((radius) => (
          <Circle key={radius} cy={92} r={radius} fill={colors.primary} opacity={0.07} />
        ))}
        {row.map((house, index) => (
          <House key={index} {...house} x={(index - (houses - 1) / 2) * PITCH - HOUSE_WIDTH / 2} />
        ))}
        <Tree x={VERGE / 2 - half} />
        <Tree x={half - VERGE / 2} />
        <Rect
          x={-STREET_LENGTH / 2}
          y={STREET}
          width={STREET_LENGTH}
          height={HEIGHT - STREET}
          fill={colors.input}
          opacity={0.35}
        />
        <G transform="translate(0 92)">
          <Path
            d="M0 58C-12 42-35 23-35 0a35 35 0 0 1 70 0C35 23 12 42 0 58z"
            fill={tones.primary.solid}
          />
          <Path d="M0-19l18 16v19H5V4H-5v12h-13V-3z" fill={colors.onSolid} />
        </G>
      </Svg>
    </View>
  );
}
