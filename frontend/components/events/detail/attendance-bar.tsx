import { placesLeft } from '@buurtbaken/schemas/event-rules';
import type { EventSummary } from '@buurtbaken/schemas/events';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { toggleAttendance, useWithAttendance } from '@/hooks/use-attendance';
import { useAddToCalendar } from '@/hooks/use-event-changes';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { vibrate } from '@/services/haptics';

/** The sticky main button of an event that people can still join. */
export function AttendanceBar({ event }: { event: EventSummary }): ReactNode {
  const t = useT();
  const { canWrite, attempt } = useWriteGuard();
  const attended = useWithAttendance(event);
  const addToCalendar = useAddToCalendar(event.id);
  const { isGoing, goingCount } = attended;
  const left = placesLeft(attended);
  const isShutOut = left === 0 && !isGoing;

  function press(): void {
    const toggle = (): void => toggleAttendance(event);
    vibrate('key');
    // A suspended resident may still withdraw.
    if (isGoing) toggle();
    else attempt(toggle);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-2">
      <View aria-live="polite" className="grow">
        <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} variant="label" className="font-bold">
          {goingCount > 0
            ? t('events.goingCount', { count: goingCount })
            : t('events.detail.beFirst')}
        </Text>
        {left !== null && (
          <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} variant="meta">
            {left === 0 ? t('events.detail.noPlaces') : t('events.placesLeft', { count: left })}
          </Text>
        )}
      </View>
      <IconButton
        variant="outline"
        icon={CalendarPlus}
        label={t('events.detail.addToCalendar')}
        loading={addToCalendar.isPending}
        onPress={() => addToCalendar.mutate()}
        className="h-12 w-12 rounded-xl border-input/50"
      />
      <Button
        role="switch"
        aria-checked={isGoing}
        icon={isShutOut ? 'slash' : isGoing ? 'check-circle' : 'plus'}
        label={t(isShutOut ? 'events.full' : 'events.detail.going')}
        disabled={isShutOut}
        dimmed={!canWrite}
        onPress={press}
        className={isGoing ? 'grow bg-success px-3' : 'grow px-3'}
      />
    </View>
  );
}
