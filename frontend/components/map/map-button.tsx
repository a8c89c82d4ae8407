import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useT } from '@/hooks/use-t';
import { centerOf, clampZoom, type MapTarget, type Viewport } from '@/lib/map/viewport';

/** Lifts whatever floats on a map off the streets. */
export const FLOATING = 'shadow-md shadow-scrim/20';

export function MapButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton variant="outline" className={FLOATING} {...props} />;
}

interface ZoomButtonsProps {
  viewport: Viewport | null;
  onMove(target: MapTarget): void;
}

/** For those who cannot pinch. */
export function ZoomButtons({ viewport, onMove }: ZoomButtonsProps): ReactNode {
  const t = useT();
  function zoomBy(step: number): void {
    if (viewport)
      onMove({ center: centerOf(viewport.bounds), zoom: clampZoom(viewport.zoom + step) });
  }
  return (
    <>
      <MapButton icon="zoom-in" label={t('map.zoomIn')} onPress={() => zoomBy(1)} />
      <MapButton icon="zoom-out" label={t('map.zoomOut')} onPress={() => zoomBy(-1)} />
    </>
  );
}
