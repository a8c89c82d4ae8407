import type { EventCategory } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { CATEGORY_LOOKS } from '../category-looks';
import { BACKDROP, CANVAS } from './backdrop';
import { PAINTS } from './paints';
import { SCENES } from './scenes';

interface CategoryArtProps {
  category: EventCategory;
  /** Gives it its size and corners. Anything from a square to three squares wide fits. */
  className: string;
}

export function CategoryArt({ category, className }: CategoryArtProps): ReactNode {
  const { scheme, tones } = useTheme();
  const { tint, solid, text } = tones[CATEGORY_LOOKS[category].tone];
  const paints = PAINTS[scheme];
  return (
    <View
      aria-hidden
      className={cn('overflow-hidden', className)}
      style={{ backgroundColor: tint }}
    >
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox={CANVAS.viewBox}
          preserveAspectRatio="xMidYMid slice"
        >
          <Path d={CANVAS.sky} fill={solid} fillOpacity={0.1} />
          <Path d={BACKDROP.heavens[scheme]} fill={paints.sun} />
          <Path d={BACKDROP.houses} fill={text} fillOpacity={0.18} />
          <Path d={BACKDROP.windows} fill={paints.window} fillOpacity={0.6} />
          <Path d={BACKDROP.street} fill={solid} fillOpacity={0.38} />
          {SCENES[category].map(({ paint, path, strokeWidth }, index) => (
            <Path
              key={index}
              d={path}
              fill={strokeWidth ? 'none' : paints[paint]}
              stroke={strokeWidth ? paints[paint] : 'none'}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
