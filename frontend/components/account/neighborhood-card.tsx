import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BaseMap } from '@/components/map/base-map';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useNeighborhood, useRegion } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { contains, ZOOM } from '@/lib/map/viewport';
import { districtOf } from '@/lib/place-name';

const OVERVIEW_ZOOM = ZOOM.neighborhood - 0.7;

/** A neighbourhood on the map, with its district, municipality and province. */
export function NeighborhoodCard({ place }: { place: Neighborhood }): ReactNode {
  const t = useT();
  const region = useRegion();
  const outline = useNeighborhood(place.id)?.outline;
  const facts = [
    [t('home.district'), districtOf(place)],
    [t('home.municipality'), place.municipality],
    [t('home.province'), place.province],
  ];
  return (
    <Card className="gap-0 overflow-hidden p-0">
      {/* Without streets, a map would be a blank on which nobody knows their home. */}
      {region && contains(region.streetBounds, place.center) && (
        <View aria-hidden className="pointer-events-none h-48">
          <BaseMap
            mode="still"
            label={place.name}
            initialTarget={{ center: place.center, zoom: OVERVIEW_ZOOM }}
            shapes={{ home: outline }}
            markers={[]}
          />
        </View>
      )}
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" className="max-w-full">
            {place.name}
          </Text>
          {place.isSample && <Pill tone="warning" icon="info" label={t('home.sample')} />}
        </View>
        {facts.map(([label, value]) => (
          <View
            key={label}
            className="flex-row flex-wrap justify-between gap-x-4 border-t border-border pt-3"
          >
            <Text>{label}</Text>
            <Text variant="label" className="max-w-full">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
