import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { MenuRow, RowGroup } from '@/components/ui/rows';
import { SearchField } from '@/components/ui/search-field';
import { useDebounced } from '@/hooks/use-debounced';
import { usePlaceSearch } from '@/hooks/use-places';
import { useT } from '@/hooks/use-t';
import { whereabouts } from '@/lib/place-name';

interface PlaceSearchProps {
  /** Listed until something is typed. */
  suggestions: Neighborhood[];
  onChoose(place: Neighborhood): void;
}

export function PlaceSearch({ suggestions, onChoose }: PlaceSearchProps): ReactNode {
  const t = useT();
  const [text, setText] = useState('');
  const search = usePlaceSearch(useDebounced(text));

  const rows = (places: Neighborhood[]): ReactNode =>
    places.length > 0 && (
      <RowGroup>
        {places.map((place) => (
          <MenuRow
            key={place.id}
            label={place.name}
            hint={whereabouts(place)}
            onPress={() => onChoose(place)}
          />
        ))}
      </RowGroup>
    );

  return (
    <>
      <SearchField
        label={t('home.searchLabel')}
        value={text}
        onChangeText={setText}
        autoFocus={suggestions.length === 0}
      />
      {search ? (
        <QueryView query={search}>
          {(places) =>
            rows(places) || (
              <EmptyState
                icon="search"
                tone="neutral"
                text={t('home.noPlaces')}
                hint={t('home.noPlacesHint')}
              />
            )
          }
        </QueryView>
      ) : (
        rows(suggestions)
      )}
    </>
  );
}
