import type { Point } from '@buurtbaken/schemas/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { ZOOM } from '@/lib/map/viewport';
import { BaseMap } from './base-map';
import { Pin, type PinLook } from './pin';

interface MiniMapProps {
  point: Point;
  look: PinLook;
  label: string;
  /** Draws the area in which the real spot lies. */
  approximate?: boolean;
  className?: string;
}

/** A picture of one place, which leaves every gesture to the page around it. */
export function MiniMap({ point, look, label, approximate, className }: MiniMapProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={cn('h-44 overflow-hidden rounded-xl', className)}
    >
      <View aria-hidden className="pointer-events-none flex-1">
        <BaseMap
          key={`${point.lat},${point.lng}`}
          mode="still"
          label={label}
          initialTarget={{ center: point, zoom: ZOOM.street - 0.7 }}
          shapes={approximate ? { blur: { center: point, color: tones[look.tone].solid } } : {}}
          markers={[{ key: 'place', point, anchor: 'bottom', label, view: <Pin {...look} /> }]}
        />
      </View>
    </View>
  );
}
