import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { HomeChoice } from '@buurtbaken/schemas/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { MenuRow, RowGroup } from '@/components/ui/rows';
import { useLocation } from '@/hooks/use-location';
import { lookUpPlace } from '@/hooks/use-places';
import { useRegion } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { errorText } from '@/lib/error-text';

interface HomeOptionsProps {
  onFound(place: Neighborhood, home: HomeChoice): void;
  onPostcode(): void;
  onSearch(): void;
}

export function HomeOptions({ onFound, onPostcode, onSearch }: HomeOptionsProps): ReactNode {
  const t = useT();
  const sampleTown = useRegion()?.sampleTown;
  const { isDenied, locate } = useLocation();
  const findMe = useMutation({
    async mutationFn() {
      const point = await locate();
      if (point) onFound(await lookUpPlace(point), point);
      else onPostcode();
    },
  });

  return (
    <>
      {sampleTown && (
        <ListCard
          icon="flag"
          tone="warning"
          title={t('home.trySample', { town: sampleTown.municipality })}
          text={t('home.sampleText')}
          pills={<Pill tone="warning" icon="info" label={t('home.sample')} />}
          trailing={<Icon icon="chevron-right" tone="muted" />}
          className="items-center"
          onPress={() => onFound(sampleTown, { neighborhoodId: sampleTown.id })}
        />
      )}
      {findMe.error && <Notice tone="danger" text={errorText(findMe.error)} />}
      {!isDenied && (
        <Button
          icon="navigation"
          label={t('home.useLocation')}
          loading={findMe.isPending}
          onPress={() => findMe.mutate()}
        />
      )}
      <RowGroup>
        <MenuRow icon="hash" label={t('home.enterPostcode')} onPress={onPostcode} />
        <MenuRow icon="search" label={t('home.search')} onPress={onSearch} />
      </RowGroup>
    </>
  );
}
