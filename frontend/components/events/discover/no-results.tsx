import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { hasRefinements, NO_REFINEMENTS, type FilterProps } from '@/lib/events/filters';
import { ArtCard } from '../art-card';

/** Never a dead end: each filter that is on can be widened from here. */
export function NoResults({ filters, onChange }: FilterProps): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { attempt } = useWriteGuard();
  const { municipality, province } = useMe().neighborhood;
  const isLocal = filters.scope === 'local';
  const isRefined = hasRefinements(filters);
  const isFiltered = isRefined || filters.dates !== null;

  const ways: (ButtonProps | false)[] = [
    filters.dates !== null && {
      icon: 'calendar',
      label: t('events.empty.anyDate'),
      onPress: () => onChange({ dates: null }),
    },
    isRefined && {
      icon: 'x',
      label: t('events.empty.clearFilters'),
      onPress: () => onChange(NO_REFINEMENTS),
    },
    isLocal && {
      icon: 'compass',
      label: t('events.empty.regional', { province }),
      onPress: () => onChange({ scope: 'regional' }),
    },
    {
      icon: 'plus',
      label: t('events.empty.organize'),
      onPress: () => attempt(() => navigation.navigate('NewEvent')),
    },
  ];

  return (
    <ArtCard
      scene={filters.categories[0] ?? 'other'}
      title={t(isFiltered ? 'events.empty.noMatch' : 'events.empty.nothingPlanned')}
      text={t(isFiltered ? 'events.empty.noMatchHint' : 'events.empty.nothingPlannedHint', {
        area: isLocal ? municipality : province,
      })}
    >
      {ways
        .filter((way) => way !== false)
        .map((way, index) => (
          <Button key={way.label} variant={index === 0 ? 'primary' : 'secondary'} {...way} />
        ))}
    </ArtCard>
  );
}
