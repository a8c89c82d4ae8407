import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useChangeProfile, useMe } from '@/hooks/use-me';
import { useRegion } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { overlaps, type Viewport } from '@/lib/map/viewport';
import { showError, showToast } from '@/store/toast';
import { FLOATING } from './map-button';

/** From further away no map shows streets. */
const STREETS_EXPECTED_ZOOM = 11;

interface NoStreetsNoticeProps {
  viewport: Viewport;
  onGoHome(): void;
}

/** Says why the map is bare, and leads to the sample town where the server has one. */
export function NoStreetsNotice({ viewport, onGoHome }: NoStreetsNoticeProps): ReactNode {
  const t = useT();
  const { neighborhood } = useMe();
  const region = useRegion();
  const move = useChangeProfile();
  const [isDismissed, setIsDismissed] = useState(false);

  if (!region || isDismissed || viewport.zoom < STREETS_EXPECTED_ZOOM) return null;
  if (overlaps(viewport.bounds, region.streetBounds)) return null;

  const { sampleTown } = region;
  const town = sampleTown?.municipality ?? '';
  // Its reports are only for its residents, so looking at it from afar would show an empty town.
  function moveThere(neighborhoodId: string): void {
    move
      .mutateAsync({ home: { neighborhoodId } })
      .then(() => showToast(t('map.movedToSampleTown', { town })), showError);
  }

  return (
    <Card role="status" className={cn('w-full max-w-sm gap-1 py-1 pr-1', FLOATING)}>
      <View className="flex-row items-center">
        <Text className="flex-1 py-2 text-sm">{t('map.noStreets')}</Text>
        <IconButton
          icon="x"
          tone="muted"
          label={t('common.close')}
          onPress={() => setIsDismissed(true)}
        />
      </View>
      {sampleTown && (
        <Button
          size="small"
          variant="secondary"
          className="mb-3 mr-3"
          loading={move.isPending}
          label={
            neighborhood.isSample
              ? t('map.backToSampleTown', { town })
              : t('map.toSampleTown', { town })
          }
          onPress={neighborhood.isSample ? onGoHome : () => moveThere(sampleTown.id)}
        />
      )}
    </Card>
  );
}
