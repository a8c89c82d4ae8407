import {
  notificationSettings,
  type NotificationSettings,
  type NotificationSettingsChange,
} from '@buurtbaken/schemas/alerts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TimeField } from '@/components/ui/date-time-field';
import { ErrorLine } from '@/components/ui/field-frame';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { useT } from '@/hooks/use-t';

type Hours = NonNullable<NotificationSettings['quietHours']>;

const NIGHT: Hours = { from: '22:00', until: '07:00' };

const isValid = (hours: Hours): boolean =>
  notificationSettings.shape.quietHours.safeParse(hours).success;

function HoursFields({
  hours,
  onChange,
}: {
  hours: Hours;
  onChange(hours: Hours, onSettled: () => void): void;
}): ReactNode {
  const t = useT();
  // Held until the server has answered, since a browser's field starts over at any other value.
  const [typed, setTyped] = useState<Hours | null>(null);
  const shown = typed ?? hours;

  function edit(change: Partial<Hours>): void {
    const next = { ...shown, ...change };
    setTyped(next);
    if (isValid(next))
      onChange(next, () => setTyped((latest) => (latest === next ? null : latest)));
  }

  return (
    <View className="gap-2 py-3">
      <View className="flex-row flex-wrap gap-3">
        <TimeField
          label={t('notifications.from')}
          value={shown.from}
          onChange={(from) => edit({ from })}
          className="min-w-36 flex-1"
        />
        <TimeField
          label={t('notifications.until')}
          value={shown.until}
          onChange={(until) => edit({ until })}
          className="min-w-36 flex-1"
        />
      </View>
      {!isValid(shown) && <ErrorLine text={t('notifications.twoTimes')} />}
    </View>
  );
}

interface QuietHoursProps {
  settings: NotificationSettings;
  onChange(change: NotificationSettingsChange, onSettled?: () => void): void;
}

export function QuietHours({
  settings: { quietHours, fireBreaksThrough },
  onChange,
}: QuietHoursProps): ReactNode {
  const t = useT();
  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        tone="violet"
        label={t('notifications.quietHours')}
        hint={t('notifications.quietHint')}
        value={quietHours !== null}
        onChange={(isOn) => onChange({ quietHours: isOn ? NIGHT : null })}
      />
      {quietHours && (
        <HoursFields
          hours={quietHours}
          onChange={(hours, onSettled) => onChange({ quietHours: hours }, onSettled)}
        />
      )}
      {quietHours && (
        <SwitchRow
          label={t('notifications.fireBreaksThrough')}
          value={fireBreaksThrough}
          onChange={(isOn) => onChange({ fireBreaksThrough: isOn })}
        />
      )}
    </RowGroup>
  );
}
