import { EVENT_SEARCH_LENGTH } from '@buurtbaken/schemas/event-rules';
import { eventScope } from '@buurtbaken/schemas/events';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Segmented } from '@/components/ui/segmented';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useT } from '@/hooks/use-t';
import type { FilterProps } from '@/lib/events/filters';

const ROOM_FOR_LABEL = 375;
const ROW = 'flex-row items-center gap-1.5 px-3 pb-0.5 pt-2';

/** Scope, search and "My events" share one line, so that events fit on a small first screen. */
export function ScopeBar({ filters, onChange }: FilterProps): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isSearching, setIsSearching] = useState(false);
  const mine = { label: t('events.mine.title'), onPress: () => navigation.navigate('MyEvents') };

  function stopSearching(): void {
    setIsSearching(false);
    onChange({ search: '' });
  }

  if (isSearching) {
    return (
      <View className={ROW}>
        <IconButton
          variant="outline"
          icon="arrow-left"
          label={t('events.stopSearch')}
          onPress={stopSearching}
        />
        <SearchField
          autoFocus
          label={t('events.search')}
          maxLength={EVENT_SEARCH_LENGTH.max}
          value={filters.search}
          onChangeText={(search) => onChange({ search })}
          className="flex-1"
        />
      </View>
    );
  }
  return (
    <View className={ROW}>
      <Segmented
        label={t('events.scope')}
        options={eventScope.options.map((value) => ({ value, label: t(`events.scopes.${value}`) }))}
        value={filters.scope}
        onChange={(scope) => onChange({ scope })}
        className="flex-1"
      />
      <IconButton
        variant="outline"
        icon="search"
        label={t('events.search')}
        onPress={() => setIsSearching(true)}
      />
      {width / fontScale >= ROOM_FOR_LABEL ? (
        <Button
          variant="outline"
          size="small"
          icon={CalendarCheck}
          className="gap-1.5 rounded-full border-border"
          {...mine}
        />
      ) : (
        <IconButton variant="outline" icon={CalendarCheck} {...mine} />
      )}
    </View>
  );
}
