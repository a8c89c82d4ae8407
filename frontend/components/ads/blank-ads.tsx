import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';

const FRAME = 'items-center rounded-2xl border border-dashed border-input/50';

function RemoveAdsButton({ onLeave }: { onLeave?(): void }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  function openSubscription(): void {
    onLeave?.();
    navigation.navigate('Subscription');
  }
  return <Button variant="ghost" size="small" label={t('ads.remove')} onPress={openSubscription} />;
}

export function BlankBanner(): ReactNode {
  const t = useT();
  return (
    <View className={cn(FRAME, 'min-h-14 flex-row flex-wrap content-center justify-between px-1')}>
      <Text variant="meta" className="px-3 py-1">
        {t('ads.label')}
      </Text>
      <RemoveAdsButton />
    </View>
  );
}

export function BlankInterstitial({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  return (
    <Sheet title={t('ads.label')} onClose={onClose}>
      <View className={cn(FRAME, 'h-60 justify-center bg-background')}>
        <Icon icon="image" size={40} tone="muted" />
      </View>
      <Button label={t('common.continue')} onPress={onClose} />
      <RemoveAdsButton onLeave={onClose} />
    </Sheet>
  );
}
