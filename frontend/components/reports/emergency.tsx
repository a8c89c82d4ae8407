import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { showToast } from '@/store/toast';

export function CallButton(props: Pick<ButtonProps, 'size'>): ReactNode {
  const t = useT();
  return (
    <Button
      {...props}
      variant="danger"
      icon="phone"
      label={t('report.call')}
      onPress={() =>
        Linking.openURL('tel:112').catch(() => showToast(t('report.callFailed'), 'danger'))
      }
    />
  );
}

interface EmergencyStripProps {
  title: string;
  text?: string;
}

/** Points to the emergency number, with the button that dials it. */
export function EmergencyStrip({ title, text }: EmergencyStripProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-2xl border border-danger/20 bg-danger-tint p-3 pl-4">
      <View className="min-w-32 flex-1">
        <Text tone="danger" className="font-bold">
          {title}
        </Text>
        {text ? (
          <Text tone="foreground" className="text-sm">
            {text}
          </Text>
        ) : null}
      </View>
      <CallButton size="small" />
    </View>
  );
}
