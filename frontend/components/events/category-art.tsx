import { CANVAS } from '@buurtbaken/schemas/event-art/backdrop';
import { pictureOf } from '@buurtbaken/schemas/event-art/picture';
import type { EventCategory } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { CATEGORY_LOOKS } from './category-looks';

interface CategoryArtProps {
  category: EventCategory;
  /** Gives it its size and corners. Anything from a square to three squares wide fits. */
  className: string;
}

export function CategoryArt({ category, className }: CategoryArtProps): ReactNode {
  const { scheme, tones } = useTheme();
  const tone = tones[CATEGORY_LOOKS[category].tone];
  return (
    <View
      aria-hidden
      className={cn('overflow-hidden', className)}
      style={{ backgroundColor: tone.tint }}
    >
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox={CANVAS.viewBox}
          preserveAspectRatio="xMidYMid slice"
        >
          {pictureOf(category, scheme, tone).map((path, index) => (
            <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...path} />
          ))}
        </Svg>
      </View>
    </View>
  );
}
